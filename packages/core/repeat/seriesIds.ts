import { and, between, eq, isNotNull, ne, sql } from "drizzle-orm";
import { v4 as newId } from "uuid";

import type { Db } from "../store/store";
import { tasks } from "../task/taskTables";

// A series' ids start alike, so the id alone tells the series of an instance that a backup lacks.
const seriesOf = (id: string) => id.slice(0, 23);

export const nextInstanceId = (id: string): string =>
  seriesOf(id) + newId().slice(seriesOf(id).length);

/** Gives a test of whether an id belongs to a series that is still going. */
export async function readIsRepeating(db: Db): Promise<(id: string) => boolean> {
  const open = await db
    .select({ id: tasks.id })
    .from(tasks)
    .where(and(eq(tasks.status, "open"), isNotNull(tasks.repeatRule)));
  const going = new Set(open.map(({ id }) => seriesOf(id)));
  return (id) => going.has(seriesOf(id));
}

/** The instances that this id belongs with, oldest first, without deleted ones. */
export const readSeries = (db: Db, id: string) =>
  db
    .select({ id: tasks.id, due: tasks.due, status: tasks.status, repeatRule: tasks.repeatRule })
    .from(tasks)
    .where(and(between(tasks.id, seriesOf(id), `${seriesOf(id)}~`), ne(tasks.status, "deleted")))
    .orderBy(sql`rowid`);
