import { isLater } from "@packages/domain/due/postponeOptions";
import type { WallDate } from "@packages/domain/time/wallTime";

import { requireList } from "../../rows/list/listRows";
import { type TaskRef, findTaskRefs, findTasks, updateEachTask } from "../../rows/task/manyTasks";
import { recordForEach } from "../../rows/task/taskHistory";
import { updateTasks } from "../../rows/task/taskRows";
import type { Task } from "../../rows/task/taskTables";
import type { Command, Tx } from "../../store/store";
import { giveDefaultReminders } from "../reminder/giveDefaultReminders";
import { completeOpenTasks, reopenTasks } from "../task/completeTask";
import { deleteTasks, restoreTasks } from "../task/deleteTasks";
import { movedTo, postponedTo, sameTimeOn, saveDates } from "../task/postponeTasks";

/** The tasks that were changed, as they were. Those to which a change does not apply are left out. */
export type BulkChange = { tasks: TaskRef[]; undo: Command<unknown> };

const idsOf = (tasks: TaskRef[]) => tasks.map((task) => task.id);

export async function completeSelected(tx: Tx, ids: string[]): Promise<BulkChange> {
  const tasks = await findTaskRefs(tx.db, ids, ["open"]);
  const repeating = await findTasks(tx.db, idsOf(tasks.filter((task) => task.repeats)), ["open"]);
  await completeOpenTasks(tx, [...repeating, ...tasks.filter((task) => !task.repeats)]);
  return { tasks, undo: (later) => reopenTasks(later, idsOf(tasks)) };
}

/**
 * Each task keeps its time of day. A repeat moves only this once, as when it is postponed, and it
 * never loses its date, which would end it.
 */
export async function dateSelected(
  tx: Tx,
  ids: string[],
  date: WallDate | null,
): Promise<BulkChange> {
  const open = await findTasks(tx.db, ids, ["open"]);
  const tasks = open.filter(({ due, repeatRule }) =>
    date ? due?.date !== date : due && !repeatRule,
  );
  const withNewDate = (task: Task) => {
    const due = date === null ? null : sameTimeOn(date, task);
    const isPostponed = due && task.due && isLater(due, task.due, tx.now);
    return isPostponed ? postponedTo(task, due) : movedTo(task, due);
  };
  await saveDates(tx, tasks.map(withNewDate));
  await giveDefaultReminders(
    tx,
    tasks.flatMap((task) => (task.due ? [] : task.id)),
  );
  return { tasks, undo: (later) => saveDates(later, tasks) };
}

async function moveTo(tx: Tx, tasks: TaskRef[], listId: string): Promise<void> {
  await requireList(tx.db, listId);
  await updateTasks(tx, tasks, { listId });
  await recordForEach(tx, tasks, { kind: "moved" });
}

export async function moveSelected(tx: Tx, ids: string[], listId: string): Promise<BulkChange> {
  const living = await findTaskRefs(tx.db, ids, ["open", "done"]);
  const tasks = living.filter((task) => task.listId !== listId);
  await moveTo(tx, tasks, listId);
  async function undo(later: Tx) {
    for (const home of new Set(tasks.map((task) => task.listId))) {
      const moved = tasks.flatMap((task) => (task.listId === home ? { ...task, listId } : []));
      await moveTo(later, moved, home);
    }
  }
  return { tasks, undo };
}

export async function deleteSelected(tx: Tx, ids: string[]): Promise<BulkChange> {
  const tasks = await findTaskRefs(tx.db, ids, ["open", "done"]);
  await deleteTasks(tx, tasks);
  return { tasks, undo: (later) => restoreTasks(later, idsOf(tasks)) };
}

/** `elsewhere` names those that go to another list than their own. Undo leaves each its days. */
export async function restoreSelected(
  tx: Tx,
  ids: string[],
  elsewhere?: { ids: string[]; listId: string },
): Promise<BulkChange> {
  const tasks = await restoreTasks(tx, ids);
  const move = elsewhere && (await moveSelected(tx, elsewhere.ids, elsewhere.listId));
  async function undo(later: Tx) {
    await move?.undo(later);
    await deleteTasks(later, tasks);
    await updateEachTask(later, tasks, ["deletedAt"]);
  }
  return { tasks, undo };
}
