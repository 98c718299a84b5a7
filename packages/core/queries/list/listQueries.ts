import type { TaskOrder } from "@packages/domain/list/listSchema";
import type { WallDate } from "@packages/domain/time/wallTime";
import { type Column, and, count, desc, eq, getTableColumns, not, sql } from "drizzle-orm";

import { type List, lists } from "../../rows/list/listTables";
import { shares } from "../../rows/share/shareTables";
import { tasks } from "../../rows/task/taskTables";
import type { Db } from "../../store/store";
import { isPastEvent } from "../task/importedEvents";
import { selectTaskSummaries } from "../task/taskSummary";
import { toDoBefore } from "../task/toDoBefore";

export const openIn = (listId: string | Column) =>
  and(eq(tasks.listId, listId), eq(tasks.status, "open"));

/** What a list shows and counts. */
export const toDoIn = (listId: string | Column, today?: WallDate) =>
  and(openIn(listId), not(isPastEvent(today)));

/** A task that came from another list can share its `sortIndex`, so both orders break ties. */
export const ORDER_BY = {
  manual: sql`${tasks.sortIndex}, ${tasks.due}, ${tasks}.rowid`,
  due: sql`${tasks.due} nulls last, ${tasks.sortIndex}, ${tasks}.rowid`,
} satisfies Record<TaskOrder, unknown>;

/** Whichever of the two the list has, so that its tasks can be read together with it. */
const IN_ITS_ORDER = sql`iif(${lists.taskOrder} = 'due', ${tasks.due}, null) nulls last, ${ORDER_BY.manual}`;

export type CountedList = List & { openCount: number; overdueCount: number; linkCount: number };

export function readCountedLists(db: Db, today: WallDate): Promise<CountedList[]> {
  // One grouped count. A count for each list would walk the overdue tasks of all lists each time.
  const overdue = db
    .select({ listId: tasks.listId, total: count().as("total") })
    .from(tasks)
    .where(toDoBefore(today, today))
    .groupBy(tasks.listId)
    .as("overdue");
  return db
    .select({
      ...getTableColumns(lists),
      openCount: db.$count(tasks, toDoIn(lists.id, today)),
      overdueCount: sql<number>`coalesce(${overdue.total}, 0)`,
      linkCount: db.$count(shares, eq(shares.listId, lists.id)),
    })
    .from(lists)
    .leftJoin(overdue, eq(overdue.listId, lists.id))
    .orderBy(lists.sortIndex);
}

export async function readListDetail(
  db: Db,
  listId: string,
  limit: number,
  today?: WallDate,
  isDoneShown = false,
) {
  const isDone = and(eq(tasks.listId, listId), eq(tasks.status, "done"));
  const [[list], open, doneTasks] = await Promise.all([
    db
      .select({
        ...getTableColumns(lists),
        openCount: db.$count(tasks, toDoIn(listId, today)),
        doneCount: db.$count(tasks, isDone),
      })
      .from(lists)
      .where(eq(lists.id, listId)),
    selectTaskSummaries(db).where(toDoIn(listId, today)).orderBy(IN_ITS_ORDER).limit(limit),
    isDoneShown
      ? selectTaskSummaries(db).where(isDone).orderBy(desc(tasks.completedAt)).limit(limit)
      : [],
  ]);
  return list ? { ...list, tasks: open, doneTasks } : null;
}

export type ListDetail = NonNullable<Awaited<ReturnType<typeof readListDetail>>>;
