import { SERIES_LENGTH, seriesOf } from "@packages/domain/repeat/instanceIds";
import { between, isNotNull, sql } from "drizzle-orm";

import { tasks } from "../../rows/task/taskTables";
import type { Db } from "../../store/store";

/** The series of every task that has a rule, whether open, done or deleted. */
export async function readRepeatSeries(db: Db): Promise<Set<string>> {
  const rows = await db
    .selectDistinct({ series: sql<string>`substr(${tasks.id}, 1, ${SERIES_LENGTH})` })
    .from(tasks)
    .where(isNotNull(tasks.repeatRule));
  return new Set(rows.map(({ series }) => series));
}

/** The instances that this id belongs with, oldest first. */
export const readSeries = (db: Db, id: string) =>
  db
    .select({
      id: tasks.id,
      status: tasks.status,
      repeatRule: tasks.repeatRule,
      isUntouchedSuccessor: tasks.isUntouchedSuccessor,
    })
    .from(tasks)
    .where(between(tasks.id, seriesOf(id), `${seriesOf(id)}~`))
    .orderBy(sql`rowid`);
