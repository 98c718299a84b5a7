import type { Due } from "../due/due";
import {
  type Occurrence,
  type Repeating,
  comingOccurrences,
  findComingOccurrence,
  occurrenceAfter,
} from "../repeat/occurrences";
import { type Moment, instantOf } from "../time/timeZone";
import { type Instant, MINUTE_MS, type WallTime, addDays } from "../time/wallTime";
import type { QuietHours } from "./quietHours";
import { DAY_MINUTES, type ReminderSet } from "./reminderSet";

export type RemindedTask = Repeating & {
  reminders: ReminderSet;
  snooze: { until: Instant; occurrence: Occurrence | null } | null;
};

export type AlertContext = { now: Moment; allDayTime: WallTime; quietHours: QuietHours | null };

/** One notification to come. `due` is that of the occurrence which it is about. */
export type Alert<Task = RemindedTask> = { task: Task; at: Instant; due: Due | null; isNag?: true };

export const REPEAT_DAYS_AHEAD = 7;

/** Whole days keep the time on the clock across a clock change; anything else is time that passes. */
export function minutesFromDue(due: Due, minutes: number, context: AlertContext): Instant {
  const time = due.time ?? context.allDayTime;
  return minutes !== 0 && minutes % DAY_MINUTES === 0
    ? instantOf({ date: addDays(due.date, minutes / DAY_MINUTES), time }, context.now.zone)
    : instantOf({ date: due.date, time }, context.now.zone) + minutes * MINUTE_MS;
}

/** The days of those occurrences whose reminder with this offset falls into the days ahead. */
const firstDayFor = (offset: number, { now }: AlertContext) =>
  addDays(now.date, Math.floor(offset / DAY_MINUTES) - 1);
const lastDayFor = (offset: number, { now }: AlertContext) =>
  addDays(now.date, Math.ceil(offset / DAY_MINUTES) + REPEAT_DAYS_AHEAD);

/** A task's warnings, main reminders and snooze that are still to come. No two share a moment. */
export function timedAlerts<Task extends RemindedTask>(task: Task, context: AlertContext) {
  const alerts: Alert<Task>[] = [];
  const add = (at: Instant, due: Due | null) => {
    if (at > context.now.instant && !alerts.some((alert) => alert.at === at))
      alerts.push({ task, at, due });
  };
  const { due: own, snooze } = task;
  for (const offset of task.reminders.offsets) {
    const coming = task.repeatRule
      ? comingOccurrences(task, firstDayFor(offset, context), lastDayFor(offset, context))
      : [];
    for (const due of own ? [own, ...coming] : []) add(minutesFromDue(due, -offset, context), due);
  }
  if (snooze) {
    const { until, occurrence } = snooze;
    add(until, (occurrence && findComingOccurrence(task, occurrence)) || own);
  }
  return alerts;
}

/** When a fixed repeat would first remind beyond the days that are scheduled. Infinity for never. */
export function repeatRunsOutAt(task: RemindedTask, context: AlertContext): Instant {
  if (!task.repeatRule) return Infinity;
  return Math.min(
    ...task.reminders.offsets.map((offset) => {
      const due = occurrenceAfter(task, lastDayFor(offset, context));
      return due ? minutesFromDue(due, -offset, context) : Infinity;
    }),
  );
}
