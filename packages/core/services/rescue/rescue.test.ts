import { readFileSync, rmSync, writeFileSync } from "node:fs";

import { PRESET_COLORS } from "@packages/domain/list/builtIns";
import { describe, expect, it } from "vitest";

import {
  databaseFileOf,
  everything,
  exportBytes,
  importBytes,
  lastShared,
  onDisk,
} from "../../../../test/backup/backupDriver";
import { unzip } from "../../../../test/backup/zips";
import { pdfOf } from "../../../../test/fakePdfs";
import { openMicrophone } from "../../../../test/memoSteps";
import { tasksThatAre } from "../../../../test/reminder/remindingApp";
import { kill, launchOn, launchTestApp, sweepTwice } from "../../../../test/testApp";
import { createList } from "../../commands/list/createList";
import { giveUpFoundFiles } from "../../commands/rescue/foundCommands";
import { shareList } from "../../commands/share/shareCommands";
import { createTask } from "../../commands/task/createTasks";
import { readMediaPaths } from "../../queries/media/mediaPaths";
import { readFoundMedia } from "../../queries/rescue/foundMedia";
import { storePhoto } from "../media/storePhoto";
import {
  hasDamagedDatabases,
  isSound,
  replaceDamagedDatabase,
  shareDamagedDatabases,
} from "./damagedDatabase";
import { rescueFoundMedia } from "./rescueFoundMedia";

async function addPhotoTask(app, title) {
  const photo = await storePhoto(app, await app.ports.photos.shoot(`${title} by 3 March`));
  const attachments = [{ kind: "photo", ...photo }];
  return { ...photo, taskId: await app.write((tx) => createTask(tx, { title, attachments })) };
}

/** A closed app with one photo in its backup, and a photo and a memo that came after it. */
async function closedPhone() {
  const app = await launchTestApp();
  await addPhotoTask(app, "Pay rent");
  const [backup, saved] = [await exportBytes(app), await everything(app)];
  const newer = await addPhotoTask(app, "Renew permit");
  const recording = await openMicrophone(app, { taskId: newer.taskId });
  app.ports.recorder.hum(2);
  recording.stop();
  await recording.outcome;
  await kill(app);
  return { ports: app.ports, backup, saved, newer, file: await databaseFileOf(app) };
}

async function launchWithoutDatabase() {
  const phone = await closedPhone();
  rmSync(phone.file);
  return { ...phone, app: await launchOn(phone.ports) };
}

const titles = async (app) => (await tasksThatAre(app, "open")).map(({ title }) => title).sort();

