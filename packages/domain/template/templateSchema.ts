import { z } from "zod";

import type { Due } from "../due/due";
import { wallTimeSchema } from "../due/dueSchema";
import { INBOX_ID } from "../list/builtIns";
import { firstDue } from "../repeat/seriesDates";
import { taskContentSchema, titleSchema } from "../task/taskSchema";
import { lineSchema } from "../text/typedText";
import { type WallDate, addDays } from "../time/wallTime";

export const TEMPLATE_ITEMS_MAX = 500;
export const OFFSET_DAYS_MAX = 9999;
const NAME_MAX = 60;

export const templateNameSchema = lineSchema(NAME_MAX, {
  empty: "template.nameEmpty",
  tooLong: "template.nameTooLong",
});

/** An item holds all that a task does, but for its files, and has its date in another form. */
const keptContentSchema = taskContentSchema
  .omit({ due: true, eventMinutes: true, attachments: true })
  .partial();

export const templateItemSchema = keptContentSchema.extend({
  id: z.uuid(),
  title: titleSchema,
  listId: z.uuid().default(INBOX_ID),
  /** Days after the template is used. Null makes a task with no date. */
  offsetDays: z
    .int("template.badOffset")
    .min(0, "template.badOffset")
    .max(OFFSET_DAYS_MAX, "template.badOffset")
    .nullable()
    .default(0),
  time: wallTimeSchema.nullable().default(null),
});
export type TemplateItem = z.infer<typeof templateItemSchema>;
export type TemplateItemDraft = z.input<typeof templateItemSchema>;

function rankOf({ offsetDays, time }: TemplateItem): number {
  if (offsetDays === null) return Number.MAX_SAFE_INTEGER;
  return offsetDays * 10_000 + (time ? Number(time.replace(":", "")) + 1 : 0);
}

/** In the order in which they fall due. */
export const templateItemsSchema = z
  .array(templateItemSchema)
  .max(TEMPLATE_ITEMS_MAX, "template.tooManyItems")
  .transform((items) => items.sort((a, b) => rankOf(a) - rankOf(b)));

export function dueOfItem(
  { offsetDays, time, repeatRule }: TemplateItem,
  start: WallDate,
): Due | null {
  // A repeat needs a date.
  if (offsetDays === null && !repeatRule) return null;
  const due = { date: addDays(start, offsetDays ?? 0), time };
  return repeatRule ? firstDue(repeatRule, due) : due;
}
