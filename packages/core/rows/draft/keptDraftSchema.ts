import { attachmentDraftSchema } from "@packages/domain/attachment/attachmentSchema";
import { paymentChoicesSchema } from "@packages/domain/draft/draftPayment";
import { taskContentSchema } from "@packages/domain/task/taskSchema";
import { z } from "zod";

/** With its pages, all it takes to open Review Capture again as it was. */
export const keptDraftSchema = z.object({
  id: z.string(),
  /** When it was begun, which is what "tomorrow" in its text counts from. */
  now: z.object({ instant: z.number(), zone: z.string(), date: z.string(), time: z.string() }),
  memo: attachmentDraftSchema.optional(),
  /** Text to suggest from, such as something shared or a memo's transcript. */
  text: z.string().optional(),
  listId: z.string().optional(),
  /** The day that was chosen in Calendar. */
  day: z.string().optional(),
  /** What is still being typed may be empty or too long. */
  chosen: taskContentSchema.extend({ title: z.string(), notes: z.string() }).partial(),
  paymentChoices: paymentChoicesSchema.optional(),
  editedText: z.string().optional(),
  /** Corrections of recognised text, by the page's id. */
  editedPages: z.record(z.string(), z.string()).optional(),
});
export type KeptDraft = z.infer<typeof keptDraftSchema>;
