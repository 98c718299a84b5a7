import { appendFileSync, readFileSync, readdirSync, writeFileSync } from "node:fs";

import { INBOX_ID } from "@packages/domain/list/builtIns";
import { marksFromJson } from "@packages/domain/markup/markupSchema";
import { DAY_MS } from "@packages/domain/time/wallTime";
import { describe, expect, it, vi } from "vitest";

import {
  everything,
  exportBytes,
  importBytes,
  lastShared,
  onDisk,
  stageBytes,
} from "../../../../test/backup/backupDriver";
import {
  FENCE_MARKS,
  HOUSEHOLD_COUNTS,
  addHousehold,
  addMedia,
} from "../../../../test/backup/household";
import { unzip } from "../../../../test/backup/zips";
import { launchTestApp, relaunch } from "../../../../test/testApp";
import { unlockPro } from "../../../../test/unlockPro";
import { eraseDeletedTasks } from "../../commands/review/eraseDeleted";
import { createTask, createTasks } from "../../commands/task/createTasks";
import { dismissBackupHint, isBackupDue, lastBackupSetting } from "../../queries/backup/backupHint";
import { hasPro } from "../../queries/pro/proGate";
import { selectAttachments } from "../../rows/attachment/attachmentRows";
import { watchedGeofences } from "../../rows/place/placeTables";
import { appearanceSetting } from "../../rows/settings/displaySettings";
import { readSetting } from "../../rows/settings/setting";
import { shares } from "../../rows/share/shareTables";
import { tasks } from "../../rows/task/taskTables";
import { watchQuery } from "../../store/watchQuery";
import { exportBackup } from "./exportBackup";
import { restoreBackup } from "./restoreBackup";
import { stageBackup } from "./stageBackup";

async function launchHousehold() {
  const app = await launchTestApp({ now: "2027-06-06T00:30" });
  await addHousehold(app);
  return app;
}
const someMedia = async (app) => (await app.ports.files.list("media"))[0];

describe("a backup", () => {
  it("brings every row and every byte back on a fresh install, with editable marks", async () => {
    const old = await launchHousehold();
    const made = await exportBackup(old);
    expect(made).toMatchObject({
      name: "shuttertick-backup-2027-06-06.zip",
      missingFiles: 0,
      database: "sound",
    });
    expect(await lastShared(old)).toHaveLength(made.size);

    const fresh = await launchTestApp();
    fresh.ports.sharing.choose(old.ports.sharing.shared[0]);
    const staged = await stageBackup(fresh, await fresh.ports.sharing.pickDocument());
    expect(staged).toMatchObject({ counts: HOUSEHOLD_COUNTS, createdAt: made.createdAt });
    expect((await everything(fresh)).rows.tasks).toEqual([]);
    await restoreBackup(fresh, staged);

    const app = await relaunch(fresh);
    expect(await everything(app)).toEqual(await everything(old));
    expect(await app.ports.files.list("media")).toHaveLength(11);
    const rows = await app.read(selectAttachments);
    expect(rows.flatMap((row) => marksFromJson(row.markupJson))).toEqual(FENCE_MARKS);
  });

  it("restores 600 tasks with a photo each", async () => {
    const old = await launchTestApp();
    const drafts = [];
    for (let index = 0; index < 600; index++) {
      const filePath = await addMedia(old, "jpg", index < 5 ? 1_000_000 : 2000);
      drafts.push({ title: `Task ${index}`, attachments: [{ kind: "photo", filePath }] });
    }
    await old.write((tx) => createTasks(tx, drafts));
    const app = await launchTestApp();
    await importBytes(app, await exportBytes(old));
    const restored = await everything(app);
    expect(new Set(Object.values(restored.media)).size).toBe(600);
    expect(restored).toEqual(await everything(old));
  });

  it("holds the state at its start, whatever is edited and swept meanwhile", async () => {
    const old = await relaunch(await launchHousehold());
    await exportBackup(old);
    const before = await everything(old);
    const bytes = await exportBytes(old, async () => {
      await old.write(({ db }) => db.update(tasks).set({ status: "deleted" }));
      await old.write((tx) => eraseDeletedTasks(tx));
      await old.write((tx) => createTask(tx, { title: "Added meanwhile" }));
      await old.runner.reconcile(["sweep"]);
    });
    const app = await launchTestApp();
    await importBytes(app, bytes);
    expect(await everything(app)).toEqual(before);
  });

  it("reports a media file that is missing, and saves the rest", async () => {
    const old = await launchHousehold();
    await old.ports.files.remove(await someMedia(old));
    expect(await exportBackup(old)).toMatchObject({ missingFiles: 1 });
    const app = await launchTestApp();
    const staged = await stageBytes(app, await lastShared(old));
    expect(staged.missingFiles).toBe(1);
    await restoreBackup(app, staged);
    expect(await everything(app)).toEqual(await everything(old));
  });

  it("is not made with a file that grows between its checksum and its copy", async () => {
    const app = await launchHousehold();
    const { checksumOf } = app.ports.files;
    vi.spyOn(app.ports.files, "checksumOf").mockImplementation(async (path) => {
      appendFileSync(await onDisk(app, path), "more");
      return checksumOf(path);
    });
    await expect(exportBackup(app)).rejects.toThrow("still being written");
    expect(app.ports.sharing.shared).toEqual([]);
  });

  it("holds no trace of an erased task", async () => {
    const app = await launchHousehold();
    await app.write((tx) => createTask(tx, { title: "Gift", notes: "a secret ".repeat(1000) }));
    expect((await exportBytes(app)).includes("a secret")).toBe(true);
    await app.write(({ db }) => db.delete(tasks));
    const bytes = await exportBytes(app);
    expect(bytes.includes("a secret")).toBe(false);
    expect(Object.keys(await unzip(bytes))).toEqual(["shuttertick.sqlite", "manifest.json"]);
  });

  it("leaves nothing behind when it is cancelled or has no space", async () => {
    const app = await launchHousehold();
    const cancelling = exportBackup(app, (fraction) => {
      if (fraction > 0.5) throw new Error("cancelled");
    });
    await expect(cancelling).rejects.toThrow("cancelled");
    app.ports.files.setFreeBytes(5_000_000);
    await expect(exportBackup(app)).rejects.toMatchObject({
      message: "backup.noSpace",
      values: { megabytes: 16 },
    });
    expect(app.ports.sharing.shared).toEqual([]);
    expect(readdirSync(await onDisk(app, "backup"))).toEqual([]);
    expect(await app.read((db) => readSetting(db, lastBackupSetting))).toBeNull();
  });
});

