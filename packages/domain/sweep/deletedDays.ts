import { DAY_MS, type Instant } from "../time/wallTime";

export const DAYS_IN_RECENTLY_DELETED = 30;

/** The latest days on which the app ran, oldest first, each counted from 1970. */
export type RunDays = number[];

const dayOf = (instant: Instant) => Math.floor(instant / DAY_MS);

/** Adds today, and forgets the days that a clock which was ahead has noted. */
export const withRunDay = (runDays: RunDays, now: Instant): RunDays => [
  ...runDays.filter((day) => day < dayOf(now)).slice(-DAYS_IN_RECENTLY_DELETED),
  dayOf(now),
];

/**
 * What is left of a deleted task's 30 days. A clock that was set ahead looks like days on which the
 * app didn't run, so the longest stretch of those doesn't count.
 */
export function daysLeft(deletedAt: Instant, now: Instant, runDays: RunDays): number {
  let last = dayOf(deletedAt);
  let longestAway = 0;
  for (const day of withRunDay(runDays, now)) {
    longestAway = Math.max(longestAway, day - last - 1);
    last = Math.max(last, day);
  }
  return DAYS_IN_RECENTLY_DELETED - Math.max(0, dayOf(now - deletedAt) - longestAway);
}
