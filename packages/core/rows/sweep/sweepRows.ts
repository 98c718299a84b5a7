import type { PendingErasure } from "@packages/domain/sweep/planErasures";

import { batches } from "../../store/batches";
import { insertRows } from "../../store/insertRows";
import { isAmong } from "../../store/isAmong";
import type { Db, Tx } from "../../store/store";
import { foundFiles, pendingErasures } from "./sweepTables";

export async function insertErasures({ db }: Tx, rows: PendingErasure[]): Promise<void> {
  for (const batch of batches(rows))
    await db.insert(pendingErasures).values(batch).onConflictDoNothing();
}

export async function forgetErasures({ db }: Tx, subjects: string[]): Promise<void> {
  if (subjects.length > 0)
    await db.delete(pendingErasures).where(isAmong(pendingErasures.subject, subjects));
}

/** For files that are given up on purpose. The next sweep erases those that nothing else uses. */
export async function giveUpFiles(tx: Tx, paths: string[]): Promise<void> {
  await forgetFoundFiles(tx, paths);
  await forgetErasures(tx, paths);
  await insertErasures(
    tx,
    paths.map((subject) => ({ subject, noticedAt: null, launchId: null })),
  );
}

export const readFoundPaths = async (db: Db): Promise<string[]> =>
  (await db.select().from(foundFiles)).map(({ path }) => path);

export async function insertFoundFiles({ db }: Tx, paths: string[]): Promise<void> {
  await insertRows(
    db,
    foundFiles,
    paths.map((path) => ({ path })),
  );
}

export async function forgetFoundFiles({ db }: Tx, paths: string[]): Promise<void> {
  if (paths.length > 0) await db.delete(foundFiles).where(isAmong(foundFiles.path, paths));
}
