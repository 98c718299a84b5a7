import { getTableColumns, sql } from "drizzle-orm";
import type { SQLiteTable } from "drizzle-orm/sqlite-core";

import { batches } from "./batches";
import type { Db } from "./store";

// In JSON, half of an emoji would reach SQLite as it is, and be stored as invalid UTF-8.
const SURROGATE = /[\ud800-\udfff]/;
const wellFormed = (value: unknown) =>
  typeof value === "string" && SURROGATE.test(value) ? value.replace(/\p{Cs}/gu, "\ufffd") : value;

/**
 * For rows that can come by the thousand. Each batch is sent as one JSON text, since Drizzle takes
 * longer to build a statement with a parameter for each value than SQLite takes to run it.
 */
export async function insertRows<Table extends SQLiteTable>(
  db: Db,
  table: Table,
  rows: Table["$inferInsert"][],
): Promise<void> {
  const columns = Object.entries(getTableColumns(table));
  const fields = sql.raw(columns.map((_, index) => `json_extract(value, '$[${index}]')`).join());
  for (const batch of batches<Record<string, unknown>>(rows)) {
    const values = batch.map((row) =>
      columns.map(([key, column]) => {
        const value = row[key] === undefined ? (column.default ?? null) : row[key];
        return value === null ? null : wellFormed(column.mapToDriverValue(value));
      }),
    );
    await db.insert(table).select(sql`select ${fields} from json_each(${JSON.stringify(values)})`);
  }
}
