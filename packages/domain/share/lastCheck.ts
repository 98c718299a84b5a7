import { type Instant, MINUTE_MS } from "../time/wallTime";

/** How often the open app compares a link with the server, even when neither reports a change. */
export const CHECK_EVERY_MS = MINUTE_MS;

/** Only then may the app call a link up to date. */
export const isRecentCheck = (
  checkedAt: Instant | null,
  now: Instant,
  withinMs = 2 * CHECK_EVERY_MS,
) => checkedAt !== null && Math.abs(now - checkedAt) < withinMs;
