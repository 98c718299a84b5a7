import { type SyncTask, valuesOf } from "@packages/domain/sync/link";
import type { Operation } from "@packages/domain/sync/operation";
import { agree, isEmpty } from "@packages/domain/sync/syncValues";
import { withSyncedPart } from "@packages/domain/task/privateNotes";
import { NOTES_MAX } from "@packages/domain/task/taskSchema";

import { endLinks, saveLinks } from "../../rows/sync/linkRows";
import { searchOtherStoreAgain } from "../../rows/sync/syncSettings";
import { backdateTasks } from "../../rows/sync/syncTasks";
import { UNEDITED, findTask, updateTasks } from "../../rows/task/taskRows";
import type { Task } from "../../rows/task/taskTables";
import type { Tx } from "../../store/store";
import { followInstalment } from "../payment/paymentCommands";
import { completeTask, continueSeries, reopenTask } from "../task/completeTask";
import { deleteTasks } from "../task/deleteTasks";
import { editTask } from "../task/editTask";

async function takeEdits(tx: Tx, operation: Operation<"editTask">, task: Task): Promise<void> {
  const { link, item, toApp, isZoneShift, eventMinutes } = operation;
  const { isDone, ...edit } = toApp;
  await saveLinks(tx, [link]);
  if (eventMinutes !== task.eventMinutes)
    await updateTasks(tx, [task], { eventMinutes, ...UNEDITED });
  if (isZoneShift) return updateTasks(tx, [task], { due: edit.due, ...UNEDITED });

  if (edit.notes !== undefined)
    edit.notes = withSyncedPart(task.notes, edit.notes).slice(0, NOTES_MAX);
  if (!isEmpty(edit)) await editTask(tx, task.id, edit, "sync");
  if (isDone)
    await completeTask(tx, task.id, { source: "sync", at: item.completedAt ?? undefined });
  if (isDone === false) await reopenTask(tx, task.id, "sync");
  if (item.editedAt && !isEmpty(toApp))
    await backdateTasks(tx, [{ ...task, updatedAt: Math.max(item.editedAt, task.updatedAt + 1) }]);
}

async function linkInstance(
  tx: Tx,
  { link, task, schedule }: Omit<Operation<"linkInstance">, "type">,
) {
  if (schedule?.repeatSlot) await followInstalment(tx, task.id, schedule.repeatSlot.date);
  if (schedule) await updateTasks(tx, [task], schedule);
  await saveLinks(tx, [{ ...link, taskId: task.id }]);
  await searchOtherStoreAgain(tx, link.kind);
}

async function continueRepeat(tx: Tx, operation: Operation<"continueRepeat">, task: Task) {
  const { steps, completes } = operation;
  const successorId = await continueSeries(tx, task, { at: tx.now.instant, steps });
  if (!successorId) return;
  await updateTasks(tx, [task], { successorId, updatedAt: task.updatedAt });
  if (completes) await completeTask(tx, task.id, { source: "sync" });
  await linkInstance(tx, { ...operation, task: { ...task, id: successorId } });
}

const isAsPlanned = (planned: SyncTask, task: Task) =>
  planned.updatedAt === task.updatedAt &&
  planned.status === task.status &&
  agree(valuesOf(planned, "reminders"), valuesOf(task, "reminders"));

export type TaskOperation = Operation<
  "editTask" | "deleteTask" | "linkInstance" | "continueRepeat"
>;

/** Has tasks follow their items. One that was edited since it was read is left to the next plan. */
export async function followItems(tx: Tx, operations: TaskOperation[]): Promise<void> {
  for (const operation of operations) {
    const task = await findTask(tx.db, operation.task.id);
    if (!task || !isAsPlanned(operation.task, task)) continue;
    if (operation.type === "editTask") await takeEdits(tx, operation, task);
    if (operation.type === "linkInstance") await linkInstance(tx, operation);
    if (operation.type === "continueRepeat") await continueRepeat(tx, operation, task);
    if (operation.type === "deleteTask") {
      await deleteTasks(tx, [task], "sync");
      await endLinks(tx, [operation.link]);
    }
  }
}
