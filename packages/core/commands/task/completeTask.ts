import type { Occurrence } from "@packages/domain/repeat/occurrences";
import { successorSlot } from "@packages/domain/repeat/occurrences";
import type { ChangeSource } from "@packages/domain/task/taskHistory";
import { momentAt } from "@packages/domain/time/timeZone";
import type { Instant } from "@packages/domain/time/wallTime";

import { findOpenInstance } from "../../queries/repeat/findOpenInstance";
import { findUntouchedSuccessors } from "../../queries/repeat/successorQueries";
import { type TaskRef, findTasks, updateEachTask } from "../../rows/task/manyTasks";
import { recordChanges, recordForEach } from "../../rows/task/taskHistory";
import { UNEDITED, eraseTasks, noteDoneAgain, updateTasks } from "../../rows/task/taskRows";
import type { Task } from "../../rows/task/taskTables";
import type { Tx } from "../../store/store";
import { type Succession, createSuccessors, nextInstanceId } from "../repeat/successor";

export type Completion = {
  source?: ChangeSource;
  /** When the tap happened, for one that arrives later. */
  at?: Instant;
  /** The occurrence that was ticked, in a fixed repeat. */
  occurrence?: Occurrence | null;
  /** How many instances on the successor is. More than one when a restore has lost those between. */
  steps?: number;
};

/**
 * A tick is no edit, so a successor that is ticked and unticked is still untouched. Only the tasks
 * in `successorIds` get another successor.
 */
async function saveCompletion(
  tx: Tx,
  targets: TaskRef[],
  at: Instant | null,
  successorIds: Map<string, string | null>,
): Promise<void> {
  const patch = {
    status: at === null ? "open" : "done",
    completedAt: at,
    isUntouchedSuccessor: UNEDITED.isUntouchedSuccessor,
  } as const;
  const relinked = targets.flatMap(({ id, listId }) => {
    const successorId = successorIds.get(id);
    return successorId === undefined ? [] : { id, listId, successorId };
  });
  await updateEachTask(tx, relinked, ["successorId"], patch);
  await updateTasks(
    tx,
    targets.filter(({ id }) => !successorIds.has(id)),
    patch,
  );
}

/** None when the series ends here, or has gone on already. */
function successionOf(
  tx: Tx,
  task: Task,
  { at, occurrence, steps = 1 }: Completion & { at: Instant },
): Succession[] {
  if (!task.repeatRule || task.successorId) return [];
  const slot = successorSlot(task, momentAt(at, tx.now.zone).date, occurrence);
  return slot ? [{ task, slot, id: nextInstanceId(task, steps) }] : [];
}

/** Makes the next instance of a task that was done `at`, and gives its id, unless there is one. */
export async function continueSeries(
  tx: Tx,
  task: Task,
  completion: Completion & { at: Instant },
): Promise<string | undefined> {
  const successions = successionOf(tx, task, completion);
  await createSuccessors(tx, successions);
  return successions[0]?.id;
}

/** A task that repeats must be given whole. */
export async function completeOpenTasks(
  tx: Tx,
  open: (Task | TaskRef)[],
  { source = "app", at = tx.now.instant, ...completion }: Completion = {},
): Promise<void> {
  const successions = open.flatMap((task) =>
    "repeatRule" in task ? successionOf(tx, task, { ...completion, at }) : [],
  );
  await createSuccessors(tx, successions);
  await saveCompletion(tx, open, at, new Map(successions.map(({ task, id }) => [task.id, id])));
  await recordChanges(
    tx,
    open.map(({ id }) => ({ taskId: id, change: { kind: "completed" }, at })),
    source,
  );
}

/** False when the task was not open, so the same tick from two sources counts once. */
export async function completeTask(
  tx: Tx,
  taskId: string,
  completion: Completion = {},
): Promise<boolean> {
  const task = await findOpenInstance(tx.db, taskId, completion.occurrence);
  if (task) await completeOpenTasks(tx, [task], completion);
  else if (completion.source !== "link") await noteDoneAgain(tx, taskId);
  return task !== null;
}

/** Takes each successor back too, unless that has been touched. Gives how many tasks were done. */
export async function reopenTasks(
  tx: Tx,
  taskIds: string[],
  source: ChangeSource = "app",
): Promise<number> {
  const done = await findTasks(tx.db, taskIds, ["done"]);
  const untouched = await findUntouchedSuccessors(
    tx.db,
    done.flatMap((task) => (task.successorId ? task.id : [])),
  );
  await eraseTasks(tx, untouched);
  const erased = new Set<string | null>(untouched.map(({ id }) => id));
  const unlinked = done.filter((task) => erased.has(task.successorId));
  await saveCompletion(tx, done, null, new Map(unlinked.map(({ id }) => [id, null])));
  await recordForEach(tx, done, { kind: "reopened" }, source);
  return done.length;
}

export const reopenTask = async (tx: Tx, taskId: string, source?: ChangeSource): Promise<boolean> =>
  (await reopenTasks(tx, [taskId], source)) > 0;
