import type { Database, SqlConnection } from "@packages/platform/database";
import { type SQLiteDatabase, openDatabaseAsync } from "expo-sqlite";

const connectionTo = (sqlite: SQLiteDatabase): SqlConnection => ({
  async query(sql, params = []) {
    const statement = await sqlite.prepareAsync(sql);
    try {
      // Rows as objects would lose one of two joined columns with the same name.
      const result = await statement.executeForRawResultAsync<Record<string, unknown>>(params);
      return await result.getAllAsync();
    } finally {
      await statement.finalizeAsync();
    }
  },
  close: () => sqlite.closeAsync(),
});

export const createDatabase = (): Database => ({
  open: async () => connectionTo(await openDatabaseAsync("shuttertick.db")),
});
