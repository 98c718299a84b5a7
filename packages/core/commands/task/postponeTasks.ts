import type { Due } from "@packages/domain/due/due";
import { dueSchema } from "@packages/domain/due/dueSchema";
import { isLater } from "@packages/domain/due/postponeOptions";
import type { WallDate } from "@packages/domain/time/wallTime";

import { refusal } from "../../lib/refusal";
import { toDoBefore } from "../../queries/task/toDoBefore";
import { updateEachTask } from "../../rows/task/manyTasks";
import { recordChanges } from "../../rows/task/taskHistory";
import { requireTask } from "../../rows/task/taskRows";
import { type Task, tasks } from "../../rows/task/taskTables";
import type { Tx } from "../../store/store";
import { giveDefaultReminders } from "../reminder/giveDefaultReminders";

const DATE_KEYS = ["due", "postponedCount", "eventMinutes", "isUntouchedSuccessor"] as const;

type DatedTask = Pick<Task, "id" | "listId" | (typeof DATE_KEYS)[number]> & { isPostponed?: true };

/**
 * A repeat's slot is left alone, so neither a postponement nor its Undo shifts the series. After the
 * Undo a successor is untouched again, so that it still goes with the Undo of the tick that made it.
 */
export async function saveDates(tx: Tx, dated: DatedTask[]): Promise<void> {
  await updateEachTask(tx, dated, [...DATE_KEYS]);
  await recordChanges(
    tx,
    dated.map(({ id, due, isPostponed }) => ({
      taskId: id,
      change: { kind: isPostponed ? "postponed" : "rescheduled", due },
    })),
    "app",
  );
}

export const movedTo = (task: DatedTask, due: Due | null): DatedTask => ({
  ...task,
  due,
  eventMinutes: due && task.eventMinutes,
  isUntouchedSuccessor: false,
});

export const postponedTo = (task: DatedTask, due: Due): DatedTask => ({
  ...movedTo(task, due),
  postponedCount: task.postponedCount + 1,
  isPostponed: true,
});

/** A task keeps its time of day. One with several goes to the first, so that the day loses none. */
export const sameTimeOn = (date: WallDate, task: Pick<Task, "due" | "repeatRule">): Due => ({
  date,
  time: task.repeatRule?.times?.[0] ?? task.due?.time ?? null,
});

/** Gives the task as it was, which an Undo hands to `saveDates`. */
export async function postponeTask(tx: Tx, taskId: string, to: Due): Promise<DatedTask[]> {
  const task = await requireTask(tx.db, taskId);
  if (task.status !== "open") throw refusal("due.notOpen");
  if (!isLater(to, task.due, tx.now)) throw refusal("due.notLater");
  await saveDates(tx, [postponedTo(task, dueSchema.parse(to))]);
  if (!task.due) await giveDefaultReminders(tx, [taskId]);
  return [task];
}

export async function moveOverdueToToday(tx: Tx): Promise<DatedTask[]> {
  const { date } = tx.now;
  const { id, listId, due, repeatRule, postponedCount, eventMinutes, isUntouchedSuccessor } = tasks;
  const overdue = await tx.db
    .select({ id, listId, due, repeatRule, postponedCount, eventMinutes, isUntouchedSuccessor })
    .from(tasks)
    .where(toDoBefore(date, date));
  await saveDates(
    tx,
    overdue.map((task) => postponedTo(task, sameTimeOn(date, task))),
  );
  return overdue;
}
