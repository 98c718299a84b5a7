import type { Due } from "../due/due";
import { DAY_MS, type Instant, type WallDate, addDays } from "../time/wallTime";

export const DAYS_AHEAD = 60;

export type Span = { from: Instant; to: Instant };

/** Wide enough to hold these days in every zone. */
const spanOf = (first: WallDate, last: WallDate): Span => ({
  from: Date.parse(first) - DAY_MS,
  to: Date.parse(last) + 2 * DAY_MS,
});

export const importSpan = (today: WallDate): Span => spanOf(today, addDays(today, DAYS_AHEAD));

export const isInWindow = (due: Due | null, today: WallDate): boolean =>
  due !== null && due.date >= today && due.date <= addDays(today, DAYS_AHEAD);

/** Where events written for tasks with these dates may be. EventKit reads four years at most. */
export function searchSpans(today: WallDate, dues: (Due | null)[]): Span[] {
  const last = addDays(today, 3 * 360);
  const later = new Set(dues.flatMap((due) => (due && due.date > last ? due.date : [])));
  return [spanOf(addDays(today, -360), last), ...[...later].map((date) => spanOf(date, date))];
}
