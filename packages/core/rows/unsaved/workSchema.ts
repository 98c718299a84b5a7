import { markSchema } from "@packages/domain/markup/markupSchema";
import { blockSchema } from "@packages/domain/split/blockSchema";
import { z } from "zod";

/** What each editor and quick-add field needs to carry on where it was. */
const workSchema = z.object({
  markup: z.array(markSchema),
  split: z.object({ blocks: z.array(blockSchema), listId: z.string().optional() }),
  todayField: z.string(),
  calendarField: z.string(),
  listField: z.string(),
  templateField: z.string(),
  stepField: z.string(),
});
export type Work = z.infer<typeof workSchema>;
export type WorkKind = keyof Work;

export const WORK_SCHEMAS: { [Kind in WorkKind]: z.ZodType<Work[Kind]> } = workSchema.shape;
