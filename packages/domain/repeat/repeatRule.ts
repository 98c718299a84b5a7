import { z } from "zod";

import { dueSchema } from "../due/dueSchema";

export const INTERVAL_MAX = 365;
export const REPEAT_MODES = ["fixed", "afterCompletion"] as const;
export const REPEAT_UNITS = ["day", "week", "month", "year"] as const;
export const MONDAY_TO_FRIDAY = [1, 2, 3, 4, 5];

const BAD_INTERVAL = "repeat.invalidInterval";

export const repeatRuleSchema = z
  .object({
    mode: z.enum(REPEAT_MODES),
    interval: z.int(BAD_INTERVAL).min(1, BAD_INTERVAL).max(INTERVAL_MAX, BAD_INTERVAL),
    unit: z.enum(REPEAT_UNITS),
    /** For fixed weekly repeats; 0 is Sunday. */
    weekdays: z.array(z.int().min(0).max(6)).optional(),
  })
  .overwrite(({ weekdays, ...rule }) =>
    weekdays?.length && rule.mode === "fixed" && rule.unit === "week"
      ? { ...rule, weekdays: [...new Set(weekdays)].sort() }
      : rule,
  );

export type RepeatRule = z.infer<typeof repeatRuleSchema>;

export const repeatSlotSchema = dueSchema.extend({ anchorDay: z.int().min(1).max(31) });
