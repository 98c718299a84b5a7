import { attachmentDraftSchema } from "@packages/domain/attachment/attachmentSchema";
import { storedPhotoSchema } from "@packages/domain/attachment/storedPhoto";
import { taskContentSchema } from "@packages/domain/task/taskSchema";
import { z } from "zod";

/** All it takes to open Review Capture again as it was. */
export const keptDraftSchema = z.object({
  id: z.string(),
  /** When it was begun, which is what "tomorrow" in its text counts from. */
  now: z.object({ instant: z.number(), zone: z.string(), date: z.string(), time: z.string() }),
  photo: storedPhotoSchema.optional(),
  memo: attachmentDraftSchema.optional(),
  /** Text to suggest from, such as something shared or a memo's transcript. */
  text: z.string().optional(),
  notes: z.string().optional(),
  listId: z.string().optional(),
  /** What is still being typed may be empty or too long. */
  chosen: taskContentSchema.extend({ title: z.string(), notes: z.string() }).partial(),
  editedText: z.string().optional(),
});
export type KeptDraft = z.infer<typeof keptDraftSchema>;
