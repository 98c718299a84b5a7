import { type OpenSqlite, createDatabase } from "@apps/mobile/src/device/database";
import { backupDatabaseAsync, deserializeDatabaseAsync, openDatabaseAsync } from "expo-sqlite";

import { fillableDatabase } from "../../test/fullDisk";
import { devPhone, isDiskFull } from "../phone/devPhone";

/** A browser's SQLite can't see the app's folder, so a file is worked on in memory and written back. */
async function openInMemory(path: string): Promise<OpenSqlite> {
  const sqlite = await openDatabaseAsync(":memory:", { useNewConnection: true });
  const reader = await devPhone.files.openReader(path);
  if (reader) {
    // On the web a deserialized database is not safe to write to, so its pages are copied out.
    const saved = await deserializeDatabaseAsync(await reader.read(0, reader.size));
    await backupDatabaseAsync({ sourceDatabase: saved, destDatabase: sqlite }).finally(() =>
      saved.closeAsync(),
    );
  }
  return {
    sqlite,
    async close() {
      const changed = await sqlite.serializeAsync().finally(() => sqlite.closeAsync());
      const writer = await devPhone.files.openWriter(path);
      await writer.write(changed);
      await writer.close();
    },
  };
}

const database = createDatabase(openInMemory);

/** The browser's database is no file that could be moved, so its pages are copied. */
async function swapIn(path: string, keepAt: string): Promise<void> {
  const own = await database.open();
  await own.copyTo(keepAt);
  await own.replaceFrom(path).finally(own.close);
}

export const devDatabase = fillableDatabase({ ...database, swapIn }, isDiskFull);
