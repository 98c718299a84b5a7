import { DAY_MS, type WallDate, addDays, daysBetween } from "../time/wallTime";
import type { RepeatRule } from "./repeatRule";

/** Gives a series' first day past this one. Days are counted from where the series stands. */
type NextDay = (after: number) => number;

const byDays =
  (step: number): NextDay =>
  (after) =>
    (Math.floor(after / step) + 1) * step;

function byWeekdays(start: Date, weeks: number, weekdays: number[]): NextDay {
  const weekday = start.getUTCDay();
  const sinceMonday = (weekday + 6) % 7;
  return (after) => {
    for (let day = after + 1; ; day++) {
      const week = Math.floor((sinceMonday + day) / 7);
      if (week % weeks === 0 && weekdays.includes((weekday + day) % 7)) return day;
    }
  };
}

function nthWeekday(nth: number, weekday: number, firstWeekday: number, length: number) {
  const first = 1 + ((weekday - firstWeekday + 7) % 7);
  return first + 7 * (nth > 0 ? nth - 1 : Math.floor((length - first) / 7));
}

function byMonths(start: Date, rule: RepeatRule, anchorDay: number): NextDay {
  const { nth, weekdays = [], monthDays = [anchorDay] } = rule;
  const step = rule.interval * (rule.unit === "year" ? 12 : 1);
  const firstOf = (months: number) =>
    (Date.UTC(start.getUTCFullYear(), start.getUTCMonth() + months) - start.getTime()) / DAY_MS;
  return (after) => {
    for (let months = step * Math.max(0, Math.floor(after / (31 * step))); ; months += step) {
      const first = firstOf(months);
      const length = firstOf(months + 1) - first;
      const firstWeekday = (start.getUTCDay() + first + 35) % 7;
      const days = nth
        ? nth.flatMap((n) => weekdays.map((each) => nthWeekday(n, each, firstWeekday, length)))
        : monthDays.map((day) => Math.min(day, length));
      const later = days.filter((day) => first + day - 1 > after);
      if (later.length > 0) return first + Math.min(...later) - 1;
    }
  };
}

function byDates(from: WallDate, dates: WallDate[]): NextDay {
  return (after) => {
    const passed = addDays(from, after);
    const next = dates.find((date) => date > passed);
    return next ? daysBetween(from, next) : Number.POSITIVE_INFINITY;
  };
}

/** The days of a series whose week, month or year is counted from that of `from`. */
export function seriesDays(rule: RepeatRule, from: WallDate, anchorDay: number): NextDay {
  const { interval, unit, weekdays, dates } = rule;
  if (dates) return byDates(from, dates);
  if (unit === "day") return byDays(interval);
  if (unit !== "week") return byMonths(new Date(from), rule, anchorDay);
  return weekdays?.length ? byWeekdays(new Date(from), interval, weekdays) : byDays(interval * 7);
}
