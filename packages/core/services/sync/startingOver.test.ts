import { dueFromText } from "@packages/domain/due/due";
import { describe, expect, it } from "vitest";

import { exportBytes, importBytes } from "../../../../test/backup/backupDriver";
import { CHOICES, launchSyncing, reinstall } from "../../../../test/sync/syncingApp";
import { reopenTask } from "../../commands/task/completeTask";
import { previewSync } from "./previewSync";

const repeatRule = { mode: "fixed", interval: 1, unit: "month" };

/** A task that the app wrote twice: an answer got lost, and the next read was wrongly empty. */
async function writtenTwice(kind) {
  const app = await launchSyncing({ kinds: [kind] });
  app.runner.stop();
  await app.addTask("Pay rent", "2027-01-09");
  app.system.set({ readsAreEmpty: true });
  app.system.writes.after = () => Promise.reject(new Error("The answer got lost"));
  await app.sync();
  app.system.writes.after = async () => {};
  app.ports.clock.advance(1000);
  await app.sync();
  app.system.set({ readsAreEmpty: false });
  expect(app.inSystem()).toHaveLength(2);
  return app;
}

describe("a task that was written twice", () => {
  it("is one again after a reinstall", async () => {
    const app = await reinstall(await writtenTwice("calendar"));
    await app.start("calendar");
    expect(await app.inApp()).toEqual(["Pay rent 2027-01-09"]);
    expect(app.inSystem()).toEqual(await app.inApp());
  });

  it.each([0, 1])("stays done after a reinstall when copy %i was ticked", async (index) => {
    const app = await reinstall(await writtenTwice("reminders"));
    app.system.edit(app.system.items()[index].id, { isDone: true });
    await app.start("reminders");
    expect(await app.openTasks()).toEqual([]);
    expect(app.system.items()).toMatchObject([{ values: { isDone: true } }]);
  });

  it.each([false, true])("keeps the edits of both copies (reinstalled: %s)", async (isNew) => {
    const before = await writtenTwice("calendar");
    const [first, second] = before.system.items();
    before.system.edit(first.id, { title: "Pay the rent" });
    before.system.edit(second.id, { due: dueFromText("2027-01-10") });
    const app = isNew ? await reinstall(before) : before;
    await app.switchOn("calendar");
    await app.sync();
    expect(app.inSystem()).toEqual(["Pay the rent 2027-01-10"]);
    expect(await app.inApp()).toEqual(app.inSystem());
  });

  it("keeps a copy to which people were invited, without a second task", async () => {
    const app = await writtenTwice("calendar");
    app.system.edit(app.system.items()[0].id, { hasInvitees: true });
    for (let run = 0; run < 2; run++) await app.sync();
    expect([(await app.inApp()).length, app.inSystem().length]).toEqual([1, 2]);
  });
});

describe.each(["calendar", "reminders", "calendar reminders"])("with %s", (names) => {
  const kinds = names.split(" ");

  async function tickedSinceBackup() {
    const app = await launchSyncing({ kinds });
    const id = await app.addTask("Rent", "2027-01-31", { repeatRule });
    await app.runner.settle();
    const backup = await exportBytes(app);
    await app.tick();
    return { app, id, backup };
  }

  it("a reinstall reopens nothing that was done", async () => {
    const before = await launchSyncing({ kinds });
    await before.addTask("Pay rent", "2027-01-09");
    await before.runner.settle();
    await before.tick();
    const items = before.system.items();
    const app = await reinstall(before);
    await app.start(...kinds);
    expect(await app.openTasks()).toEqual([]);
    expect(app.system.items()).toEqual(items);
  });

  it("a repeat comes back without a backup, once and in its rhythm", async () => {
    const app = await reinstall((await tickedSinceBackup()).app);
    await app.start(...kinds);
    expect(await app.openTasks()).toMatchObject([{ due: { date: "2027-02-28" }, repeatRule }]);
    await app.tick();
    expect(await app.openTasks()).toMatchObject([{ due: { date: "2027-03-31" } }]);
  });

  it.each([null, { mode: "fixed", interval: 2, unit: "week", weekdays: [0, 3] }])(
    "a repeat comes back with the rule that it had last: %j",
    async (rule) => {
      const before = await launchSyncing({ kinds });
      await before.addTask("Rent", "2027-01-31", { repeatRule });
      await before.runner.settle();
      await before.editTask("Rent", { repeatRule: rule });
      await before.runner.settle();
      const app = await reinstall(before);
      await app.start(...kinds);
      expect(await app.openTasks()).toMatchObject([{ repeatRule: rule }]);
    },
  );

  it("a restored repeat that is deleted before the first sync asks about its later items", async () => {
    const { app, backup } = await tickedSinceBackup();
    await importBytes(app, backup);
    await app.deleteTasks("Rent");
    await app.start(...kinds);
    expect(await app.inApp()).toEqual([]);
    expect(app.inSystem()).toHaveLength(2 * kinds.length);
    expect((await app.question()).entries).toMatchObject([{ title: "Rent" }, { title: "Rent" }]);
  });

  it("an edited next item, an Undo, a second tick and a restore leave one next instance", async () => {
    const { app, id, backup } = await tickedSinceBackup();
    app.system.edit(app.system.items().at(-1).id, { title: "Rent, raised" });
    await app.write((tx) => reopenTask(tx, id));
    await app.runner.settle();
    expect(await app.question()).not.toBeNull();
    await app.tick();
    expect(await app.question()).toBeNull();
    await importBytes(app, backup);
    await app.start(...kinds);
    expect(await app.openTasks()).toMatchObject([{ title: "Rent, raised", repeatRule }]);
    expect(app.inSystem()).toHaveLength(2 * kinds.length);
    expect(await app.question()).toBeNull();
  });

  it("the count beforehand leaves out a repeat that only moves on", async () => {
    const { app, backup } = await tickedSinceBackup();
    await importBytes(app, backup);
    const before = await app.allTasks();
    for (const kind of kinds)
      expect(await previewSync(app, kind, CHOICES[kind])).toEqual({ tasks: 0, items: 0 });
    expect(await app.allTasks()).toEqual(before);
    await app.start(...kinds);
    expect(await app.openTasks()).toHaveLength(1);
    expect(app.inSystem()).toHaveLength(2 * kinds.length);
  });
});