describe("a restore", () => {
  it("refreshes live queries and reminders, and the sweep takes the old media", async () => {
    const bytes = await exportBytes(await launchHousehold());
    const first = await launchTestApp({ now: "2028-03-01T10:00" });
    await first.ports.permissions.request("notifications");
    const filePath = await addMedia(first);
    const due = { date: "2028-03-02", time: "12:00" };
    await first.write((tx) =>
      createTask(tx, { title: "Old task", due, attachments: [{ kind: "photo", filePath }] }),
    );
    const app = await relaunch(first);
    const pending = async () => (await app.ports.notifier.pending()).map(({ body }) => body.title);
    await app.runner.settle();
    expect(await pending()).toEqual(["Old task"]);
    const onResult = vi.fn();
    watchQuery(app.store, (db) => readSetting(db, appearanceSetting), onResult, onResult);

    await importBytes(app, bytes, () => app.runner.reconcile(["sweep"]));
    await app.runner.settle();
    expect(onResult).toHaveBeenLastCalledWith("dark");
    expect(await pending()).toEqual(["Buy paint"]);
    await app.runner.reconcile(["sweep"]);
    expect(await app.ports.files.list("media")).toHaveLength(11);
    expect(await app.ports.files.sizeOf(filePath)).toBeNull();
  });

  it.each([
    ["cut", (bytes) => bytes.subarray(0, 9)],
    ["overwritten", (bytes) => bytes.fill(0, 9, 99)],
  ])("on the same phone unpacks only what was %s", async (_, damage) => {
    const app = await launchHousehold();
    const bytes = await exportBytes(app);
    const before = await everything(app);
    const path = await someMedia(app);
    writeFileSync(await onDisk(app, path), damage(readFileSync(await onDisk(app, path))));
    const staged = await stageBytes(app, bytes);
    expect(staged.newMedia).toEqual([path]);
    await restoreBackup(app, staged);
    expect(await everything(app)).toEqual(before);
  });

  it("neither grants Pro nor takes it away", async () => {
    const [pro, free] = [await launchTestApp(), await launchTestApp()];
    await unlockPro(pro);
    const [fromPro, fromFree] = [await exportBytes(pro), await exportBytes(free)];
    await importBytes(free, fromPro);
    await importBytes(pro, fromFree);
    expect([await free.read(hasPro), await pro.read(hasPro)]).toEqual([false, true]);
  });

  it("pauses the backup's links, revokes one made while it asked, and forgets where the old phone was", async () => {
    const share = (id) => ({ id, listId: INBOX_ID, secret: "secret", state: "active" });
    const [old, app] = [await launchTestApp(), await launchTestApp()];
    await old.write(async ({ db }) => {
      await db.insert(shares).values(share("saved"));
      await db.insert(watchedGeofences).values({ id: "home", taskId: "task", isInside: false });
    });
    const staged = await stageBytes(app, await exportBytes(old));
    await app.write(({ db }) => db.insert(shares).values(share("newer")));
    await restoreBackup(app, staged);
    expect(await app.read((db) => db.select().from(shares))).toMatchObject([
      { id: "saved", state: "paused" },
      { id: "newer", state: "revoking" },
    ]);
    expect(await app.read((db) => db.select().from(watchedGeofences))).toEqual([]);
  });
});

it("hints at a backup when there is much to lose, and then rests for 30 days", async () => {
  const app = await launchTestApp();
  const isDueAfter = async (days) => {
    await app.ports.clock.advance(days * DAY_MS);
    return app.read((db) => isBackupDue(db, app.ports.clock.now()));
  };
  app.runner.stop();
  await app.write((tx) => createTasks(tx, Array(19).fill({ title: "Task" })));
  expect(await isDueAfter(30)).toBe(false);
  await app.write((tx) => createTask(tx, { title: "The twentieth" }));
  expect(await isDueAfter(0)).toBe(true);
  for (const quieten of [() => app.write(dismissBackupHint), () => exportBackup(app)]) {
    await quieten();
    expect([await isDueAfter(29), await isDueAfter(1)]).toEqual([false, true]);
  }
});
