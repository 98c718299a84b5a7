import { INBOX_ID } from "@packages/domain/list/builtIns";
import { eq, max, sql } from "drizzle-orm";

import { refusal } from "../../lib/refusal";
import { openIn } from "../../queries/list/listQueries";
import { lists } from "../../rows/list/listTables";
import { noteDeletedInBulk } from "../../rows/sync/linkRows";
import { recordForEach } from "../../rows/task/taskHistory";
import { UNEDITED, updateTasks } from "../../rows/task/taskRows";
import { tasks } from "../../rows/task/taskTables";
import type { Tx } from "../../store/store";
import { deleteTasks } from "../task/deleteTasks";

export type TasksFate = "moveToInbox" | "delete";

/** Deleted tasks pass to the Inbox too, which is where restoring one then puts it. */
export async function deleteList(tx: Tx, listId: string, fate: TasksFate): Promise<void> {
  if (listId === INBOX_ID) throw refusal("lists.inboxStays");
  const held = await tx.db
    .select({
      id: tasks.id,
      listId: tasks.listId,
      status: tasks.status,
      sortIndex: tasks.sortIndex,
    })
    .from(tasks)
    .where(eq(tasks.listId, listId))
    .orderBy(tasks.sortIndex);
  const living = held.filter((task) => task.status !== "deleted");
  if (fate === "delete") {
    await deleteTasks(tx, living);
    await noteDeletedInBulk(tx, living);
  } else await recordForEach(tx, living, { kind: "moved" });

  // They keep their order, below what the Inbox already holds.
  const [inbox] = await tx.db
    .select({ last: max(tasks.sortIndex) })
    .from(tasks)
    .where(openIn(INBOX_ID));
  const shift = (inbox?.last ?? 0) + 1 - (held[0]?.sortIndex ?? 0);
  await updateTasks(tx, held, {
    listId: INBOX_ID,
    sortIndex: sql`${tasks.sortIndex} + ${shift}`,
    ...UNEDITED,
  });

  await tx.db.delete(lists).where(eq(lists.id, listId));
  tx.changed.lists.add(listId);
}
