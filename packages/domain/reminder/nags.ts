import type { Due } from "../due/due";
import { comingOccurrences } from "../repeat/occurrences";
import { type Instant, MINUTE_MS, addDays } from "../time/wallTime";
import { quietSpellAt } from "./quietHours";
import { DAY_MINUTES } from "./reminderSet";
import {
  type Alert,
  type AlertContext,
  REPEAT_DAYS_AHEAD,
  type RemindedTask,
  minutesFromDue,
} from "./taskAlerts";

const LONGEST_DAYS = { day: 1, week: 7, month: 31, year: 366 };
const DAILY_TAIL_MAX = 6;

/** The first moment past `after` that lies a whole number of steps after the due time. */
function beatAfter(due: Due, minutes: number, after: Instant, context: AlertContext): Instant {
  const passed = Math.floor((after - minutesFromDue(due, 0, context)) / (minutes * MINUTE_MS));
  for (let steps = Math.max(1, passed); ; steps++) {
    const at = minutesFromDue(due, steps * minutes, context);
    if (at > after) return at;
  }
}

/** From the last occurrence that has passed to the last that is scheduled. */
function occurrencesAround(task: RemindedTask, { now }: AlertContext): Due[] {
  const rule = task.repeatRule;
  if (!rule) return [];
  const from = addDays(now.date, -rule.interval * LONGEST_DAYS[rule.unit] - 1);
  return comingOccurrences(task, from, addDays(now.date, REPEAT_DAYS_AHEAD));
}

export type Nagger<Task> = {
  first: Alert<Task>;
  /** The last few come once a day, at the due time, so that they outlast a closed app. */
  take(count: number): { alerts: Alert<Task>[]; firstLeftOutAt: Instant };
};

/** A task's endless nags, or null when it has none. They keep clear of its `timed` alerts. */
export function createNagger<Task extends RemindedTask>(
  task: Task,
  timed: Alert<Task>[],
  context: AlertContext,
): Nagger<Task> | null {
  const { due: own } = task;
  const every = task.reminders.nagEveryMinutes;
  if (!own || !every) return null;
  const coming = occurrencesAround(task, context).map((due) => ({
    due,
    at: minutesFromDue(due, 0, context),
  }));
  const dueAt = (at: Instant) => coming.findLast((each) => each.at <= at)?.due ?? own;
  const quietAt = (at: Instant) => quietSpellAt(at, context.quietHours, context.now.zone);

  // Each occurrence nags until the next one takes over.
  const nextBeat = (after: Instant): Instant => {
    const beat = beatAfter(dueAt(after), every, after, context);
    const takeover = coming.find(({ at }) => at > after && at <= beat);
    return takeover ? nextBeat(takeover.at) : beat;
  };

  // The nags of a quiet spell become one at its end, including those from before `after`.
  const nextNag = (after: Instant): Alert<Task> => {
    const quiet = quietAt(after);
    const beat = nextBeat(quiet ? quiet.start - 1 : after);
    const at = quietAt(beat)?.end ?? beat;
    const isTaken = timed.some((alert) => alert.at === at);
    return isTaken ? nextNag(at) : { task, at, due: dueAt(at), isNag: true };
  };

  const first = nextNag(Math.max(context.now.instant, task.snooze?.until ?? 0));
  return {
    first,
    take(count) {
      const alerts: Alert<Task>[] = [];
      let next = first;
      while (alerts.length < count - Math.min(DAILY_TAIL_MAX, Math.floor(count / 2))) {
        alerts.push(next);
        next = nextNag(next.at);
      }
      while (alerts.length < count) {
        const { at } = alerts.at(-1) ?? first;
        alerts.push(nextNag(beatAfter(dueAt(at), DAY_MINUTES, at, context) - 1));
      }
      // A slow rhythm loses nothing by thinning out.
      while (alerts.some(({ at }) => at === next.at)) next = nextNag(next.at);
      return { alerts, firstLeftOutAt: next.at };
    },
  };
}
