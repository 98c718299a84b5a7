import type { Due } from "../due/due";
import {
  type Repeating,
  comesUpAt,
  comingOccurrences,
  coversMissed,
  nextOccurrences,
} from "../repeat/occurrences";
import { type WallDate, wallToMillis } from "../time/wallTime";

/** An occurrence that takes a ticked repeat's place on a widget, from `startsAt` until the next one does. */
export type FollowingDue = { due: Due; startsAt: number };

/**
 * A tick may wait for hours, as on a watch away from its phone, so a snapshot holds what comes after
 * it. A tick completes the series up to its occurrence, so the rent has only its very next one.
 */
export const followingDues = (task: Repeating, from: WallDate, to: WallDate): FollowingDue[] =>
  (task.repeatRule && coversMissed(task.repeatRule)
    ? comingOccurrences(task, from, to)
    : nextOccurrences(task, 1).filter(({ date }) => task.due && date > task.due.date)
  ).map((due) => ({ due, startsAt: wallToMillis(comesUpAt(task.repeatRule, due)) }));
