import { NO_REMINDERS } from "@packages/domain/reminder/reminderSet";
import { DAY_MS, MINUTE_MS } from "@packages/domain/time/wallTime";
import { expect, test } from "vitest";

import { tasksThatAre } from "../../../../test/reminder/remindingApp";
import { launchSharingApp } from "../../../../test/share/launchSharingApp";
import { editTask } from "../../commands/task/editTask";
import { catchUp, skipOccurrence } from "../../commands/task/moveInSeries";

const shareRepeat = (repeatRule, date = "2027-01-04") =>
  launchSharingApp([{ title: "Chore", due: { date, time: "08:00" }, repeatRule }], {
    now: "2027-01-04T09:00",
  });
const every = (unit) => ({ mode: "fixed", interval: 1, unit });
const TWICE_A_DAY = { ...every("day"), times: ["08:00", "20:00"] };

async function comeBackAfter(app, milliseconds) {
  app.ports.clock.advance(milliseconds);
  await app.comeBack();
}

test.each([
  [0, "2027-01-04T10:00", "2027-01-07"],
  [-365, "2027-01-04T09:00", "2027-01-07"],
  [365, "2027-01-07T10:00", "2027-01-10"],
])(
  "with the server's clock %i days off, a tick that waited counts at %s",
  async (days, doneAt, next) => {
    const app = await shareRepeat({ mode: "afterCompletion", interval: 3, unit: "day" });
    app.serverClock.offByMs = days * DAY_MS;
    app.ports.network.setOnline(false);
    app.ports.clock.advance(60 * MINUTE_MS);
    await app.tickAllOpen();
    await comeBackAfter(app, 3 * DAY_MS);
    app.ports.network.setOnline(true);
    await app.runner.settle();
    expect(await app.timeline()).toEqual([
      ["2027-01-04", doneAt],
      [next, null],
    ]);
  },
);

test.each(["2027-01-04", "2027-01-01"])(
  "a daily repeat due %s stays done until tomorrow",
  async (date) => {
    const app = await shareRepeat(every("day"), date);
    await app.tickAllOpen();
    await comeBackAfter(app, (15 * 60 - 1) * MINUTE_MS);
    expect(await app.tickAllOpen()).toBe(0);
    expect(await app.timeline()).toEqual([
      [date, "2027-01-04T09:00"],
      ["2027-01-05", null],
    ]);
    await comeBackAfter(app, MINUTE_MS);
    expect(await app.tickAllOpen()).toBe(1);
  },
);

test("a monthly repeat that is behind loses no occurrence to a tick", async () => {
  const app = await shareRepeat(every("month"), "2026-12-01");
  await app.tickAllOpen();
  await app.comeBack();
  expect((await app.timeline()).at(-1)).toEqual(["2027-01-01", null]);
});

test("a successor that is due later on the same day waits for its time", async () => {
  const app = await shareRepeat(every("day"));
  await app.tickAllOpen();
  await app.comeBack();
  const [{ id }] = await tasksThatAre(app, "open");
  await app.write((tx) => editTask(tx, id, { due: { date: "2027-01-04", time: "09:30" } }));
  await comeBackAfter(app, 29 * MINUTE_MS);
  expect(await app.tickAllOpen()).toBe(0);
  await comeBackAfter(app, MINUTE_MS);
  expect(await app.tickAllOpen()).toBe(1);
});

test("a dose that is skipped leaves the link until the next is due", async () => {
  const app = await shareRepeat(TWICE_A_DAY);
  const [{ id }] = await tasksThatAre(app, "open");
  await app.write((tx) => skipOccurrence(tx, id));
  await comeBackAfter(app, (11 * 60 - 1) * MINUTE_MS);
  expect(await app.tickAllOpen()).toBe(0);
  await comeBackAfter(app, MINUTE_MS);
  expect(await app.tickAllOpen()).toBe(1);
});

test("a chore that is skipped or caught up is on the link for the whole of its day", async () => {
  const app = await shareRepeat(every("day"));
  const shown = async () => (await app.server.view(app.shareId)).items.length;
  await app.write((tx) => skipOccurrence(tx, app.ids[0]));
  await comeBackAfter(app, 14 * 60 * MINUTE_MS);
  expect(await shown()).toBe(0);
  await comeBackAfter(app, 2 * 60 * MINUTE_MS);
  expect(await shown()).toBe(1);

  app.ports.clock.advance(DAY_MS);
  await app.write((tx) => catchUp(tx, app.ids[0]));
  await app.comeBack();
  expect(await shown()).toBe(1);
});

test.each([
  ["after", "done"],
  ["before", "open"],
])("a tick ahead of time that was made %s Catch up leaves the chore %s", async (when, status) => {
  const app = await shareRepeat(every("day"));
  app.ports.network.setOnline(false);
  app.ports.clock.advance(2 * DAY_MS - 3 * 60 * MINUTE_MS);
  const steps = [() => app.write((tx) => catchUp(tx, app.ids[0])), () => app.tickAllOpen()];
  for (const step of when === "after" ? steps : steps.reverse()) {
    await step();
    app.ports.clock.advance(10 * MINUTE_MS);
  }
  app.ports.network.setOnline(true);
  await app.runner.settle();
  expect(await app.statuses()).toEqual([status]);
});

test("the evening's dose waits for its time also after a tick that covered yesterday's", async () => {
  const app = await shareRepeat(TWICE_A_DAY, "2027-01-03");
  await app.tickAllOpen();
  await comeBackAfter(app, (11 * 60 - 1) * MINUTE_MS);
  expect(await app.tickAllOpen()).toBe(0);
  await comeBackAfter(app, MINUTE_MS);
  expect(await app.tickAllOpen()).toBe(1);
});

test("the evening's notification stays when the morning's tick arrives after it", async () => {
  const app = await shareRepeat(TWICE_A_DAY);
  const { permissions, network, notifier } = app.ports;
  permissions.set("notifications", "granted");
  await app.comeBack();
  network.setOnline(false);
  await app.tickAllOpen();
  await comeBackAfter(app, 12 * 60 * MINUTE_MS);
  network.setOnline(true);
  await app.runner.settle();
  expect(await tasksThatAre(app, "done")).toHaveLength(1);
  expect(await notifier.delivered()).toMatchObject([{ body: { text: "Due: Today, 20:00" } }]);
});

test.each([skipOccurrence, catchUp])(
  "the morning's tick doesn't complete the evening's dose when it arrives after %o",
  async (moveOn) => {
    const app = await shareRepeat(TWICE_A_DAY);
    app.ports.network.setOnline(false);
    await app.tickAllOpen();
    await app.write((tx) => moveOn(tx, app.ids[0]));
    app.ports.network.setOnline(true);
    await app.runner.settle();
    expect(await tasksThatAre(app, "open")).toMatchObject([{ due: { time: "20:00" } }]);
  },
);

test("a calendar's event leaves the link when it leaves the list", async () => {
  const event = { title: "Concert", due: { date: "2027-01-04", time: "10:00" }, eventMinutes: 60 };
  const app = await launchSharingApp([{ ...event, reminders: NO_REMINDERS }], {
    now: "2027-01-04T09:00",
  });
  expect((await app.server.view(app.shareId)).items).toHaveLength(1);
  await comeBackAfter(app, DAY_MS);
  expect((await app.server.view(app.shareId)).items).toEqual([]);
});
