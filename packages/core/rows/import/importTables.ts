import { sqliteTable, text } from "drizzle-orm/sqlite-core";

import { tasks } from "../task/taskTables";

/** What a task was in the file that it came from, so that it is known there whatever becomes of it. */
export const importOrigins = sqliteTable("import_origins", {
  taskId: text("task_id")
    .primaryKey()
    .references(() => tasks.id, { onDelete: "cascade" }),
  /** Its title and its date, as written. */
  origin: text("origin").notNull(),
  list: text("list").notNull(),
});
