import { type Due, dueToText } from "../due/due";
import { compareOccurrence, occurrenceOf } from "../repeat/occurrences";
import { type Moment, instantOf, momentAt } from "../time/timeZone";
import { type Instant, MINUTE_MS } from "../time/wallTime";
import type { NotificationBody } from "./notificationBody";

type Notification = { at: Instant; body: NotificationBody };

/** When a notification comes on a phone that is in `zone` now. */
export const timeIn = (zone: string, { at, body }: Notification): Instant =>
  body.zone && body.zone !== zone ? instantOf(momentAt(at, body.zone), zone) : at;

/** For one that has been shown: its time is still to come, so the clock was wrong then. */
export const cameEarly = (shown: Notification, now: Moment): boolean =>
  Math.min(shown.at, timeIn(now.zone, shown)) > now.instant + MINUTE_MS;

/** Whether its task has been postponed or caught up since it came, and so is now `due`. */
export function isOutdated({ at, body }: Notification, due: Due | null, zone: string): boolean {
  const occurrence = body.target?.occurrence;
  if (!due) return false;
  if (occurrence && compareOccurrence(occurrence, due) < 0) return true;
  const isMovedOn = !occurrence || occurrenceOf(due) > occurrence;
  return isMovedOn && dueToText(due) > dueToText(momentAt(at, zone));
}
