import { dueFromText, isLate } from "@packages/domain/due/due";
import { MINUTE_MS } from "@packages/domain/time/wallTime";
import { describe, expect, it } from "vitest";

import { CHOICES, driveSync, launchSyncing } from "../../../../test/sync/syncingApp";
import { launchTestApp } from "../../../../test/testApp";
import { refundPro, unlockPro } from "../../../../test/unlockPro";
import { shareList } from "../../commands/share/shareCommands";
import { chooseSync, switchSyncOff } from "../../commands/sync/chooseSync";
import { completeTask } from "../../commands/task/completeTask";
import { moveOverdueToToday, postponeTask } from "../../commands/task/postponeTasks";
import { readCalendar } from "../../queries/calendar/calendarQuery";
import { readFocusRound } from "../../queries/focus/focusQueries";
import { readCountedLists, readListDetail } from "../../queries/list/listQueries";
import { searchTasks } from "../../queries/search/searchQuery";
import { readSyncStatus, readTaskLinks } from "../../queries/sync/syncQueries";
import { readToday } from "../../queries/today/todayQuery";
import { previewSync } from "./previewSync";

const times = (start, end, isAllDay = false) => ({
  start: Date.parse(start),
  end: Date.parse(end),
  isAllDay,
});

describe("events become tasks", () => {
  it("check 11: a new event tomorrow at 10:00 is a task for that time, in a list of its own", async () => {
    const app = await launchSyncing();
    app.ports.permissions.set("notifications", "granted");
    await app.runner.settle();
    app.addEvent("Dentist", "2027-01-08T10:00");
    await app.runner.settle();

    const { dated } = await app.read((db) => readToday(db, "2027-01-07", 10));
    expect(dated).toMatchObject([
      { title: "Dentist", due: dueFromText("2027-01-08T10:00"), list: { name: "Calendar" } },
    ]);
    expect(await app.ports.notifier.pending()).toEqual([]);
  });

  it("takes today to 60 days ahead from the chosen calendars, and says so beforehand", async () => {
    const app = driveSync(await launchTestApp());
    const choice = { ...CHOICES.calendar, readIds: ["Work"] };
    for (const due of ["2027-01-06T23:00", "2027-01-07", "2027-03-08T23:30", "2027-03-09"])
      app.addEvent("Shift", due, { into: "Work" });
    app.addEvent("Private", "2027-01-09");
    await app.addTask("Pay rent", "2027-09-01");
    await app.addTask("Undated");
    app.ports.permissions.set("calendar", "granted");

    expect(await previewSync(app, "calendar", choice)).toEqual({ tasks: 2, items: 1 });
    expect(await app.inApp()).toHaveLength(2);
    await app.switchOn("calendar", choice);
    await app.sync();
    expect(await app.inApp()).toEqual([
      "Pay rent 2027-09-01",
      "Shift 2027-01-07",
      "Shift 2027-03-08T23:30",
      "Undated",
    ]);
    expect(app.system.writes.log).toEqual(["create"]);
  });

  it.each(["Europe/Berlin", "America/Los_Angeles"])(
    "keeps Android's all-day event on its day in %s",
    async (zone) => {
      const app = await launchSyncing({ system: "android", zone, now: "2027-06-10T12:00" });
      app.system.add("Personal", {
        title: "Flea market",
        times: times("2027-06-12T00:00Z", "2027-06-13T00:00Z", true),
      });
      await app.sync();
      expect(await app.inApp()).toEqual(["Flea market 2027-06-12"]);
    },
  );

  it("takes any title, and doesn't write the shortened one back", async () => {
    const app = await launchSyncing();
    app.addEvent("", "2027-01-08");
    app.addEvent("🎉".repeat(300), "2027-01-09", { notes: "One\r\nTwo" });
    await app.sync();
    await app.editTask("🎉".repeat(200), { due: dueFromText("2027-01-10") });
    await app.sync();
    expect(await app.inApp()).toEqual(["— 2027-01-08", `${"🎉".repeat(200)} 2027-01-10`]);
    expect(app.item("🎉".repeat(300)).values).toMatchObject({
      notes: "One\r\nTwo",
      due: { date: "2027-01-10" },
    });
  });

  it("never imports into a shared list", async () => {
    const app = await launchSyncing();
    app.addEvent("Picnic", "2027-01-08");
    await app.sync();
    const { listId } = await app.task("Picnic");
    await app.write((tx) => shareList(tx, listId));
    app.addEvent("Therapy", "2027-01-09");
    await app.sync();
    expect((await app.task("Therapy")).listId).not.toBe(listId);
  });

  it("an event that has passed is nowhere overdue, and stays in Calendar", async () => {
    const app = await launchSyncing();
    app.addEvent("Yesterday", "2027-01-07T15:00");
    app.addEvent("Over", "2027-01-08T09:00");
    app.addEvent("Under way", "2027-01-08T09:15");
    app.addEvent("All day", "2027-01-08");
    await app.addTask("Late", "2027-01-07T16:00");
    await app.sync();
    app.ports.clock.set(Date.parse("2027-01-08T09:30+01:00"));
    await app.sync();

    const today = await app.read((db) => readToday(db, "2027-01-08", 10, "09:30"));
    expect(today.dated.map(({ title }) => title)).toEqual(["Late", "All day", "Under way"]);
    expect(today.toDoCount).toBe(3);
    const round = await app.read((db) => readFocusRound(db, "2027-01-08", undefined, "09:30"));
    expect(round.entries).toHaveLength(3);
    const lists = await app.read((db) => readCountedLists(db, "2027-01-08"));
    expect(lists.map((list) => list.overdueCount)).toEqual([1, 0]);
    expect(await app.write(moveOverdueToToday)).toHaveLength(1);
    const day = await app.read((db) => readCalendar(db, "2027-01-07", "2027-01-08", 10));
    expect(day.tasks).toMatchObject([{ title: "Yesterday" }]);
  });

  it("an event that has passed leaves its list and its count, and comes last in Search", async () => {
    const app = await launchSyncing();
    app.addEvent("Dentist, past", "2027-01-07T15:00");
    app.addEvent("Dentist, coming", "2027-01-20");
    const done = await app.addTask("Dentist, done");
    await app.write((tx) => completeTask(tx, done));
    await app.addTask("Dentist, undated");
    await app.sync();

    const today = "2027-01-08";
    const [, { id, openCount }] = await app.read((db) => readCountedLists(db, today));
    expect(openCount).toBe(1);
    expect(await app.read((db) => readListDetail(db, id, 10, today))).toMatchObject({
      openCount: 1,
      tasks: [{ title: "Dentist, coming" }],
    });
    const found = await app.read((db) => searchTasks(db, "dentist", ["open", "done"], 10, today));
    expect(found.tasks.map(({ title }) => title.split(" ")[1]).join()).toBe(
      "coming,undated,done,past",
    );
  });

  it("an event that was postponed or given a reminder stays on Today until it is ticked", async () => {
    const app = await launchSyncing();
    for (const title of ["Postponed", "Nagging", "Plain"]) app.addEvent(title, "2027-01-07T15:00");
    await app.sync();
    const { id } = await app.task("Postponed");
    await app.write((tx) => postponeTask(tx, id, dueFromText("2027-01-08T15:00")));
    await app.editTask("Nagging", { reminders: { offsets: [0], nagEveryMinutes: 30 } });
    await app.sync();

    const { dated } = await app.read((db) => readToday(db, "2027-01-20", 10));
    expect(dated.map(({ title }) => title)).toEqual(["Nagging", "Postponed"]);
    for (const task of dated)
      expect(isLate(task, { date: "2027-01-20", time: "09:00" })).toBe(true);
  });
});

