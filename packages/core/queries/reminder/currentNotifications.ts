import { isOutdated } from "@packages/domain/reminder/notificationTime";
import type { LocalNotification } from "@packages/platform/notifier";

import { findTasks } from "../../rows/task/manyTasks";
import type { Db } from "../../store/store";
import { findOpenInstance } from "../repeat/findOpenInstance";

/** Which of these past notifications should stay on show: the newest of each open task. */
export async function readCurrentIds(
  db: Db,
  past: LocalNotification[],
  zone: string,
): Promise<Set<string>> {
  const taskIds = past.flatMap(({ body }) => body.target?.taskId ?? []);
  const named = await findTasks(db, taskIds, ["open", "done"]);
  const newest = new Map<string, string>();

  for (const notification of [...past].sort((a, b) => b.at - a.at)) {
    const { taskId, occurrence } = notification.body.target ?? {};
    const own = named.find(({ id }) => id === taskId);
    // The morning's tick can arrive after the evening's notification, which then is the successor's.
    const task = own?.status === "done" ? await findOpenInstance(db, own.id, occurrence) : own;
    if (task && !newest.has(task.id) && !isOutdated(notification, task.due, zone))
      newest.set(task.id, notification.id);
  }
  return new Set(newest.values());
}
