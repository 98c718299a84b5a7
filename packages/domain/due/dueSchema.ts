import { z } from "zod";

export const wallDateSchema = z.iso.date("task.invalidDate");
export const wallTimeSchema = z.iso.time({ precision: -1, error: "task.invalidDate" });
export const dueSchema = z.object({ date: wallDateSchema, time: wallTimeSchema.nullable() });
