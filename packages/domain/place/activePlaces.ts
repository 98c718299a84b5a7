import { dueToText } from "../due/due";
import { type Repeating, comesUpAt } from "../repeat/occurrences";
import type { WallClock } from "../time/wallTime";

/** iOS watches no more geofences than this for one app. */
export const ACTIVE_PLACES_MAX = 20;

/**
 * A repeat that moved on keeps quiet until it comes up. Its place is watched all the while, since
 * the app may not run again before then.
 */
export const isPlaceResting = (
  hasMovedOn: boolean,
  { due, repeatRule }: Pick<Repeating, "due" | "repeatRule">,
  now: WallClock,
) => hasMovedOn && due !== null && dueToText(comesUpAt(repeatRule, due)) > dueToText(now);
