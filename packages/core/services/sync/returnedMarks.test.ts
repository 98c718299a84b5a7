import { dueFromText } from "@packages/domain/due/due";
import { syncMarkText } from "@packages/domain/sync/syncMark";
import { describe, expect, it } from "vitest";

import { launchSyncing, reinstall } from "../../../../test/sync/syncingApp";

const repeatRule = { mode: "fixed", interval: 1, unit: "week" };

const REWRITTEN = {
  "with CRLF and trailing spaces": (link) => `Cash\r\n \r\n${link} \r\n`,
  "as an HTML link": (link) => `Cash<br><br><a href="${link}" target="_blank">${link}</a><br>`,
  "in angle brackets": (link) => `Cash\n\n<${link}>`,
  "followed by its address": (link) => `Cash\r\n\r\n${link}<${link}>\r\n`,
  "in capitals": (link) => `Cash\n\n${link.toUpperCase()}`,
};

const UNREADABLE = {
  "cut off": (link) => `Cash\n\n${link.slice(0, -5)}`,
  garbled: (link, stamp) => `Cash\n\n${link.replace(stamp, `1${stamp.slice(1)}`)}`,
  "of a later version": (link) => `Cash\n\n${link.replace(/=.*/, "=v2-new_part.0123")}`,
};

async function withRent(kinds = ["calendar"]) {
  const app = await launchSyncing({ kinds });
  const id = await app.addTask("Rent", "2027-01-09", { notes: "Cash", repeatRule });
  await app.runner.settle();
  return { app, id };
}

describe.each(Object.entries({ ...REWRITTEN, ...UNREADABLE }))("a mark %s", (_, rewrite) => {
  const notesOf = ({ mark }) => rewrite(syncMarkText(mark), mark.stamp);
  async function comeBack(app) {
    app.system.edit(app.item("Rent").id, { notes: notesOf(app.item("Rent")) });
    await app.runner.settle();
  }

  it("is no edit, and reopens nothing", async () => {
    const { app } = await withRent();
    await app.tick();
    const [tasks, writes] = [await app.allTasks(), [...app.system.writes.log]];
    await comeBack(app);
    expect(await app.allTasks()).toEqual(tasks);
    expect(app.system.writes.log).toEqual(writes);
  });

  it("doubles nothing after a reinstall", async () => {
    const { app: before, id } = await withRent(["calendar", "reminders"]);
    await comeBack(before);
    const app = await reinstall(before);
    await app.start("calendar", "reminders");
    expect(await app.allTasks()).toMatchObject([{ id, notes: "Cash" }]);
    expect(app.inSystem()).toHaveLength(2);
  });

  it("in a person's copy gets neither event deleted", async () => {
    const { app } = await withRent();
    app.addEvent("Garage", "2027-01-10", { notes: notesOf(app.item("Rent")) });
    await app.runner.settle();
    await app.sync();
    expect(app.inSystem()).toEqual(["Garage 2027-01-10", "Rent 2027-01-09"]);
    expect(await app.inApp()).toEqual(app.inSystem());
    expect(await app.openTasks()).toHaveLength(2);
  });
});

it("a mark that was pasted into a task's notes isn't taken for its event's own", async () => {
  const { app } = await withRent();
  const notes = `See ${syncMarkText(app.item("Rent").mark)}`;
  const id = await app.addTask("Garage", "2027-01-10", { notes });
  await app.runner.settle();
  expect(app.item("Garage").mark.taskId).toBe(id);
  expect(await app.task("Garage")).toMatchObject({ notes });
});

it("a person's copy in a calendar that isn't synced outlasts the task's next event", async () => {
  const { app } = await withRent();
  app.addEvent("Rent, Sam", "2027-01-09", {
    into: "Work",
    notes: syncMarkText(app.item("Rent").mark),
  });
  await app.addTask("Bins", "2027-01-08");
  const choice = { isOn: true, readIds: ["Personal"], writeId: "Personal" };
  await app.switchOn("calendar", choice);
  await app.editTask("Rent", { due: null });
  await app.runner.settle();
  await app.answer("delete");
  app.ports.clock.advance(1000);
  await app.editTask("Rent", { due: dueFromText("2027-01-12") });
  await app.runner.settle();
  await app.switchOn("calendar", choice);
  await app.sync();
  expect(app.inSystem()).toEqual(["Bins 2027-01-08", "Rent 2027-01-12", "Rent, Sam 2027-01-09"]);
});
