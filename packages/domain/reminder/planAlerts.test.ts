import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { dueFromText, dueToText } from "../due/due";
import { instantOf, momentAt } from "../time/timeZone";
import { MINUTE_MS, addMinutes } from "../time/wallTime";
import { nextAlertAt, planAlerts } from "./planAlerts";

const NOW = "2027-01-07T09:30";
const later = (minutes) => dueToText(addMinutes(dueFromText(NOW), minutes));

const task = (due, offsets = [0], nagEveryMinutes = null, repeatRule = null) => ({
  due: dueFromText(due),
  reminders: { offsets, nagEveryMinutes },
  repeatRule,
  repeatSlot: null,
  successorId: null,
  snooze: null,
});
const many = (count, from, step) =>
  Array.from({ length: count }, (_, index) => task(later(from + index * step)));
const contextAt = (now, zone = "Europe/Berlin", quietHours = null) => ({
  now: momentAt(instantOf(dueFromText(now), zone), zone),
  allDayTime: "09:00",
  quietHours,
});
const wall = (at, zone = "Europe/Berlin") => dueToText(momentAt(at, zone));
const times = (tasks, context, zone = context.now.zone) =>
  planAlerts(tasks, context).alerts.map(({ at }) => wall(at, zone).slice(5));
const DAILY = { mode: "fixed", interval: 1, unit: "day" };
const NIGHT = { from: "22:00", to: "07:00" };

describe("across clock changes, in UTC", () => {
  it.each([
    // A skipped time moves forward by the gap.
    ["Europe/Berlin", "2027-03-27T02:30", ["03-27T01:30", "03-28T01:30", "03-29T00:30"]],
    ["America/New_York", "2027-03-13T02:30", ["03-13T07:30", "03-14T07:30", "03-15T06:30"]],
    ["Pacific/Auckland", "2027-09-25T02:30", ["09-24T14:30", "09-25T14:30", "09-26T13:30"]],
    ["Australia/Lord_Howe", "2027-10-02T02:15", ["10-01T15:45", "10-02T15:45", "10-03T15:15"]],
    // A time that occurs twice fires once.
    ["Europe/Berlin", "2027-10-30T02:30", ["10-30T00:30", "10-31T00:30", "11-01T01:30"]],
    ["America/New_York", "2027-11-06T01:30", ["11-06T05:30", "11-07T05:30", "11-08T06:30"]],
    ["Pacific/Auckland", "2027-04-03T02:30", ["04-02T13:30", "04-03T13:30", "04-04T14:30"]],
    ["Australia/Lord_Howe", "2027-04-03T01:45", ["04-02T14:45", "04-03T14:45", "04-04T15:15"]],
    ["Asia/Kolkata", "2028-02-28T08:00", ["02-28T02:30", "02-29T02:30", "03-01T02:30"]],
  ])("%s from %s: a daily repeat, a daily nag and day warnings agree", (zone, due, expected) => {
    const context = contextAt(`${due.slice(0, 10)}T00:00`, zone);
    const twoDaysOn = dueToText(addMinutes(dueFromText(due), 2880));
    for (const each of [
      task(due, [0], null, DAILY),
      task(due, [0], 1440),
      task(twoDaysOn, [0, 1440, 2880]),
    ])
      expect(times([each], context, "UTC").slice(0, 3)).toEqual(expected);
  });
});

describe("sharing the 64 slots", () => {
  const counts = (tasks) => {
    const { alerts } = planAlerts(tasks, contextAt(NOW));
    const nags = alerts.filter(({ isNag }) => isNag).length;
    return { timed: alerts.length - nags, nags };
  };
  const nagging = task(later(-60), [0], 5);

  it("needs no notice for 64 reminders, and puts one where the first of 65 is left out", () => {
    expect(planAlerts(many(64, 10, 10), contextAt(NOW))).toMatchObject({
      alerts: { length: 64 },
      noticeAt: null,
    });
    const { alerts, noticeAt } = planAlerts(many(65, 10, 10), contextAt(NOW));
    expect([alerts.length, wall(noticeAt)]).toEqual([63, later(640)]);
  });

  it("leaves 12 slots for nags beside near reminders, and 32 beside later ones", () => {
    expect(counts([nagging, ...many(100, 10, 60)])).toEqual({ timed: 51, nags: 12 });
    expect(counts([nagging, ...many(100, 30_000, 60)])).toEqual({ timed: 31, nags: 32 });
    expect(counts([nagging, ...many(3, 30_000, 60)])).toEqual({ timed: 3, nags: 60 });
  });

  it("holds no slot for nags that start months from now", () => {
    expect(counts([task(later(200_000), [0], 5), ...many(70, 10, 60)])).toEqual({
      timed: 63,
      nags: 0,
    });
  });

  it("shares nags in turn, and thins each task's last few to one a day", () => {
    const naggers = [1, 2, 3].map((minute) => task(later(-minute), [0], 5));
    const { alerts } = planAlerts([...naggers, ...many(60, 10, 60)], contextAt(NOW));
    const nagsOf = (each) =>
      alerts.filter((alert) => alert.task === each).map(({ at }) => wall(at).slice(8));
    expect(nagsOf(naggers[0])).toEqual(["07T09:34", "07T09:39", "08T09:29", "09T09:29"]);
    expect(naggers.map((each) => nagsOf(each).length)).toEqual([4, 4, 4]);
  });
});

it("keeps a daily reminder coming that was last ticked years ago, and says when that runs out", () => {
  const { alerts, noticeAt } = planAlerts([task("2024-05-01", [0], null, DAILY)], contextAt(NOW));
  expect(alerts.map(({ at }) => wall(at).slice(8))).toEqual(
    ["08", "09", "10", "11", "12", "13", "14"].map((day) => `${day}T09:00`),
  );
  expect(wall(noticeAt)).toBe("2027-01-15T09:00");
});

it("holds nags, but not the main reminder, until quiet hours end", () => {
  const plan = (now, nag) =>
    times([task("2027-01-07T22:30", [0], nag)], contextAt(now, undefined, NIGHT));
  expect(plan(NOW, 60).slice(0, 3)).toEqual(["01-07T22:30", "01-08T07:00", "01-08T07:30"]);
  expect(plan("2027-01-09T02:00", 1440).slice(0, 2)).toEqual(["01-09T07:00", "01-10T07:00"]);
});

it("plans the same next alert at any moment before it", () => {
  const tasks = fc
    .tuple(
      fc.integer({ min: -20_000, max: 5000 }).map(later),
      fc.subarray([15, 1440, 2000, 10_080]).map((warnings) => [0, ...warnings]),
      fc.constantFrom(7, 60, 500, 1440, 4320),
      fc.constantFrom(null, DAILY, { ...DAILY, unit: "week", weekdays: [1, 4] }),
    )
    .map((parts) => task(...parts));
  fc.assert(
    fc.property(tasks, fc.constantFrom(null, NIGHT), fc.nat(), (each, quietHours, wait) => {
      const context = contextAt(NOW, undefined, quietHours);
      const { instant, zone } = context.now;
      const next = nextAlertAt(each, context);
      const now = momentAt(instant + ((wait * MINUTE_MS) % (next - instant)), zone);
      expect(nextAlertAt(each, { ...context, now })).toBe(next);
    }),
    { numRuns: 300 },
  );
});
