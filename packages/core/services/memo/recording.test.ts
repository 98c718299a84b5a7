import { readFile } from "node:fs/promises";

import { describe, expect, it, vi } from "vitest";

import { launchWithTask, openMicrophone, readMemos } from "../../../../test/memoSteps";
import { sweepTwice } from "../../../../test/testApp";
import { forgetRecording } from "../../commands/memo/recordingCommands";
import { createTask } from "../../commands/task/createTasks";
import { readTaskDetail } from "../../queries/task/taskDetailQuery";
import { startRecording } from "./startRecording";

const bytesFor = (seconds) => 44 + seconds * 32_000;

async function readOnlyFile({ ports: { files } }) {
  const [path] = await files.list("media");
  return readFile(new URL(await files.uriOf(path)));
}

/** Waits until the file's own header says that it holds this much. */
const onDisk = (app, seconds) =>
  vi.waitFor(
    async () => expect((await readOnlyFile(app)).readUInt32LE(40)).toBe(seconds * 32_000),
    { interval: 5, timeout: 30_000 },
  );

describe("recording", () => {
  it("writes a long recording in chunks as it comes, and stops at five minutes", async () => {
    const { app, taskId } = await launchWithTask();
    const { files, recorder } = app.ports;
    const { openWriter } = files;
    const sizes = [];
    files.openWriter = async (path) => {
      const writer = await openWriter(path);
      return {
        ...writer,
        write: (bytes, offset) => sizes.push(bytes.length) && writer.write(bytes, offset),
      };
    };

    const recording = await openMicrophone(app, { taskId });
    for (const seconds of [70, 140, 210, 280]) {
      recorder.hum(70);
      await onDisk(app, seconds);
    }
    recorder.hum(30);

    expect(await recording.outcome).toMatchObject({ ending: "full", memo: { durationSec: 300 } });
    expect(recorder.isOpen()).toBe(false);
    expect((await readOnlyFile(app)).length).toBe(bytesFor(300));
    expect(Math.max(...sizes)).toBe(3200);
  });

  it.each([
    [
      "check 10: microphone denied",
      "denied",
      (ports) => ports.permissions.set("microphone", "denied"),
    ],
    ["microphone in use", "unavailable", (ports) => ports.recorder.setBusy(true)],
    ["storage low", "storageLow", (ports) => ports.files.setFreeBytes(1000)],
  ])("%s: says so, and leaves the task unchanged", async (_, obstacle, arrange) => {
    const { app, taskId } = await launchWithTask();
    const before = await app.read((db) => readTaskDetail(db, taskId));
    arrange(app.ports);
    expect(await startRecording(app, { taskId }).outcome).toEqual({ obstacle });

    const next = await sweepTwice(app);
    await next.runner.settle();
    expect(await next.read((db) => readTaskDetail(db, taskId))).toEqual(before);
    expect(await next.ports.files.list("media")).toEqual([]);
  });

  it.each([
    ["the app is left", (ports) => ports.lifecycle.setForeground(false)],
    ["a call takes the microphone", (ports) => ports.clock.advance(5000)],
  ])("keeps what it has when %s", async (_, interrupt) => {
    const { app, taskId } = await launchWithTask();
    const recording = await openMicrophone(app, { taskId });
    app.ports.recorder.hum(3);
    interrupt(app.ports);
    expect(await recording.outcome).toMatchObject({
      ending: "interrupted",
      memo: { durationSec: 3 },
    });
    expect(app.ports.recorder.isOpen()).toBe(false);
  });

  it("keeps what was written when the disk fills up", async () => {
    const { app, taskId } = await launchWithTask();
    const { openWriter } = app.ports.files;
    app.ports.files.openWriter = async (path) => {
      const writer = await openWriter(path);
      const write = (bytes, offset) =>
        offset < bytesFor(2) ? writer.write(bytes, offset) : Promise.reject(new Error("ENOSPC"));
      return { ...writer, write };
    };
    const recording = await openMicrophone(app, { taskId });
    app.ports.recorder.hum(4);
    expect(await recording.outcome).toMatchObject({
      ending: "interrupted",
      memo: { durationSec: 2 },
    });
  });

  it("puts what was written on its task without a new launch, when the file can't be closed", async () => {
    const { app, taskId } = await launchWithTask();
    const { openWriter } = app.ports.files;
    app.ports.files.openWriter = async (path) => {
      const writer = await openWriter(path);
      return {
        ...writer,
        close: () => writer.close().then(() => Promise.reject(new Error("ENOSPC"))),
      };
    };
    const recording = await openMicrophone(app, { taskId });
    app.ports.recorder.hum(2);
    recording.stop();
    await expect(recording.outcome).rejects.toThrow("ENOSPC");
    await app.runner.reconcile();
    expect(await readMemos(app)).toMatchObject([{ taskId, durationSec: 2 }]);
  });

  it("makes no memo of a slip of the thumb", async () => {
    const { app, taskId } = await launchWithTask();
    const recording = await openMicrophone(app, { taskId });
    app.ports.recorder.hum(0.2);
    recording.stop();
    expect(await recording.outcome).toEqual({ ending: "stopped", memo: null });
  });
});

describe("after a crash", () => {
  async function crash(app) {
    const next = await sweepTwice(app);
    await next.runner.settle();
    return next;
  }

  async function dictated() {
    const { app } = await launchWithTask();
    const recording = await openMicrophone(app, {});
    app.ports.recorder.hum(2);
    recording.stop();
    return { app, memo: (await recording.outcome).memo };
  }

  it("the recording so far is on its task, once", async () => {
    const { app, taskId } = await launchWithTask();
    await openMicrophone(app, { taskId });
    app.ports.recorder.hum(4);
    await onDisk(app, 4);
    await app.runner.settle();
    expect(await readMemos(app)).toEqual([]);

    const next = await crash(await crash(app));
    expect(await readMemos(next)).toMatchObject([{ taskId, kind: "voiceMemo", durationSec: 4 }]);
    expect((await readOnlyFile(next)).length).toBe(bytesFor(4));
  });

  it("a dictation that was not saved yet becomes a task", async () => {
    const next = await crash((await dictated()).app);
    const [{ taskId }] = await readMemos(next);
    expect((await next.read((db) => readTaskDetail(db, taskId))).title).toBe(
      "Recovered voice memo",
    );
  });

  it("a dictation that was just saved is not doubled", async () => {
    const { app, memo } = await dictated();
    const taskId = await app.write((tx) =>
      createTask(tx, { title: "Call Mum", attachments: [memo] }),
    );
    expect(await readMemos(await crash(app))).toMatchObject([{ taskId }]);
  });

  it("a discarded one is gone", async () => {
    const { app, memo } = await dictated();
    await app.write((tx) => forgetRecording(tx, memo.filePath));
    expect(await readMemos(await crash(app))).toEqual([]);
    expect(await app.ports.files.list("media")).toEqual([]);
  });
});
