import { type RoundEntry, standingOf } from "@packages/domain/focus/focusRound";
import type { WallDate, WallTime } from "@packages/domain/time/wallTime";

import { tasks } from "../../rows/task/taskTables";
import { isAmong } from "../../store/isAmong";
import type { Db } from "../../store/store";
import { requirePro } from "../pro/proGate";
import { readTaskDetail } from "../task/taskDetailQuery";
import { readToday, tasksOf } from "../today/todayQuery";

const ROUND_MAX = 200;

/**
 * What is overdue or due today, in Today's order. A later round leaves out the tasks of earlier
 * ones, and goes on to the rest of what Today shows once nothing else is due.
 */
export async function readFocusRound(
  db: Db,
  today: WallDate,
  earlier?: RoundEntry[],
  time?: WallTime,
) {
  await requirePro(db, "focus");
  const shown = await readToday(db, today, ROUND_MAX, time);
  const seen = new Set(earlier?.map((entry) => entry.id));
  const unseen = tasksOf(shown)
    .filter((task) => !seen.has(task.id))
    .map(({ id, due }): RoundEntry => ({ id, due }));
  const dueNow = unseen.filter(({ due }) => due !== null && due.date <= today);
  const entries = earlier && dueNow.length === 0 ? unseen : dueNow;
  return { entries, hasNext: shown.hasMore || unseen.length > entries.length };
}

export async function readFocus(db: Db, round: RoundEntry[] | undefined, skippedIds: string[]) {
  if (!round) return undefined;
  const ids = round.map((entry) => entry.id);
  const states = await db
    .select({ id: tasks.id, due: tasks.due, status: tasks.status })
    .from(tasks)
    .where(isAmong(tasks.id, ids));
  const { currentId, ...standing } = standingOf(round, states, skippedIds);
  return { ...standing, task: currentId ? await readTaskDetail(db, currentId) : null };
}
