import { type Due, allDay } from "@packages/domain/due/due";
import { comingOccurrences } from "@packages/domain/repeat/occurrences";
import { startOfMonth } from "@packages/domain/time/monthWeeks";
import { type WallDate, addDays, addToDate } from "@packages/domain/time/wallTime";
import { and, between, count, desc, eq, inArray, isNotNull, sql } from "drizzle-orm";

import { lists } from "../../rows/list/listTables";
import { repeatingColumns } from "../../rows/task/taskRows";
import { tasks } from "../../rows/task/taskTables";
import type { Db } from "../../store/store";
import { type TaskSummary, selectTaskSummaries, summaryColumns } from "../task/taskSummary";

/** How many there are on a day, and the colours of their lists. */
export type DayDots = Partial<Record<WallDate, { count: number; colors: string[] }>>;

export type Calendar = {
  date: WallDate;
  /** The open tasks of the month that holds `date`. */
  openDots: DayDots;
  doneDots: DayDots;
  /** That month's occurrences of fixed repeats, which are no tasks yet. */
  comingDots: DayDots;
  /** What is due on `date`: open tasks, then done ones. */
  tasks: TaskSummary[];
  /** The repeats that come again on `date`, each with that occurrence as its due date. */
  coming: (TaskSummary & { due: Due })[];
};

const dueWithin = (first: WallDate, last: WallDate) =>
  between(tasks.due, allDay(first), { date: last, time: "23:59" });

async function readDots(
  db: Db,
  status: "open" | "done",
  first: WallDate,
  last: WallDate,
): Promise<DayDots> {
  const day = sql<WallDate>`substr(${tasks.due}, 1, 10)`;
  const rows = await db
    .select({ day, count: count(), colors: sql<string>`group_concat(distinct ${lists.colorHex})` })
    .from(tasks)
    .innerJoin(lists, eq(lists.id, tasks.listId))
    .where(and(eq(tasks.status, status), dueWithin(first, last)))
    .groupBy(day);
  return Object.fromEntries(
    rows.map((row) => [row.day, { count: row.count, colors: row.colors.split(",").sort() }]),
  );
}

const readOpenRepeats = (db: Db, last: WallDate) =>
  db
    .select({ ...summaryColumns, ...repeatingColumns })
    .from(tasks)
    .innerJoin(lists, eq(lists.id, tasks.listId))
    .where(
      and(eq(tasks.status, "open"), dueWithin("0000-01-01", last), isNotNull(tasks.repeatRule)),
    );

export async function readCalendar(
  db: Db,
  date: WallDate,
  today: WallDate,
  limit: number,
): Promise<Calendar> {
  const first = startOfMonth(date);
  const last = addDays(addToDate(first, 1, "month"), -1);
  const [openDots, doneDots, dayTasks, repeating] = await Promise.all([
    readDots(db, "open", first, last),
    readDots(db, "done", first, last),
    selectTaskSummaries(db)
      .where(and(inArray(tasks.status, ["open", "done"]), dueWithin(date, date)))
      .orderBy(desc(tasks.status), tasks.due, tasks.sortIndex)
      .limit(limit),
    readOpenRepeats(db, last),
  ]);

  const occurrences = repeating.flatMap((task) =>
    comingOccurrences(task, first > today ? first : today, last).map((due) => ({ ...task, due })),
  );
  const comingDots: DayDots = {};
  for (const { due, list } of occurrences) {
    const before = comingDots[due.date] ?? { count: 0, colors: [] };
    comingDots[due.date] = {
      count: before.count + 1,
      colors: [...new Set([...before.colors, list.colorHex])],
    };
  }
  const coming = occurrences
    .filter(({ due }) => due.date === date)
    .sort((a, b) => (a.due.time ?? "").localeCompare(b.due.time ?? ""));
  return { date, openDots, doneDots, comingDots, tasks: dayTasks, coming };
}
