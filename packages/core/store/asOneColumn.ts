import { memoize } from "@packages/domain/lib/memoize";
import { mapInTurns } from "@packages/domain/time/giveWay";
import { Column, type SQL, is, sql } from "drizzle-orm";

const REMEMBERED_MAX = 10_000;

/**
 * For rows that can come by the thousand. Drizzle would convert all their cells in one go, which
 * holds the thread. So SQLite packs each row into one `column`, and they are unpacked in turns.
 * Background work reads nearly the same rows each time, so the same text gives the same object.
 */
export function asOneColumn<Row>(fields: Record<keyof Row, Column | SQL>) {
  const decoders = Object.entries<Column | SQL>(fields).map(([name, field]) => ({
    name,
    column: is(field, Column) ? field : null,
  }));
  const unpack = memoize((text): Readonly<Row> => {
    const cells: unknown[] = JSON.parse(text);
    const row: Record<string, unknown> = {};
    decoders.forEach(({ name, column }, index) => {
      const cell = cells[index];
      row[name] = column && cell !== null ? column.mapFromDriverValue(cell) : cell;
    });
    return row as Row;
  }, REMEMBERED_MAX);

  return {
    column: sql<string>`json_array(${sql.join(Object.values<Column | SQL>(fields), sql`, `)})`,
    unpack,
    /** Runs a query that selects only `column`. */
    read: async (query: { values(): Promise<unknown[][]> }) =>
      mapInTurns(await query.values(), (cells) => unpack(String(cells[0]))),
  };
}
