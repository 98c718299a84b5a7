import { index, sqliteTable, text } from "drizzle-orm/sqlite-core";

import { attachments } from "../attachment/attachmentTables";
import { tasks } from "../task/taskTables";

/** Folded copies of every searchable text: one row for a task, and one for each of its attachments. */
export const searchEntries = sqliteTable(
  "search_entries",
  {
    id: text("id").primaryKey(),
    taskId: text("task_id")
      .notNull()
      .references(() => tasks.id, { onDelete: "cascade" }),
    attachmentId: text("attachment_id").references(() => attachments.id, { onDelete: "cascade" }),
    folded: text("folded").notNull(),
  },
  (entry) => [
    index("search_entries_by_task").on(entry.taskId),
    index("search_entries_by_attachment").on(entry.attachmentId),
  ],
);
