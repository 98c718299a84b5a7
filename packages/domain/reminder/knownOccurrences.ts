import type { Due } from "../due/due";
import { type Repeating, occurrencesFrom } from "../repeat/occurrences";
import type { WallDate } from "../time/wallTime";

const known = new WeakMap<Repeating, { from: WallDate; dues: Due[]; rest: Iterator<Due> }>();

/**
 * The first occurrence from that day on that `isWanted`. A plan asks hundreds of times about the
 * same days of one task, so each of its occurrences is worked out once.
 */
export function findOccurrence(
  task: Repeating,
  from: WallDate,
  isWanted: (due: Due) => boolean,
): Due | undefined {
  let series = known.get(task);
  if (!series || series.from > from) {
    series = { from, dues: [], rest: occurrencesFrom(task, from) };
    known.set(task, series);
  }
  const { dues, rest } = series;
  for (let index = dues.findLastIndex(({ date }) => date < from) + 1; ; index++) {
    const due: Due | undefined = dues[index] ?? rest.next().value;
    if (!due) return;
    dues[index] = due;
    if (due.date >= from && isWanted(due)) return due;
  }
}
