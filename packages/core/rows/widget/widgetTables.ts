import { index, integer, sqliteTable, text } from "drizzle-orm/sqlite-core";

/** The inbox's actions that have been applied, so that none is applied again. */
export const settledActions = sqliteTable(
  "settled_actions",
  { id: text("id").primaryKey(), seenAt: integer("seen_at").notNull() },
  (action) => [index("settled_actions_by_time").on(action.seenAt)],
);
