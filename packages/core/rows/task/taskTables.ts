import { type Due, dueFromText, dueToText } from "@packages/domain/due/due";
import type { RepeatRule } from "@packages/domain/repeat/repeatRule";
import type { RepeatSlot } from "@packages/domain/repeat/seriesDates";
import type { ChangeSource, TaskChange } from "@packages/domain/task/taskHistory";
import type { TaskStatus } from "@packages/domain/task/taskSchema";
import { sql } from "drizzle-orm";
import { customType, index, integer, sqliteTable, text } from "drizzle-orm/sqlite-core";

import { lists } from "../list/listTables";

export const dueColumn = customType<{ data: Due; driverData: string }>({
  dataType: () => "text",
  toDriver: dueToText,
  fromDriver: dueFromText,
});

export const tasks = sqliteTable(
  "tasks",
  {
    id: text("id").primaryKey(),
    listId: text("list_id")
      .notNull()
      .references(() => lists.id),
    title: text("title").notNull(),
    due: dueColumn("due_at"),
    status: text("status").$type<TaskStatus>().notNull().default("open"),
    completedAt: integer("completed_at"),
    deletedAt: integer("deleted_at"),
    postponedCount: integer("postponed_count").notNull().default(0),
    requireProof: integer("require_proof", { mode: "boolean" }).notNull().default(false),
    repeatRule: text("repeat_rule", { mode: "json" }).$type<RepeatRule>(),
    repeatSlot: text("repeat_slot", { mode: "json" }).$type<RepeatSlot>(),
    /** The next instance, which completing this one made. */
    successorId: text("successor_id"),
    isUntouchedSuccessor: integer("is_untouched_successor", { mode: "boolean" })
      .notNull()
      .default(false),
    /** Set for a task that came from a calendar: how long its event lasts. */
    eventMinutes: integer("event_minutes"),
    sortIndex: integer("sort_index").notNull(),
    createdAt: integer("created_at").notNull(),
    updatedAt: integer("updated_at").notNull(),
    notes: text("notes").notNull().default(""),
  },
  (task) => [
    index("tasks_by_due").on(task.status, task.due, task.sortIndex, task.eventMinutes),
    index("tasks_by_list").on(task.listId, task.status, task.sortIndex, task.due),
    index("tasks_by_completion").on(task.status, task.completedAt),
    index("tasks_by_deletion").on(task.status, task.deletedAt),
    index("repeats_by_due").on(task.status, task.due).where(sql`repeat_rule is not null`),
  ],
);

export type Task = typeof tasks.$inferSelect;

export const taskEvents = sqliteTable(
  "task_events",
  {
    id: integer("id").primaryKey(),
    taskId: text("task_id")
      .notNull()
      .references(() => tasks.id, { onDelete: "cascade" }),
    change: text("change", { mode: "json" }).$type<TaskChange>().notNull(),
    source: text("source").$type<ChangeSource>().notNull(),
    at: integer("at").notNull(),
  },
  (event) => [index("task_events_by_task").on(event.taskId)],
);
