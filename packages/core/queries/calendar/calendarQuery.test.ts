import { dueFromText } from "@packages/domain/due/due";
import { PRESET_COLORS } from "@packages/domain/list/builtIns";
import { expect, it } from "vitest";

import { launchTestApp } from "../../../../test/testApp";
import { createList } from "../../commands/list/createList";
import { completeTask } from "../../commands/task/completeTask";
import { createTask } from "../../commands/task/createTasks";
import { readCalendar } from "./calendarQuery";

const { blue, stone } = PRESET_COLORS;
const add = (app, title, due, rest = {}) =>
  app.write((tx) => createTask(tx, { title, due: dueFromText(due), ...rest }));
const open = (app, date) => app.read((db) => readCalendar(db, date, "2027-01-07", 40));

it("marks the month's days in list colours, and lists a day's done tasks last", async () => {
  const app = await launchTestApp();
  const listId = await app.write((tx) => createList(tx, { name: "School", colorHex: blue }));
  await add(app, "January", "2027-01-31T23:59");
  await add(app, "First", "2027-02-01");
  await add(app, "Late", "2027-02-28T23:59");
  await add(app, "Trip", "2027-02-28", { listId });
  await add(app, "March", "2027-03-01");
  const done = await add(app, "Early", "2027-02-28T06:00");
  await app.write((tx) => completeTask(tx, done));

  const calendar = await open(app, "2027-02-28");
  expect(calendar.doneDots).toEqual({ "2027-02-28": { count: 1, colors: [stone] } });
  expect(calendar.openDots).toEqual({
    "2027-02-01": { count: 1, colors: [stone] },
    "2027-02-28": { count: 2, colors: [blue, stone] },
  });
  expect(calendar.tasks.map((task) => task.title)).toEqual(["Trip", "Late", "Early"]);
});

it("shows a fixed repeat's occurrences from today on, and none for one counted from completion", async () => {
  const app = await launchTestApp();
  const weekly = { interval: 1, unit: "week" };
  await add(app, "Bins out", "2026-12-25T07:00", { repeatRule: { mode: "fixed", ...weekly } });
  await add(app, "Water", "2027-01-09", { repeatRule: { mode: "afterCompletion", ...weekly } });

  const calendar = await open(app, "2027-01-15");
  expect(Object.keys(calendar.comingDots)).toEqual([
    "2027-01-08",
    "2027-01-15",
    "2027-01-22",
    "2027-01-29",
  ]);
  expect(calendar.coming).toMatchObject([
    { title: "Bins out", due: dueFromText("2027-01-15T07:00") },
  ]);
  expect(calendar.tasks).toEqual([]);
});
