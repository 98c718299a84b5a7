import { compareOccurrence } from "@packages/domain/repeat/occurrences";
import type { LocalNotification } from "@packages/platform/notifier";
import { and, eq, inArray } from "drizzle-orm";

import { tasks } from "../../rows/task/taskTables";
import type { Db } from "../../store/store";

/** Of notifications whose time has come, the ids that still matter: each open task's newest. */
export async function readCurrentIds(db: Db, past: LocalNotification[]): Promise<Set<string>> {
  const taskIds = past.flatMap(({ body }) => body.target?.taskId ?? []);
  if (taskIds.length === 0) return new Set();
  const open = await db
    .select({ id: tasks.id, due: tasks.due })
    .from(tasks)
    .where(and(inArray(tasks.id, taskIds), eq(tasks.status, "open")));
  const newestFirst = [...past].sort((a, b) => b.at - a.at);

  return new Set(
    open.flatMap(({ id, due }) => {
      // One for an earlier day is left over from before a postponement or a catch-up.
      const isCurrent = ({ body: { target } }: LocalNotification) =>
        target?.taskId === id &&
        !(due && target.occurrence && compareOccurrence(target.occurrence, due) < 0);
      return newestFirst.find(isCurrent)?.id ?? [];
    }),
  );
}
