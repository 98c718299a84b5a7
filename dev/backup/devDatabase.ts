import { type OpenSqlite, createDatabase } from "@apps/mobile/src/device/database";
import { deserializeDatabaseAsync } from "expo-sqlite";

import { devPhone } from "../phone/devPhone";

/** A browser's SQLite can't see the app's folder, so a file is worked on in memory and written back. */
async function openInMemory(path: string): Promise<OpenSqlite> {
  const reader = await devPhone.files.openReader(path);
  const bytes = (await reader?.read(0, reader.size)) ?? new Uint8Array();
  const sqlite = await deserializeDatabaseAsync(bytes);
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

export const devDatabase = createDatabase(openInMemory);
