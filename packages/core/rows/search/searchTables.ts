import { sqliteTable, text } from "drizzle-orm/sqlite-core";

import { tasks } from "../task/taskTables";

/** Folded copies of every searchable text. One row holds all of a task's, so one pass tests every word. */
export const searchEntries = sqliteTable("search_entries", {
  taskId: text("task_id")
    .primaryKey()
    .references(() => tasks.id, { onDelete: "cascade" }),
  /** The title and the notes. */
  own: text("own").notNull().default(""),
  /** What was read in its photos and heard in its memos. */
  attached: text("attached").notNull().default(""),
});
