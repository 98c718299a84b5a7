import type { Due } from "@packages/domain/due/due";
import { and, eq, sql } from "drizzle-orm";

import { readInBatches } from "../../store/batches";
import { isAmong } from "../../store/isAmong";
import type { Db, Tx } from "../../store/store";
import { tasks } from "../task/taskTables";
import { snoozes } from "./reminderTables";

type Owner = { id: string; due: Due | null };
type Snooze = Pick<typeof snoozes.$inferSelect, "occurrence" | "until">;

/** Joins a task to its snooze, while that holds. */
export const snoozeOfTask = and(
  eq(snoozes.taskId, tasks.id),
  sql`${snoozes.taskDue} is ${tasks.due}`,
);
export const snoozeColumns = { until: snoozes.until, occurrence: snoozes.occurrence };

export async function readSnoozes(db: Db, taskIds: string[]): Promise<Map<string, Snooze>> {
  const rows = await readInBatches(taskIds, (ids) =>
    db
      .select({ id: snoozes.taskId, ...snoozeColumns })
      .from(snoozes)
      .innerJoin(tasks, snoozeOfTask)
      .where(isAmong(snoozes.taskId, ids)),
  );
  return new Map(rows.map(({ id, ...snooze }) => [id, snooze]));
}

export const readSnooze = async (db: Db, taskId: string): Promise<Snooze | null> =>
  (await readSnoozes(db, [taskId])).get(taskId) ?? null;

export async function saveSnooze({ db }: Tx, task: Owner, snooze: Snooze): Promise<void> {
  const set = { ...snooze, taskDue: task.due };
  await db
    .insert(snoozes)
    .values({ taskId: task.id, ...set })
    .onConflictDoUpdate({ target: snoozes.taskId, set });
}
