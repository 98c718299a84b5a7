import type { z } from "zod";

import type { Due } from "../due/due";
import { DAY_MS, type WallDate, addDays, wallFromMillis, weekdayOf } from "../time/wallTime";
import type { RepeatRule, repeatSlotSchema } from "./repeatRule";

/**
 * Where its series put an instance. Postponing leaves it alone, so the rhythm holds.
 * `anchorDay` is the day of the month that the series returns to after a short month.
 */
export type RepeatSlot = z.infer<typeof repeatSlotSchema>;

export const slotAt = (due: Due): RepeatSlot => ({ ...due, anchorDay: Number(due.date.slice(8)) });

const END_OF_CALENDAR = Date.parse("9999-12-31");

// Each of these counts days from the slot, and gives the series' first day past `passed`.

const nextByDays = (step: number, passed: number) => (Math.floor(passed / step) + 1) * step;

function nextByWeekdays(slot: RepeatSlot, weeks: number, weekdays: number[], passed: number) {
  const weekday = weekdayOf(slot.date);
  const sinceMonday = (weekday + 6) % 7;
  for (let day = passed + 1; ; day++) {
    const week = Math.floor((sinceMonday + day) / 7);
    if (week % weeks === 0 && weekdays.includes((weekday + day) % 7)) return day;
  }
}

function nextByMonths(slot: RepeatSlot, step: number, passed: number) {
  const start = new Date(slot.date);
  const year = start.getUTCFullYear();
  for (let steps = Math.max(1, Math.floor(passed / (31 * step))); ; steps++) {
    const month = start.getUTCMonth() + steps * step;
    const millis = Math.min(Date.UTC(year, month, slot.anchorDay), Date.UTC(year, month + 1, 0));
    const day = (millis - start.getTime()) / DAY_MS;
    if (day > passed) return day;
  }
}

function nextDay({ interval, unit, weekdays }: RepeatRule, slot: RepeatSlot, passed: number) {
  if (unit === "day") return nextByDays(interval, passed);
  if (unit !== "week") return nextByMonths(slot, interval * (unit === "year" ? 12 : 1), passed);
  return weekdays?.length
    ? nextByWeekdays(slot, interval, weekdays, passed)
    : nextByDays(interval * 7, passed);
}

/** The series' first date after both its slot and `after`. Null once the calendar ends. */
export function seriesDateAfter(
  rule: RepeatRule,
  slot: RepeatSlot,
  after: WallDate,
): WallDate | null {
  const start = Date.parse(slot.date);
  const passed = after > slot.date ? (Date.parse(after) - start) / DAY_MS : 0;
  const millis = start + nextDay(rule, slot, passed) * DAY_MS;
  return millis > END_OF_CALENDAR ? null : wallFromMillis(millis).date;
}

/** Where a new series starts: on `from`, or on the first of its weekdays from then on. */
export function firstSeriesDate({ weekdays }: RepeatRule, from: WallDate): WallDate {
  const waits = weekdays?.map((weekday) => (weekday - weekdayOf(from) + 7) % 7);
  return waits?.length ? addDays(from, Math.min(...waits)) : from;
}
