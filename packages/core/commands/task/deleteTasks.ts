import { UNASKED_MAX } from "@packages/domain/sync/link";
import type { ChangeSource } from "@packages/domain/task/taskHistory";
import type { Instant } from "@packages/domain/time/wallTime";

import { noteDeletedInBulk } from "../../rows/sync/linkRows";
import { readHistory, readLatestInstant, recordChanges } from "../../rows/task/taskHistory";
import { requireTask, updateTask, updateTasks } from "../../rows/task/taskRows";
import type { Task } from "../../rows/task/taskTables";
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
  await recordChanges(
    tx,
    targets.map(({ id }) => ({ taskId: id, change: { kind: "deleted" } })),
    source,
  );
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

export async function restoreTask(tx: Tx, taskId: string): Promise<void> {
  const task = await requireTask(tx.db, taskId);
  if (task.status !== "deleted") return;
  const at = task.completedAt;
  const [last] = await readHistory(tx.db, taskId, 1);
  const isDoneSince = at !== null && last?.change.kind === "completed";
  await updateTask(tx, task, {
    status: at === null ? "open" : "done",
    deletedAt: null,
    successorId: isDoneSince ? await continueSeries(tx, task, { at }) : undefined,
  });
  await recordChanges(tx, [{ taskId, change: { kind: "restored" } }], "app");
}
