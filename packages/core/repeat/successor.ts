import { instanceIdAfter } from "@packages/domain/repeat/instanceIds";
import type { RepeatSlot } from "@packages/domain/repeat/seriesDates";
import { eq } from "drizzle-orm";
import { v4 as newId } from "uuid";

import { insertAttachments, readAttachments } from "../attachment/attachmentRows";
import { copyPlace } from "../place/placeCommands";
import { insertReminders, readReminders } from "../reminder/reminderRows";
import { readSnooze, saveSnooze } from "../reminder/snoozeRows";
import type { Db, Tx } from "../store/store";
import { recordChanges } from "../task/taskHistory";
import { findTask, insertTasks } from "../task/taskRows";
import { type Task, tasks } from "../task/taskTables";

export const findSuccessor = async (db: Db, { successorId }: Task): Promise<Task | null> =>
  successorId ? findTask(db, successorId) : null;

/** The successor that this very task made, while nothing has happened to it. */
export async function findUntouchedSuccessor(db: Db, taskId: string): Promise<Task | null> {
  const [asStored] = await db.select().from(tasks).where(eq(tasks.id, taskId));
  const made = asStored && (await findSuccessor(db, asStored));
  return made?.isUntouchedSuccessor && made.status === "open" && !made.successorId ? made : null;
}

/** When a task that was just completed comes back. */
export async function readNextDue(db: Db, taskId: string): Promise<Task["due"]> {
  const task = await findTask(db, taskId);
  return (task && (await findSuccessor(db, task)))?.due ?? null;
}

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
