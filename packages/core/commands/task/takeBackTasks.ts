import { takeBackItems } from "../../rows/sync/linkRows";
import { findTasks } from "../../rows/task/manyTasks";
import type { Tx } from "../../store/store";
import { deleteTasks } from "./deleteTasks";

/** Undo for a split, a template or an import. A task that was ticked in the meantime stays done. */
export async function takeBackTasks(tx: Tx, taskIds: string[]): Promise<void> {
  const open = await findTasks(tx.db, taskIds, ["open"]);
  await takeBackItems(tx, open);
  await deleteTasks(tx, open);
}
