import { dueFromText } from "@packages/domain/task/due";
import { DAY_MS } from "@packages/domain/time/wallTime";
import { describe, expect, it } from "vitest";

import { exportBytes, importBytes } from "../../../test/backup/backupDriver";
import { driveSync, launchSyncing } from "../../../test/sync/syncingApp";
import { kill, launchOn, newPhone } from "../../../test/testApp";
import { completeTask, reopenTask } from "../task/completeTask";
import { editTask } from "../task/editTask";
import { readSyncSummary } from "./syncQueries";

const ALL = ["Dentist 2027-01-08T10:00", "Passport 2036-05-01", "Pay rent 2027-01-09"];

async function synced(system = "ios") {
  const app = await launchSyncing({ system });
  app.addEvent("Dentist", "2027-01-08T10:00");
  await app.addTask("Pay rent", "2027-01-09");
  await app.addTask("Passport", "2036-05-01");
  await app.sync();
  await app.sync();
  return app;
}

async function reinstall(app) {
  await kill(app);
  const { organizer, permissions } = app.ports;
  return driveSync(await launchOn({ ...newPhone(), organizer, permissions }));
}

it("after a reinstall, the app's own events come back as its own tasks", async () => {
  const before = await synced();
  const { id } = await before.task("Pay rent");
  const app = await reinstall(before);
  await app.switchOn("calendar");
  await app.sync();
  expect(await app.task("Pay rent")).toMatchObject({ id, notes: "", eventMinutes: null });
  expect(app.inSystem()).toEqual(ALL);
});

it("a task that its reminder brings back finds its event, however far ahead", async () => {
  const app = await launchSyncing({ kinds: ["calendar", "reminders"] });
  const backup = await exportBytes(app);
  await app.addTask("Insurance", "2027-09-01");
  await app.runner.settle();
  await importBytes(app, backup);
  for (const kind of ["calendar", "reminders"]) await app.switchOn(kind);
  await app.runner.settle();
  expect(await app.inApp()).toEqual(["Insurance 2027-09-01"]);
  expect(app.system.writes.log).toEqual(["create", "create"]);
});

it.each([false, true])(
  "a restore starts switched off, then links again (empty first read: %s)",
  async (readsAreEmpty) => {
    const before = await synced();
    const backup = await exportBytes(before);
    for (const { id } of before.system.items()) before.system.edit(id, { id: `new ${id}` });
    const app = await reinstall(before);
    await importBytes(app, backup);
    expect(await app.read(readSyncSummary)).toBe("off");

    app.system.set({ readsAreEmpty });
    await app.switchOn("calendar");
    await app.sync();
    app.system.set({ readsAreEmpty: false });
    await app.sync();
    expect([await app.inApp(), app.inSystem()]).toEqual([ALL, ALL]);
    expect(await app.question()).toBeNull();
  },
);

const repeatRule = { mode: "fixed", interval: 1, unit: "month" };
const ORDERS = ["calendar", "calendar reminders", "reminders calendar"];
const openIn = async (app) => (await app.allTasks()).filter(({ status }) => status === "open");

async function tick(app) {
  const [{ id }] = await openIn(app);
  await app.write((tx) => completeTask(tx, id));
  await app.runner.settle();
}

describe.each(ORDERS)("a restored repeat goes on where it is in: %s", (order) => {
  it.each([
    [3, null, "2027-05-31"],
    [1, "2027-01-20", "2027-02-20"],
    [3, "2027-01-20", "2027-02-20"],
  ])("%i ticks later, moved to %s", async (ticks, movedTo, next) => {
    const kinds = order.split(" ");
    const before = await launchSyncing({ kinds });
    await before.addTask("Rent", "2027-01-31", { repeatRule });
    await before.sync();
    const backup = await exportBytes(before);
    for (let count = 0; count < ticks; count++) await tick(before);
    const [current] = await openIn(before);
    const due = movedTo ? dueFromText(movedTo) : current.due;
    await before.write((tx) => editTask(tx, current.id, { due }));
    await before.runner.settle();
    const items = before.inSystem();

    const app = await reinstall(before);
    await importBytes(app, backup);
    for (const kind of kinds) {
      await app.switchOn(kind);
      await app.runner.settle();
    }
    expect(await openIn(app)).toMatchObject([{ due, repeatRule }]);
    expect(app.inSystem()).toEqual(items);
    await tick(app);
    // Events that were too far ahead to come in get their turn.
    app.ports.clock.advance(30 * DAY_MS);
    await app.sync();
    expect(await openIn(app)).toMatchObject([{ due: { date: next } }]);
  });
});

it("a restored repeat that is ticked again during an empty read keeps one event", async () => {
  const before = await launchSyncing();
  await before.addTask("Rent", "2027-01-31", { repeatRule });
  const backup = await exportBytes(before);
  await before.runner.settle();
  await tick(before);
  const app = await reinstall(before);
  await importBytes(app, backup);
  await tick(app);
  app.system.set({ readsAreEmpty: true });
  await app.switchOn("calendar");
  await app.runner.settle();
  expect(app.inSystem()).toHaveLength(3);
  app.system.set({ readsAreEmpty: false });
  await app.sync();
  const both = ["Rent 2027-01-31", "Rent 2027-02-28"];
  expect([await app.inApp(), app.inSystem()]).toEqual([both, both]);
});

