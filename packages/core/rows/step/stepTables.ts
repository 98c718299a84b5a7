import { index, integer, sqliteTable, text } from "drizzle-orm/sqlite-core";

import { tasks } from "../task/taskTables";

export const steps = sqliteTable(
  "steps",
  {
    id: text("id").primaryKey(),
    taskId: text("task_id")
      .notNull()
      .references(() => tasks.id, { onDelete: "cascade" }),
    title: text("title").notNull(),
    isDone: integer("is_done", { mode: "boolean" }).notNull(),
    sortIndex: integer("sort_index").notNull(),
  },
  (step) => [index("steps_by_task").on(step.taskId, step.isDone)],
);

export type Step = typeof steps.$inferSelect;
