import { DAY_MS } from "@packages/domain/time/wallTime";
import { expect, it } from "vitest";

import { launchTestApp } from "../../../../test/testApp";
import { completeWithProof } from "../../commands/proof/proofCommands";
import { eraseDeletedTasks } from "../../commands/review/eraseDeleted";
import { completeTask, reopenTask } from "../../commands/task/completeTask";
import { createTask } from "../../commands/task/createTasks";
import { deleteTasks } from "../../commands/task/deleteTasks";
import { findTask, requireTask } from "../../rows/task/taskRows";
import { readRecentlyDeleted } from "./recentlyDeleted";
import { readWeek, readWeekHighlights } from "./weekQuery";

const picture = (kind) => ({ kind, filePath: `media/${kind}.jpg`, thumbnailPath: kind });
const finish = (app, title, at, kinds = []) =>
  app.write(async (tx) => {
    const id = await createTask(tx, { title, attachments: kinds.map(picture) });
    await completeTask(tx, id, { at: Date.parse(at) });
    return id;
  });
// The clocks go forward on this week's Sunday.
const WEEK = { first: "2027-03-22", zone: "Europe/Berlin" };

it("counts a week by local days across a clock change, however few tasks are read", async () => {
  const app = await launchTestApp({ now: "2027-04-01T12:00" });
  await finish(app, "Before", "2027-03-21T23:59+01:00");
  await finish(app, "Monday", "2027-03-22T00:00+01:00", ["photo", "proofPhoto"]);
  await finish(app, "Sunday", "2027-03-28T23:59+02:00", ["photo"]);
  await finish(app, "After", "2027-03-29T00:00+02:00");

  const week = await app.read((db) => readWeek(db, WEEK, 1));
  expect(week.days.map((day) => day.count)).toEqual([1, 0, 0, 0, 0, 0, 1]);
  expect(week).toMatchObject({
    count: 2,
    proofCount: 1,
    tasks: [{ title: "Monday", date: "2027-03-22", thumbnailPath: "proofPhoto" }],
  });
});

it("takes no earlier photo for the proof of a task that was reopened and done without one", async () => {
  const app = await launchTestApp({ now: "2027-03-23T12:00" });
  const id = await app.write((tx) => createTask(tx, { title: "Bins", requireProof: true }));
  const week = () => app.read((db) => readWeek(db, WEEK, 1));
  await app.write((tx) => completeWithProof(tx, id, picture("proofPhoto")));
  expect(await week()).toMatchObject({ proofCount: 1, tasks: [{ thumbnailPath: "proofPhoto" }] });

  await app.write((tx) => reopenTask(tx, id));
  app.ports.clock.advance(DAY_MS);
  await app.write((tx) => completeWithProof(tx, id, null));
  expect(await week()).toMatchObject({ proofCount: 0, tasks: [{ thumbnailPath: null }] });
});

it("fills the week's picture with proofs and photos first, in the order of the week", async () => {
  const app = await launchTestApp({ now: "2027-04-01T12:00" });
  await finish(app, "Plain", "2027-03-22T10:00Z");
  await finish(app, "Photo", "2027-03-23T10:00Z", ["photo"]);
  await finish(app, "Proof", "2027-03-24T10:00Z", ["proofPhoto"]);
  const chosen = async (room) =>
    (await app.read((db) => readWeekHighlights(db, WEEK, room))).map((task) => task.title);
  expect(await chosen(1)).toEqual(["Proof"]);
  expect(await chosen(2)).toEqual(["Photo", "Proof"]);
});

it("erases only what is in Recently deleted", async () => {
  const app = await launchTestApp();
  const kept = await finish(app, "Kept", "2027-01-01T10:00Z");
  const gone = await finish(app, "Gone", "2027-01-01T10:00Z", ["photo"]);
  await app.write(async (tx) => deleteTasks(tx, [await requireTask(tx.db, gone)]));
  expect(await app.read((db) => readRecentlyDeleted(db, 40))).toMatchObject({
    count: 1,
    tasks: [{ title: "Gone" }],
  });

  await app.write(eraseDeletedTasks);
  expect(await app.read((db) => findTask(db, gone))).toBeNull();
  expect(await app.read((db) => findTask(db, kept))).toMatchObject({ status: "done" });
});
