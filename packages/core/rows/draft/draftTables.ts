import type { AttachmentDraft } from "@packages/domain/attachment/attachmentSchema";
import type { StoredPhoto } from "@packages/domain/attachment/storedPhoto";
import type { TaskDraft } from "@packages/domain/task/taskSchema";
import type { Moment } from "@packages/domain/time/timeZone";
import { sqliteTable, text } from "drizzle-orm/sqlite-core";

/** All it takes to open Review Capture again as it was. */
export type KeptDraft = {
  id: string;
  /** When it was begun, which is what "tomorrow" in its text counts from. */
  now: Moment;
  photo?: StoredPhoto;
  memo?: AttachmentDraft;
  /** Text to suggest from, such as something shared or a memo's transcript. */
  text?: string;
  notes?: string;
  listId?: string;
  chosen: Partial<TaskDraft>;
  editedText?: string;
};

/** New tasks that are neither saved nor discarded yet. A row outlives its screen when the app is ended. */
export const drafts = sqliteTable("drafts", {
  id: text("id").primaryKey(),
  title: text("title").notNull(),
  content: text("content", { mode: "json" }).$type<KeptDraft>().notNull(),
});
