import type { AttachmentKind } from "@packages/domain/attachment/attachmentSchema";
import type { RecognizedLine } from "@packages/domain/attachment/recognizedLine";
import { index, integer, sqliteTable, text } from "drizzle-orm/sqlite-core";

import { tasks } from "../task/taskTables";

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
    width: integer("width"),
    height: integer("height"),
    durationSec: integer("duration_sec"),
    createdAt: integer("created_at").notNull(),
    // The long columns come last, so that reading a thumbnail's path never walks through them.
    transcript: text("transcript"),
    ocrText: text("ocr_text"),
    ocrLines: text("ocr_lines", { mode: "json" }).$type<RecognizedLine[]>(),
    markupJson: text("markup_json"),
  },
  (attachment) => [index("attachments_by_task").on(attachment.taskId, attachment.kind)],
);

export type Attachment = typeof attachments.$inferSelect;
