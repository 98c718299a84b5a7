import { isOutdated } from "@packages/domain/reminder/notificationTime";
import type { LocalNotification } from "@packages/platform/notifier";
import { and, eq, inArray } from "drizzle-orm";

import { tasks } from "../../rows/task/taskTables";
import type { Db } from "../../store/store";

/** Which of these past notifications should stay on show: the newest of each open task. */
export async function readCurrentIds(
  db: Db,
  past: LocalNotification[],
  zone: string,
): Promise<Set<string>> {
  const taskIds = past.flatMap(({ body }) => body.target?.taskId ?? []);
  if (taskIds.length === 0) return new Set();
  const open = await db
    .select({ id: tasks.id, due: tasks.due })
    .from(tasks)
    .where(and(inArray(tasks.id, taskIds), eq(tasks.status, "open")));
  const newestFirst = [...past].sort((a, b) => b.at - a.at);

  return new Set(
    open.flatMap(({ id, due }) => {
      const isCurrent = (each: LocalNotification) =>
        each.body.target?.taskId === id && !isOutdated(each, due, zone);
      return newestFirst.find(isCurrent)?.id ?? [];
    }),
  );
}
