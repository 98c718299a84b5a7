import type { Due } from "@packages/domain/due/due";
import { paymentOn } from "@packages/domain/payment/paymentOn";
import { instanceIdAfter } from "@packages/domain/repeat/instanceIds";
import { compareOccurrence, dueOfSlot } from "@packages/domain/repeat/occurrences";
import type { RepeatSlot } from "@packages/domain/repeat/seriesDates";
import { unticked } from "@packages/domain/step/stepSchema";
import type { TaskContent } from "@packages/domain/task/taskSchema";
import { v4 as newId } from "uuid";

import { copyAttachments } from "../../rows/attachment/attachmentRows";
import { insertWholeTasks, withParts } from "../../rows/content/taskParts";
import { readSnoozes, saveSnooze } from "../../rows/reminder/snoozeRows";
import { recordForEach } from "../../rows/task/taskHistory";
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
  // Pages and memos follow as copies of their rows.
  attachments: [],
  place: before.place,
  steps: unticked(before.steps),
  payment: before.payment && paymentOn(before.payment, due.date),
});

/** The next instance of `task`, before it is made. */
export type Succession = { task: Task; slot: RepeatSlot; id: string };

export const nextInstanceId = (task: Task, steps: number) =>
  instanceIdAfter(task.id, steps, newId());

/** It writes rows rather than calling commands, so what needed Pro is inherited after a refund too. */
export async function createSuccessors(tx: Tx, successions: Succession[]): Promise<void> {
  const heirs = new Map(successions.map(({ task, id }) => [task.id, id]));
  const predecessors = successions.map(({ task, ...next }) => ({ ...task, next }));
  const [wholes, snoozes] = await Promise.all([
    withParts(tx.db, predecessors, "attachments"),
    readSnoozes(tx.db, [...heirs.keys()]),
  ]);

  await insertWholeTasks(
    tx,
    wholes.map(({ next, ...task }) => ({
      ...inheritedFrom(task, dueOfSlot(next.slot)),
      id: next.id,
      seriesId: task.seriesId,
      sortIndex: task.sortIndex,
      repeatSlot: next.slot,
      isUntouchedSuccessor: true,
      createdAt: tx.now.instant,
      updatedAt: tx.now.instant,
    })),
  );
  await copyAttachments(tx, heirs, ["photo", "voiceMemo"]);
  for (const { task, slot, id } of successions) {
    const [snooze, due] = [snoozes.get(task.id), dueOfSlot(slot)];
    const isFixed = task.repeatRule?.mode === "fixed";
    if (
      isFixed &&
      snooze?.occurrence &&
      compareOccurrence(snooze.occurrence, due, task.repeatRule) >= 0
    )
      await saveSnooze(tx, { id, due }, snooze);
  }
  await recordForEach(tx, successions, { kind: "repeated" });
}

export async function createSuccessor(
  tx: Tx,
  task: Task,
  slot: RepeatSlot,
  steps: number,
  id = nextInstanceId(task, steps),
): Promise<string> {
  await createSuccessors(tx, [{ task, slot, id }]);
  return id;
}
