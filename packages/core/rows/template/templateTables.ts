import { templateItemsSchema } from "@packages/domain/template/templateSchema";
import { index, integer, sqliteTable, text } from "drizzle-orm/sqlite-core";

import { jsonColumn } from "../../store/jsonColumn";

export const templates = sqliteTable(
  "templates",
  {
    id: text("id").primaryKey(),
    name: text("name").notNull(),
    createdAt: integer("created_at").notNull(),
    items: jsonColumn("items", () => templateItemsSchema).notNull(),
  },
  (template) => [index("templates_by_time").on(template.createdAt)],
);

export type Template = typeof templates.$inferSelect;
