import { sqliteTable, text } from "drizzle-orm/sqlite-core";

import { attachmentTexts } from "../attachment/attachmentTables";
import { tasks } from "../task/taskTables";

// Every searchable text, as `searchText` gives it. Rows that a migration deletes are made anew.

export const searchEntries = sqliteTable("search_entries", {
  taskId: text("task_id")
    .primaryKey()
    .references(() => tasks.id, { onDelete: "cascade" }),
  /** What no other task shares, a line for each: notes, title, steps, and its part of a split photo. */
  own: text("own").notNull().default(""),
});

/** What was read in a photo or heard in a memo, once for all the tasks that have it. */
export const searchTexts = sqliteTable("search_texts", {
  textsId: text("texts_id")
    .primaryKey()
    .references(() => attachmentTexts.id, { onDelete: "cascade" }),
  folded: text("folded").notNull(),
});
