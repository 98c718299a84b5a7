import { allDay } from "@packages/domain/due/due";
import { type WallDate, type WallTime, addDays } from "@packages/domain/time/wallTime";
import { and, count, eq, gte, isNull, or, sql } from "drizzle-orm";

import { lists } from "../../rows/list/listTables";
import { tasks } from "../../rows/task/taskTables";
import type { Db } from "../../store/store";
import { type TaskSummary, selectTaskSummaries } from "../task/taskSummary";
import { toDoBefore } from "../task/toDoBefore";

const TASKS_PER_LIST = 3;

export type ListPreview = { list: TaskSummary["list"]; tasks: TaskSummary[]; moreCount: number };

export type Today = {
  /** Overdue, today's and tomorrow's tasks, by due date. */
  dated: TaskSummary[];
  hasMoreDated: boolean;
  /** Every other open task. They stand below `dated`, so they are read once that is complete. */
  previews: ListPreview[];
  /** Overdue and today's tasks. */
  toDoCount: number;
};

async function readPreviews(db: Db, from: WallDate): Promise<ListPreview[]> {
  const laterInList = and(
    eq(tasks.listId, lists.id),
    eq(tasks.status, "open"),
    or(isNull(tasks.due), gte(tasks.due, allDay(from))),
  );
  const firstOfEachList = sql`select shown.id from ${lists} cross join ${tasks} shown where shown.rowid in (
    select ${tasks}.rowid from ${tasks} where ${laterInList} order by ${tasks.sortIndex} limit ${TASKS_PER_LIST})`;
  const [shown, totals] = await Promise.all([
    selectTaskSummaries(db)
      .where(sql`${tasks.id} in (${firstOfEachList})`)
      .orderBy(tasks.sortIndex),
    db
      .select({ id: lists.id, total: count() })
      .from(lists)
      .crossJoin(tasks)
      .where(laterInList)
      .groupBy(lists.id)
      .orderBy(lists.sortIndex),
  ]);
  return totals.flatMap(({ id, total }) => {
    const inList = shown.filter((task) => task.list.id === id);
    return inList[0]
      ? [{ list: inList[0].list, tasks: inList, moreCount: total - inList.length }]
      : [];
  });
}

/** With the `time` of day, it also leaves out the events that ended earlier today. */
export async function readDated(
  db: Db,
  today: WallDate,
  limit: number,
  time?: WallTime,
): Promise<Omit<Today, "previews">> {
  const [dated, toDoCount] = await Promise.all([
    selectTaskSummaries(db)
      .where(toDoBefore(addDays(today, 2), today, time))
      .orderBy(tasks.due, tasks.sortIndex)
      .limit(limit + 1),
    db.$count(tasks, toDoBefore(addDays(today, 1), today, time)),
  ]);
  return { dated: dated.slice(0, limit), hasMoreDated: dated.length > limit, toDoCount };
}

export async function readToday(
  db: Db,
  today: WallDate,
  limit: number,
  time?: WallTime,
): Promise<Today> {
  const dated = await readDated(db, today, limit, time);
  return {
    ...dated,
    previews: dated.hasMoreDated ? [] : await readPreviews(db, addDays(today, 2)),
  };
}
