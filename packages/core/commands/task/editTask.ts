import { allDay, isSameDue } from "@packages/domain/due/due";
import { hasInstalmentOn } from "@packages/domain/payment/paymentOn";
import { slotAfterEdit } from "@packages/domain/repeat/occurrences";
import { firstDue, movedRule } from "@packages/domain/repeat/seriesDates";
import type { ChangeSource, TaskChange } from "@packages/domain/task/taskHistory";
import { type TaskEdit, taskEditSchema } from "@packages/domain/task/taskSchema";

import { findPayment } from "../../rows/payment/paymentRows";
import { readHistory, recordChanges } from "../../rows/task/taskHistory";
import { requireTask, updateTask } from "../../rows/task/taskRows";
import type { Task } from "../../rows/task/taskTables";
import type { Tx } from "../../store/store";
import { followInstalment } from "../payment/paymentCommands";
import { giveDefaultReminders } from "../reminder/giveDefaultReminders";
import { replaceReminders } from "../reminder/replaceReminders";

/** A new due date or rule moves the whole series. A date that comes from sync brings no reminder. */
export async function editTask(
  tx: Tx,
  taskId: string,
  input: TaskEdit,
  source: ChangeSource = "app",
): Promise<void> {
  const { reminders, ...edit } = taskEditSchema.parse(input);
  const task = await requireTask(tx.db, taskId);
  const patch: Partial<Task> = edit;
  if (edit.repeatRule && !edit.due && !task.due)
    patch.due = firstDue(edit.repeatRule, allDay(tx.now.date), tx.now);
  if (
    edit.due &&
    edit.repeatRule === undefined &&
    task.repeatRule &&
    edit.due.date !== task.due?.date
  )
    patch.repeatRule = movedRule(task.repeatRule, edit.due);
  // A repeat needs a date. Sync has no Undo, so there the rule waits for the next one.
  if (edit.due === null && !edit.repeatRule && source !== "sync") patch.repeatRule = null;
  const { title = task.title, listId = task.listId, due = task.due } = patch;
  const { repeatRule = task.repeatRule } = patch;
  const isRescheduled = !isSameDue(due, task.due);
  const isNewRule = JSON.stringify(repeatRule) !== JSON.stringify(task.repeatRule);
  const payment = isRescheduled || isNewRule ? await findPayment(tx.db, taskId) : null;
  if (isRescheduled || isNewRule)
    patch.repeatSlot = repeatRule && due && slotAfterEdit(task, repeatRule, due);
  // A bill that starts to repeat on its instalments stays the one that it was, even if it was postponed.
  const ownDate = !isRescheduled && payment?.instalmentDate;
  if (ownDate && patch.repeatSlot && repeatRule?.dates?.includes(ownDate))
    patch.repeatSlot = { ...patch.repeatSlot, date: ownDate };
  // An event has a date. Without one this is an ordinary task, which can be overdue later on.
  if (!due) patch.eventMinutes = null;

  const changes: TaskChange[] = [];
  if (title !== task.title) {
    // A title is saved as it is typed; the history shows that once.
    const [last] = await readHistory(tx.db, taskId, 1);
    if (last?.change.kind !== "renamed" || last.source !== source)
      changes.push({ kind: "renamed" });
  }
  if (listId !== task.listId) changes.push({ kind: "moved" });
  if (isRescheduled) changes.push({ kind: "rescheduled", due });
  if (isNewRule) changes.push({ kind: repeatRule ? "repeatSet" : "repeatEnded" });

  await updateTask(tx, task, patch);
  const date = (patch.repeatSlot ?? (isRescheduled ? due : null))?.date;
  const hasMoved = task.repeatSlot ? date !== task.repeatSlot.date : due?.date !== task.due?.date;
  if (date && hasMoved && payment && (repeatRule?.dates || hasInstalmentOn(payment, date)))
    await followInstalment(tx, taskId, date);
  if (reminders) await replaceReminders(tx, taskId, reminders);
  else if (due && !task.due && source !== "sync") await giveDefaultReminders(tx, [taskId]);
  await recordChanges(
    tx,
    changes.map((change) => ({ taskId, change })),
    source,
  );
}
