import { z } from "zod";

import { attachmentDraftSchema } from "../attachment/attachmentSchema";
import type { RecognizedLine } from "../attachment/recognizedLine";
import { dueSchema } from "../due/dueSchema";
import { INBOX_ID } from "../list/builtIns";
import { paymentSchema } from "../payment/paymentSchema";
import { placeSchema } from "../place/placeSchema";
import { DUE_KINDS, reminderSetSchema } from "../reminder/reminderSet";
import { repeatRuleSchema } from "../repeat/repeatRule";
import { stepsSchema } from "../step/stepSchema";
import { lineSchema, paragraphsSchema } from "../text/typedText";

export const TITLE_MAX = 200;
export const NOTES_MAX = 100_000;

export type TaskStatus = "open" | "done" | "deleted";

export const titleSchema = lineSchema(TITLE_MAX, {
  empty: "task.titleEmpty",
  tooLong: "task.titleTooLong",
});
export const notesSchema = paragraphsSchema(NOTES_MAX, "task.notesTooLong");

/**
 * All that a task holds, as opposed to what has happened to it. A new key fails the type check
 * wherever something must be decided for it: see docs/maintainers/storage.md.
 */
export const taskContentSchema = z.object({
  title: titleSchema,
  notes: notesSchema,
  listId: z.uuid(),
  due: dueSchema.nullable(),
  requireProof: z.boolean(),
  repeatRule: repeatRuleSchema.nullable(),
  /** For a task that comes from a calendar: how long its event lasts. */
  eventMinutes: z.int().nullable(),
  reminders: reminderSetSchema,
  attachments: z.array(attachmentDraftSchema),
  place: placeSchema.nullable(),
  steps: stepsSchema,
  payment: paymentSchema.nullable(),
});
export type TaskContent = Required<z.infer<typeof taskContentSchema>>;

const { shape } = taskContentSchema;

export const taskDraftSchema = taskContentSchema.extend({
  /** A draft that brings its id is saved once, however often it is sent. */
  id: z.uuid().toLowerCase().optional(),
  notes: shape.notes.default(""),
  listId: shape.listId.default(INBOX_ID),
  due: shape.due.default(null),
  requireProof: shape.requireProof.default(false),
  repeatRule: shape.repeatRule.default(null),
  eventMinutes: shape.eventMinutes.default(null),
  /** Left out, a task with a due date gets the default from Settings. */
  reminders: shape.reminders.optional(),
  /** For a document: which default that is. */
  dueKind: z.enum(DUE_KINDS).optional(),
  /** A long letter has thousands of lines, and their column checks them as they are stored. */
  attachments: z
    .array(attachmentDraftSchema.extend({ ocrLines: z.custom<RecognizedLine[]>().nullish() }))
    .default([]),
  place: shape.place.default(null),
  steps: shape.steps.default([]),
  payment: shape.payment.default(null),
});
export type TaskDraft = z.input<typeof taskDraftSchema>;

/** For making a task from something else: it names every key, if only as `undefined` for the default. */
export type FullDraft = { [Key in keyof TaskContent]: TaskDraft[Key] };

export const taskEditSchema = taskContentSchema
  .pick({
    title: true,
    notes: true,
    listId: true,
    due: true,
    requireProof: true,
    repeatRule: true,
    reminders: true,
  })
  .partial();
export type TaskEdit = z.input<typeof taskEditSchema>;
