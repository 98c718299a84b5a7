import { type Due, dueToText } from "@packages/domain/due/due";
import { dueSchema } from "@packages/domain/due/dueSchema";
import { isLater } from "@packages/domain/due/postponeOptions";
import { sql } from "drizzle-orm";

import { refusal } from "../../lib/refusal";
import { toDoBefore } from "../../queries/task/toDoBefore";
import { recordChanges } from "../../rows/task/taskHistory";
import { requireTask, updateTasks } from "../../rows/task/taskRows";
import { tasks } from "../../rows/task/taskTables";
import type { Tx } from "../../store/store";
import { giveDefaultReminders } from "../reminder/giveDefaultReminders";

/** A task and a due date: where it goes, or for Undo, where it came from. */
export type DueMove = { id: string; listId: string; due: Due | null };

// A repeat's slot is left alone, so neither a postponement nor its Undo shifts the series.
async function applyMoves(
  tx: Tx,
  moves: DueMove[],
  kind: "postponed" | "rescheduled",
): Promise<void> {
  const byDue = new Map<string, DueMove[]>();
  for (const move of moves) {
    const key = move.due ? dueToText(move.due) : "";
    const group = byDue.get(key) ?? [];
    group.push(move);
    byDue.set(key, group);
  }
  const postponedCount = sql`max(0, ${tasks.postponedCount} + ${kind === "postponed" ? 1 : -1})`;
  for (const group of byDue.values())
    await updateTasks(tx, group, { due: group[0]?.due, postponedCount });
  await recordChanges(
    tx,
    moves.map(({ id, due }) => ({ taskId: id, change: { kind, due } })),
    "app",
  );
}

export async function postponeTask(tx: Tx, taskId: string, to: Due): Promise<DueMove[]> {
  const { id, listId, due, status } = await requireTask(tx.db, taskId);
  if (status !== "open") throw refusal("due.notOpen");
  if (!isLater(to, due, tx.now)) throw refusal("due.notLater");
  await applyMoves(tx, [{ id, listId, due: dueSchema.parse(to) }], "postponed");
  if (!due) await giveDefaultReminders(tx, [id]);
  return [{ id, listId, due }];
}

/** Each task keeps its time of day. One with several goes to the first, so that today loses none. */
export async function moveOverdueToToday(tx: Tx): Promise<DueMove[]> {
  const { date } = tx.now;
  const overdue = await tx.db
    .select({ id: tasks.id, listId: tasks.listId, due: tasks.due, repeatRule: tasks.repeatRule })
    .from(tasks)
    .where(toDoBefore(date, date));
  await applyMoves(
    tx,
    overdue.map((task) => ({
      ...task,
      due: { date, time: task.repeatRule?.times?.[0] ?? task.due?.time ?? null },
    })),
    "postponed",
  );
  return overdue;
}

export const undoPostpone = (tx: Tx, before: DueMove[]): Promise<void> =>
  applyMoves(tx, before, "rescheduled");
