import type { ChangeSource } from "@packages/domain/task/taskHistory";
import type { Instant, WallDate } from "@packages/domain/time/wallTime";

import type { Tx } from "../store/store";
import { recordChanges } from "./taskHistory";
import { findTask, updateTask } from "./taskRows";

export type Completion = {
  source?: ChangeSource;
  /** When the tap happened, for one that arrives later. */
  at?: Instant;
  /** The day of the occurrence that was ticked, in a fixed repeat. */
  occurrence?: WallDate;
};

/** False when the task was not open, so the same tick from two sources counts once. */
export async function completeTask(
  tx: Tx,
  taskId: string,
  { source = "app", at = tx.now.instant }: Completion = {},
): Promise<boolean> {
  const task = await findTask(tx.db, taskId);
  if (task?.status !== "open") return false;
  await updateTask(tx, task, { status: "done", completedAt: at });
  await recordChanges(tx, [{ taskId, change: { kind: "completed" }, at }], source);
  return true;
}

export async function reopenTask(
  tx: Tx,
  taskId: string,
  source: ChangeSource = "app",
): Promise<boolean> {
  const task = await findTask(tx.db, taskId);
  if (task?.status !== "done") return false;
  await updateTask(tx, task, { status: "open", completedAt: null });
  await recordChanges(tx, [{ taskId, change: { kind: "reopened" } }], source);
  return true;
}
