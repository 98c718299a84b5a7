import { createHash } from "node:crypto";
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { fileURLToPath } from "node:url";
import { crc32 } from "node:zlib";

import { readMediaPaths } from "@packages/core/attachment/attachmentRows";
import { exportBackup } from "@packages/core/backup/exportBackup";
import { restoreBackup } from "@packages/core/backup/restoreBackup";
import { stageBackup } from "@packages/core/backup/stageBackup";
import { sourceOf } from "@packages/core/backup/zipFile";
import { Uint8ArrayReader, Uint8ArrayWriter, ZipReader, ZipWriter } from "@zip.js/zip.js";
import { sql } from "drizzle-orm";
import Sqlite from "libsql";
import { onTestFinished } from "vitest";

export const onDisk = async (app, path) => fileURLToPath(await app.ports.files.uriOf(path));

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

/** Every row of every table, and a hash of every file that a row names. */
export const everything = (app) =>
  app.store.read(async (db) => {
    const rows = {};
    for (const [table] of await db.values(sql`select name from sqlite_master where type = 'table'`))
      rows[table] = (await db.values(sql`select * from ${sql.identifier(table)}`)).sort();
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

/** A zip's files by name. */
export async function unzip(bytes) {
  const files = {};
  for (const entry of await new ZipReader(new Uint8ArrayReader(new Uint8Array(bytes))).getEntries())
    files[entry.filename] = Buffer.from(await entry.arrayBuffer());
  return files;
}

/** Zips as a desktop would: deflated, with entries for folders. */
export async function zip(files, options = {}) {
  const writer = new ZipWriter(new Uint8ArrayWriter(), { dataDescriptor: false, ...options });
  for (const [name, bytes] of Object.entries(files))
    await writer.add(name, bytes && new Uint8ArrayReader(new Uint8Array(bytes)));
  return Buffer.from(await writer.close());
}

export function withManifest(files, edit) {
  const manifest = JSON.parse(files["manifest.json"]);
  edit(manifest);
  return { ...files, "manifest.json": Buffer.from(JSON.stringify(manifest)) };
}

/** Swaps the database, and mends the checksums so that only the database itself can tell. */
export const withDatabase = (files, bytes) =>
  withManifest({ ...files, "shuttertick.sqlite": bytes }, ({ entries }) =>
    Object.assign(entries[0], {
      size: bytes.length,
      crc32: crc32(bytes).toString(16).padStart(8, "0"),
    }),
  );

export function withSql(files, statements) {
  const folder = mkdtempSync(join(tmpdir(), "shuttertick-"));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const path = join(folder, "edited.sqlite");
  writeFileSync(path, files["shuttertick.sqlite"]);
  const sqlite = new Sqlite(path);
  sqlite.exec(`pragma foreign_keys = off; ${statements}`);
  sqlite.close();
  return withDatabase(files, readFileSync(path));
}
