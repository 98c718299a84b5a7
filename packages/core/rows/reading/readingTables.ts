import { index, integer, sqliteTable, text } from "drizzle-orm/sqlite-core";

import { dueColumn, tasks } from "../task/taskTables";

const taskId = () =>
  text("task_id")
    .primaryKey()
    .references(() => tasks.id, { onDelete: "cascade" });

/** Photos that are still to be read, for whichever drafts and tasks have them by then. */
export const owedReadings = sqliteTable("owed_readings", {
  filePath: text("file_path").primaryKey(),
  attempts: integer("attempts").notNull().default(0),
});

/** A date on pages that were read after their task was saved. */
export const dateOffers = sqliteTable("date_offers", {
  taskId: taskId(),
  /** Pages that were added before this have had their turn. */
  since: integer("since").notNull(),
  /** Null until the pages are read. */
  due: dueColumn("due"),
});

/** Who sent the letter that a task was made from, folded as for Search. */
export const senders = sqliteTable(
  "senders",
  { taskId: taskId(), name: text("name").notNull() },
  (sender) => [index("senders_by_name").on(sender.name)],
);
