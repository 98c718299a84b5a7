import { ocrLinesSchema } from "@packages/domain/attachment/attachmentSchema";
import { integer, sqliteTable, text } from "drizzle-orm/sqlite-core";

import { jsonColumn } from "../../store/jsonColumn";
import { keptDraftSchema } from "./keptDraftSchema";

/** New tasks that are neither saved nor discarded yet. A row outlives its screen when the app is ended. */
export const drafts = sqliteTable("drafts", {
  id: text("id").primaryKey(),
  title: text("title").notNull(),
  content: jsonColumn("content", () => keptDraftSchema).notNull(),
});

/** A page first waits as the image that it came as, is then stored as a photo, and is then read. */
export const draftPages = sqliteTable("draft_pages", {
  id: text("id").primaryKey(),
  draftId: text("draft_id")
    .notNull()
    .references(() => drafts.id, { onDelete: "cascade" }),
  position: integer("position").notNull().default(0),
  filePath: text("file_path").notNull(),
  thumbnailPath: text("thumbnail_path"),
  width: integer("width"),
  height: integer("height"),
  originalPath: text("original_path"),
  originalName: text("original_name"),
  ocrLines: jsonColumn("ocr_lines", () => ocrLinesSchema),
});
