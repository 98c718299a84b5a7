import { index, integer, sqliteTable, text } from "drizzle-orm/sqlite-core";

import { tasks } from "../task/taskTables";

export const reminders = sqliteTable(
  "reminders",
  {
    id: text("id").primaryKey(),
    taskId: text("task_id")
      .notNull()
      .references(() => tasks.id, { onDelete: "cascade" }),
    offsetMinutes: integer("offset_minutes").notNull(),
    nagEveryMinutes: integer("nag_every_minutes"),
  },
  (reminder) => [index("reminders_by_task").on(reminder.taskId)],
);
