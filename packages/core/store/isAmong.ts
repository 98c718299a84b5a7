import { type SQL, type SQLWrapper, sql } from "drizzle-orm";

/**
 * `inArray` for ids, which can come by the hundred. As one parameter they cost Drizzle nothing to
 * build, and the statement stays the same, so a phone prepares it once.
 */
export const isAmong = (column: SQLWrapper, ids: (string | number)[]): SQL =>
  sql`${column} in (select value from json_each(${JSON.stringify(ids)}))`;
