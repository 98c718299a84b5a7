import { dueFromText } from "@packages/domain/due/due";
import { UNDO_MS } from "@packages/domain/sync/operation";
import { DAY_MS } from "@packages/domain/time/wallTime";
import { describe, expect, it, vi } from "vitest";

import { CHOICES, driveSync, launchSyncing, reinstall } from "../../../../test/sync/syncingApp";
import { kill, launchOn } from "../../../../test/testApp";
import { createList } from "../../commands/list/createList";
import { deleteList } from "../../commands/list/deleteList";
import { answerDeletion } from "../../commands/sync/answerDeletion";
import { switchSyncOff } from "../../commands/sync/chooseSync";
import { moveItems, startAfresh, syncTaskAgain } from "../../commands/sync/syncAgain";
import { reopenTask } from "../../commands/task/completeTask";
import { restoreTask } from "../../commands/task/deleteTasks";
import { readStopped } from "../../queries/sync/stoppedLinks";
import { readStandstills, readTaskLinks } from "../../queries/sync/syncQueries";
import { readReminders } from "../../rows/reminder/reminderRows";
import { previewSync } from "./previewSync";

const choice = (writeId, ...readIds) => ({ isOn: true, readIds, writeId });
const stopped = (app, kind = "calendar") => app.read((db) => readStopped(db, kind, "2027-01-07"));

async function syncAfterUndo(app) {
  app.ports.clock.advance(UNDO_MS);
  await app.sync();
}

async function deleteWithYes(app, title) {
  await app.deleteTasks(title);
  await app.sync();
  await app.answer("delete");
}

async function withBothSorts() {
  const app = await launchSyncing();
  for (const title of ["Dentist", "Lunch", "Wedding"])
    app.addEvent(title, "2027-01-12", { into: "Work" });
  await app.addTask("Pay rent", "2027-01-09");
  await app.sync();
  return app;
}

describe("the user's own events", () => {
  it("are not covered by a yes about an event that the app wrote", async () => {
    const app = await withBothSorts();
    await deleteWithYes(app, "Pay rent");
    await app.deleteTasks("Dentist");
    await syncAfterUndo(app);
    expect(app.inSystem()).toHaveLength(3);
    expect(await app.question()).toMatchObject({
      owner: "user",
      entries: [{ title: "Dentist", collectionName: "Work" }],
    });
  });

  it("are asked about when their list is deleted, however few, and past ones stay", async () => {
    const app = await withBothSorts();
    app.addEvent("Past", "2027-01-07");
    await deleteWithYes(app, "Lunch");
    app.ports.clock.advance(3 * DAY_MS);
    const { listId } = await app.task("Dentist");
    await app.write((tx) => deleteList(tx, listId, "delete"));
    await syncAfterUndo(app);
    expect((await app.question()).entries).toMatchObject([
      { title: "Dentist" },
      { title: "Wedding" },
    ]);
    await app.answer("delete");
    expect(app.inSystem()).toEqual(["Past 2027-01-07", "Pay rent 2027-01-09"]);
  });

  it("are asked about when six tasks go at once, though only one has an event", async () => {
    const app = await withBothSorts();
    await deleteWithYes(app, "Lunch");
    for (const title of "ABCDE") await app.addTask(title);
    await app.deleteTasks("Dentist", ..."ABCDE");
    await syncAfterUndo(app);
    expect((await app.question()).entries).toMatchObject([{ title: "Dentist" }]);
  });

  it("don't come back in another calendar when their task is restored", async () => {
    const app = await withBothSorts();
    await deleteWithYes(app, "Dentist");
    const { id } = await app.task("Dentist");
    await app.write((tx) => restoreTask(tx, id));
    await app.sync();
    expect(app.item("Dentist")).toBeUndefined();
    expect(await app.read((db) => readTaskLinks(db, id))).toMatchObject([{ canResume: true }]);
  });
});

it("Undo settles a question, and its Delete then confirms nothing", async () => {
  const app = await withBothSorts();
  await app.deleteTasks("Dentist");
  await app.sync();
  const asked = await app.question();
  await app.write((tx) => restoreTask(tx, asked.entries[0].taskId));
  expect(await app.question()).toBeNull();
  await app.write((tx) => answerDeletion(tx, asked, "delete"));
  await app.deleteTasks("Lunch");
  await syncAfterUndo(app);
  expect(app.inSystem()).toHaveLength(4);
  expect((await app.question()).entries).toMatchObject([{ title: "Lunch" }]);
});

