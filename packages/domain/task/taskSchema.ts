import { z } from "zod";

import { attachmentDraftSchema } from "../attachment/attachmentSchema";
import { dueSchema } from "../due/dueSchema";
import { INBOX_ID } from "../list/builtIns";
import { reminderSetSchema } from "../reminder/reminderSet";
import { repeatRuleSchema } from "../repeat/repeatRule";
import { lineSchema, paragraphsSchema } from "../text/typedText";

export const TITLE_MAX = 200;
export const NOTES_MAX = 100_000;

export type TaskStatus = "open" | "done" | "deleted";

export const titleSchema = lineSchema(TITLE_MAX, {
  empty: "task.titleEmpty",
  tooLong: "task.titleTooLong",
});
export const notesSchema = paragraphsSchema(NOTES_MAX, "task.notesTooLong");

export const taskDraftSchema = z.object({
  /** A draft that brings its id is saved once, however often it is sent. */
  id: z.uuid().toLowerCase().optional(),
  title: titleSchema,
  notes: notesSchema.default(""),
  listId: z.uuid().default(INBOX_ID),
  due: dueSchema.nullable().default(null),
  requireProof: z.boolean().default(false),
  /** Left out, a task with a due date gets the default from Settings. */
  reminders: reminderSetSchema.optional(),
  repeatRule: repeatRuleSchema.nullable().default(null),
  /** For a task that comes from a calendar: how long its event lasts. */
  eventMinutes: z.int().nullable().default(null),
  attachments: z.array(attachmentDraftSchema).default([]),
});
export type TaskDraft = z.input<typeof taskDraftSchema>;

export const taskEditSchema = z
  .object({
    title: titleSchema,
    notes: notesSchema,
    listId: z.uuid(),
    due: dueSchema.nullable(),
    requireProof: z.boolean(),
    reminders: reminderSetSchema,
    repeatRule: repeatRuleSchema.nullable(),
  })
  .partial();
export type TaskEdit = z.input<typeof taskEditSchema>;
