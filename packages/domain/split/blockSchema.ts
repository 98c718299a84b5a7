import { z } from "zod";

import { recognizedLineSchema } from "../attachment/recognizedLine";
import { dueSchema } from "../due/dueSchema";
import { repeatRuleSchema } from "../repeat/repeatRule";

const valuesSchema = z.object({
  title: z.string(),
  due: dueSchema.nullable(),
  repeatRule: repeatRuleSchema.nullish(),
});

export const blockSchema = z.object({
  id: z.int(),
  lines: z.array(recognizedLineSchema.partial({ box: true }).extend({ page: z.int().optional() })),
  isSelected: z.boolean(),
  /** A part of a letter that has no date. It is out of sight until it is asked for. */
  isFolded: z.boolean().optional(),
  /** The part of a letter with the date that the letter is about. */
  isMain: z.boolean().optional(),
  /** The date of its list, for when its own text has none. In a letter, the date that was read. */
  listDue: dueSchema.optional(),
  suggested: valuesSchema,
  /** The person's, which lie over what the block's text suggests. */
  edits: valuesSchema.partial(),
});
