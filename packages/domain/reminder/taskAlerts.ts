import type { Due } from "../due/due";
import { type Occurrence, type Repeating, findComingOccurrence } from "../repeat/occurrences";
import { type Moment, instantOf, momentAt } from "../time/timeZone";
import { type Instant, MINUTE_MS, type WallTime, addDays } from "../time/wallTime";
import { findOccurrence } from "./knownOccurrences";
import type { QuietHours } from "./quietHours";
import { DAY_MINUTES, type ReminderSet } from "./reminderSet";

export type RemindedTask = Repeating & {
  reminders: ReminderSet;
  snooze: { until: Instant; occurrence: Occurrence | null } | null;
};

export type AlertContext = { now: Moment; allDayTime: WallTime; quietHours: QuietHours | null };

/** One notification to come. `due` is that of the occurrence which it is about. */
export type Alert<Task = RemindedTask> = {
  task: Task;
  at: Instant;
  due: Due | null;
  kind: "reminder" | "snooze" | "nag";
};

const CLOCK_CHANGE_MINUTES = 60;

export const byTime = (a: { at: Instant }, b: { at: Instant }) => a.at - b.at;

/** Whole days keep the time on the clock across a clock change; anything else is time that passes. */
export function minutesFromDue(due: Due, minutes: number, context: AlertContext): Instant {
  const time = due.time ?? context.allDayTime;
  return minutes !== 0 && minutes % DAY_MINUTES === 0
    ? instantOf({ date: addDays(due.date, minutes / DAY_MINUTES), time }, context.now.zone)
    : instantOf({ date: due.date, time }, context.now.zone) + minutes * MINUTE_MS;
}

/** The first reminder past `after` that comes `offset` minutes before one of the task's due dates. */
function withOffset(task: RemindedTask, offset: number, after: Instant, context: AlertContext) {
  if (!task.due) return null;
  const own = { due: task.due, at: minutesFromDue(task.due, -offset, context) };
  if (own.at > after) return own;
  if (!task.repeatRule) return null;
  const earliest = after + (offset - CLOCK_CHANGE_MINUTES) * MINUTE_MS;
  let { at } = own;
  const due = findOccurrence(task, momentAt(earliest, context.now.zone).date, (each) => {
    at = minutesFromDue(each, -offset, context);
    return at > after;
  });
  return due ? { due, at } : null;
}

/** A task's first warning, main reminder or snooze past `after`. */
export function reminderAfter<Task extends RemindedTask>(
  task: Task,
  after: Instant,
  context: AlertContext,
): Alert<Task> | null {
  let first: Alert<Task> | null = null;
  for (const offset of task.reminders.offsets) {
    const next = withOffset(task, offset, after, context);
    if (next && (!first || next.at < first.at))
      first = { task, at: next.at, due: next.due, kind: "reminder" };
  }
  const { snooze } = task;
  if (!snooze || snooze.until <= after || (first && first.at <= snooze.until)) return first;
  const due = (snooze.occurrence && findComingOccurrence(task, snooze.occurrence)) || task.due;
  return { task, at: snooze.until, due, kind: "snooze" };
}
