import { dueFromText } from "@packages/domain/due/due";
import { UNDO_MS } from "@packages/domain/sync/operation";
import { DAY_MS } from "@packages/domain/time/wallTime";
import { describe, expect, it } from "vitest";

import { driveSync, launchSyncing } from "../../../../test/sync/syncingApp";
import { relaunch } from "../../../../test/testApp";
import { refundPro, unlockPro } from "../../../../test/unlockPro";
import { eraseDeletedTasks } from "../../commands/review/eraseDeleted";
import { switchSyncOff } from "../../commands/sync/chooseSync";
import { restoreTask } from "../../commands/task/deleteTasks";
import { takeBackTasks } from "../../commands/task/takeBackTasks";
import { readSyncStatus } from "../../queries/sync/syncQueries";

const titles = (count) => Array.from({ length: count }, (_, index) => `Event ${index}`);

async function withEvents(names) {
  const app = await launchSyncing({ now: "2027-11-08T09:00" });
  for (const title of names) app.addEvent(title, "2027-11-10T10:00");
  await app.sync();
  return app;
}

/** 25 linked events, after a first deletion was confirmed in each direction. */
async function confirmed() {
  const app = await withEvents([...titles(25), "There", "Here"]);
  app.system.remove(app.item("There").id);
  await app.deleteTasks("Here");
  await app.sync();
  await app.answer("delete");
  await app.answer("delete");
  return app;
}

describe("the first deletion", () => {
  it("waits for an answer, also through a restart", async () => {
    const before = await withEvents(["Gone", "Other"]);
    before.ports.lifecycle.setForeground(false);
    before.system.remove(before.item("Gone").id);
    await before.runner.reconcile().finally(before.runner.settle);
    before.runner.stop();
    before.ports.lifecycle.setForeground(true);
    const app = driveSync(await relaunch(before));

    expect(await app.question()).toMatchObject({
      state: "itemDeleted",
      entries: [{ title: "Gone" }],
    });
    expect(await app.inApp()).toHaveLength(2);
    await app.answer("delete");
    expect(await app.task("Gone")).toMatchObject({ status: "deleted" });
  });

  it("answered with Keep, never comes back on the side where it was deleted", async () => {
    const app = await withEvents(["Kept event"]);
    await app.addTask("Kept task", "2027-11-11");
    await app.sync();
    app.system.remove(app.item("Kept task").id);
    await app.deleteTasks("Kept event");
    await app.sync();
    await app.answer("keep");
    await app.answer("keep");
    await app.write(eraseDeletedTasks);
    await app.editTask("Kept task", { due: dueFromText("2027-11-12") });
    app.ports.clock.advance(DAY_MS);
    await app.sync();

    expect(await app.inApp()).toEqual(["Kept task 2027-11-12"]);
    expect(app.inSystem()).toEqual(["Kept event 2027-11-10T10:00"]);
    expect(await app.question()).toBeNull();
  });

  it("answered with Keep while an account is loaded anew, doubles nothing", async () => {
    const app = await withEvents(titles(3));
    for (const { id } of app.system.items()) app.system.remove(id);
    await app.sync();
    await app.answer("keep");
    for (const title of titles(3)) app.addEvent(title, "2027-11-10T10:00");
    await app.sync();
    await app.editTask("Event 0", { title: "Synced again" });
    await app.sync();
    expect(await app.inApp()).toEqual(app.inSystem());
  });
});

