import type { ChangeSource, TaskChange } from "@packages/domain/task/taskHistory";
import { desc, eq, max } from "drizzle-orm";

import { insertRows } from "../../store/insertRows";
import type { Db, Tx } from "../../store/store";
import { taskEvents } from "./taskTables";

const RECENT_EVENTS = 1000;

export type TaskEvent = typeof taskEvents.$inferSelect;

export async function recordChanges(
  { db, now }: Tx,
  entries: { taskId: string; change: TaskChange; at?: number }[],
  source: ChangeSource,
): Promise<void> {
  await insertRows(
    db,
    taskEvents,
    entries.map((entry) => ({ at: now.instant, ...entry, source })),
  );
}

/** The same change to many tasks. */
export const recordForEach = (
  tx: Tx,
  targets: { id: string }[],
  change: TaskChange,
  source: ChangeSource = "app",
) =>
  recordChanges(
    tx,
    targets.map(({ id }) => ({ taskId: id, change })),
    source,
  );

/** Newest first. */
export const readHistory = (db: Db, taskId: string, limit: number): Promise<TaskEvent[]> =>
  db
    .select()
    .from(taskEvents)
    .where(eq(taskEvents.taskId, taskId))
    .orderBy(desc(taskEvents.id))
    .limit(limit);

/** The latest time that a recent change to any task bears. */
export async function readLatestInstant(db: Db): Promise<number> {
  const recent = db
    .select({ at: taskEvents.at })
    .from(taskEvents)
    .orderBy(desc(taskEvents.id))
    .limit(RECENT_EVENTS)
    .as("recent");
  const [latest] = await db.select({ at: max(recent.at) }).from(recent);
  return latest?.at ?? 0;
}
