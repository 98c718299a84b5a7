import { z } from "zod";

const HOUR_MINUTES = 60;
export const DAY_MINUTES = 24 * HOUR_MINUTES;
const WEEK_MINUTES = 7 * DAY_MINUTES;

export const SPAN_UNITS = ["minute", "hour", "day", "week"] as const;
export type SpanUnit = (typeof SPAN_UNITS)[number];
export const UNIT_MINUTES = { minute: 1, hour: HOUR_MINUTES, day: DAY_MINUTES, week: WEEK_MINUTES };

/** Minutes in the largest unit that holds them whole. */
export function spanOf(minutes: number) {
  const unit = SPAN_UNITS.findLast((each) => minutes % UNIT_MINUTES[each] === 0) ?? "minute";
  return { count: minutes / UNIT_MINUTES[unit], unit };
}

export const PRESET_OFFSETS = [
  0,
  5,
  15,
  30,
  HOUR_MINUTES,
  DAY_MINUTES,
  3 * DAY_MINUTES,
  WEEK_MINUTES,
];
export const PRESET_NAGS = [5, 10, 15, 30, HOUR_MINUTES, DAY_MINUTES];

export const SPAN_MAX_MINUTES = 365 * DAY_MINUTES;
const OFFSETS_MAX = 10;
const BAD_SPAN = "reminder.invalidSpan";

export const spanSchema = z.int(BAD_SPAN).min(1, BAD_SPAN).max(SPAN_MAX_MINUTES, BAD_SPAN);

export const reminderSetSchema = z
  .object({
    /** Minutes before the due time; 0 is the main reminder. */
    offsets: z.array(spanSchema.or(z.literal(0))),
    /** Repeats the main reminder until the task is done, and so brings one with it. */
    nagEveryMinutes: spanSchema.nullable(),
  })
  .overwrite(({ offsets, nagEveryMinutes }) => ({
    offsets: [...new Set(nagEveryMinutes ? [0, ...offsets] : offsets)].sort((a, b) => a - b),
    nagEveryMinutes,
  }))
  .refine(({ offsets }) => offsets.filter(Boolean).length <= OFFSETS_MAX, "reminder.tooMany");

/** All the reminders of one task. */
export type ReminderSet = z.infer<typeof reminderSetSchema>;

export const NO_REMINDERS: ReminderSet = { offsets: [], nagEveryMinutes: null };

/** What a document's date is. Each kind has default reminders of its own. */
export const DUE_KINDS = ["deadline", "appointment"] as const;
export type DueKind = (typeof DUE_KINDS)[number];

const EARLY_WARNINGS = { deadline: [3 * DAY_MINUTES], appointment: [HOUR_MINUTES, DAY_MINUTES] };

/** A set that is full already stays as it is. */
export const withWarnings = (set: ReminderSet, offsets: number[]): ReminderSet =>
  reminderSetSchema.safeParse({ ...set, offsets: [...set.offsets, ...offsets] }).data ?? set;

export const withEarlyWarnings = (set: ReminderSet, kind: DueKind): ReminderSet =>
  withWarnings(set, EARLY_WARNINGS[kind]);

/** Whether `next` has a value that is neither a preset nor already `held`. That takes Pro. */
export const addsCustomValue = (next: ReminderSet, held: ReminderSet): boolean =>
  next.offsets.some((offset) => ![...PRESET_OFFSETS, ...held.offsets].includes(offset)) ||
  ![null, ...PRESET_NAGS, held.nagEveryMinutes].includes(next.nagEveryMinutes);
