import type { Occurrence } from "@packages/domain/repeat/occurrences";
import { index, integer, sqliteTable, text } from "drizzle-orm/sqlite-core";

import { dueColumn, tasks } from "../task/taskTables";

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

export const snoozes = sqliteTable("snoozes", {
  taskId: text("task_id")
    .primaryKey()
    .references(() => tasks.id, { onDelete: "cascade" }),
  occurrence: text("occurrence").$type<Occurrence>(),
  until: integer("until").notNull(),
  /** The snooze holds only while this is the task's due date: a postponement ends it, and its Undo brings it back. */
  taskDue: dueColumn("task_due"),
});
