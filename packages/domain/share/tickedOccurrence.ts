import {
  type Occurrence,
  type Repeating,
  coversMissed,
  occurrenceOf,
  occurrencesUpTo,
} from "../repeat/occurrences";
import type { WallClock } from "../time/wallTime";

/**
 * The occurrence that a tick on the link means, if not the task's own. A recipient sees no dates, so
 * a tick on a chore that is behind also covers the days that were missed, or the row would be back
 * at once. What comes less often than weekly, such as the rent, never loses an occurrence.
 */
export function tickedOccurrence(task: Repeating, at: WallClock): Occurrence | null {
  const latest =
    task.repeatRule && coversMissed(task.repeatRule) && occurrencesUpTo(task, at).at(-1);
  return latest ? occurrenceOf(latest) : null;
}
