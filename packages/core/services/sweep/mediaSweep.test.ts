import { rmSync } from "node:fs";

import { INBOX_ID } from "@packages/domain/list/builtIns";
import { DAY_MS } from "@packages/domain/time/wallTime";
import fc from "fast-check";
import { expect, it } from "vitest";

import { databaseFileOf } from "../../../../test/backup/backupDriver";
import { kill, launchOn, launchTestApp, relaunch, sweepTwice } from "../../../../test/testApp";
import { eraseDeletedTasks } from "../../commands/review/eraseDeleted";
import { createTask } from "../../commands/task/createTasks";
import { deleteTasks } from "../../commands/task/deleteTasks";
import { attachments } from "../../rows/attachment/attachmentTables";
import { findTask } from "../../rows/task/taskRows";
import { storePhoto } from "../media/storePhoto";

const shoot = async (app) => storePhoto(app, await app.ports.photos.shoot("Pay rent"));

async function addPhotoTask(app) {
  const photo = { kind: "photo", ...(await shoot(app)) };
  const id = await app.write((tx) => createTask(tx, { title: "Pay rent", attachments: [photo] }));
  return { id, listId: INBOX_ID, photo };
}

async function addDeletedTask(app) {
  const task = await addPhotoTask(app);
  await app.write((tx) => deleteTasks(tx, [task]));
  return task;
}

async function filesAfterSweep(app) {
  await app.runner.reconcile(["sweep"]);
  return app.ports.files.list("media");
}

it("keeps a deleted task for 30 days, and then erases it with its photo", async () => {
  const first = await launchTestApp();
  const { id } = await addDeletedTask(first);
  for (let day = 0; day < 29; day++) {
    first.ports.clock.advance(DAY_MS);
    await first.runner.reconcile(["sweep"]);
  }
  const onLastDay = await sweepTwice(first);
  expect(await filesAfterSweep(onLastDay)).toHaveLength(2);

  onLastDay.ports.clock.advance(1);
  const app = await sweepTwice(onLastDay);
  expect(await app.ports.files.list("media")).toEqual([]);
  expect(await app.read((db) => findTask(db, id))).toBeNull();
});

it("keeps it however often the clock is set 31 days on and corrected", async () => {
  let app = await launchTestApp();
  const { id } = await addDeletedTask(app);
  const start = app.ports.clock.now();
  for (const days of [31, 31, 0, 33, 1, 365, 2]) {
    app.ports.clock.set(start + days * DAY_MS);
    app = await relaunch(app);
    expect(await filesAfterSweep(app)).toHaveLength(2);
  }
  expect(await app.read((db) => findTask(db, id))).toMatchObject({ status: "deleted" });
});

it("keeps it for its 30 days when the clock stays a year ahead", async () => {
  let app = await launchTestApp();
  await addDeletedTask(app);
  app.ports.clock.advance(365 * DAY_MS);
  for (let day = 0; day < 29; day++) app = await sweepTwice(app);
  expect(await filesAfterSweep(app)).toHaveLength(2);
  expect(await filesAfterSweep(await sweepTwice(app))).toEqual([]);
});

it("erases at once what the user empties, but not a photo that another task has", async () => {
  const first = await launchTestApp();
  await addDeletedTask(first);
  const { photo } = await addDeletedTask(first);
  await first.write((tx) => createTask(tx, { title: "Twin", attachments: [photo] }));
  const app = await relaunch(first);
  await app.write((tx) => eraseDeletedTasks(tx));
  expect((await filesAfterSweep(app)).sort()).toEqual([photo.filePath, photo.thumbnailPath].sort());
});

it("erases no file on the evidence of one launch", async () => {
  const anyLaunch = fc.record({
    isDatabaseLost: fc.constantFrom(false, false, false, false, false, false, false, true),
    acts: fc.array(fc.constantFrom("keep", "delete", "abandon", "loseRows"), { maxLength: 2 }),
    daysOn: fc.array(fc.constantFrom(0, 1, 2, 31, 400, -31, -400), { minLength: 1, maxLength: 3 }),
  });
  let app = await launchTestApp();
  const { clock, files } = app.ports;
  // For each file, from when on it may go, and the launches that have found that so ever since.
  const model = new Map();
  const note = ({ filePath, thumbnailPath }, from) => {
    for (const path of [filePath, thumbnailPath]) model.set(path, { from, witnesses: new Set() });
  };
  const acts = {
    keep: async () => note((await addPhotoTask(app)).photo, Infinity),
    delete: async () => note((await addDeletedTask(app)).photo, clock.now() + 30 * DAY_MS),
    abandon: async () => note(await shoot(app), -Infinity),
    async loseRows() {
      await app.write(async ({ db }) => db.delete(attachments));
      for (const file of model.values()) if (!file.isFound) file.from = -Infinity;
    },
  };
  await acts.keep();
  let erasedCount = 0;

  for (const launch of fc.sample(fc.noBias(anyLaunch), 50)) {
    await kill(app);
    if (launch.isDatabaseLost) {
      rmSync(await databaseFileOf(app));
      for (const file of model.values()) Object.assign(file, { from: Infinity, isFound: true });
    }
    app = await launchOn(app.ports);
    for (const act of launch.acts) await acts[act]();
    for (const days of launch.daysOn) {
      clock.set(clock.now() + days * DAY_MS);
      await app.runner.settle();
      const left = await files.list("media");
      for (const [path, { from, witnesses }] of model) {
        if (clock.now() > from) witnesses.add(launch);
        else witnesses.clear();
        if (left.includes(path)) continue;
        expect(witnesses.size).toBeGreaterThan(1);
        model.delete(path);
        erasedCount += 1;
      }
    }
  }
  expect(erasedCount).toBeGreaterThan(10);
});
