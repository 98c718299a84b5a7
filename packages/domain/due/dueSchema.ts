import { z } from "zod";

import { dueFromText, dueToText } from "./due";

export const wallDateSchema = z.iso.date("task.invalidDate");
export const wallTimeSchema = z.iso.time({ precision: -1, error: "task.invalidDate" });
export const dueSchema = z.object({ date: wallDateSchema, time: wallTimeSchema.nullable() });

/** A due date as `dueToText` writes it, with or without a time. */
export const dueTextSchema = z.string().refine((text) => {
  const due = dueFromText(text);
  return dueSchema.safeParse(due).success && dueToText(due) === text;
});
