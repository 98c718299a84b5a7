import type { Database, SqlConnection } from "@packages/platform/database";
import { Paths } from "expo-file-system";
import { type SQLiteDatabase, backupDatabaseAsync, openDatabaseAsync } from "expo-sqlite";

import { createFiles } from "./files";
import { reusingStatements } from "./reusingStatements";

const NAME = "shuttertick.db";
// Where expo-sqlite keeps it in the app's folder, on both systems.
const OWN_PATH = `SQLite/${NAME}`;

export type OpenSqlite = { sqlite: SQLiteDatabase; close(): Promise<void> };

async function openOnDisk(name: string, folder?: string): Promise<OpenSqlite> {
  // Without this option two openings share a connection, and Android frees it when either is
  // collected.
  const sqlite = await openDatabaseAsync(name, { useNewConnection: true }, folder);
  return { sqlite, close: () => sqlite.closeAsync() };
}

export function createDatabase(
  openFile = (path: string) => openOnDisk(path, Paths.document.uri),
): Database {
  const connectionTo = ({ sqlite, close }: OpenSqlite): SqlConnection => ({
    query: reusingStatements(sqlite),
    async copyTo(path) {
      const file = await openFile(path);
      await backupDatabaseAsync({ sourceDatabase: sqlite, destDatabase: file.sqlite }).finally(
        file.close,
      );
    },
    async replaceFrom(path) {
      const file = await openFile(path);
      try {
        // Opening a file that is gone makes an empty database, which must never replace a real one.
        if (!(await file.sqlite.getFirstAsync("select 1 from sqlite_master")))
          throw new Error(`There is no database at ${path}`);
        await backupDatabaseAsync({ sourceDatabase: file.sqlite, destDatabase: sqlite });
      } finally {
        // Once the pages are in, a failure to close their source must not read as "nothing changed".
        await file.close().catch(() => {});
      }
    },
    close,
  });

  return {
    open: async () => connectionTo(await openOnDisk(NAME)),
    openFile: async (path) => connectionTo(await openFile(path)),
    async swapIn(path, keepAt) {
      const files = createFiles();
      // A journal that stayed would be played back into the new database.
      for (const end of ["-journal", ""])
        if (await files.uriOf(OWN_PATH + end)) await files.move(OWN_PATH + end, keepAt + end);
      await files.move(path, OWN_PATH);
    },
  };
}
