import { type Due, dueFromText, dueToText } from "@packages/domain/due/due";
import { repeatRuleSchema, repeatSlotSchema } from "@packages/domain/repeat/repeatRule";
import { type ChangeSource, taskChangeSchema } from "@packages/domain/task/taskHistory";
import type { TaskStatus } from "@packages/domain/task/taskSchema";
import { sql } from "drizzle-orm";
import {
  customType,
  index,
  integer,
  sqliteTable,
  text,
  uniqueIndex,
} from "drizzle-orm/sqlite-core";

import { jsonColumn } from "../../store/jsonColumn";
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
    repeatRule: jsonColumn("repeat_rule", () => repeatRuleSchema),
    repeatSlot: jsonColumn("repeat_slot", () => repeatSlotSchema),
    /** Shared by all instances of a repeat. Any other task is a series of one. */
    seriesId: text("series_id").notNull(),
    /** Rises in the order in which the series' instances were made. */
    seriesPosition: integer("series_position").notNull(),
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
    uniqueIndex("tasks_by_series").on(task.seriesId, task.seriesPosition),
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
    change: jsonColumn("change", () => taskChangeSchema).notNull(),
    source: text("source").$type<ChangeSource>().notNull(),
    at: integer("at").notNull(),
  },
  (event) => [index("task_events_by_task").on(event.taskId)],
);