describe("when the database is lost", () => {
  it.each([
    ["missing", rmSync],
    ["empty", (file) => writeFileSync(file, "")],
  ])("and its file is %s, all media are kept until the user erases them", async (_, lose) => {
    const { ports, file } = await closedPhone();
    lose(file);
    const app = await sweepTwice(await sweepTwice(await launchOn(ports)));
    expect(await ports.files.list("media")).toHaveLength(5);
    expect(await app.read(readFoundMedia)).toMatchObject({ photos: { length: 2 }, count: 3 });

    await app.write(giveUpFoundFiles);
    await app.runner.reconcile(["sweep"]);
    expect(await ports.files.list("media")).toEqual([]);
  });

  it("a rescue keeps a PDF as the original of a task", async () => {
    const { ports, file } = await closedPhone();
    const uri = await ports.photos.shoot("");
    writeFileSync(new URL(uri), pdfOf("Water bill"));
    await ports.files.adopt(uri, "media/bill.pdf");
    rmSync(file);
    const app = await launchOn(ports);
    await rescueFoundMedia(app);

    expect(await titles(app)).toContain("Water bill");
    expect((await app.read(readFoundMedia)).count).toBe(0);
    await sweepTwice(app);
    expect(await ports.files.list("media")).toContain("media/bill.pdf");
  });

  it("a rescue gives each a task, once, also when it was stopped", async () => {
    const { app, ports } = await launchWithoutDatabase();
    const stop = () => Promise.reject(new Error("Stopped"));
    await expect(rescueFoundMedia(app, stop)).rejects.toThrow("Stopped");
    const listId = await rescueFoundMedia(app);
    await app.runner.settle();

    expect(await titles(app)).toEqual(["Pay rent", expect.stringMatching(/memo/i), "Renew permit"]);
    expect(await tasksThatAre(app, "open")).toMatchObject(Array(3).fill({ listId, due: null }));
    expect(new Set(await ports.files.list("media"))).toEqual(await app.read(readMediaPaths));
  });

  it("a rescue keeps out of a shared list that has its list's name", async () => {
    const { app } = await launchWithoutDatabase();
    const shared = await app.write((tx) =>
      createList(tx, { name: "Rescued", colorHex: PRESET_COLORS.stone }),
    );
    await app.write((tx) => shareList(tx, shared));
    expect(await rescueFoundMedia(app)).not.toBe(shared);
  });

  it("a damaged photo stays, and keeps no other from its rescue", async () => {
    const { app, newer } = await launchWithoutDatabase();
    writeFileSync(await onDisk(app, newer.filePath), "");
    await rescueFoundMedia(app);
    expect(await titles(app)).toContain("Pay rent");
    expect((await app.read(readFoundMedia)).photos).toEqual([newer.filePath]);
  });

  it("a backup takes them along to another phone", async () => {
    const { app } = await launchWithoutDatabase();
    const other = await launchTestApp();
    await importBytes(other, await exportBytes(app));
    await rescueFoundMedia(other);
    expect(await titles(other)).toEqual(["Pay rent", "Renew permit"]);
  });

  it("an import leaves what is newer than the backup to be rescued", async () => {
    const { app, backup, newer } = await launchWithoutDatabase();
    await importBytes(app, backup);
    const later = await sweepTwice(app);
    expect(await later.read(readFoundMedia)).toMatchObject({ photos: [newer.filePath], count: 2 });
    expect(await later.ports.files.list("media")).toHaveLength(5);
  });
});

describe("an import over a damaged database", () => {
  const importOver = (ports, bytes) =>
    replaceDamagedDatabase(ports, (core) => importBytes(core, bytes).then(() => true));

  it.each([
    ["noise", (bytes) => bytes.fill("noise")],
    ["cut short", (bytes) => bytes.subarray(0, 20_000)],
    [
      "wiped where its tasks are",
      (bytes) => {
        const start = Math.floor(bytes.indexOf("Renew permit") / 4096) * 4096;
        return bytes.fill(0xff, start, start + 4096);
      },
    ],
  ])("that is %s restores the backup, and keeps the file and the newer media", async (_, harm) => {
    const { ports, file, backup, saved, newer } = await closedPhone();
    const damaged = harm(readFileSync(file));
    writeFileSync(file, damaged);
    const opened = await launchOn(ports).catch(() => null);
    expect(opened !== null && (await isSound(opened))).toBe(false);
    if (opened) await kill(opened);

    await importOver(ports, backup);
    const app = await sweepTwice(await launchOn(ports));
    const { rows, media } = await everything(app);
    expect([rows.tasks, media]).toEqual([saved.rows.tasks, saved.media]);
    expect(await app.read(readFoundMedia)).toMatchObject({ photos: [newer.filePath], count: 2 });

    await shareDamagedDatabases(ports);
    expect(Object.values(await unzip(await lastShared(app)))[0].equals(damaged)).toBe(true);
    expect(await hasDamagedDatabases(ports)).toBe(true);
  });

  it("changes nothing when the backup is bad, or the user says no", async () => {
    const { ports, file, backup } = await closedPhone();
    writeFileSync(file, "noise");
    await expect(importOver(ports, backup.subarray(0, 999))).rejects.toThrow("backup.damaged");
    await replaceDamagedDatabase(ports, async () => false);
    expect([readFileSync(file, "utf8"), await hasDamagedDatabases(ports)]).toEqual([
      "noise",
      false,
    ]);
  });
});
