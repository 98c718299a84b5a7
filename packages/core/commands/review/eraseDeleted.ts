import { inArray } from "drizzle-orm";

import { readMediaPaths } from "../../queries/media/mediaPaths";
import { giveUpFiles } from "../../rows/sweep/sweepRows";
import { eraseDeletedRows } from "../../rows/task/taskRows";
import { tasks } from "../../rows/task/taskTables";
import { batches } from "../../store/batches";
import type { Tx } from "../../store/store";

/** Erases these deleted tasks, or all. The next sweep erases their files. */
export async function eraseDeletedTasks(tx: Tx, ids?: string[]): Promise<void> {
  const before = await readMediaPaths(tx.db);
  if (ids) for (const batch of batches(ids)) await eraseDeletedRows(tx, inArray(tasks.id, batch));
  else await eraseDeletedRows(tx);
  const after = await readMediaPaths(tx.db);
  await giveUpFiles(
    tx,
    [...before].filter((path) => !after.has(path)),
  );
}
