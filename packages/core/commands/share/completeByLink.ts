import { tickedOccurrence } from "@packages/domain/share/tickedOccurrence";
import { momentAt } from "@packages/domain/time/timeZone";
import type { Instant } from "@packages/domain/time/wallTime";

import { requireTask } from "../../rows/task/taskRows";
import type { Tx } from "../../store/store";
import { completeTask } from "../task/completeTask";
import { completeDeletedTask } from "../task/deleteTasks";

export async function completeByLink(tx: Tx, taskId: string, at: Instant): Promise<void> {
  const task = await requireTask(tx.db, taskId);
  if (task.status === "deleted") await completeDeletedTask(tx, taskId, "link", at);
  if (task.status !== "open") return;
  const occurrence = tickedOccurrence(task, momentAt(at, tx.now.zone));
  await completeTask(tx, taskId, { source: "link", at, occurrence });
}
