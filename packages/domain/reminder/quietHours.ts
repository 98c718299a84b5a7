import { z } from "zod";

import { wallTimeSchema } from "../due/dueSchema";
import { instantOf, momentAt } from "../time/timeZone";
import { type Instant, addDays } from "../time/wallTime";

export const quietHoursSchema = z
  .object({ from: wallTimeSchema, to: wallTimeSchema })
  .refine(({ from, to }) => from !== to, "reminder.quiet.invalid");

export type QuietHours = z.infer<typeof quietHoursSchema>;

/** The stretch of quiet that `at` falls in, if any. */
export function quietSpellAt(at: Instant, hours: QuietHours | null, zone: string) {
  if (!hours) return undefined;
  const { from, to } = hours;
  let { date } = momentAt(at, zone);
  let start = instantOf({ date, time: from }, zone);
  if (start > at) {
    date = addDays(date, -1);
    start = instantOf({ date, time: from }, zone);
  }
  const end = instantOf({ date: to < from ? addDays(date, 1) : date, time: to }, zone);
  return at < end ? { start, end } : undefined;
}
