import type { SqlConnection } from "@packages/platform/database";
import type { SQLiteDatabase, SQLiteStatement } from "expo-sqlite";

const MOST_KEPT = 100;
// A longer statement is a batch of rows, and seldom comes again at the same size.
const LONGEST_KEPT = 3000;

// Finalizing a failed statement fails too, in words that can hide the cause.
const discard = (statement?: SQLiteStatement) => statement?.finalizeAsync().catch(() => {});

/**
 * Preparing and finalizing are a round trip each, so the statements that were used last are kept.
 * Closing the database finalizes them.
 */
export function reusingStatements(sqlite: SQLiteDatabase): SqlConnection["query"] {
  const idle = new Map<string, SQLiteStatement>();

  // A statement has one cursor, so nobody else may find it while it runs.
  function take(sql: string) {
    const statement = idle.get(sql);
    idle.delete(sql);
    return statement;
  }

  async function putBack(sql: string, statement: SQLiteStatement): Promise<void> {
    if (idle.has(sql) || sql.length > LONGEST_KEPT) return discard(statement);
    idle.set(sql, statement);
    const [oldest = sql] = idle.keys();
    if (idle.size > MOST_KEPT) await discard(take(oldest));
  }

  return async (sql, params = []) => {
    const statement = take(sql) ?? (await sqlite.prepareAsync(sql));
    try {
      // Rows as objects would lose one of two joined columns with the same name.
      const result = await statement.executeForRawResultAsync<Record<string, unknown>>(params);
      const rows = await result.getAllAsync();
      await putBack(sql, statement);
      return rows;
    } catch (error) {
      await discard(statement);
      throw error;
    }
  };
}
