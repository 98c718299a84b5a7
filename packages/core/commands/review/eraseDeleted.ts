import { readMediaPaths } from "../../queries/media/mediaPaths";
import { giveUpFiles } from "../../rows/sweep/sweepRows";
import { eraseDeletedRows } from "../../rows/task/taskRows";
import { tasks } from "../../rows/task/taskTables";
import { isAmong } from "../../store/isAmong";
import type { Tx } from "../../store/store";

/** Erases these deleted tasks, or all. The next sweep erases their files. */
export async function eraseDeletedTasks(tx: Tx, ids?: string[]): Promise<void> {
  const before = await readMediaPaths(tx.db);
  await eraseDeletedRows(tx, ids && isAmong(tasks.id, ids));
  const after = await readMediaPaths(tx.db);
  await giveUpFiles(
    tx,
    [...before].filter((path) => !after.has(path)),
  );
}
