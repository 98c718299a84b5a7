import type { SharedList } from "@packages/domain/share/sharedList";
import { isNotNull } from "drizzle-orm";
import { index, json, pgTable, text, timestamp, uuid } from "drizzle-orm/pg-core";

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
  },
  (row) => [index("shared_lists_by_touch").on(row.touchedAt).where(isNotNull(row.list))],
);
