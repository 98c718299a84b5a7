import { eq } from "drizzle-orm";

import { findTask } from "../../rows/task/taskRows";
import { type Task, tasks } from "../../rows/task/taskTables";
import type { Db } from "../../store/store";

export const findSuccessor = async (db: Db, { successorId }: Task): Promise<Task | null> =>
  successorId ? findTask(db, successorId) : null;

/** The successor that this very task made, while nothing has happened to it. */
export async function findUntouchedSuccessor(db: Db, taskId: string): Promise<Task | null> {
  const [asStored] = await db.select().from(tasks).where(eq(tasks.id, taskId));
  const made = asStored && (await findSuccessor(db, asStored));
  return made?.isUntouchedSuccessor && made.status === "open" && !made.successorId ? made : null;
}

/** The instance as which a task that was just completed comes back. */
export async function readSuccessor(db: Db, taskId: string): Promise<Task | null> {
  const task = await findTask(db, taskId);
  return task && findSuccessor(db, task);
}
