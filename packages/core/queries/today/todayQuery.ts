import { allDay } from "@packages/domain/due/due";
import { type WallDate, type WallTime, addDays } from "@packages/domain/time/wallTime";
import { and, count, eq, gte, isNull, not, or, sql } from "drizzle-orm";
import type { SQLiteSelect } from "drizzle-orm/sqlite-core";

import { lists } from "../../rows/list/listTables";
import { tasks } from "../../rows/task/taskTables";
import type { Db } from "../../store/store";
import { type TaskSummary, selectTaskSummaries } from "../task/taskSummary";
import { toDoBefore } from "../task/toDoBefore";

const DAYS_AHEAD = 7;
const TASKS_PER_LIST = 3;

export type ListPreview = { list: TaskSummary["list"]; tasks: TaskSummary[]; moreCount: number };

export type Today = {
  /** Overdue, today's and tomorrow's tasks, by due date. */
  dated: TaskSummary[];
  hasMoreDated: boolean;
  /** Every other open task. They stand below `dated`, so they are read once that is complete. */
  previews: ListPreview[];
  /** A higher limit would give more of either. */
  hasMore: boolean;
  /** Overdue and today's tasks. */
  toDoCount: number;
};

const dueAfter = (today: WallDate, days: number) =>
  gte(tasks.due, allDay(addDays(today, days + 1)));

/** List by list, from the list whose task is due soonest. */
const readWeekAhead = (db: Db, today: WallDate, limit: number) =>
  selectTaskSummaries(db)
    .where(and(eq(tasks.status, "open"), dueAfter(today, 1), not(dueAfter(today, DAYS_AHEAD))))
    .orderBy(
      sql`min(${tasks.due}) over (partition by ${tasks.listId})`,
      lists.sortIndex,
      tasks.due,
      tasks.sortIndex,
    )
    .limit(limit);

/** The first few of each list's tasks that are due later, or never. */
async function readLater(db: Db, today: WallDate): Promise<ListPreview[]> {
  const laterInList = and(
    eq(tasks.listId, lists.id),
    eq(tasks.status, "open"),
    or(isNull(tasks.due), dueAfter(today, DAYS_AHEAD)),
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

async function readPreviews(db: Db, today: WallDate, limit: number) {
  const [soon, later] = await Promise.all([readWeekAhead(db, today, limit), readLater(db, today)]);
  // A full page ends in the middle of a list, and what follows there waits for the next page.
  const cutListId = soon[limit - 1]?.list.id;
  const byList = new Map<string, ListPreview>();
  const add = (part: ListPreview) => {
    const shown = byList.get(part.list.id)?.tasks ?? [];
    shown.push(...part.tasks);
    byList.set(part.list.id, { ...part, tasks: shown });
  };
  for (const task of soon) add({ list: task.list, tasks: [task], moreCount: 0 });
  for (const part of later)
    if (!cutListId || (byList.has(part.list.id) && part.list.id !== cutListId)) add(part);
  return { previews: [...byList.values()], hasMore: cutListId !== undefined };
}

/** Narrows a query over `tasks` to those that are overdue, or due today or tomorrow. */
export const selectDated = <Select extends SQLiteSelect>(
  select: Select,
  today: WallDate,
  time?: WallTime,
) => select.where(toDoBefore(addDays(today, 2), today, time)).orderBy(tasks.due, tasks.sortIndex);

export const countToDo = (db: Db, today: WallDate, time?: WallTime) =>
  db.$count(tasks, toDoBefore(addDays(today, 1), today, time));

/** With the `time` of day, it also leaves out the events that ended earlier today. */
export async function readDated(
  db: Db,
  today: WallDate,
  limit: number,
  time?: WallTime,
): Promise<Omit<Today, "previews" | "hasMore">> {
  const [dated, toDoCount] = await Promise.all([
    selectDated(selectTaskSummaries(db).$dynamic(), today, time).limit(limit + 1),
    countToDo(db, today, time),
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
  if (dated.hasMoreDated) return { ...dated, previews: [], hasMore: true };
  return { ...dated, ...(await readPreviews(db, today, limit)) };
}

/** In the order in which they are shown. */
export const tasksOf = ({ dated, previews }: Today): TaskSummary[] => [
  ...dated,
  ...previews.flatMap((preview) => preview.tasks),
];
