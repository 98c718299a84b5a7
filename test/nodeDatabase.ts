import { cpSync, mkdirSync, renameSync } from "node:fs";
import { dirname, join } from "node:path";

import type { Database, SqlConnection, SqlValue } from "@packages/platform/database";
import Sqlite from "libsql";

type NodeConnection = SqlConnection & { columnsOf(sql: string): string[] };

const CONNECTION_PRAGMAS = ["foreign_keys", "secure_delete"];

function open(file: string) {
  const sqlite = new Sqlite(file);
  try {
    // No test cuts the power, so none waits for the disk. The benchmark does, as a phone would.
    if (process.env.VITEST) sqlite.exec("pragma synchronous = off");
  } catch {
    // The file is no database. As on a phone, the first query says so.
  }
  return sqlite;
}

// libsql lacks SQLite's backup API. Between transactions, copying the file gives the same pages.
export function connectTo(file: string, appFolder: string): NodeConnection {
  let sqlite = open(file);
  function run(sql: string, params: SqlValue[] = []): unknown[][] {
    const statement = sqlite.prepare(sql);
    if (statement.columns().length > 0) return statement.raw(true).all(params) as unknown[][];
    statement.run(params);
    return [];
  }

  return {
    query: async (sql, params) => run(sql, params),
    columnsOf: (sql) =>
      sqlite
        .prepare(sql)
        .columns()
        .map(({ name }) => name),
    async copyTo(path) {
      // Like the backup API, this fails on a file that is no database at all.
      run("pragma user_version");
      cpSync(file, join(appFolder, path));
    },
    async replaceFrom(path) {
      const pragmas = CONNECTION_PRAGMAS.map((name) => `pragma ${name} = ${run(`pragma ${name}`)}`);
      cpSync(join(appFolder, path), `${file}.next`);
      sqlite.close();
      renameSync(`${file}.next`, file);
      sqlite = open(file);
      for (const pragma of pragmas) run(pragma);
    },
    close: async () => void sqlite.close(),
  };
}

/** Real SQLite, in a file. */
export const createNodeDatabase = (
  file: string,
  appFolder = join(dirname(file), "documents"),
): Database => ({
  open: async () => connectTo(file, appFolder),
  async openFile(path) {
    mkdirSync(dirname(join(appFolder, path)), { recursive: true });
    return connectTo(join(appFolder, path), appFolder);
  },
  async swapIn(path, keepAt) {
    cpSync(file, join(appFolder, keepAt));
    renameSync(join(appFolder, path), file);
  },
});
