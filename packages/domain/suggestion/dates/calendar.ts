import { type WallDate, addDays, wallFromMillis, weekdayOf } from "../../time/wallTime";

/** A date without a year that would be further off than this may well lie behind. */
export const FAR_DAYS = 250;

/** Days and months past their end run over, so day 0 is the last of the month before. */
export const dateOf = (year: number, month: number, day: number): WallDate =>
  wallFromMillis(Date.UTC(year, month - 1, day)).date;

export const calendarOf = (date: WallDate) => ({
  year: Number(date.slice(0, 4)),
  month: Number(date.slice(5, 7)),
  day: Number(date.slice(8)),
});

export function yearBefore(date: WallDate): WallDate {
  const { year, month, day } = calendarOf(date);
  return dateOf(year - 1, month, month === 2 ? Math.min(day, 28) : day);
}

export const weekdayFrom = (date: WallDate, weekday: number): WallDate =>
  addDays(date, (weekday - weekdayOf(date) + 7) % 7);