describe("after a confirmed deletion", () => {
  it.each([
    [
      "switched off",
      (app) => app.write((tx) => switchSyncOff(tx, "calendar")),
      (app) => app.switchOn("calendar"),
    ],
    ["paused by a refund", refundPro, unlockPro],
  ])("tidying up while sync was %s asks", async (_, stop, resume) => {
    const app = await confirmed();
    await stop(app);
    await app.sync();
    await app.deleteTasks("Event 0");
    app.ports.clock.advance(UNDO_MS);
    await resume(app);
    await app.sync();
    expect(app.inSystem()).toHaveLength(25);
    expect(await app.question()).toMatchObject({ entries: [{ title: "Event 0" }] });
  });

  it("taking the date off an imported event asks", async () => {
    const app = await confirmed();
    await app.editTask("Event 0", { due: null });
    app.ports.clock.advance(UNDO_MS);
    await app.sync();
    expect(app.inSystem()).toHaveLength(25);
    expect(await app.question()).toMatchObject({ entries: [{ title: "Event 0" }] });
  });

  it("five go through by themselves, and six ask", async () => {
    const app = await confirmed();
    const all = titles(25);
    for (const title of all.slice(0, 5)) app.system.remove(app.item(title).id);
    await app.deleteTasks(...all.slice(5, 10));
    await app.runner.settle();
    app.ports.clock.advance(UNDO_MS);
    await app.runner.settle();
    expect(app.inSystem()).toHaveLength(15);
    expect(await app.inApp()).toEqual(app.inSystem());

    for (const title of all.slice(10, 16)) app.system.remove(app.item(title).id);
    await app.deleteTasks(...all.slice(16, 22));
    app.ports.clock.advance(UNDO_MS);
    await app.sync();
    expect([(await app.inApp()).length, app.inSystem().length]).toEqual([9, 9]);
    expect((await app.question()).entries).toHaveLength(6);
  });

  it("Undo leaves the event untouched", async () => {
    const app = await confirmed();
    const before = app.item("Event 1");
    const { id } = await app.task("Event 1");
    await app.deleteTasks("Event 1");
    await app.sync();
    app.ports.clock.advance(5000);
    await app.sync();
    await app.write((tx) => restoreTask(tx, id));
    app.ports.clock.advance(UNDO_MS);
    await app.sync();
    expect(app.item("Event 1")).toEqual(before);
  });

  it("a failed read, an empty one, a lost permission and a lost account delete and double nothing", async () => {
    const app = await confirmed();
    const before = await app.allTasks();
    const steps = [
      [() => app.system.set({ readsFail: true }), "failed"],
      [() => app.system.set({ readsFail: false, readsAreEmpty: true }), null],
      [() => app.system.set({ readsAreEmpty: false }), null],
      [() => app.system.set({ hiddenIds: ["Personal"] }), "missing"],
      [() => app.system.set({ hiddenIds: [] }), null],
      [() => app.ports.permissions.set("calendar", "denied"), "denied"],
    ];
    for (const [step, problem] of steps) {
      step();
      await app.sync();
      expect(await app.read((db) => readSyncStatus(db, "calendar"))).toMatchObject({ problem });
      expect(await app.allTasks()).toEqual(before);
      expect(await app.question()).toBeNull();
      expect(app.inSystem()).toHaveLength(25);
    }
  });

  it("an event that moves out of the window takes its task along", async () => {
    const app = await confirmed();
    app.system.edit(app.item("Event 1").id, { due: dueFromText("2028-05-01T10:00") });
    await app.sync();
    expect(await app.task("Event 1")).toMatchObject({
      status: "open",
      due: { date: "2028-05-01" },
    });
  });

  it("an old event that the account drops leaves its overdue task", async () => {
    const app = await confirmed();
    await app.addTask("Tax return", "2027-11-09");
    await app.sync();
    app.ports.clock.advance(40 * DAY_MS);
    app.system.remove(app.item("Tax return").id);
    await app.editTask("Tax return", { due: dueFromText("2027-12-30") });
    await app.sync();
    expect(await app.question()).toBeNull();
    expect(app.inSystem()).toContain("Tax return 2027-12-30");
  });

  it("it asks when the other side was edited meanwhile", async () => {
    const app = await confirmed();
    app.system.remove(app.item("Event 1").id);
    await app.editTask("Event 1", { notes: "Bring the contract" });
    await app.sync();
    expect((await app.question()).entries).toMatchObject([{ title: "Event 1" }]);
  });
});

it("Undo of an import takes its events back unasked, but asks about the user's own", async () => {
  const app = await launchSyncing();
  app.addEvent("Dentist", "2027-01-20");
  const ids = [];
  for (const title of [...titles(7), "Dentist"]) ids.push(await app.addTask(title, "2027-01-20"));
  await app.sync();
  expect(app.inSystem()).toHaveLength(8);

  await app.write((tx) => takeBackTasks(tx, ids));
  await app.sync();
  expect(app.inSystem()).toEqual(["Dentist 2027-01-20"]);
  expect(await app.question()).toMatchObject({ state: "taskDeleted", owner: "user" });

  await app.write((tx) => restoreTask(tx, ids[0]));
  await app.sync();
  expect(app.inSystem()).toContain("Event 0 2027-01-20");
});
