import { type Column, sql } from "drizzle-orm";

const REMEMBERED_MAX = 5000;

/**
 * Selects many columns as one. Over a thousand rows, handing each cell to JavaScript and checking its
 * JSON is the cost. Each sync reads nearly the same rows, so the same text gives the same object.
 */
export function asOneColumn<Row>(columns: Record<keyof Row, Column>) {
  const fields = Object.entries<Column>(columns);
  const remembered = new Map<string, Readonly<Row>>();

  function parse(text: string): Readonly<Row> {
    const cells: unknown[] = JSON.parse(text);
    const row: Record<string, unknown> = {};
    fields.forEach(([field, column], index) => {
      row[field] = cells[index] === null ? null : column.mapFromDriverValue(cells[index]);
    });
    if (remembered.size === REMEMBERED_MAX) remembered.clear();
    remembered.set(text, row as Row);
    return row as Row;
  }
  return sql`json_array(${sql.join(Object.values<Column>(columns), sql`, `)})`.mapWith(
    (text) => remembered.get(text) ?? parse(text),
  );
}
