import { isMediaPath } from "@packages/domain/backup/manifest";

import { readMediaPaths } from "../../queries/media/mediaPaths";
import { giveUpFiles, insertFoundFiles, readFoundPaths } from "../../rows/sweep/sweepRows";
import { foundFiles, pendingErasures } from "../../rows/sweep/sweepTables";
import type { Db, Tx } from "../../store/store";

export const giveUpFoundFiles = async (tx: Tx): Promise<void> =>
  giveUpFiles(tx, await readFoundPaths(tx.db));

/** For a restore: the user gave up the files of the phone's tasks, but not those without a task. */
export async function restoreSweepState(backup: Tx, phone: Db): Promise<void> {
  const restored = await readMediaPaths(backup.db);
  const isLeft = (path: string) => !restored.has(path);
  const foundInBackup = (await readFoundPaths(backup.db)).filter(isMediaPath);
  const found = new Set([...foundInBackup, ...(await readFoundPaths(phone))]);
  await backup.db.delete(pendingErasures);
  await backup.db.delete(foundFiles);
  await giveUpFiles(backup, [...(await readMediaPaths(phone))].filter(isLeft));
  await insertFoundFiles(backup, [...found].filter(isLeft));
}