describe.each([
  ["another calendar", "calendar", choice("Work", "Work"), choice("Personal", "Personal")],
  ["no calendar", "calendar", choice("Work", "Work"), choice(null, "Work")],
  ["another list", "reminders", CHOICES.reminders, choice("Groceries", "Groceries")],
])("after choosing %s", (_, kind, before, after) => {
  async function withPrivateNote() {
    const app = await launchSyncing({ kinds: [] });
    await app.switchOn(kind, before);
    for (const title of ["Doctor", "Old"]) await app.addTask(title, "2027-01-09");
    await app.sync();
    await app.switchOn(kind, after);
    app.system.writes.log.length = 0;
    await app.editTask("Doctor", { notes: "Private" });
    await app.deleteTasks("Old");
    await syncAfterUndo(app);
    return app;
  }

  it("the old one is left alone, and catches up when it is chosen again", async () => {
    const app = await withPrivateNote();
    expect([app.system.writes.log, await app.question()]).toEqual([[], null]);
    await app.switchOn(kind, before);
    await app.sync();
    expect(app.item("Doctor").values.notes).toBe("Private");
    expect((await app.question()).entries).toMatchObject([{ title: "Old" }]);
  });

  it("moving is offered, and writes nothing new to the old one", async () => {
    const app = await withPrivateNote();
    expect(await stopped(app, kind)).toMatchObject({ leftCount: 1, leftIn: [before.writeId] });
    await app.write((tx) => moveItems(tx, kind));
    await app.sync();
    await syncAfterUndo(app);
    expect(app.system.writes.log).toEqual(after.writeId ? ["create", "remove"] : ["remove"]);
    expect(app.item("Doctor")?.collectionId ?? null).toBe(after.writeId);
    expect(await stopped(app, kind)).toMatchObject({ leftCount: 0 });
    expect(await app.inApp()).toEqual(["Doctor 2027-01-09"]);
  });

  it("tidying the old one by hand deletes no task", async () => {
    const app = await withPrivateNote();
    app.system.remove(app.item("Doctor").id);
    await app.sync();
    expect([await app.inApp(), await app.question()]).toEqual([["Doctor 2027-01-09"], null]);
    expect(app.item("Doctor")?.collectionId ?? null).toBe(after.writeId);
  });
});

describe.each([
  ["calendar", "Work", "Personal"],
  ["reminders", "To do", "Groceries"],
])("a move within the %s keeps an alarm and a location that were added there", (kind, from, to) => {
  const failOnce = (verb) => (app) =>
    vi.spyOn(app.system[kind], verb).mockRejectedValueOnce(new Error("Busy"));
  const endAfter = (verb) => (app) => {
    app.system.writes.after = async () => {
      if (app.system.writes.log.at(-1) !== verb) return;
      app.system.writes.after = async () => {};
      await kill(app);
    };
  };

  it.each([
    ["all goes well", () => {}],
    ["writing fails at first", failOnce("create")],
    ["deleting fails at first", failOnce("remove")],
    ["the app ends after writing", endAfter("create")],
    ["the app ends after deleting", endAfter("remove")],
  ])("when %s", async (_, disturb) => {
    const first = await launchSyncing({ kinds: [] });
    await first.switchOn(kind, choice(from, from));
    await first.addTask("Doctor", "2027-01-09T10:00");
    await first.sync();
    const added = { hasAlarm: true, location: "12 High Street" };
    first.system.edit(first.item("Doctor").id, added);
    await first.switchOn(kind, choice(to, to));
    await first.write((tx) => moveItems(tx, kind));
    disturb(first);
    await syncAfterUndo(first).catch(() => {});

    await kill(first);
    const app = driveSync(await launchOn(first.ports));
    for (let run = 0; run < 2; run++) await syncAfterUndo(app);
    expect(app.system.entries()).toMatchObject([{ ...added, collectionId: to }]);
    expect([await app.inApp(), await app.question()]).toEqual([["Doctor 2027-01-09T10:00"], null]);
  });
});

it("a choice that changes during a run stops its writes", async () => {
  const app = await launchSyncing();
  for (const title of "ABC") await app.addTask(title, "2027-01-09");
  app.system.writes.after = () => app.write((tx) => switchSyncOff(tx, "calendar"));
  await app.sync();
  expect(app.inSystem()).toHaveLength(1);
});

