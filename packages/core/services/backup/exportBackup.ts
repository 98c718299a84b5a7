import { DATABASE_PATH, isMediaPath } from "@packages/domain/backup/manifest";
import type { Instant } from "@packages/domain/time/wallTime";
import type { Ports } from "@packages/platform/ports";

import { isDiskFull } from "../../lib/refusal";
import { lastBackupSetting } from "../../queries/backup/backupHint";
import { writeSetting } from "../../rows/settings/setting";
import { readFoundPaths } from "../../rows/sweep/sweepRows";
import { MEDIA_FOLDER } from "../../store/mediaHolds";
import { type Db, currentMoment } from "../../store/store";
import { createWorkFolder } from "../../store/workFolder";
import type { Core } from "../core";
import { inspectDatabase, withDatabaseFile } from "./databaseFile";
import type { OnProgress } from "./progress";
import { shareArchive } from "./shareArchive";

export type MadeBackup = {
  name: string;
  size: number;
  createdAt: Instant;
  /** Media files that a task refers to, but that are not on the phone. */
  missingFiles: number;
  /** An `unreadable` database is saved as it is: it is damaged, or belongs to another version. */
  database: "sound" | "unreadable" | "missing";
};

function nullUnlessDiskFull(error: unknown): null {
  if (isDiskFull(error)) throw error;
  return null;
}

/** Media that wait to be rescued go along too. */
async function readContents(db: Db) {
  const { counts, mediaPaths } = await inspectDatabase(db);
  const waiting = (await readFoundPaths(db)).filter(isMediaPath);
  return { counts, mediaPaths: [...new Set([...mediaPaths, ...waiting])] };
}

/** `copyDatabase` resolves to null when there is none to be had. */
async function shareBackup(
  ports: Ports,
  copyDatabase: (path: string) => Promise<unknown>,
  onProgress?: OnProgress,
): Promise<MadeBackup> {
  const { files, clock } = ports;
  const { date, instant: createdAt } = currentMoment(clock);
  const name = `shuttertick-backup-${date}`;
  const folder = createWorkFolder(files);
  try {
    // Everything else is read from the copy, so edits made from here on can't tear the backup.
    const copy = folder.pathOf(DATABASE_PATH);
    const isCopied = (await copyDatabase(copy)) !== null;
    const inspect = () => withDatabaseFile(ports, copy, (store) => store.read(readContents));
    const found = isCopied ? await inspect().catch(nullUnlessDiskFull) : null;

    const mediaPaths = found?.mediaPaths ?? (await files.list(MEDIA_FOLDER)).filter(isMediaPath);
    const parts = mediaPaths.map((path) => ({ from: path, path }));
    if (isCopied) parts.unshift({ from: copy, path: DATABASE_PATH });
    const contents = { createdAt, counts: found?.counts ?? null, parts };
    const written = await shareArchive(ports, name, contents, onProgress);
    const database = found ? "sound" : isCopied ? "unreadable" : "missing";
    return { ...written, name: `${name}.zip`, createdAt, database };
  } finally {
    await folder.remove();
  }
}

/** Makes a backup and offers it in the share sheet. The app stays usable meanwhile. */
export async function exportBackup(
  { ports, store, media }: Core,
  onProgress?: OnProgress,
): Promise<MadeBackup> {
  const made = await media.holdAllDuring(() => shareBackup(ports, store.copyTo, onProgress));
  if (made.database === "sound")
    await store.write((tx) => writeSetting(tx, lastBackupSetting, made.createdAt));
  return made;
}

/** Saves what it can when the app can't start. It writes nothing to the database. */
export function rescueBackup(ports: Ports, onProgress?: OnProgress): Promise<MadeBackup> {
  async function copyUnmigrated(path: string): Promise<void> {
    const connection = await ports.database.open();
    await connection.copyTo(path).finally(connection.close);
  }
  return shareBackup(ports, (path) => copyUnmigrated(path).catch(nullUnlessDiskFull), onProgress);
}
