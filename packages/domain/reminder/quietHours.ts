import { z } from "zod";

import { wallTimeSchema } from "../task/due";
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
  const day = momentAt(at, zone).date;
  return [addDays(day, -1), day]
    .map((date) => ({
      start: instantOf({ date, time: from }, zone),
      end: instantOf({ date: to < from ? addDays(date, 1) : date, time: to }, zone),
    }))
    .find(({ start, end }) => start <= at && at < end);
}
