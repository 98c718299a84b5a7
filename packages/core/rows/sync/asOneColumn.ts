import { type Column, sql } from "drizzle-orm";

/** Selects many columns as one. Over a thousand rows, handing each cell to JavaScript is the cost. */
export function asOneColumn<Row>(columns: Record<keyof Row, Column>) {
  const fields = Object.entries<Column>(columns);
  return sql`json_array(${sql.join(Object.values<Column>(columns), sql`, `)})`.mapWith((text) => {
    const cells: unknown[] = JSON.parse(text);
    const row: Record<string, unknown> = {};
    fields.forEach(([field, column], index) => {
      row[field] = cells[index] === null ? null : column.mapFromDriverValue(cells[index]);
    });
    return row as Row;
  });
}
