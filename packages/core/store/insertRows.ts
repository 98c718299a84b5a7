import { mapInTurns } from "@packages/domain/time/giveWay";
import { getTableColumns, sql } from "drizzle-orm";
import type { SQLiteColumn, SQLiteTable, SQLiteUpdateSetSource } from "drizzle-orm/sqlite-core";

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
  onConflict?: { target: SQLiteColumn[]; set: SQLiteUpdateSetSource<Table> },
): Promise<void> {
  const columns = Object.entries(getTableColumns(table)).map(([key, column]) => ({ key, column }));
  const fields = sql.raw(columns.map((_, index) => `json_extract(value, '$[${index}]')`).join());
  for (const batch of batches<Record<string, unknown>>(rows)) {
    const values = await mapInTurns(batch, (row) =>
      columns.map(({ key, column }) => {
        const value = row[key] === undefined ? (column.default ?? null) : row[key];
        return value === null ? null : column.mapToDriverValue(wellFormed(value));
      }),
    );
    // Without a `where`, SQLite would take `on conflict` for part of a join.
    const source = sql`select ${fields} from json_each(${JSON.stringify(values)}) where true`;
    const insert = db.insert(table).select(source);
    await (onConflict ? insert.onConflictDoUpdate(onConflict) : insert);
  }
}
