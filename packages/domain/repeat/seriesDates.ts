import type { z } from "zod";

import { type Due, isOverdue } from "../due/due";
import { DAY_MS, type WallClock, type WallDate, addDays, wallToMillis } from "../time/wallTime";
import type { RepeatRule, repeatSlotSchema } from "./repeatRule";
import { seriesDays } from "./seriesDays";

/**
 * Where its series put an instance. Postponing leaves it alone, so the rhythm holds.
 * `anchorDay` is the day of the month that the series returns to after a short month.
 * `passed` counts the occurrences before it, in a series that ends after a number of them.
 */
export type RepeatSlot = z.infer<typeof repeatSlotSchema>;

const dayOfMonth = (date: WallDate) => Number(date.slice(8));

export const slotAt = ({ date, time }: Due): RepeatSlot => ({
  date,
  time,
  anchorDay: dayOfMonth(date),
});

/**
 * A dose that is moved from 08:00 to 07:30 is still that dose, and not one more. Within its day, it
 * becomes another only by reaching that one's time.
 */
function nearestTime({ times }: RepeatRule, { date, time }: Due, before?: RepeatSlot | null) {
  if (!times) return time;
  const gapTo = (each: string) =>
    wallToMillis({ date, time: each }) - wallToMillis({ date, time: time ?? "00:00" });
  const own = before?.date === date && times.find((each) => each === before.time);
  if (own && !time) return own;
  return times
    .filter((each) => !own || gapTo(each) * gapTo(own) >= 0)
    .reduce((best, each) => (Math.abs(gapTo(each)) < Math.abs(gapTo(best)) ? each : best));
}

/** Likewise, an instalment that is paid a few days early is not due again on its own date. */
function listedDate({ dates }: RepeatRule, { date }: Due, before?: RepeatSlot | null): WallDate {
  const known = [date, before?.date].find((each) => each && dates?.includes(each));
  return known ?? dates?.[0] ?? date;
}

/** The slot for a new rule or due date. On the day where it was `before`, the anchor day holds. */
export const slotFor = (rule: RepeatRule, due: Due, before?: RepeatSlot | null): RepeatSlot => ({
  date: listedDate(rule, due, before),
  time: nearestTime(rule, due, before),
  anchorDay: before?.date === due.date ? before.anchorDay : dayOfMonth(due.date),
  ...(rule.count && before?.passed && { passed: before.passed }),
});

/** A new due date moves a series that is on one day of the month to that day. */
export function movedRule(rule: RepeatRule, { date }: Due): RepeatRule {
  const { monthDays, ...rest } = rule;
  return monthDays?.length === 1 && firstSeriesDate(rule, date) !== date ? rest : rule;
}

const END_OF_CALENDAR = Date.parse("9999-12-31");

/**
 * The series' slots past both `slot` and `after`, in order. Without a time, `after` is its whole day.
 */
export function* slotsAfter(rule: RepeatRule, slot: RepeatSlot, after: Due): Generator<RepeatSlot> {
  const { unit, times, count, until } = rule;
  const nextDay = seriesDays(rule, slot.date, slot.anchorDay);
  const start = Date.parse(slot.date);
  const afterDay = (Date.parse(after.date) - start) / DAY_MS;
  const lastDay = ((until ? Date.parse(until) : END_OF_CALENDAR) - start) / DAY_MS;
  const isPast = (time: string | null, other: Due) => times && time && time > (other.time ?? "24");
  // Only monthly and yearly series have an anchor day. Any other would carry a stale one into a
  // changed rule.
  const isAnchored = (unit === "month" || unit === "year") && !rule.nth && !rule.monthDays;

  let passed = slot.passed ?? 0;
  const mustWalk = count || afterDay <= 0;
  for (let day = mustWalk ? 0 : nextDay(afterDay - 1); day <= lastDay; day = nextDay(day)) {
    for (const time of times ?? [slot.time]) {
      if (day === 0 && !isPast(time, slot)) continue;
      if (count && ++passed >= count) return;
      if (day < afterDay || (day === afterDay && !isPast(time, after))) continue;
      const date = addDays(slot.date, day);
      const anchorDay = isAnchored ? slot.anchorDay : dayOfMonth(date);
      yield count ? { date, time, anchorDay, passed } : { date, time, anchorDay };
    }
  }
}

/** Where a new series starts: on the first of its days from `from` on. A list that is all past gives its last. */
export function firstSeriesDate(rule: RepeatRule, from: WallDate): WallDate {
  const wait = seriesDays({ ...rule, interval: 1 }, from, dayOfMonth(from))(-1);
  return Number.isFinite(wait) ? addDays(from, wait) : (rule.dates?.at(-1) ?? from);
}

/** A new series' first due date from that day on. Given `now`, it is one that has not passed. */
export function firstDue(rule: RepeatRule, from: Due, now?: WallClock): Due {
  const date = firstSeriesDate(rule, now && now.date > from.date ? now.date : from.date);
  const times = rule.times ?? [from.time];
  const time = times.find((each) => !now || !isOverdue({ date, time: each }, now));
  return time === undefined
    ? { date: firstSeriesDate(rule, addDays(date, 1)), time: times[0] ?? null }
    : { date, time };
}
