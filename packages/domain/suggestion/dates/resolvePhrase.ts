import type { Due } from "../../due/due";
import {
  type WallClock,
  type WallDate,
  type WallTime,
  addDays,
  addMinutes,
  addToDate,
  daysBetween,
  startOfWeek,
  wallFromMillis,
  weekdayOf,
} from "../../time/wallTime";
import { calendarOf, dateOf, weekdayFrom, yearBefore } from "./calendar";
import type { CalendarDate, Offset, Parts } from "./phrase";
import { resolveWeekday } from "./resolveWeekday";

const FROM_YESTERDAY = ["yesterday", "today", "tomorrow", "dayAfterTomorrow"];
const [FRIDAY, SATURDAY] = [5, 6];
/** Enough to reach the next 29 February, or the next month that has a 31st. */
const TRIES = 9;
const RECENT_DAYS = 120;

/** Without a year, the next occurrence. Nothing for a day that doesn't exist. */
function resolveCalendar({ day, month, year }: CalendarDate, from: WallDate): WallDate | undefined {
  if (month !== undefined && (month < 1 || month > 12)) return;
  const { year: thisYear, month: thisMonth } = calendarOf(from);
  for (let step = 0; step < TRIES; step++) {
    const y = month ? (year ?? thisYear + step) : thisYear;
    const m = month ?? thisMonth + step;
    const date = day === "last" ? dateOf(y, m + 1, 0) : dateOf(y, m, day);
    const exists = day === "last" || calendarOf(date).day === day;
    if (exists && (year || date >= from)) return date;
  }
}

function resolveRelative({ namedDay, weekday, week, periodEnd, offset }: Parts, today: WallDate) {
  const { year, month } = calendarOf(today);
  if (namedDay === "weekend") return weekdayOf(today) === 0 ? today : weekdayFrom(today, SATURDAY);
  if (namedDay) return addDays(today, FROM_YESTERDAY.indexOf(namedDay) - 1);
  if (periodEnd === "week") return weekdayFrom(today, FRIDAY);
  if (periodEnd === "year") return dateOf(year, 12, 31);
  if (periodEnd) return dateOf(year, month + (periodEnd === "month" ? 1 : 2), 0);
  // "Friday in two weeks" counts from this week's Friday.
  const fromNow = offset?.needsDay === false ? offset.steps[0]?.unit : undefined;
  if (week !== undefined || (weekday && fromNow === "week"))
    return addDays(startOfWeek(today, 1), 7 * (week ?? 0) + (weekday?.day ?? 1) - 1);
  if (!weekday || fromNow) return today;
  return resolveWeekday(weekday, today);
}

const USUAL_TIMES: Partial<Record<string, WallTime>> = {
  morning: "09:00",
  noon: "12:00",
  afternoon: "15:00",
};

/** For a part of the day that comes without an hour. */
export const usualTimeOf = (dayPart = ""): WallTime => USUAL_TIMES[dayPart] ?? "19:00";

export function resolveTime({ clock, dayPart }: Parts): WallTime | null {
  if (!clock) return null;
  const { hour, minutes, meridiem, afternoonUpTo } = clock;
  // "By midnight on Friday" is still Friday.
  if (minutes === 0 && (hour === 24 || (hour === 12 && dayPart === "night"))) return "23:59";
  const isLate =
    dayPart === "night"
      ? hour > 5
      : dayPart
        ? dayPart !== "morning"
        : hour > 0 && hour <= afternoonUpTo;
  const hours =
    meridiem && hour <= 12
      ? (hour % 12) + (meridiem === "pm" ? 12 : 0)
      : hour + (isLate && hour < 12 ? 12 : 0);
  return wallFromMillis(Date.UTC(2000, 0, 1, hours, minutes)).time;
}

function addWorkdays(from: WallDate, amount: number): WallDate {
  const step = Math.sign(amount);
  const weeks = Math.trunc((amount - step) / 5);
  let date = addDays(from, weeks * 7);
  for (let left = Math.abs(amount - weeks * 5); left > 0;) {
    date = addDays(date, step);
    if (weekdayOf(date) % 6 !== 0) left--;
  }
  return date;
}

export function addOffset({ date, time }: Due, { amount, unit }: Offset, now: WallClock): Due {
  if (unit === "minute" || unit === "hour")
    return addMinutes({ date, time: time ?? now.time }, unit === "hour" ? amount * 60 : amount);
  if (unit === "workday") return { date: addWorkdays(date, amount), time };
  if (unit === "month" || unit === "year") return { date: addToDate(date, amount, unit), time };
  return { date: addDays(date, amount * { day: 1, week: 7, fortnight: 14 }[unit]), time };
}

/** The date and time that a phrase means, on a paper written on `written`. It may be past. */
export function resolvePhrase(parts: Parts, now: WallClock, written = now.date): Due | undefined {
  const { calendar, offset, weekday, namedDay, week, periodEnd } = parts;
  const date = calendar
    ? resolveCalendar(calendar, written)
    : resolveRelative(parts, offset?.isFromPaper ? written : now.date);
  if (!date) return;
  // "Friday the 13th" is no date when the next 13th is not a Friday.
  if (calendar && !calendar.month && weekday && weekdayOf(date) !== weekday.day % 7) return;
  // The weekday can show that a date without a year has just gone by.
  const lastYear = calendar?.month && !calendar.year && weekday && yearBefore(date);
  if (
    lastYear &&
    weekdayOf(lastYear) === weekday.day % 7 &&
    daysBetween(lastYear, written) < RECENT_DAYS
  )
    return { date: lastYear, time: null };

  const due = { date, time: resolveTime(parts) };
  if (offset) return offset.steps.reduce((sum, step) => addOffset(sum, step, now), due);

  const hasPassed = date === now.date && due.time !== null && due.time < now.time;
  const isFixed = calendar || namedDay || periodEnd || week !== undefined;
  return hasPassed && !isFixed ? { ...due, date: addDays(date, weekday ? 7 : 1) } : due;
}
