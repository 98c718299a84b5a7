import { type RoundEntry, standingOf } from "@packages/domain/focus/focusRound";
import type { WallDate } from "@packages/domain/time/wallTime";
import { inArray } from "drizzle-orm";

import { requirePro } from "../pro/proGate";
import type { Db } from "../store/store";
import { readTaskDetail } from "../task/taskDetailQuery";
import { tasks } from "../task/taskTables";
import { readToday } from "../today/todayQuery";

const ROUND_MAX = 200;

/** In Today's order: what is overdue or due today, and the rest of what Today shows. */
export async function readFocusRounds(db: Db, today: WallDate) {
  await requirePro(db, "focus");
  const { dated, previews } = await readToday(db, today, ROUND_MAX);
  const entries = [...dated, ...previews.flatMap((preview) => preview.tasks)].map(
    ({ id, due }): RoundEntry => ({ id, due }),
  );
  const isDue = ({ due }: RoundEntry) => due !== null && due.date <= today;
  return { due: entries.filter(isDue), ahead: entries.filter((entry) => !isDue(entry)) };
}

export async function readFocus(db: Db, round: RoundEntry[] | undefined, skippedIds: string[]) {
  if (!round) return undefined;
  const ids = round.map((entry) => entry.id);
  const states = await db
    .select({ id: tasks.id, due: tasks.due, status: tasks.status })
    .from(tasks)
    .where(inArray(tasks.id, ids));
  const { currentId, ...standing } = standingOf(round, states, skippedIds);
  return { ...standing, task: currentId ? await readTaskDetail(db, currentId) : null };
}
