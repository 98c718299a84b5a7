import dayjs from "dayjs";
import utc from "dayjs/plugin/utc.js";

import { memoize } from "../lib/memoize";

dayjs.extend(utc);

/** A day on the calendar, "2027-03-03". It has no time zone, and sorts as text. */
export type WallDate = string;
/** A time on the clock, "08:30". */
export type WallTime = string;
export type WallClock = { date: WallDate; time: WallTime };
/** Milliseconds since 1970, UTC. */
export type Instant = number;
export type CalendarUnit = "day" | "week" | "month" | "year";

export const MINUTE_MS = 60_000;
export const DAY_MS = 86_400_000;

// UTC has no clock changes, so wall arithmetic borrows it as a number line.
export const wallToMillis = ({ date, time }: WallClock): number =>
  Date.parse(`${date}T${time}:00Z`);

const twoDigits = (value: number) => (value < 10 ? `0${value}` : `${value}`);

// Planning reminders asks for the same few days and times thousands of times.
const dateOfDay = memoize((daysSince1970: number): WallDate => {
  const at = new Date(daysSince1970 * DAY_MS);
  const year = String(at.getUTCFullYear()).padStart(4, "0");
  return `${year}-${twoDigits(at.getUTCMonth() + 1)}-${twoDigits(at.getUTCDate())}`;
});
const timeOfMinute = memoize(
  (minute: number): WallTime => `${twoDigits(Math.floor(minute / 60))}:${twoDigits(minute % 60)}`,
);

export function wallFromMillis(millis: number): WallClock {
  const day = Math.floor(millis / DAY_MS);
  const minute = Math.floor((millis - day * DAY_MS) / MINUTE_MS);
  return { date: dateOfDay(day), time: timeOfMinute(minute) };
}

export const addMinutes = (wall: WallClock, minutes: number): WallClock =>
  wallFromMillis(wallToMillis(wall) + minutes * MINUTE_MS);

export const addDays = (date: WallDate, days: number): WallDate =>
  dateOfDay(Math.floor(Date.parse(date) / DAY_MS + days));

/** A day that the target month lacks becomes its last: 31 January plus a month is 28 February. */
export const addToDate = (date: WallDate, amount: number, unit: CalendarUnit): WallDate =>
  wallFromMillis(dayjs.utc(Date.parse(date)).add(amount, unit).valueOf()).date;

export const daysBetween = (from: WallDate, to: WallDate): number =>
  (Date.parse(to) - Date.parse(from)) / DAY_MS;

/** 0 is Sunday, 6 is Saturday. */
export const weekdayOf = (date: WallDate): number => new Date(date).getUTCDay();

export const startOfWeek = (date: WallDate, firstWeekday: number): WallDate =>
  addDays(date, -((weekdayOf(date) - firstWeekday + 7) % 7));
