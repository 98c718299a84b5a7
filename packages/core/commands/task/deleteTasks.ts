import { UNASKED_MAX } from "@packages/domain/sync/deletionRule";
import type { ChangeSource } from "@packages/domain/task/taskHistory";
import type { Instant } from "@packages/domain/time/wallTime";
import { sql } from "drizzle-orm";

import { noteDeletedInBulk } from "../../rows/sync/linkRows";
import { findTasks } from "../../rows/task/manyTasks";
import {
  readHistory,
  readLatestInstant,
  recordChanges,
  recordForEach,
} from "../../rows/task/taskHistory";
import { requireTask, updateTask, updateTasks } from "../../rows/task/taskRows";
import { type Task, tasks } from "../../rows/task/taskTables";
import type { Tx } from "../../store/store";
import { continueSeries } from "./completeTask";

/** Moves tasks to Recently deleted, with their media. */
export async function deleteTasks(
  tx: Tx,
  targets: Pick<Task, "id" | "listId">[],
  source: ChangeSource = "app",
): Promise<void> {
  // Dated by a clock that was set back, they would be erased as soon as it is put right.
  const deletedAt = Math.max(tx.now.instant, await readLatestInstant(tx.db));
  await updateTasks(tx, targets, { status: "deleted", deletedAt });
  if (targets.length > UNASKED_MAX) await noteDeletedInBulk(tx, targets);
  await recordForEach(tx, targets, { kind: "deleted" }, source);
}

/** For a tick that crossed the deletion. The task stays deleted, and is done if it is restored. */
export async function completeDeletedTask(
  tx: Tx,
  taskId: string,
  source: ChangeSource,
  at: Instant,
) {
  const task = await requireTask(tx.db, taskId);
  if (task.status !== "deleted" || task.completedAt !== null) return;
  await updateTask(tx, task, { completedAt: at });
  await recordChanges(tx, [{ taskId, change: { kind: "completed" }, at }], source);
}

/** Gives the tasks that it restored, as they were. */
export async function restoreTasks(tx: Tx, taskIds: string[]): Promise<Task[]> {
  const deleted = await findTasks(tx.db, taskIds, ["deleted"]);
  const status = sql`iif(${tasks.completedAt} is null, 'open', 'done')`;
  await updateTasks(tx, deleted, { status, deletedAt: null });
  for (const { id, repeatRule, completedAt: at } of deleted) {
    if (!repeatRule || at === null) continue;
    // A repeat that was ticked while it was deleted has made no successor yet.
    const [last] = await readHistory(tx.db, id, 1);
    if (last?.change.kind !== "completed") continue;
    const task = await requireTask(tx.db, id);
    await updateTask(tx, task, { successorId: await continueSeries(tx, task, { at }) });
  }
  await recordForEach(tx, deleted, { kind: "restored" });
  return deleted;
}

export const restoreTask = (tx: Tx, taskId: string) => restoreTasks(tx, [taskId]);