describe("edits", () => {
  it("a task is written once, with no alarm, and its day lists it once", async () => {
    const app = await launchSyncing({ now: "2027-09-13T08:00" });
    await app.addTask("Bike service", "2027-09-15T10:00");
    for (let run = 0; run < 4; run++) await app.sync();

    expect(app.inSystem()).toEqual(["Bike service 2027-09-15T10:00"]);
    expect(await app.inApp()).toEqual(app.inSystem());
    expect(app.system.writes.log).toEqual(["create"]);
    const day = await app.read((db) => readCalendar(db, "2027-09-15", "2027-09-13", 10));
    expect(day.tasks).toHaveLength(1);
  });

  it("go both ways, keep the event's length, and a tick leaves the event", async () => {
    const app = await launchSyncing();
    const id = app.system.add("Work", {
      title: "Workshop",
      times: times("2027-01-08T09:00Z", "2027-01-08T12:00Z"),
    });
    await app.sync();
    await app.editTask("Workshop", { due: dueFromText("2027-01-11T14:00") });
    app.system.edit(id, { title: "Workshop, room 4" });
    await app.sync();
    const task = await app.task("Workshop, room 4");
    await app.write((tx) => completeTask(tx, task.id));
    await app.sync();

    expect(app.inSystem()).toEqual(["Workshop, room 4 2027-01-11T14:00"]);
    expect(await app.inApp()).toEqual(app.inSystem());
    expect(app.item("Workshop, room 4").minutes).toBe(180);
    expect(app.system.writes.log).toEqual(["update"]);
  });

  it("keep what is typed while an earlier edit is being written", async () => {
    const app = await launchSyncing({ system: "android" });
    app.addEvent("Call", "2027-01-08");
    await app.sync();
    await app.editTask("Call", { title: "Call M" });
    app.system.writes.after = () => app.editTask("Call M", { title: "Call Mum" });
    await app.sync();
    app.system.writes.after = async () => {};
    await app.sync();
    expect([await app.inApp(), app.inSystem()]).toEqual([
      ["Call Mum 2027-01-08"],
      ["Call Mum 2027-01-08"],
    ]);
  });

  it("a change of time zone is none: an event keeps its instant and a task its wall time", async () => {
    const app = await launchSyncing();
    app.addEvent("Call", "2027-01-12T16:00");
    await app.addTask("Stretch", "2027-01-12T08:00");
    await app.sync();
    const { updatedAt } = await app.task("Call");
    app.ports.clock.advance(MINUTE_MS);
    app.ports.clock.setZone("America/New_York");
    await app.sync();

    expect(await app.inApp()).toEqual(["Call 2027-01-12T10:00", "Stretch 2027-01-12T08:00"]);
    expect(await app.task("Call")).toMatchObject({ updatedAt });
    expect(app.system.writes.log).toEqual(["create"]);
  });

  it("never touch a series, an event with invitees or a read-only calendar", async () => {
    const app = await launchSyncing();
    for (const date of ["2027-01-08", "2027-01-15"])
      app.addEvent("Choir", date, { id: "series", occurrence: date });
    app.addEvent("Review", "2027-01-09", { hasInvitees: true });
    app.addEvent("Carnival", "2027-02-08", { into: "Holidays" });
    await app.sync();
    expect(await app.inApp()).toHaveLength(4);

    for (const title of ["Choir", "Review", "Carnival"])
      await app.editTask(title, { notes: "Mine" });
    await app.sync();
    const review = await app.task("Review");
    expect(review.notes).toBe("Mine");
    expect(await app.read((db) => readTaskLinks(db, review.id))).toMatchObject([
      { isLocked: true },
    ]);

    await app.deleteTasks("Choir", "Review", "Carnival");
    await app.sync();
    await app.sync();
    expect(await app.question()).toBeNull();
    expect(await app.inApp()).toEqual(["Choir 2027-01-15"]);
    expect(app.system.writes.log).toEqual([]);
  });
});

it("needs Pro; a refund or switching off stops it, and nothing is deleted or doubled", async () => {
  const app = await launchSyncing();
  app.addEvent("Dentist", "2027-01-08");
  await app.addTask("Pay rent", "2027-01-09");
  await app.sync();

  await refundPro(app);
  app.addEvent("Later", "2027-01-10");
  await app.sync();
  expect(await app.read((db) => readSyncStatus(db, "calendar"))).toMatchObject({
    problem: "paused",
  });
  await expect(app.write((tx) => chooseSync(tx, "reminders", CHOICES.reminders))).rejects.toThrow(
    "pro.needed",
  );
  await app.write((tx) => switchSyncOff(tx, "calendar"));
  await unlockPro(app);
  await app.sync();
  expect(await app.inApp()).toHaveLength(2);

  await app.switchOn("calendar");
  await app.sync();
  expect(app.inSystem()).toHaveLength(3);
  expect(await app.inApp()).toEqual(app.inSystem());
});
