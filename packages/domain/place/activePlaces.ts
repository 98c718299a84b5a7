import type { Due } from "../due/due";
import type { WallDate } from "../time/wallTime";

/** iOS watches no more geofences than this for one app. */
export const ACTIVE_PLACES_MAX = 20;

/**
 * A repeat's next instance keeps quiet until its day. Its place is watched all the while, since the
 * app may not run again before then.
 */
export const isPlaceResting = (
  task: { seriesPosition: number; due: Due | null },
  today: WallDate,
) => task.seriesPosition > 1 && task.due !== null && task.due.date > today;
