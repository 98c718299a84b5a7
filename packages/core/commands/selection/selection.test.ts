import { dueFromText, dueToText } from "@packages/domain/due/due";
import { INBOX_ID } from "@packages/domain/list/builtIns";
import { DAY_MS, MINUTE_MS } from "@packages/domain/time/wallTime";
import { describe, expect, it } from "vitest";

import { launchSharingApp } from "../../../../test/share/launchSharingApp";
import { launchSyncing } from "../../../../test/sync/syncingApp";
import { launchTestApp } from "../../../../test/testApp";
import { readReminders } from "../../rows/reminder/reminderRows";
import { tasks } from "../../rows/task/taskTables";
import { createList } from "../list/createList";
import { completeTask } from "../task/completeTask";
import { createTasks } from "../task/createTasks";
import {
  completeSelected,
  dateSelected,
  deleteSelected,
  moveSelected,
  restoreSelected,
} from "./changeSelected";

async function launchWithTasks() {
  const app = await launchTestApp();
  const [home, work] = await app.write(async (tx) => [
    await createList(tx, { name: "Home", colorHex: "#16a34a" }),
    await createList(tx, { name: "Work", colorHex: "#16a34a" }),
  ]);
  const monthly = { mode: "fixed", interval: 1, unit: "month" };
  const ids = await app.write((tx) =>
    createTasks(tx, [
      { title: "Done" },
      { title: "Dentist", due: dueFromText("2027-01-20T15:00"), listId: home },
      { title: "Rent", due: dueFromText("2027-01-08"), repeatRule: monthly },
      { title: "Some day" },
    ]),
  );
  await app.write((tx) => completeTask(tx, ids[0]));
  const rows = async () =>
    (await app.read((db) => db.select().from(tasks).orderBy(tasks.title, tasks.due))).map(
      ({ updatedAt, ...task }) => task,
    );
  const open = async () =>
    (await rows()).flatMap(({ status, title, due }) =>
      status === "open" ? `${title} ${due && dueToText(due)}` : [],
    );
  return { ...app, ids, work, rows, open };
}

it.each([
  ["Done", (tx, { ids }) => completeSelected(tx, ids), 3],
  ["Date", (tx, { ids }) => dateSelected(tx, ids, "2027-01-11"), 3],
  ["No date", (tx, { ids }) => dateSelected(tx, ids, null), 1],
  ["Move", (tx, { ids, work }) => moveSelected(tx, ids, work), 4],
  ["Delete", (tx, { ids }) => deleteSelected(tx, ids), 4],
])("one Undo takes back %s", async (_name, command, count) => {
  const app = await launchWithTasks();
  const before = await app.rows();
  const change = await app.write((tx) => command(tx, app));
  expect(change.tasks).toHaveLength(count);
  expect(await app.rows()).not.toEqual(before);
  await app.write(change.undo);
  expect(await app.rows()).toEqual(before);
});

it("the Undo of Restore leaves each task its list and its days", async () => {
  const app = await launchWithTasks();
  for (const id of app.ids) {
    await app.write((tx) => deleteSelected(tx, [id]));
    app.ports.clock.advance(DAY_MS);
  }
  const before = await app.rows();
  const elsewhere = { ids: [app.ids[1]], listId: app.work };
  const { undo } = await app.write((tx) => restoreSelected(tx, app.ids, elsewhere));
  expect((await app.rows()).map((task) => [task.status, task.listId])).toEqual([
    ["open", app.work],
    ["done", INBOX_ID],
    ["open", INBOX_ID],
    ["open", INBOX_ID],
  ]);
  await app.write(undo);
  expect(await app.rows()).toEqual(before);
});

it.each(["2027-01-07", "2027-01-11"])(
  "the date %s keeps times and rhythms, and a first date reminds",
  async (date) => {
    const app = await launchWithTasks();
    await app.write((tx) => dateSelected(tx, app.ids, date));
    expect(await app.open()).toEqual([`Dentist ${date}T15:00`, `Rent ${date}`, `Some day ${date}`]);
    expect(await app.read((db) => readReminders(db, app.ids[3]))).toMatchObject({ offsets: [0] });
    await app.write((tx) => completeSelected(tx, app.ids));
    expect(await app.open()).toEqual(["Rent 2027-02-08"]);
  },
);

it("a link follows each change and its Undo", async () => {
  const app = await launchSharingApp([{ title: "Lemonade" }, { title: "Blanket" }]);
  async function expectOnLink(command, ticks) {
    const result = await app.write(command);
    await app.runner.settle();
    expect((await app.server.view(app.shareId)).items.map((item) => item.done)).toEqual(ticks);
    return result;
  }
  for (const [command, ticks] of [
    [(tx) => completeSelected(tx, app.ids), [true, true]],
    [(tx) => moveSelected(tx, app.ids, INBOX_ID), []],
    [(tx) => deleteSelected(tx, app.ids), []],
  ])
    await expectOnLink((await expectOnLink(command, ticks)).undo, [false, false]);
});

describe("with calendar sync", () => {
  async function launchWithEvents() {
    const app = await launchSyncing();
    for (const title of "abcdefg") app.addEvent(title, "2027-01-12T10:00");
    await app.sync();
    return { ...app, ids: (await app.allTasks()).map((task) => task.id) };
  }
  async function changeAndSync(app, command) {
    app.ports.clock.advance(MINUTE_MS);
    const result = await app.write(command);
    await app.sync();
    return result;
  }

  it("a new date moves the events, and Undo moves them back", async () => {
    const app = await launchWithEvents();
    const before = app.inSystem();
    const { undo } = await changeAndSync(app, (tx) => dateSelected(tx, app.ids, "2027-01-15"));
    expect(app.inSystem()).toEqual([..."abcdefg"].map((title) => `${title} 2027-01-15T10:00`));
    await changeAndSync(app, undo);
    expect(app.inSystem()).toEqual(before);
  });

  it("a deletion that is undone loses no event, and leaves no question", async () => {
    const app = await launchWithEvents();
    const before = app.inSystem();
    const { undo } = await changeAndSync(app, (tx) => deleteSelected(tx, app.ids));
    await changeAndSync(app, undo);
    expect([app.inSystem(), await app.inApp(), await app.question()]).toEqual([
      before,
      before,
      null,
    ]);
  });
});
