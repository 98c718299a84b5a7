import { z } from "zod";

import { paragraphsSchema } from "../text/typedText";
import { type RecognizedLine, recognizedLineSchema } from "./recognizedLine";

const READ_TEXT_MAX = 1_000_000;
const readTextSchema = paragraphsSchema(READ_TEXT_MAX, "task.textTooLong");

export const ocrLinesSchema = z.array(recognizedLineSchema);

export const attachmentDraftSchema = z.object({
  kind: z.enum(["photo", "proofPhoto", "voiceMemo"]),
  /** Relative to the app's folder, which iOS moves on update. */
  filePath: z.string(),
  thumbnailPath: z.string().nullish(),
  width: z.int().nullish(),
  height: z.int().nullish(),
  markupJson: z.string().nullish(),
  /** The flattened copy with the marks drawn in. */
  markedPath: z.string().nullish(),
  markedThumbnailPath: z.string().nullish(),
  /** For a page that was drawn from a file, such as a PDF: that file, and the name that it came with. */
  originalPath: z.string().nullish(),
  originalName: z.string().nullish(),
  ocrText: readTextSchema.nullish(),
  /** For a task from a split: its own lines. `ocrText` then has the lines that went to no task. */
  partText: readTextSchema.nullish(),
  /** A long letter has thousands. Their column checks them as they are stored, and once is enough. */
  ocrLines: z.custom<RecognizedLine[]>(Array.isArray).nullish(),
  transcript: readTextSchema.nullish(),
  durationSec: z.int().nullish(),
  /** Given by Undo, so that a memo comes back in its old position. */
  createdAt: z.int().optional(),
});
export type AttachmentDraft = z.infer<typeof attachmentDraftSchema>;
export type AttachmentKind = AttachmentDraft["kind"];
