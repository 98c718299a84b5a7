import { allDay } from "@packages/domain/due/due";
import { groupBy } from "@packages/domain/lib/groupBy";
import type { SyncTask } from "@packages/domain/sync/link";
import type { SyncKind } from "@packages/domain/sync/systemItem";
import type { WallDate } from "@packages/domain/time/wallTime";
import { type SQL, and, eq, gte, ne, notExists, or, sql } from "drizzle-orm";

import { asOneColumn } from "../../store/asOneColumn";
import { readInBatches } from "../../store/batches";
import { isAmong } from "../../store/isAmong";
import type { Db, Tx } from "../../store/store";
import { UNEDITED, repeatingColumns, updateTasks } from "../task/taskRows";
import { type Task, tasks } from "../task/taskTables";
import { syncLinks } from "./syncTables";

export const syncTaskColumns = {
  ...repeatingColumns,
  successorId: tasks.successorId,
  id: tasks.id,
  listId: tasks.listId,
  title: tasks.title,
  notes: tasks.notes,
  status: tasks.status,
  updatedAt: tasks.updatedAt,
  eventMinutes: tasks.eventMinutes,
  isUntouchedSuccessor: tasks.isUntouchedSuccessor,
};

export const PACKED_TASK = asOneColumn<SyncTask>(syncTaskColumns);

const readTasks = (db: Db, condition?: SQL): Promise<SyncTask[]> =>
  PACKED_TASK.read(db.select({ task: PACKED_TASK.column }).from(tasks).where(condition));

export async function readSyncTasks(db: Db, ids: string[]): Promise<Map<string, SyncTask>> {
  const rows = await readInBatches(ids, (batch) => readTasks(db, isAmong(tasks.id, batch)));
  return new Map(rows.map((task) => [task.id, task]));
}

/** The instances of each series, oldest first. */
export async function readInstances(db: Db, seriesIds: string[]): Promise<Map<string, SyncTask[]>> {
  const instances = await readInBatches(seriesIds, (batch) =>
    db
      .select({ ...syncTaskColumns, ...repeatingColumns, seriesId: tasks.seriesId })
      .from(tasks)
      .where(isAmong(tasks.seriesId, batch))
      .orderBy(tasks.seriesPosition),
  );
  return groupBy(instances, (task) => task.seriesId);
}

/** The tasks that belong in this store. */
export const isToSend = (kind: SyncKind, today: WallDate) =>
  and(eq(tasks.status, "open"), kind === "calendar" ? gte(tasks.due, allDay(today)) : undefined);

/** The app's own open tasks that have no item yet. What came from the system is not passed on. */
export function readUnsentTasks(db: Db, kind: SyncKind, today: WallDate): Promise<SyncTask[]> {
  const isSettled = and(eq(syncLinks.kind, kind), ne(syncLinks.state, "searching"));
  const links = db
    .select({ kind: syncLinks.kind })
    .from(syncLinks)
    .where(and(eq(syncLinks.taskId, tasks.id), or(eq(syncLinks.origin, "system"), isSettled)));
  return readTasks(db, and(isToSend(kind, today), notExists(links)));
}

/** What a task takes from one store is as old as the edit there, or it would beat the other's newer one. */
export async function backdateTasks(tx: Tx, edits: Pick<Task, "id" | "listId" | "updatedAt">[]) {
  const cases = edits.map((edit) => sql`when ${edit.id} then ${edit.updatedAt}`);
  await updateTasks(tx, edits, {
    ...UNEDITED,
    updatedAt: sql`case ${tasks.id} ${sql.join(cases, sql` `)} end`,
  });
}
