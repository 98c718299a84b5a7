import {
  type Occurrence,
  type Repeating,
  occurrenceOf,
  occurrencesFrom,
} from "../repeat/occurrences";
import { type WallClock, daysBetween } from "../time/wallTime";

/**
 * The occurrence that a tick on the link means, if not the task's own. A recipient sees no dates, so
 * a tick on a chore that is behind also covers the days that were missed, or the row would be back
 * at once. What comes less often than weekly, such as the rent, never loses an occurrence.
 */
export function tickedOccurrence(task: Repeating, { date, time }: WallClock): Occurrence | null {
  if (!task.due) return null;
  const [next, afterNext] = occurrencesFrom(task, task.due.date);
  const isBehind = next && afterNext && next.date <= date;
  return isBehind && daysBetween(next.date, afterNext.date) <= 7
    ? occurrenceOf({ date, time })
    : null;
}
