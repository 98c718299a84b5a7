import type { Due } from "../due/due";
import { momentAt } from "../time/timeZone";
import { type Instant, MINUTE_MS, addDays } from "../time/wallTime";
import { findOccurrence } from "./knownOccurrences";
import { quietSpellAt } from "./quietHours";
import { DAY_MINUTES } from "./reminderSet";
import {
  type Alert,
  type AlertContext,
  type RemindedTask,
  minutesFromDue,
  reminderAfter,
} from "./taskAlerts";

/** Nags are looked for up to `until`. A daily repeat with a daily nag, for one, never has any. */
type NagContext = AlertContext & { until: Instant };

/** The first moment past `after` that lies a whole number of steps after the due time. */
function beatAfter(due: Due, minutes: number, after: Instant, context: AlertContext): Instant {
  const passed = Math.floor((after - minutesFromDue(due, 0, context)) / (minutes * MINUTE_MS));
  for (let steps = Math.max(1, passed); ; steps++) {
    const at = minutesFromDue(due, steps * minutes, context);
    if (at > after) return at;
  }
}

/** The occurrence that nags at a moment, and when the next one takes over from it. */
function naggingAt(task: RemindedTask, own: Due, at: Instant, context: AlertContext) {
  let due = own;
  let endsAt = Infinity;
  if (!task.repeatRule) return { due, endsAt };
  // A series can only be read forwards, so look further and further back.
  for (let days = 1; ; days *= 8) {
    const from = addDays(momentAt(at, context.now.zone).date, -days);
    findOccurrence(task, from, (next) => {
      const startsAt = minutesFromDue(next, 0, context);
      if (startsAt > at) endsAt = startsAt;
      else due = next;
      return startsAt > at;
    });
    if (due !== own || from <= own.date) return { due, endsAt };
  }
}

/** A task's first nag past `after`. Nags keep clear of its reminders, and rest during a snooze. */
export function nagAfter<Task extends RemindedTask>(
  task: Task,
  after: Instant,
  context: NagContext,
): Alert<Task> | null {
  const { due: own } = task;
  const every = task.reminders.nagEveryMinutes;
  if (!own || !every) return null;
  const quietAt = (at: Instant) => quietSpellAt(at, context.quietHours, context.now.zone);

  let from = Math.max(after, task.snooze?.until ?? 0);
  // The nags of a quiet spell become one at its end, including those that have passed.
  const quiet = quietAt(from);
  if (quiet) from = quiet.start - 1;
  while (from < context.until) {
    const { due, endsAt } = naggingAt(task, own, from, context);
    const beat = beatAfter(due, every, from, context);
    if (beat >= endsAt) {
      from = endsAt;
      continue;
    }
    const at = quietAt(beat)?.end ?? beat;
    if (at <= context.until && reminderAfter(task, at - 1, context)?.at !== at)
      return {
        task,
        at,
        due: at < endsAt ? due : naggingAt(task, own, at, context).due,
        kind: "nag",
      };
    from = at;
  }
  return null;
}

/** The nag that follows `nag` once they have thinned out to one a day, at the due time. */
export function dailyNagAfter<Task extends RemindedTask>(nag: Alert<Task>, context: NagContext) {
  const { task, due, at } = nag;
  return due && nagAfter(task, beatAfter(due, DAY_MINUTES, at, context) - 1, context);
}
