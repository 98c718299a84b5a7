import { instanceIdAfter } from "@packages/domain/repeat/instanceIds";
import type { RepeatSlot } from "@packages/domain/repeat/seriesDates";
import { v4 as newId } from "uuid";

import { insertAttachments, readAttachments } from "../../rows/attachment/attachmentRows";
import { copyPlace } from "../../rows/place/placeRows";
import { insertReminders, readReminders } from "../../rows/reminder/reminderRows";
import { readSnooze, saveSnooze } from "../../rows/reminder/snoozeRows";
import { recordChanges } from "../../rows/task/taskHistory";
import { insertTasks } from "../../rows/task/taskRows";
import type { Task } from "../../rows/task/taskTables";
import type { Tx } from "../../store/store";

/** It copies rows rather than calling commands, so what needed Pro is inherited after a refund too. */
export async function createSuccessor(
  tx: Tx,
  task: Task,
  slot: RepeatSlot,
  steps: number,
): Promise<string> {
  const { title, notes, listId, requireProof, repeatRule, sortIndex } = task;
  const id = instanceIdAfter(task.id, steps, newId());
  const due = { date: slot.date, time: slot.time };
  const [attachments, reminders, snooze] = await Promise.all([
    readAttachments(tx.db, task.id),
    readReminders(tx.db, task.id),
    readSnooze(tx.db, task.id),
  ]);

  await insertTasks(tx, [
    {
      id,
      title,
      notes,
      listId,
      requireProof,
      repeatRule,
      sortIndex,
      due,
      repeatSlot: slot,
      isUntouchedSuccessor: true,
      createdAt: tx.now.instant,
      updatedAt: tx.now.instant,
    },
  ]);
  await insertAttachments(
    tx,
    attachments.filter(({ kind }) => kind !== "proofPhoto").map((row) => ({ ...row, taskId: id })),
  );
  await insertReminders(tx, [{ id, reminders }]);
  await copyPlace(tx, task.id, id);
  if (snooze?.occurrence && snooze.occurrence >= due.date && repeatRule?.mode === "fixed")
    await saveSnooze(tx, { id, due }, snooze);
  await recordChanges(tx, [{ taskId: id, change: { kind: "repeated" } }], "app");
  return id;
}
