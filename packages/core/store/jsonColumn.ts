import type { Column } from "drizzle-orm";
import { customType } from "drizzle-orm/sqlite-core";
import type { ZodType } from "zod";

/**
 * JSON that passes its schema on the way in and on the way out. The schema is fetched for the first
 * value, so that a launch doesn't wait for zod to load. `shorten` leaves out what the schema restores.
 */
export function jsonColumn<Value>(
  name: string,
  schema: () => ZodType<Value>,
  shorten: (value: Value) => unknown = (value) => value,
) {
  function parse(json: unknown): Value {
    const result = schema().safeParse(json);
    // A bare zod error would be shown as a mistake of the user's.
    if (!result.success)
      throw new Error(`${name} does not fit its schema`, { cause: result.error });
    return result.data;
  }
  return customType<{ data: Value; driverData: string }>({
    dataType: () => "text",
    toDriver: (value) => JSON.stringify(shorten(parse(value))),
    fromDriver: (text) => parse(JSON.parse(text)),
  })(name);
}

/** True where reading runs code of ours on the stored text, as in a `jsonColumn`. */
export const isParsedColumn = (column: Column): boolean => column.dataType === "custom";
