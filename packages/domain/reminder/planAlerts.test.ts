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
  const plan = (tasks, isGivenElsewhere = undefined) => {
    const { alerts, notices } = planAlerts(tasks, contextAt(NOW), isGivenElsewhere);
    const timesOf = (kind, owner = null) =>
      alerts
        .filter((alert) => alert.kind === kind && (!owner || alert.task === owner))
        .map(({ at }) => wall(at).slice(5));
    return {
      reminders: timesOf("reminder"),
      nags: timesOf("nag"),
      nagsOf: (owner) => timesOf("nag", owner),
      notices: Object.fromEntries(notices.map(({ about, at }) => [about, wall(at)])),
    };
  };
  const nagging = task(later(-60), [0], 5);
  const week = (time) =>
    ["08", "09", "10", "11", "12", "13", "14"].map((day) => `01-${day}T${time}`);

  it("needs no notice for 64 reminders, and puts one where the first of 65 is left out", () => {
    expect(plan(many(64, 10, 10)).reminders).toHaveLength(64);
    const { reminders, notices } = plan(many(65, 10, 10));
    expect([reminders.length, notices]).toEqual([63, { reminders: later(640) }]);
  });

  it("keeps twelve slots for nags beside near reminders, and has a notice for each", () => {
    expect(plan([nagging, ...many(100, 10, 60)])).toMatchObject({
      reminders: { length: 50 },
      nags: { length: 12 },
      notices: { nags: later(65), reminders: later(3010) },
    });
  });

  it("thins further nags to one a day, and gives the rest to later reminders", () => {
    const { nags, reminders } = plan([nagging, ...many(100, 30_000, 60)]);
    expect([nags.slice(11), reminders.length]).toEqual([["01-07T10:30", ...week("08:30")], 43]);
  });

  it("nags on at its rhythm in the slots that nothing else needs", () => {
    const { nags, notices } = plan([nagging, ...many(3, 30_000, 60)]);
    expect(nags.slice(52)).toEqual(["01-07T13:55", ...week("08:30")]);
    expect(notices).toEqual({ nags: "2027-01-07T14:00" });
  });

  it("holds no slot for nags that start months from now", () => {
    expect(plan([task(later(200_000), [0], 5), ...many(70, 10, 60)]).reminders).toHaveLength(63);
  });

  it("shares the twelve among tasks that nag at the same time", () => {
    const naggers = [1, 2, 3].map((minute) => task(later(-minute), [0], 5));
    const { nagsOf } = plan([...naggers, ...many(60, 10, 60)]);
    expect(naggers.map((each) => nagsOf(each).length)).toEqual([4, 4, 4]);
  });

  it("nags for two hours today, although nine later days will nag too", () => {
    const tasks = Array.from({ length: 10 }, (_, day) => task(later(30 + day * 1440), [0], 10));
    const { nagsOf, reminders } = plan(tasks);
    expect([nagsOf(tasks[0])[11], reminders.length]).toEqual(["01-07T12:00", 10]);
    expect(nagsOf(tasks[9])[0]).toBe("01-16T10:10");
  });

  it("gives the slot of an alert that the calendar gives to the next one", () => {
    const tasks = many(100, 10, 10);
    const { reminders } = plan(tasks, (alert) => tasks.indexOf(alert.task) < 20);
    expect([reminders[0], reminders.length]).toEqual([later(210).slice(5), 63]);
  });

  it("fills them with a daily repeat that was last ticked years ago, and whose daily nag never comes", () => {
    const { reminders, notices } = plan([task("2024-05-01", [0], 1440, DAILY)]);
    expect([reminders[0], reminders.length]).toEqual(["01-08T09:00", 63]);
    expect(notices).toEqual({ reminders: "2027-03-12T09:00" });
  });
});

it("leaves no reminder out while a slot is free, or without a notice by its time", () => {
  const anyTask = fc.record({
    dueIn: fc.oneof(fc.integer({ min: -5000, max: 5000 }), fc.integer({ min: 0, max: 90_000 })),
    warnings: fc.subarray([15, 1440, 4320]),
    nag: fc.constantFrom(null, null, null, null, 30, 120, 1440),
    days: fc.constantFrom(null, null, null, 1, 7, 30),
  });
  const steps = (count, step) => Array.from({ length: count }, (_, index) => index * step);

  // In minutes from now, worked out without the planner, and further ahead than the slots reach.
  function owedBy({ dueIn, warnings, nag, days }) {
    const dues = steps(days ? 80 : 1, days * 1440).map((minutes) => dueIn + minutes);
    const reminders = dues.flatMap((due) => [0, ...warnings].map((offset) => due - offset));
    // Each of these rhythms divides a day, so it runs on through the occurrences.
    const firstNag = dueIn + Math.max(1, Math.floor(-dueIn / nag) + 1) * nag;
    const nags = steps(nag ? 200 + (8 * 1440) / nag : 0, nag)
      .map((minutes) => firstNag + minutes)
      .filter((at) => !reminders.includes(at) && (!days || at < dues.at(-1)));
    return { reminders: reminders.filter((at) => at > 0), nags };
  }

  fc.assert(
    fc.property(fc.array(anyTask, { maxLength: 30, size: "medium" }), (given) => {
      const context = contextAt(NOW, "UTC");
      const tasks = given.map(({ dueIn, warnings, nag, days }) =>
        task(later(dueIn), [0, ...warnings], nag, days && { ...DAILY, interval: days }),
      );
      const { alerts, notices } = planAlerts(tasks, context);
      const minutesTo = (at) => (at - context.now.instant) / MINUTE_MS;
      const planned = new Set(
        alerts.map((each) => `${tasks.indexOf(each.task)} ${minutesTo(each.at)}`),
      );
      const owed = given.map(owedBy);
      const [reminders, nags] = ["reminders", "nags"].map((kind) => {
        const all = owed.flatMap((each, index) =>
          each[kind].map((at) => ({ at, key: `${index} ${at}` })),
        );
        return {
          keys: all.map(({ key }) => key),
          firstMissed: Math.min(...all.filter(({ key }) => !planned.has(key)).map(({ at }) => at)),
          notice: minutesTo(notices.find(({ about }) => about === kind)?.at ?? Infinity),
        };
      });

      const owedKeys = new Set([...reminders.keys, ...nags.keys]);
      expect([...planned].filter((key) => owedKeys.has(key))).toHaveLength(alerts.length);
      expect(alerts.length + notices.length).toBe(Math.min(64, owedKeys.size));
      expect(reminders.notice).toBe(reminders.firstMissed);
      expect(Math.min(nags.notice, reminders.notice)).toBe(
        Math.min(nags.firstMissed, reminders.firstMissed),
      );
      if (reminders.firstMissed <= 14 * 1440)
        expect(alerts.filter(({ kind }) => kind === "nag").length).toBeLessThanOrEqual(12);
    }),
    { numRuns: 80 },
  );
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
