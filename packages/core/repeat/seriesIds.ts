import { seriesOf } from "@packages/domain/repeat/instanceIds";
import { and, between, eq, isNotNull, ne, sql } from "drizzle-orm";

import type { Db } from "../store/store";
import { tasks } from "../task/taskTables";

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
