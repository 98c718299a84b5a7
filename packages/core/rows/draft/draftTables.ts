import { sqliteTable, text } from "drizzle-orm/sqlite-core";

import { jsonColumn } from "../../store/jsonColumn";
import { keptDraftSchema } from "./keptDraftSchema";

/** New tasks that are neither saved nor discarded yet. A row outlives its screen when the app is ended. */
export const drafts = sqliteTable("drafts", {
  id: text("id").primaryKey(),
  title: text("title").notNull(),
  content: jsonColumn("content", () => keptDraftSchema).notNull(),
});
