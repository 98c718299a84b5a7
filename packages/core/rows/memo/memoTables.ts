import type { TranscriberRefusal } from "@packages/platform/transcriber";
import { integer, sqliteTable, text } from "drizzle-orm/sqlite-core";

/** Sound that is on no task yet: still being recorded, or waiting in Review Capture. */
export const recordings = sqliteTable("recordings", {
  filePath: text("file_path").primaryKey(),
  // Where it was meant to go. Either may be gone by the time that it is recovered.
  taskId: text("task_id"),
  listId: text("list_id"),
});

export type TranscriptionStatus = "owed" | "done" | "silent" | TranscriberRefusal;

/** A transcript on its way to the memos that have this file. */
export const transcriptions = sqliteTable("transcriptions", {
  filePath: text("file_path").primaryKey(),
  status: text("status").$type<TranscriptionStatus>().notNull(),
  attempts: integer("attempts").notNull(),
  text: text("text"),
});

export type Transcription = typeof transcriptions.$inferSelect;
