import { createHash } from "node:crypto";
import { readFileSync } from "node:fs";
import { join } from "node:path";
import { fileURLToPath } from "node:url";

import { readMediaPaths } from "@packages/core/queries/media/mediaPaths";
import { runDaysSetting } from "@packages/core/rows/sweep/runDaysSetting";
import { exportBackup } from "@packages/core/services/backup/exportBackup";
import { restoreBackup } from "@packages/core/services/backup/restoreBackup";
import { stageBackup } from "@packages/core/services/backup/stageBackup";
import { sourceOf } from "@packages/core/services/backup/zipFile";
import { sql } from "drizzle-orm";

export const onDisk = async (app, path) => fileURLToPath(await app.ports.files.uriOf(path));

export const databaseFileOf = async (app) => join(await onDisk(app, "."), "../shuttertick.db");

export const lastShared = async (app) =>
  readFileSync(await onDisk(app, app.ports.sharing.shared.at(-1).path));

export async function exportBytes(app, onProgress?) {
  await exportBackup(app, onProgress);
  return lastShared(app);
}

export const stageBytes = (app, bytes, onProgress?) =>
  stageBackup(app, { ...sourceOf(new Uint8Array(bytes)), close: async () => {} }, onProgress);

export const importBytes = async (app, bytes, onProgress?) =>
  restoreBackup(app, await stageBytes(app, bytes, onProgress), onProgress);

/** Every row but the sweep's notes, and a hash of every file that a row names. */
export const everything = (app) =>
  app.store.read(async (db) => {
    const rows = {};
    for (const [table] of await db.values(sql`select name from sqlite_master where type = 'table'`))
      rows[table] = (await db.values(sql`select * from ${sql.identifier(table)}`)).sort();
    delete rows.pending_erasures;
    rows.settings = rows.settings.filter(([key]) => key !== runDaysSetting.key);
    const media = {};
    for (const path of await readMediaPaths(db)) {
      const uri = await app.ports.files.uriOf(path);
      media[path] =
        uri &&
        createHash("sha1")
          .update(readFileSync(new URL(uri)))
          .digest("hex");
    }
    return { rows, media };
  });
