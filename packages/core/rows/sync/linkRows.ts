import { allDay } from "@packages/domain/due/due";
import type { SyncKind } from "@packages/domain/sync/systemItem";
import { type WallDate, addDays } from "@packages/domain/time/wallTime";
import {
  type SQL,
  and,
  eq,
  getTableColumns,
  gt,
  gte,
  inArray,
  isNull,
  ne,
  notExists,
  or,
  sql,
} from "drizzle-orm";

import { batches, readInBatches } from "../../store/batches";
import type { Db, Tx } from "../../store/store";
import { UNEDITED, clearEventMinutes, updateTasks } from "../task/taskRows";
import { type Task, tasks } from "../task/taskTables";
import { asOneColumn } from "./asOneColumn";
import { type Link, syncLinks } from "./syncTables";

const { id, due, status, updatedAt } = tasks;
const TASK = {
  id,
  listId: tasks.listId,
  title: tasks.title,
  notes: tasks.notes,
  due,
  status,
  updatedAt,
  eventMinutes: tasks.eventMinutes,
  repeatRule: tasks.repeatRule,
  repeatSlot: tasks.repeatSlot,
  successorId: tasks.successorId,
  isUntouchedSuccessor: tasks.isUntouchedSuccessor,
};

export type SyncTask = Pick<Task, keyof typeof TASK>;
/** The task is null once it has been erased. */
export type Linked = { link: Link; task: SyncTask | null };

export const taskIdsOf = (links: Link[]): string[] => links.map((link) => link.taskId);

const selectLinked = (db: Db, kind: SyncKind, condition?: SQL): Promise<Linked[]> =>
  db
    .select({
      link: asOneColumn<Link>(getTableColumns(syncLinks)),
      task: asOneColumn<SyncTask>(TASK),
    })
    .from(syncLinks)
    .leftJoin(tasks, eq(tasks.id, syncLinks.taskId))
    .where(and(eq(syncLinks.kind, kind), condition))
    .then((rows) => rows.map(({ link, task }) => ({ link, task: task.id ? task : null })));

export function readWatchedLinks(db: Db, kind: SyncKind, today: WallDate): Promise<Linked[]> {
  const { restsFrom, taskUpdatedAt } = syncLinks;
  const isWatched = or(isNull(restsFrom), gt(restsFrom, today), ne(taskUpdatedAt, updatedAt));
  return selectLinked(db, kind, isWatched);
}

export const readLinksBy = (
  db: Db,
  kind: SyncKind,
  column: "itemId" | "taskId" | "itemCreatedAt",
  keys: (string | number)[],
) =>
  readInBatches(keys, (batch) => selectLinked(db, kind, inArray(sql`${syncLinks[column]}`, batch)));

export async function readSyncTasks(db: Db, ids: string[]): Promise<Map<string, SyncTask>> {
  const rows = await readInBatches(ids, (batch) =>
    db.select(TASK).from(tasks).where(inArray(id, batch)),
  );
  return new Map(rows.map((task) => [task.id, task]));
}

/** The app's own open tasks that have no item yet. What came from the system is not passed on. */
export function readUnsentTasks(db: Db, kind: SyncKind, today: WallDate): Promise<SyncTask[]> {
  const isSettled = or(eq(syncLinks.isStray, false), eq(syncLinks.state, "unlinked"));
  const barring = or(eq(syncLinks.origin, "system"), and(eq(syncLinks.kind, kind), isSettled));
  const links = db
    .select({ kind: syncLinks.kind })
    .from(syncLinks)
    .where(and(eq(syncLinks.taskId, id), barring));
  const isWanted = kind === "calendar" ? gte(due, allDay(today)) : undefined;
  return db
    .select(TASK)
    .from(tasks)
    .where(and(eq(status, "open"), isWanted, notExists(links)));
}

const EVERY_COLUMN = Object.fromEntries(
  Object.entries(getTableColumns(syncLinks)).map(([field, { name }]) => [
    field,
    sql`excluded.${sql.identifier(name)}`,
  ]),
);

export async function saveLinks({ db }: Tx, links: Link[]): Promise<void> {
  for (const batch of batches(links))
    await db
      .insert(syncLinks)
      .values(batch)
      .onConflictDoUpdate({ target: [syncLinks.taskId, syncLinks.kind], set: EVERY_COLUMN });
}

/** What a task takes from one store is as old as the edit there, or it would beat the other's newer one. */
export async function backdateTasks(tx: Tx, edits: Pick<Task, "id" | "listId" | "updatedAt">[]) {
  const cases = edits.map((edit) => sql`when ${edit.id} then ${edit.updatedAt}`);
  await updateTasks(tx, edits, {
    ...UNEDITED,
    updatedAt: sql`case ${id} ${sql.join(cases, sql` `)} end`,
  });
}

/** A task whose event is gone is an ordinary task, which can be overdue. */
async function endEvents(db: Db, links: Link[]): Promise<void> {
  const events = links.filter((link) => link.kind === "calendar" && link.origin === "system");
  await clearEventMinutes(db, taskIdsOf(events));
}

/** Both sides are gone. A task that is restored after this is written anew. */
export async function dropLinks({ db }: Tx, kind: SyncKind, links: Link[]): Promise<void> {
  await endEvents(db, links);
  for (const ids of batches(taskIdsOf(links)))
    await db.delete(syncLinks).where(and(eq(syncLinks.kind, kind), inArray(syncLinks.taskId, ids)));
}

/** The items are gone and the tasks stay, without being written again, unless an item returns. */
export async function keepTasksAlone(tx: Tx, links: Link[]): Promise<void> {
  await endEvents(tx.db, links);
  const alone = links.map((link): Link => {
    const due = link.kind === "calendar" && link.synced?.system.due;
    const restsFrom = due ? addDays(due.date, 1) : tx.now.date;
    return {
      ...link,
      state: "unlinked",
      isStray: true,
      restsFrom,
      taskUpdatedAt: null,
      alertsAt: null,
    };
  });
  await saveLinks(tx, alone);
}
