import type { TaskOrder } from "@packages/domain/list/listSchema";
import { integer, sqliteTable, text } from "drizzle-orm/sqlite-core";

export const lists = sqliteTable("lists", {
  id: text("id").primaryKey(),
  name: text("name").notNull(),
  colorHex: text("color_hex").notNull(),
  sortIndex: integer("sort_index").notNull(),
  isInbox: integer("is_inbox", { mode: "boolean" }).notNull().default(false),
  taskOrder: text("task_order").$type<TaskOrder>().notNull().default("manual"),
  createdAt: integer("created_at").notNull(),
});

export type List = typeof lists.$inferSelect;
