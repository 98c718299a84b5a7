import { z } from "zod";

import { dueSchema, wallDateSchema, wallTimeSchema } from "../due/dueSchema";
import type { WallDate } from "../time/wallTime";

export const INTERVAL_MAX = 365;
export const TIMES_MAX = 24;
export const DATES_MAX = 1000;
export const REPEAT_MODES = ["fixed", "afterCompletion"] as const;
export const REPEAT_UNITS = ["day", "week", "month", "year"] as const;
export const MONDAY_TO_FRIDAY = [1, 2, 3, 4, 5];
/** In `monthDays`. A day that a month lacks is its last, so the 31st always is. */
export const LAST_DAY = 31;
/** In `nth`. */
export const LAST_WEEK = -1;
export const NTH_WEEKS = [1, 2, 3, 4, LAST_WEEK] as const;

const BAD_INTERVAL = "repeat.invalidInterval";
const BAD_COUNT = "repeat.invalidCount";

const ruleSchema = z.object({
  mode: z.enum(REPEAT_MODES),
  interval: z.int(BAD_INTERVAL).min(1, BAD_INTERVAL).max(INTERVAL_MAX, BAD_INTERVAL),
  unit: z.enum(REPEAT_UNITS),
  /** For weekly repeats, and for monthly ones with `nth`. 0 is Sunday. */
  weekdays: z.array(z.int().min(0).max(6)).optional(),
  /** Which of a month's `weekdays`: `[1, 3]` is the first and the third. */
  nth: z.array(z.literal(NTH_WEEKS)).optional(),
  /** For monthly repeats that don't simply keep their due date's day. */
  monthDays: z.array(z.int().min(1).max(LAST_DAY)).optional(),
  /** Exactly these days, in place of a rhythm. */
  dates: z.array(wallDateSchema).max(DATES_MAX, "repeat.tooManyDates").optional(),
  /** Two or more times on each of its days. A single time is the due date's. */
  times: z.array(wallTimeSchema).max(TIMES_MAX, "repeat.tooManyTimes").optional(),
  /** The last day on which it can be due. */
  until: wallDateSchema.optional(),
  /** How often it is due in all. Each time of day counts, and so does one that is skipped. */
  count: z.int(BAD_COUNT).min(1, BAD_COUNT).max(DATES_MAX, BAD_COUNT).optional(),
});

export type RepeatRule = z.infer<typeof ruleSchema>;

const sorted = <T>(values: T[] = []) => [...new Set(values)].sort((a, b) => (a < b ? -1 : 1));

function daysOf({ unit, weekdays, nth, monthDays, dates }: RepeatRule): Partial<RepeatRule> {
  if (dates?.length) return { interval: 1, unit: "day", dates: sorted(dates) };
  if (unit === "week" && weekdays?.length) return { weekdays: sorted(weekdays) };
  if (unit !== "month") return {};
  if (weekdays?.length && nth?.length) return { weekdays: sorted(weekdays), nth: sorted(nth) };
  return monthDays?.length ? { monthDays: sorted(monthDays) } : {};
}

/** Drops what doesn't apply, so that equal rules are equal as JSON. Only a fixed repeat names days and times. */
export const repeatRuleSchema = ruleSchema.overwrite((rule) => {
  const { mode, interval, unit, until, count } = rule;
  const times = sorted(rule.times);
  return {
    mode,
    interval,
    unit,
    ...(mode === "fixed" && { ...daysOf(rule), ...(times.length > 1 && { times }) }),
    ...(until && { until }),
    ...(count && { count }),
  };
});

export const onDates = (dates: WallDate[]): RepeatRule => ({
  mode: "fixed",
  interval: 1,
  unit: "day",
  dates: sorted(dates),
});

export const repeatSlotSchema = dueSchema.extend({
  anchorDay: z.int().min(1).max(LAST_DAY),
  passed: z.int().min(1).optional(),
});
