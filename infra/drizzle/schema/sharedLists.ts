import type { SharedList } from "@packages/domain/share/sharedList";
import { isNotNull, sql } from "drizzle-orm";
import { index, integer, json, pgTable, text, timestamp, uuid } from "drizzle-orm/pg-core";

/** About what a row takes without its list, indexes included. */
export const ROW_BYTES = 250;

/** One row is one whole list, so that every change to it is a single statement. */
export const sharedLists = pgTable(
  "shared_lists",
  {
    shareId: text("share_id").primaryKey(),
    secretHash: text("secret_hash").notNull(),
    /** Null in a tombstone. */
    list: json("list").$type<SharedList>(),
    /** New with every write. It is random, so that a restored database can't repeat one. */
    revision: uuid("revision").notNull(),
    touchedAt: timestamp("touched_at", { withTimezone: true }).notNull(),
    /** The number of the service day on which it was last touched. */
    touchedDay: integer("touched_day").notNull().default(0),
    bytes: integer("bytes").generatedAlwaysAs(
      sql.raw(`${ROW_BYTES} + coalesce(octet_length(list::text), 0)`),
    ),
  },
  (row) => [
    index("shared_lists_by_touched_day").on(row.touchedDay).where(isNotNull(row.list)),
    // Lets the sum of all sizes be read without reading the lists.
    index("shared_lists_by_bytes").on(row.bytes),
  ],
);
