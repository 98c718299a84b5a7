import { findTasks } from "../../rows/task/manyTasks";
import type { Tx } from "../../store/store";
import { deleteTasks } from "./deleteTasks";

/** Undo for a split, a template or an import. A task that was ticked in the meantime stays done. */
export const takeBackTasks = async (tx: Tx, taskIds: string[]): Promise<void> =>
  deleteTasks(tx, await findTasks(tx.db, taskIds, ["open"]));
