import { mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { crc32 } from "node:zlib";

import { Uint8ArrayReader, Uint8ArrayWriter, ZipReader, ZipWriter } from "@zip.js/zip.js";
import Sqlite from "libsql";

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

function inSqlite(files, work) {
  const folder = mkdtempSync(join(tmpdir(), "shuttertick-"));
  const path = join(folder, "shuttertick.sqlite");
  writeFileSync(path, files["shuttertick.sqlite"]);
  const sqlite = new Sqlite(path);
  try {
    return work(sqlite, path);
  } finally {
    sqlite.close();
    rmSync(folder, { recursive: true });
  }
}

export const withSql = (files, statements) =>
  inSqlite(files, (sqlite, path) => {
    sqlite.exec(`pragma foreign_keys = off; ${statements}`);
    return withDatabase(files, readFileSync(path));
  });

export const rowsIn = (files) =>
  inSqlite(files, (sqlite) => {
    const tables = sqlite.prepare("select name from sqlite_master where type = 'table'").all();
    return tables.flatMap(({ name }) =>
      sqlite.prepare(`select '${name}' as "table", * from ${name}`).all(),
    );
  });
