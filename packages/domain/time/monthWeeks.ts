import { type WallDate, addDays, addToDate, daysBetween, startOfWeek } from "./wallTime";

export const startOfMonth = (date: WallDate): WallDate => `${date.slice(0, 7)}-01`;

export const daysOfWeek = (first: WallDate): WallDate[] =>
  Array.from({ length: 7 }, (_, day) => addDays(first, day));

/** The whole weeks that cover the month of `date`. */
export function monthWeeks(date: WallDate, firstWeekday: number): WallDate[][] {
  const first = startOfWeek(startOfMonth(date), firstWeekday);
  const length = Math.ceil(daysBetween(first, addToDate(startOfMonth(date), 1, "month")) / 7);
  return Array.from({ length }, (_, week) => daysOfWeek(addDays(first, week * 7)));
}
