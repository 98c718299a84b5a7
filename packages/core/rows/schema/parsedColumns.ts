import { mapInTurns } from "@packages/domain/time/giveWay";
import { and, getTableColumns, gt, isNotNull, sql } from "drizzle-orm";
import type { SQLiteColumn } from "drizzle-orm/sqlite-core";

import { isParsedColumn } from "../../store/jsonColumn";
import type { Db } from "../../store/store";
import { ALL_TABLES } from "./allTables";

const PAGE_SIZE = 200;

export const PARSED_COLUMNS: SQLiteColumn[] = Object.values(ALL_TABLES)
  .flatMap((table) => Object.values(getTableColumns(table)))
  .filter(isParsedColumn);

/** Reads a column a page at a time, and so rejects if any value doesn't fit its schema. */
export async function parseEveryValue(db: Db, column: SQLiteColumn): Promise<void> {
  const rowid = sql<number>`rowid`;
  let last: number | undefined;
  do {
    const page = await db
      .select({ rowid, value: column })
      .from(column.table)
      .where(and(isNotNull(column), last === undefined ? undefined : gt(rowid, last)))
      .orderBy(rowid)
      .limit(PAGE_SIZE)
      .values();
    await mapInTurns(page, ([, value]) => column.mapFromDriverValue(value));
    last = page[PAGE_SIZE - 1]?.[0];
  } while (Number.isSafeInteger(last));
}
