import { dueFromText } from "@packages/domain/due/due";
import { syncMarkText } from "@packages/domain/sync/syncMark";
import { DAY_MS } from "@packages/domain/time/wallTime";
import { describe, expect, it } from "vitest";

import { exportBytes, importBytes } from "../../../../test/backup/backupDriver";
import { COLLECTIONS } from "../../../../test/fakeSystemCalendar";
import { CHOICES, driveSync, launchSyncing, reinstall } from "../../../../test/sync/syncingApp";
import { launchOn, newPhone } from "../../../../test/testApp";
import { completeTask, reopenTask } from "../../commands/task/completeTask";
import { editTask } from "../../commands/task/editTask";
import { readSyncSummary } from "../../queries/sync/syncQueries";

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
    for (let count = 0; count < ticks; count++) await before.tick();
    const [current] = await before.openTasks();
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
    expect(await app.openTasks()).toMatchObject([{ due, repeatRule }]);
    expect(app.inSystem()).toEqual(items);
    await app.tick();
    // Events that were too far ahead to come in get their turn.
    app.ports.clock.advance(30 * DAY_MS);
    await app.sync();
    expect(await app.openTasks()).toMatchObject([{ due: { date: next } }]);
  });
});

it("a restored repeat that is ticked again during an empty read keeps one event", async () => {
  const before = await launchSyncing();
  await before.addTask("Rent", "2027-01-31", { repeatRule });
  const backup = await exportBytes(before);
  await before.runner.settle();
  await before.tick();
  const app = await reinstall(before);
  await importBytes(app, backup);
  await app.tick();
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
  await app.tick();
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
  expect(await app.openTasks()).toMatchObject([{ id }]);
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
    notes: syncMarkText(app.item("Pay rent").mark),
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

it("a series' first occurrence that is moved alone keeps its one task", async () => {
  const app = await launchSyncing({ system: "android" });
  for (const due of ["2027-01-08", "2027-01-15"])
    app.addEvent("Choir", due, { id: "70", occurrence: due });
  await app.sync();
  // A series keeps its start, whatever becomes of the occurrence on that day.
  const series = await app.system.calendar.find("70");
  app.system.calendar.find = async () => series;
  const moved = { id: "71", occurrence: null, seriesId: "70", due: dueFromText("2027-01-09") };
  app.system.edit("70", moved, "2027-01-08");
  await app.sync();
  expect(await app.inApp()).toEqual(["Choir 2027-01-09", "Choir 2027-01-15"]);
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

it("new ids delete nothing, also far ahead and after a confirmed deletion", async () => {
  const app = await synced();
  const gone = app.addEvent("Gone", "2027-01-08");
  await app.sync();
  app.system.remove(gone);
  await app.sync();
  await app.answer("delete");
  for (const { id } of app.system.items()) app.system.edit(id, { id: `new ${id}` });
  await app.sync();
  expect([await app.inApp(), app.inSystem(), await app.question()]).toEqual([ALL, ALL, null]);
});

it("a person's exact copy of the app's event stays, through new ids and a reinstall", async () => {
  const before = await synced();
  const notes = syncMarkText(before.item("Pay rent").mark);
  before.addEvent("Pay rent", "2027-01-09", { into: "Work", notes });
  await before.sync();
  for (const { id } of before.system.items()) before.system.edit(id, { id: `new ${id}` });
  await before.runner.settle();
  const all = [...ALL, "Pay rent 2027-01-09"];
  expect([await before.inApp(), await before.question()]).toEqual([all, null]);
  const app = await reinstall(before);
  await app.start("calendar");
  expect(app.inSystem()).toEqual(all);
});

it("two phones on one calendar keep the same one of two duplicates, and come to rest", async () => {
  const one = await launchSyncing();
  await one.addTask("Rent", "2027-01-31", { repeatRule });
  await one.runner.settle();
  const { systemCalendar, permissions, clock } = one.ports;
  const other = driveSync(await launchOn({ ...newPhone(), systemCalendar, permissions, clock }));
  await other.start("calendar");
  systemCalendar.set({ readsAreEmpty: true });
  await one.tick();
  await other.runner.settle();
  expect(one.inSystem()).toHaveLength(3);

  systemCalendar.set({ readsAreEmpty: false });
  await one.write(async (tx) =>
    editTask(tx, systemCalendar.items()[1].mark.taskId, { repeatRule: null }),
  );
  for (let round = 0; round < 4; round++) {
    systemCalendar.writes.log.length = 0;
    await Promise.all([one.sync(), other.sync()]);
  }
  const both = ["Rent 2027-01-31", "Rent 2027-02-28"];
  expect([one.inSystem(), await one.inApp(), await other.inApp()]).toEqual([both, both, both]);
  expect(systemCalendar.writes.log).toEqual([]);
});

it("a phone that writes to a calendar of its own leaves the other phone its duplicate", async () => {
  const other = await launchSyncing({ kinds: [] });
  const { systemCalendar, permissions, clock } = other.ports;
  const collections = async () => COLLECTIONS.calendar.filter(({ id }) => id === "Personal");
  const withoutWork = { ...systemCalendar, calendar: { ...systemCalendar.calendar, collections } };
  const one = driveSync(
    await launchOn({ ...newPhone(), systemCalendar: withoutWork, permissions, clock }),
  );
  await one.addTask("Rent", "2027-01-31", { repeatRule });
  await one.start("calendar");
  await other.switchOn("calendar", { ...CHOICES.calendar, writeId: "Work" });
  await other.runner.settle();

  await one.tick();
  systemCalendar.set({ readsAreEmpty: true });
  clock.advance(1000);
  await other.runner.settle();
  await other.sync();
  expect(other.inSystem()).toHaveLength(3);
  systemCalendar.set({ readsAreEmpty: false });
  for (const app of [other, one, other, one]) await app.sync();

  const both = ["Rent 2027-01-31", "Rent 2027-02-28"];
  expect([await one.question(), await one.inApp(), await other.inApp()]).toEqual([
    null,
    both,
    both,
  ]);
});
