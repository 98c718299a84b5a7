import type { Due } from "@packages/domain/due/due";
import { paymentOn } from "@packages/domain/payment/paymentOn";
import { instanceIdAfter } from "@packages/domain/repeat/instanceIds";
import { compareOccurrence, dueOfSlot } from "@packages/domain/repeat/occurrences";
import type { RepeatSlot } from "@packages/domain/repeat/seriesDates";
import { unticked } from "@packages/domain/step/stepSchema";
import type { TaskContent } from "@packages/domain/task/taskSchema";
import { v4 as newId } from "uuid";

import { insertWholeTasks, readParts } from "../../rows/content/taskParts";
import { readSnooze, saveSnooze } from "../../rows/reminder/snoozeRows";
import { recordChanges } from "../../rows/task/taskHistory";
import type { Task } from "../../rows/task/taskTables";
import type { Tx } from "../../store/store";

const inheritedFrom = (before: TaskContent, due: Due): TaskContent => ({
  title: before.title,
  notes: before.notes,
  listId: before.listId,
  due,
  requireProof: before.requireProof,
  repeatRule: before.repeatRule,
  eventMinutes: null,
  reminders: before.reminders,
  attachments: before.attachments.filter(({ kind }) => kind !== "proofPhoto"),
  place: before.place,
  steps: unticked(before.steps),
  payment: before.payment && paymentOn(before.payment, due.date),
});

/** It writes rows rather than calling commands, so what needed Pro is inherited after a refund too. */
export async function createSuccessor(
  tx: Tx,
  task: Task,
  slot: RepeatSlot,
  steps: number,
  id = instanceIdAfter(task.id, steps, newId()),
): Promise<string> {
  const due = dueOfSlot(slot);
  const [parts, snooze] = await Promise.all([
    readParts(tx.db, task.id),
    readSnooze(tx.db, task.id),
  ]);

  await insertWholeTasks(tx, [
    {
      ...inheritedFrom({ ...task, ...parts }, due),
      id,
      seriesId: task.seriesId,
      sortIndex: task.sortIndex,
      repeatSlot: slot,
      isUntouchedSuccessor: true,
      createdAt: tx.now.instant,
      updatedAt: tx.now.instant,
    },
  ]);
  const isFixed = task.repeatRule?.mode === "fixed";
  if (
    isFixed &&
    snooze?.occurrence &&
    compareOccurrence(snooze.occurrence, due, task.repeatRule) >= 0
  )
    await saveSnooze(tx, { id, due }, snooze);
  await recordChanges(tx, [{ taskId: id, change: { kind: "repeated" } }], "app");
  return id;
}
