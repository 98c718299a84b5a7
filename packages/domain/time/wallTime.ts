import dayjs from "dayjs";
import utc from "dayjs/plugin/utc.js";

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

// Faster than `toISOString`, and planning reminders calls it thousands of times.
function dateOf(at: Date): WallDate {
  const year = String(at.getUTCFullYear()).padStart(4, "0");
  return `${year}-${twoDigits(at.getUTCMonth() + 1)}-${twoDigits(at.getUTCDate())}`;
}

export function wallFromMillis(millis: number): WallClock {
  const at = new Date(millis);
  return {
    date: dateOf(at),
    time: `${twoDigits(at.getUTCHours())}:${twoDigits(at.getUTCMinutes())}`,
  };
}

export const addMinutes = (wall: WallClock, minutes: number): WallClock =>
  wallFromMillis(wallToMillis(wall) + minutes * MINUTE_MS);

export const addDays = (date: WallDate, days: number): WallDate =>
  dateOf(new Date(Date.parse(date) + days * DAY_MS));

/** A day that the target month lacks becomes its last: 31 January plus a month is 28 February. */
export const addToDate = (date: WallDate, amount: number, unit: CalendarUnit): WallDate =>
  dayjs.utc(date).add(amount, unit).format("YYYY-MM-DD");

export const daysBetween = (from: WallDate, to: WallDate): number =>
  (Date.parse(to) - Date.parse(from)) / DAY_MS;

/** 0 is Sunday, 6 is Saturday. */
export const weekdayOf = (date: WallDate): number => new Date(date).getUTCDay();

export const startOfWeek = (date: WallDate, firstWeekday: number): WallDate =>
  addDays(date, -((weekdayOf(date) - firstWeekday + 7) % 7));
