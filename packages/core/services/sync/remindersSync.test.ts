import { dueFromText } from "@packages/domain/due/due";
import { UNDO_MS } from "@packages/domain/sync/operation";
import { DAY_MS, MINUTE_MS } from "@packages/domain/time/wallTime";
import { expect, it } from "vitest";

import { launchSyncing } from "../../../../test/sync/syncingApp";
import { switchSyncOff } from "../../commands/sync/chooseSync";
import { completeTask, reopenTask } from "../../commands/task/completeTask";

const kinds = ["reminders"];

it("a tick in the system completes the task, and five more syncs write nothing", async () => {
  const app = await launchSyncing({ kinds, now: "2027-10-11T10:00" });
  await app.addTask("Buy stamps", "2027-10-11T12:00", { requireProof: true });
  await app.sync();
  app.ports.clock.advance(60 * MINUTE_MS);
  app.system.edit(app.item("Buy stamps").id, { isDone: true });
  await app.sync();
  const done = await app.task("Buy stamps");
  expect(done).toMatchObject({ status: "done", completedAt: Date.parse("2027-10-11T11:00+02:00") });

  const written = [];
  app.store.onChange((tables) => written.push(...tables));
  for (let run = 0; run < 5; run++) await app.sync();
  expect(written.filter((table) => /sync|task/.test(table))).toEqual([]);
  expect(app.system.writes.log).toEqual(["create"]);
  expect(await app.task("Buy stamps")).toEqual(done);
});

it("a dictated reminder becomes one task, which is not passed on to the calendar", async () => {
  const app = await launchSyncing({ kinds: ["calendar", "reminders"] });
  await app.runner.settle();
  app.system.add("To do", { title: "Call the vet", due: dueFromText("2027-01-08T09:00") });
  await app.runner.settle();
  expect(await app.inApp()).toEqual(["Call the vet 2027-01-08T09:00"]);
  expect(app.system.writes.log).toEqual([]);
});

it("only one of the two apps alerts at any one time", async () => {
  const app = await launchSyncing({ kinds });
  const pendingTimes = async () => {
    await app.runner.settle();
    return (await app.ports.notifier.pending())
      .map(({ at }) => new Date(at).toISOString().slice(11, 16))
      .sort();
  };
  app.ports.permissions.set("notifications", "granted");
  app.system.add("To do", { title: "Pills", due: dueFromText("2027-01-08T09:00"), hasAlarm: true });
  expect(await pendingTimes()).toEqual([]);

  await app.editTask("Pills", { reminders: { offsets: [0, 15], nagEveryMinutes: null } });
  expect(await pendingTimes()).toEqual(["07:45"]);
  await app.write((tx) => switchSyncOff(tx, "reminders"));
  expect(await pendingTimes()).toEqual(["07:45", "08:00"]);
});

it("a repeat's next instance is written, and Undo takes it back without a question", async () => {
  const app = await launchSyncing({ kinds });
  const id = await app.addTask("Water", "2027-01-07", {
    repeatRule: { mode: "fixed", interval: 3, unit: "day" },
  });
  await app.sync();
  await app.write((tx) => completeTask(tx, id));
  await app.sync();
  expect(app.system.items().map((item) => item.values.isDone)).toEqual([true, false]);

  await app.write((tx) => reopenTask(tx, id));
  await app.sync();
  expect(app.system.items()).toMatchObject([{ mark: { taskId: id }, values: { isDone: false } }]);
  expect(await app.question()).toBeNull();
});

it("a recurring reminder is ticked once Undo has passed, and its task follows it to the next date", async () => {
  const app = await launchSyncing({ kinds });
  const id = app.system.add("To do", {
    title: "Bins",
    due: dueFromText("2027-01-07"),
    seriesId: "bins",
  });
  await app.sync();
  app.system.writes.after = async () =>
    app.system.edit(id, { isDone: false, due: dueFromText("2027-01-14") });
  const task = await app.task("Bins");
  for (const command of [completeTask, reopenTask, completeTask]) {
    await app.write((tx) => command(tx, task.id));
    await app.runner.settle();
    expect(await app.allTasks()).toMatchObject([{ due: { date: "2027-01-07" } }]);
  }
  app.ports.clock.advance(UNDO_MS);
  await app.runner.settle();
  expect(await app.allTasks()).toMatchObject([{ status: "open", due: { date: "2027-01-14" } }]);
});

it("weeks later, and under new ids, either side can reopen what was done", async () => {
  const app = await launchSyncing({ kinds });
  const here = await app.addTask("Here");
  app.system.add("To do", { title: "There" });
  await app.sync();
  for (const { id } of await app.allTasks()) await app.write((tx) => completeTask(tx, id));
  await app.sync();
  app.ports.clock.advance(20 * DAY_MS);
  await app.sync();
  for (const { id } of app.system.items()) app.system.edit(id, { id: `new ${id}` });

  await app.write((tx) => reopenTask(tx, here));
  app.system.edit(app.item("There").id, { isDone: false });
  await app.sync();
  expect((await app.allTasks()).map((task) => task.status)).toEqual(["open", "open"]);
  expect(app.system.items().map((item) => item.values.isDone)).toEqual([false, false]);
});

it("clearing completed reminders leaves the Archive, and the same words make a new task", async () => {
  const app = await launchSyncing({ kinds });
  const id = app.system.add("To do", { title: "Buy milk" });
  await app.sync();
  app.system.edit(id, { isDone: true });
  await app.sync();
  app.system.remove(id);
  app.ports.clock.advance(MINUTE_MS);
  app.system.add("To do", { title: "Buy milk" });
  await app.sync();
  expect((await app.allTasks()).map((task) => task.status)).toEqual(["done", "open"]);
  expect(await app.question()).toBeNull();
});

it("an edit of a repeat's next reminder outlasts reopening the one before", async () => {
  const app = await launchSyncing({ kinds });
  await app.addTask("Water", "2027-01-07", {
    repeatRule: { mode: "fixed", interval: 3, unit: "day" },
  });
  await app.sync();
  await app.tick();
  const [first, next] = app.system.items();
  app.system.edit(first.id, { isDone: false });
  app.system.edit(next.id, { title: "Water well" });
  await app.sync();
  expect(await app.openTasks()).toMatchObject([{ title: "Water" }, { title: "Water well" }]);
});

it("a note that is added to a reminder after its tick arrives, also days later", async () => {
  const app = await launchSyncing({ kinds });
  const id = app.system.add("To do", { title: "Pay the plumber" });
  await app.sync();
  await app.tick();
  app.runner.stop();
  app.system.edit(id, { notes: "In cash" });
  app.ports.clock.advance(3 * DAY_MS);
  await app.sync();
  expect(await app.allTasks()).toMatchObject([{ status: "done", notes: "In cash" }]);
});