it("a restored instance doesn't take the event of a later one on the same day", async () => {
  const app = await launchSyncing();
  await app.addTask("Rent", "2027-01-31", { repeatRule });
  await app.runner.settle();
  const backup = await exportBytes(app);
  await tick(app);
  const [first, second] = app.system.items();
  app.system.remove(first.id);
  app.system.edit(second.id, { due: dueFromText("2027-01-31") });
  await app.runner.settle();
  await importBytes(app, backup);
  await app.switchOn("calendar");
  await app.runner.settle();
  expect(await app.allTasks()).toMatchObject([{ status: "done" }, { status: "open" }]);
  expect(app.inSystem()).toEqual(["Rent 2027-01-31"]);
});

it("Undo of a repeat's tick holds when the next event was written without an answer", async () => {
  const app = await launchSyncing();
  const id = await app.addTask("Rent", "2027-01-31", { repeatRule });
  await app.runner.settle();
  app.runner.stop();
  await app.write((tx) => completeTask(tx, id));
  app.system.writes.after = () => Promise.reject(new Error("The answer got lost"));
  await app.sync();
  expect(app.inSystem()).toHaveLength(2);
  app.system.writes.after = async () => {};
  await app.write((tx) => reopenTask(tx, id));
  await app.sync();
  expect(await openIn(app)).toMatchObject([{ id }]);
  expect(app.inSystem()).toEqual(["Rent 2027-01-31"]);
});

it("another Android phone's ids don't take over this phone's events", async () => {
  const backup = await exportBytes(await synced("android"));
  const app = await launchSyncing({ system: "android", kinds: [] });
  app.addEvent("Wedding", "2027-01-08T14:00");
  await importBytes(app, backup);
  await app.switchOn("calendar");
  await app.sync();
  expect(await app.inApp()).toEqual([...ALL, "Wedding 2027-01-08T14:00"]);
  expect(app.system.writes.log).toEqual(["create", "create"]);
});

it("a copy that a person makes of the app's event is a task of its own", async () => {
  const app = await synced();
  app.addEvent("Pay rent", "2027-02-09", {
    notes: `shuttertick://task/${app.item("Pay rent").mark}`,
  });
  await app.sync();
  expect(await app.inApp()).toEqual([...ALL, "Pay rent 2027-02-09"]);
  expect(app.inSystem()).toEqual(await app.inApp());
});

it("occurrences keep their tasks when the series moves or one is edited alone", async () => {
  const app = await launchSyncing({ system: "android" });
  const addSeries = (time) => {
    for (const due of [`2027-01-08T${time}`, `2027-01-15T${time}`, `2027-01-22T${time}`])
      app.addEvent("Choir", due, { id: "70", occurrence: due });
  };
  const taskIds = async () => (await app.allTasks()).map(({ id }) => id);
  addSeries("18:00");
  await app.sync();
  const before = await taskIds();

  app.system.remove("70");
  addSeries("19:00");
  await app.sync();
  app.system.edit(
    "70",
    { id: "71", occurrence: null, seriesId: "70", due: dueFromText("2027-01-16T11:00") },
    "2027-01-15T19:00",
  );
  await app.sync();
  expect(await app.inApp()).toEqual([
    "Choir 2027-01-08T19:00",
    "Choir 2027-01-16T11:00",
    "Choir 2027-01-22T19:00",
  ]);
  expect(await taskIds()).toEqual(before);

  app.system.remove("70", "2027-01-22T19:00");
  await app.sync();
  expect((await app.question()).entries).toHaveLength(1);
});

it("a backup from before a task was written doesn't write it again, even on an empty read", async () => {
  const app = await launchSyncing();
  await app.addTask("Pay rent", "2027-01-09");
  const backup = await exportBytes(app);
  await app.runner.settle();
  await importBytes(app, backup);
  app.system.set({ readsAreEmpty: true });
  await app.switchOn("calendar");
  await app.sync();
  expect(app.system.writes.log).toEqual(["create"]);
});

it("two copies of a task, written during empty reads and both edited, become one with both edits", async () => {
  const app = await launchSyncing();
  await app.addTask("Pay rent", "2027-01-09");
  app.system.set({ readsAreEmpty: true });
  app.system.writes.after = () => Promise.reject(new Error("The answer got lost"));
  await app.sync();
  app.system.writes.after = async () => {};
  await app.sync();
  const [first, second] = app.system.items();
  app.system.edit(first.id, { title: "Pay the rent" });
  app.system.edit(second.id, { due: dueFromText("2027-01-10") });
  app.system.set({ readsAreEmpty: false });
  await app.runner.settle();
  expect(app.inSystem()).toEqual(["Pay the rent 2027-01-10"]);
  expect(await app.inApp()).toEqual(app.inSystem());
});
