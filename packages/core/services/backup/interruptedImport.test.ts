import { cpSync } from "node:fs";
import { dirname } from "node:path";

import { expect, it } from "vitest";

import { everything, onDisk } from "../../../../test/backup/backupDriver";
import { addMedia, writeFile } from "../../../../test/backup/household";
import { kill, launchOn, launchTestApp, newPhone, sweepTwice } from "../../../../test/testApp";
import { createTask } from "../../commands/task/createTasks";
import { isDiskFull } from "../../lib/refusal";
import { exportBackup } from "./exportBackup";
import { restoreBackup } from "./restoreBackup";
import { stageBackup } from "./stageBackup";

/** Calls `onCall` before each method of a port, and of every reader, writer and connection that it opens. */
const watched = (port, onCall) =>
  Object.fromEntries(
    Object.entries(port).map(([name, member]) => {
      const call = async (...args) => {
        onCall(name);
        const result = await member(...args);
        return result?.close ? watched(result, onCall) : result;
      };
      return [name, typeof member === "function" ? call : member];
    }),
  );

async function launchWith(title) {
  const app = await launchTestApp();
  const photo = {
    kind: "photo",
    filePath: await addMedia(app),
    thumbnailPath: await addMedia(app),
  };
  await app.write((tx) => createTask(tx, { title, attachments: [photo] }));
  return app;
}

async function copyOf(app) {
  const ports = newPhone();
  await writeFile(ports.files, "installed", Buffer.of());
  cpSync(dirname(await onDisk(app, ".")), dirname(await onDisk({ ports }, ".")), {
    recursive: true,
  });
  return ports;
}

it.each([
  ["a full disk", (call, step) => call === step],
  ["a crash", (call, step) => call >= step],
])("%s at any step of an import leaves all the old data or all the new", async (_, fails) => {
  const [source, phone] = [await launchWith("New"), await launchWith("Old")];
  await exportBackup(source);
  const [saved, before] = [await everything(source), await everything(phone)];
  const interrupted = [];

  for (let step = 1; interrupted.length === step - 1; step++) {
    const ports = await copyOf(phone);
    ports.sharing.choose(source.ports.sharing.shared[0]);
    let calls = Number.NEGATIVE_INFINITY;
    const onCall = (name) => {
      calls += 1;
      if (calls === step) interrupted.push(name);
      if (fails(calls, step)) throw new Error("ENOSPC: no space left on device");
    };
    const [files, database, sharing] = [ports.files, ports.database, ports.sharing].map((port) =>
      watched(port, onCall),
    );
    const app = await launchOn({ ...ports, files, database, sharing });

    calls = 0;
    const failure = await sharing
      .pickDocument()
      .then(async (file) => restoreBackup(app, await stageBackup(app, file)))
      .catch((error) => error);
    calls = Number.NEGATIVE_INFINITY;

    const where = `step ${step}, ${interrupted.at(-1)}`;
    const expected = failure ? before : saved;
    expect(failure === undefined || isDiskFull(failure), where).toBe(true);
    expect(await everything(app), where).toEqual(expected);
    await kill(app);
    const next = await sweepTwice(await launchOn(ports));
    expect(await everything(next), where).toEqual(expected);
    expect((await ports.files.list("media")).sort(), where).toEqual(
      Object.keys(expected.media).sort(),
    );
    expect(await ports.files.uriOf("backup"), where).toBeNull();
    await kill(next);
  }
  expect(interrupted).toEqual(
    expect.arrayContaining(["read", "write", "query", "move", "replaceFrom", "remove"]),
  );
});
