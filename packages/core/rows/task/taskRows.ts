import { type SQL, and, eq, getTableColumns, max, sql } from "drizzle-orm";
import type { SQLiteUpdateSetSource } from "drizzle-orm/sqlite-core";

import { refusal } from "../../lib/refusal";
import { readInBatches } from "../../store/batches";
import { insertRows } from "../../store/insertRows";
import { isAmong } from "../../store/isAmong";
import type { Db, Tx } from "../../store/store";
import { type Task, tasks } from "./taskTables";

// Task rows are written only here, so that `tx.changed` misses none.

export type NewTask = Omit<typeof tasks.$inferInsert, "seriesPosition">;

/**
 * Read this in place of the column. Where the instance that a task made is deleted or erased, the
 * next one that is not stands in, so only the newest carries a series, whatever is restored.
 * One that has lost its rule ends the series, but only for a task that has handed it on.
 */
export const liveSuccessorId = sql<string | null>`coalesce(
  (select made.id from ${tasks} made
    where made.id = ${tasks}.successor_id and made.status <> 'deleted'),
  case when ${tasks}.repeat_rule is not null then (
    select later.id from ${tasks} later
    where later.series_id = ${tasks}.series_id and later.series_position > ${tasks}.series_position
      and later.status <> 'deleted'
      and (later.repeat_rule is not null or ${tasks}.successor_id is not null)
    order by later.series_position limit 1) end)`;

/** Selects a `Repeating`. */
export const repeatingColumns = {
  due: tasks.due,
  repeatRule: tasks.repeatRule,
  repeatSlot: tasks.repeatSlot,
  successorId: liveSuccessorId,
};

/** Add `where`. */
export const selectTasks = (db: Db) =>
  db.select({ ...getTableColumns(tasks), successorId: liveSuccessorId }).from(tasks);

export async function findTask(db: Db, id: string): Promise<Task | null> {
  const [task] = await selectTasks(db).where(eq(tasks.id, id));
  return task ?? null;
}

export async function requireTask(db: Db, id: string): Promise<Task> {
  const task = await findTask(db, id);
  if (!task) throw refusal("task.gone");
  return task;
}

/** What the Undo of a new due date has to find unchanged. */
export const readDueStates = (db: Db, targets: Pick<Task, "id">[]) =>
  readInBatches(
    targets.map((task) => task.id),
    (ids) =>
      db
        .select({ due: tasks.due, status: tasks.status, listId: tasks.listId })
        .from(tasks)
        .where(isAmong(tasks.id, ids))
        .orderBy(tasks.id),
  );

async function readLastPositions(db: Db, seriesIds: string[]) {
  const rows = await readInBatches(seriesIds, (ids) =>
    db
      .select({ seriesId: tasks.seriesId, last: max(tasks.seriesPosition) })
      .from(tasks)
      .where(isAmong(tasks.seriesId, ids))
      .groupBy(tasks.seriesId),
  );
  return new Map(rows.map(({ seriesId, last }) => [seriesId, last]));
}

/** Each goes to the end of its series. Commands call `insertWholeTasks`, which adds the parts. */
export async function insertTasks(tx: Tx, added: NewTask[]): Promise<void> {
  const lastPositions = await readLastPositions(
    tx.db,
    added.map((task) => task.seriesId),
  );
  const rows = added.map((task) => {
    const seriesPosition = (lastPositions.get(task.seriesId) ?? 0) + 1;
    lastPositions.set(task.seriesId, seriesPosition);
    return { ...task, seriesPosition };
  });
  await insertRows(tx.db, tasks, rows);
  for (const { id, listId } of rows) {
    tx.changed.taskTexts.add(id);
    tx.changed.lists.add(listId);
  }
}

/** Erases tasks at once, bypassing Recently deleted. */
export async function eraseTasks(tx: Tx, targets: Pick<Task, "id" | "listId">[]): Promise<void> {
  if (targets.length === 0) return;
  const ids = targets.map((task) => task.id);
  await tx.db.delete(tasks).where(isAmong(tasks.id, ids));
  tx.changed.mayHaveUnusedTexts = true;
  for (const { listId } of targets) tx.changed.lists.add(listId);
}

/** Erases those in Recently deleted that match, which no list shows. Their files go with the next sweep. */
export async function eraseDeletedRows({ db, changed }: Tx, matching?: SQL): Promise<void> {
  const erased = and(eq(tasks.status, "deleted"), matching);
  // A delete makes screens read again even when it finds nothing, so look first.
  if ((await db.$count(tasks, erased)) === 0) return;
  await db.delete(tasks).where(erased);
  changed.mayHaveUnusedTexts = true;
}

export async function updateTask(tx: Tx, task: Task, patch: Partial<Task>): Promise<void> {
  const { title = task.title, notes = task.notes } = patch;
  await updateTasks(tx, [task], patch);
  if (title !== task.title || notes !== task.notes) tx.changed.taskTexts.add(task.id);
}

/** For a change to one of the task's parts, which counts as an edit of the task. */
export const touchTask = async (tx: Tx, taskId: string): Promise<void> =>
  updateTasks(tx, [await requireTask(tx.db, taskId)], {});

/** The owner ticked a task that was done already. Its row stays as it is. */
export async function noteDoneAgain({ db, changed }: Tx, taskId: string): Promise<void> {
  const task = await findTask(db, taskId);
  if (task?.status !== "done") return;
  changed.doneAgain.add(taskId);
  changed.lists.add(task.listId);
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
  if (targets.length === 0) return;
  const ids = targets.map((task) => task.id);
  await tx.db
    .update(tasks)
    .set({ updatedAt: tx.now.instant, isUntouchedSuccessor: false, ...patch })
    .where(isAmong(tasks.id, ids));
  for (const { listId } of targets) tx.changed.lists.add(listId);
  if (typeof patch.listId === "string") tx.changed.lists.add(patch.listId);
}

/** Neither search nor a link shows how long an event lasts, so no change is noted. */
export async function clearEventMinutes(db: Db, taskIds: string[]): Promise<void> {
  if (taskIds.length > 0)
    await db.update(tasks).set({ eventMinutes: null }).where(isAmong(tasks.id, taskIds));
}
