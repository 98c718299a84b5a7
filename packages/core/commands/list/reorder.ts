import { INBOX_ID } from "@packages/domain/list/builtIns";
import { and, eq, gt, ne, sql } from "drizzle-orm";

import { refusal } from "../../lib/refusal";
import { ORDER_BY, toDoIn } from "../../queries/list/listQueries";
import { readLists } from "../../rows/list/listRows";
import { lists } from "../../rows/list/listTables";
import { UNEDITED, requireTask, updateTasks } from "../../rows/task/taskRows";
import { tasks } from "../../rows/task/taskTables";
import type { Tx } from "../../store/store";

/** Position 0 is the first place under the Inbox, which stays on top. */
export async function reorderList({ db }: Tx, listId: string, position: number): Promise<void> {
  if (listId === INBOX_ID) throw refusal("lists.inboxStays");
  const others = (await readLists(db)).filter((list) => list.id !== listId);
  const above = others.slice(0, position + 1).at(-1)?.sortIndex ?? 0;
  await db
    .update(lists)
    .set({ sortIndex: sql`${lists.sortIndex} + 1` })
    .where(gt(lists.sortIndex, above));
  await db
    .update(lists)
    .set({ sortIndex: above + 1 })
    .where(eq(lists.id, listId));
}

/** Gives a task its position among the open tasks of its list, counted from 0. */
export async function reorderTask(tx: Tx, taskId: string, position: number): Promise<void> {
  const task = await requireTask(tx.db, taskId);
  const others = await tx.db
    .select({ id: tasks.id, listId: tasks.listId, sortIndex: tasks.sortIndex })
    .from(tasks)
    .where(and(toDoIn(task.listId, tx.now.date), ne(tasks.id, taskId)))
    .orderBy(ORDER_BY.manual)
    .limit(Math.max(position, 1));
  const neighbour = others.at(-1);
  if (!neighbour) return;

  // Two tasks can share a `sortIndex`, so those above move up by two to be sure of a gap.
  await updateTasks(tx, others.slice(0, position), {
    sortIndex: sql`${tasks.sortIndex} - 2`,
    ...UNEDITED,
  });
  await updateTasks(tx, [task], { sortIndex: neighbour.sortIndex - 1, ...UNEDITED });
}
