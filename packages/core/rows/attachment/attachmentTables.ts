import { type AttachmentKind, ocrLinesSchema } from "@packages/domain/attachment/attachmentSchema";
import { index, integer, sqliteTable, text } from "drizzle-orm/sqlite-core";

import { jsonColumn } from "../../store/jsonColumn";
import { tasks } from "../task/taskTables";

/**
 * What was read, heard and drawn in a file. Like the file, a row never changes and can belong to
 * several attachments. An edit points its attachment at another row.
 */
export const attachmentTexts = sqliteTable(
  "attachment_texts",
  {
    id: text("id").primaryKey(),
    filePath: text("file_path").notNull(),
    transcript: text("transcript"),
    ocrText: text("ocr_text"),
    ocrLines: jsonColumn("ocr_lines", () => ocrLinesSchema),
    /** Read it with `marksFromJson`. */
    markupJson: text("markup_json"),
  },
  (texts) => [index("attachment_texts_by_file").on(texts.filePath)],
);

export type AttachmentTexts = Omit<typeof attachmentTexts.$inferSelect, "id" | "filePath">;

export const attachments = sqliteTable(
  "attachments",
  {
    id: text("id").primaryKey(),
    taskId: text("task_id")
      .notNull()
      .references(() => tasks.id, { onDelete: "cascade" }),
    kind: text("kind").$type<AttachmentKind>().notNull(),
    filePath: text("file_path").notNull(),
    thumbnailPath: text("thumbnail_path"),
    markedPath: text("marked_path"),
    markedThumbnailPath: text("marked_thumbnail_path"),
    originalPath: text("original_path"),
    originalName: text("original_name"),
    /** Orders a task's pages. */
    position: integer("position").notNull().default(0),
    width: integer("width"),
    height: integer("height"),
    durationSec: integer("duration_sec"),
    createdAt: integer("created_at").notNull(),
    /** Null while there are none. */
    textsId: text("texts_id").references(() => attachmentTexts.id),
    partText: text("part_text"),
  },
  (attachment) => [
    index("attachments_by_task").on(attachment.taskId, attachment.kind),
    index("attachments_by_texts").on(attachment.textsId, attachment.taskId),
  ],
);

export type Attachment = typeof attachments.$inferSelect & AttachmentTexts;