describe("what was kept after tidying both sides", () => {
  async function kept() {
    const app = await withBothSorts();
    await app.write((tx) => switchSyncOff(tx, "calendar"));
    app.system.remove(app.item("Pay rent").id);
    await app.deleteTasks("Dentist", "Lunch");
    await app.start("calendar");
    await app.answer("keep");
    await app.answer("keep");
    expect(await stopped(app)).toMatchObject({ keptCount: 3 });
    return app;
  }

  it("syncs again after starting afresh", async () => {
    const app = await kept();
    await app.write((tx) => startAfresh(tx, "calendar"));
    await app.editTask("Lunch", { title: "Dinner" });
    await app.sync();
    expect(app.inSystem()).toHaveLength(4);
    expect(await app.inApp()).toEqual(app.inSystem());
    expect([await stopped(app), await app.question()]).toMatchObject([{ keptCount: 0 }, null]);
  });

  it("can be linked again one task at a time", async () => {
    const app = await kept();
    const { id } = await app.task("Pay rent");
    await app.write((tx) => syncTaskAgain(tx, "calendar", id));
    await app.sync();
    expect(app.item("Pay rent").mark.taskId).toBe(id);
    expect(await stopped(app)).toMatchObject({ keptCount: 2 });
  });
});

it("after a reinstall, the app's own tasks have their default reminder, and imports none", async () => {
  const app = await reinstall(await withBothSorts());
  await app.start("calendar");
  for (const [title, offsets] of [
    ["Pay rent", [0]],
    ["Dentist", []],
  ]) {
    const { id } = await app.task(title);
    expect(await app.read((db) => readReminders(db, id))).toMatchObject({ offsets });
  }
});

describe.each(["app", "Reminders"])("a done reminder that was made in %s, and cleared,", (side) => {
  it.each([
    ["at once", 0, false],
    ["at once, beside others", 0, true],
    ["weeks later", 20, false],
    ["weeks later, beside others", 20, true],
  ])("returns when its task is reopened: cleared %s", async (_, days, hasOthers) => {
    const app = await launchSyncing({ kinds: ["reminders"] });
    if (side === "app") await app.addTask("Buy milk");
    else app.system.add("To do", { title: "Buy milk" });
    await app.sync();
    await app.tick();
    if (hasOthers) await app.addTask("Other");
    app.ports.clock.advance(days * DAY_MS);
    await app.sync();
    app.system.remove(app.item("Buy milk").id);
    await syncAfterUndo(app);

    const { id } = await app.task("Buy milk");
    await app.write((tx) => reopenTask(tx, id));
    await app.sync();
    expect(app.item("Buy milk").values.isDone).toBe(false);
    expect([await app.inApp(), await app.question()]).toEqual([app.inSystem(), null]);
  });
});

it("the same title and time on both sides make one pair, and neither loses its notes", async () => {
  const app = await launchSyncing({ kinds: [] });
  await app.addTask("dentist", "2027-01-12T10:00", { notes: "Private" });
  await app.addTask("Dentist", "2027-01-12T15:00");
  const eventId = app.addEvent("Dentist", "2027-01-12T10:00", { notes: "Room 4" });
  app.system.add("To do", { title: "Dentist", due: dueFromText("2027-01-12T10:00") });
  app.ports.permissions.set("calendar", "granted");
  expect(await previewSync(app, "calendar", CHOICES.calendar)).toEqual({ tasks: 0, items: 1 });
  await app.start("calendar", "reminders");
  expect(app.system.writes.log).toEqual(["create", "create"]);
  expect(await app.task("dentist")).toMatchObject({
    notes: "Private\n\nRoom 4",
    eventMinutes: null,
  });

  app.system.edit(eventId, { due: dueFromText("2027-01-13T09:00") });
  await app.runner.settle();
  expect(await app.inApp()).toEqual(["Dentist 2027-01-12T15:00", "dentist 2027-01-13T09:00"]);
  await app.deleteTasks("dentist");
  await app.sync();
  expect(await app.question()).toMatchObject({ owner: "user" });
});

it("imports go to a list that has the store's name already", async () => {
  const app = await launchSyncing({ kinds: ["reminders"] });
  const listId = await app.write((tx) =>
    createList(tx, { name: "reminders", colorHex: "#16a34a" }),
  );
  app.system.add("To do", { title: "Buy milk" });
  await app.sync();
  expect(await app.task("Buy milk")).toMatchObject({ listId });
});

it("a lost permission is a standstill until sync is switched off", async () => {
  const app = await withBothSorts();
  app.ports.permissions.set("calendar", "denied");
  await app.sync();
  expect(await app.read(readStandstills)).toEqual([{ kind: "calendar", problem: "denied" }]);
  await app.write((tx) => switchSyncOff(tx, "calendar"));
  expect(await app.read(readStandstills)).toEqual([]);
});
