import { v4 as newId } from "uuid";

const SHARED_DIGITS = 4;

/**
 * Makes ids for rows that are inserted together. They start alike, so each index takes them on a
 * page or two, where wholly random ids would have SQLite rewrite a page for every row.
 */
export function neighbouringIds(): () => string {
  const start = newId().slice(0, SHARED_DIGITS);
  return () => start + newId().slice(SHARED_DIGITS);
}