it("the count beforehand has the next reminder of a repeat that was ticked meanwhile", async () => {
  const before = await launchSyncing({ kinds: ["reminders"] });
  await before.addTask("Rent", "2027-01-31", { repeatRule });
  await before.runner.settle();
  const app = await reinstall(before);
  app.system.edit(app.item("Rent").id, { isDone: true });
  expect(await previewSync(app, "reminders", CHOICES.reminders)).toEqual({ tasks: 1, items: 1 });
  await app.start("reminders");
  expect(await app.openTasks()).toMatchObject([{ due: { date: "2027-02-28" } }]);
  expect(app.inSystem()).toHaveLength(2);
});

describe("on Android, after a reinstall and a restore, an imported event", () => {
  async function editedSinceBackup(edit) {
    const before = await launchSyncing({ system: "android" });
    const eventId = before.addEvent("Dentist", "2027-01-08T10:00");
    await before.sync();
    const { id } = await before.task("Dentist");
    const backup = await exportBytes(before);
    before.system.edit(eventId, edit);
    const app = await reinstall(before);
    await importBytes(app, backup);
    await app.start("calendar");
    return { app, id };
  }

  it("that was renamed keeps its task", async () => {
    const { app, id } = await editedSinceBackup({ title: "Dr Weber" });
    expect(await app.allTasks()).toMatchObject([{ id, title: "Dr Weber" }]);
  });

  it("that has only its id left asks about the old task", async () => {
    const { app } = await editedSinceBackup({ title: "Dr Weber", due: dueFromText("2027-01-12") });
    expect((await app.question())?.entries).toMatchObject([{ title: "Dentist" }]);
    // The question outlasts a tick and another restore.
    await app.tick();
    await importBytes(app, await exportBytes(app));
    await app.start("calendar");
    await app.answer("delete");
    expect(await app.inApp()).toEqual(["Dr Weber 2027-01-12"]);
  });
});

it("a restored task stays done when its reminder is, whatever its event last heard", async () => {
  const app = await launchSyncing({ kinds: ["calendar", "reminders"] });
  const id = await app.addTask("Pay rent", "2027-01-09");
  await app.runner.settle();
  await app.tick();
  const backup = await exportBytes(app);
  await app.write((tx) => reopenTask(tx, id));
  await app.runner.settle();
  await importBytes(app, backup);
  app.system.edit(app.system.items().at(-1).id, { isDone: true });
  await app.start("calendar", "reminders");
  expect(await app.openTasks()).toEqual([]);
});

it("a reminder that is reopened after a reinstall stays open, though its event says done", async () => {
  const before = await launchSyncing({ kinds: ["calendar", "reminders"] });
  await before.addTask("Pay rent", "2027-01-09");
  await before.runner.settle();
  await before.tick();
  const app = await reinstall(before);
  await app.start("calendar", "reminders");
  app.system.edit(app.system.items().at(-1).id, { isDone: false });
  await app.runner.settle();
  expect(await app.openTasks()).toHaveLength(1);
  expect(app.system.items().map(({ values }) => values.isDone)).toEqual([false, false]);
});

it.each([false, true])(
  "of an event's edit and a reminder's, the newer wins (reinstalled: %s)",
  async (isNew) => {
    const before = await launchSyncing({ kinds: ["calendar", "reminders"] });
    before.runner.stop();
    await before.addTask("Pay rent", "2027-01-09");
    await before.sync();
    for (const [index, { id }] of before.system.items().entries()) {
      before.ports.clock.advance(1000);
      before.system.edit(id, { title: `Edit ${index}` });
    }
    before.ports.clock.advance(1000);
    const app = isNew ? await reinstall(before) : before;
    await app.start("calendar", "reminders");
    await app.sync();
    expect(await app.inApp()).toEqual(["Edit 1 2027-01-09"]);
  },
);
