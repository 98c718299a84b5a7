import { eq, getTableColumns, inArray, sql } from "drizzle-orm";
import type { SQLiteUpdateSetSource } from "drizzle-orm/sqlite-core";

import { refusal } from "../refusal";
import { indexTasks } from "../search/searchIndex";
import { queueShareChanges } from "../share/shareOutbox";
import { batches, readInBatches } from "../store/batches";
import type { Db, Tx } from "../store/store";
import { type Task, tasks } from "./taskTables";

// Commands write task rows only through this file, which keeps the search index and the outbox in step.

export type NewTask = typeof tasks.$inferInsert;

/** Read this in place of the column: a successor that was deleted while open carries no series. */
export const liveSuccessorId = sql<string | null>`(
  select later.id from ${tasks} later where later.id = ${tasks}.successor_id
    and (later.status <> 'deleted' or later.successor_id is not null))`;

export async function findTask(db: Db, id: string): Promise<Task | null> {
  const [task] = await db
    .select({ ...getTableColumns(tasks), successorId: liveSuccessorId })
    .from(tasks)
    .where(eq(tasks.id, id));
  return task ?? null;
}

export async function requireTask(db: Db, id: string): Promise<Task> {
  const task = await findTask(db, id);
  if (!task) throw refusal("task.gone");
  return task;
}

/** Where tasks stand: what the Undo of a new date has to find unchanged. */
export const readStandings = (db: Db, targets: Pick<Task, "id">[]) =>
  readInBatches(
    targets.map((task) => task.id),
    (ids) =>
      db
        .select({ due: tasks.due, status: tasks.status, listId: tasks.listId })
        .from(tasks)
        .where(inArray(tasks.id, ids))
        .orderBy(tasks.id),
  );

export async function insertTasks(tx: Tx, rows: NewTask[]): Promise<void> {
  for (const batch of batches(rows)) await tx.db.insert(tasks).values(batch);
  await indexTasks(tx, rows);
  await queueShareChanges(
    tx,
    rows.map((row) => row.listId),
  );
}

/** Gone at once, without a stay in Recently deleted. */
export async function eraseTask(tx: Tx, task: Task): Promise<void> {
  await tx.db.delete(tasks).where(eq(tasks.id, task.id));
  await queueShareChanges(tx, [task.listId]);
}

export async function updateTask(tx: Tx, task: Task, patch: Partial<Task>): Promise<void> {
  const { title = task.title, notes = task.notes } = patch;
  await updateTasks(tx, [task], patch);
  if (title !== task.title || notes !== task.notes)
    await indexTasks(tx, [{ id: task.id, title, notes }]);
}

/** Spread it into a patch that is no edit of the task itself. Sync and repeats ask about edits. */
export const UNEDITED = {
  updatedAt: tasks.updatedAt,
  isUntouchedSuccessor: tasks.isUntouchedSuccessor,
};

/** The same change to many tasks. Titles and notes change one at a time, through `updateTask`. */
export async function updateTasks(
  tx: Tx,
  targets: Pick<Task, "id" | "listId">[],
  patch: Omit<SQLiteUpdateSetSource<typeof tasks>, "title" | "notes">,
): Promise<void> {
  for (const ids of batches(targets.map((task) => task.id))) {
    await tx.db
      .update(tasks)
      .set({ updatedAt: tx.now.instant, isUntouchedSuccessor: false, ...patch })
      .where(inArray(tasks.id, ids));
  }
  const listIds = targets.map((task) => task.listId);
  await queueShareChanges(
    tx,
    typeof patch.listId === "string" ? [...listIds, patch.listId] : listIds,
  );
}
