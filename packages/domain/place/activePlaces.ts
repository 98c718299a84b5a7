import type { Due } from "../due/due";
import type { WallDate } from "../time/wallTime";

/** iOS watches no more geofences than this for one app. */
export const ACTIVE_PLACES_MAX = 20;

/**
 * A repeat that moved on keeps quiet until its day. Its place is watched all the while, since the
 * app may not run again before then.
 */
export const isPlaceResting = (hasMovedOn: boolean, due: Due | null, today: WallDate) =>
  hasMovedOn && due !== null && due.date > today;
