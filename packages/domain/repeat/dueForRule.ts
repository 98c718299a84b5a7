import { type Due, allDay } from "../due/due";
import { startOfMonth } from "../time/monthWeeks";
import { type WallClock, type WallTime, startOfWeek } from "../time/wallTime";
import type { Repeating } from "./occurrences";
import type { RepeatRule } from "./repeatRule";
import { firstDue, firstSeriesDate } from "./seriesDates";

const MONDAY = 1;

/** Where a task's series stands, or would start. */
export const seriesStart = (task: Repeating, now: WallClock) =>
  task.repeatSlot ?? task.due ?? allDay(now.date);

export function timesOfDay({ repeatRule, repeatSlot, due }: Repeating): WallTime[] {
  const time = (repeatSlot ?? due)?.time;
  return repeatRule?.times ?? (time ? [time] : []);
}

/**
 * A task's due date once its repeat is edited. It stays, unless the old rule gave it and the new
 * one doesn't. One of an earlier day is still owed, so only taking it off a list of dates moves it.
 */
export function dueForRule(
  task: Repeating,
  rule: RepeatRule,
  times: WallTime[],
  now: WallClock,
): Due {
  const { due, repeatRule: before } = task;
  const start = seriesStart(task, now);
  const first = { date: start.date, time: times[0] ?? null };
  const givesDay = (each: RepeatRule) => firstSeriesDate(each, start.date) === start.date;
  if (!due) return firstDue(rule, first, now);
  if (!givesDay(rule)) {
    if (rule.dates) return firstDue(rule, first);
    // It stays in its week or month, so the one before isn't due again, and "every 2" holds.
    const date = rule.unit === "week" ? startOfWeek(start.date, MONDAY) : startOfMonth(start.date);
    if (before && givesDay(before) && start.date >= now.date)
      return firstDue(rule, { ...first, date }, now);
  }
  const hasSameTimes = times.join() === timesOfDay(task).join();
  if (hasSameTimes || (start.time && times.includes(start.time))) return due;
  const coming = times.find((time) => due.date !== now.date || time >= now.time);
  return { date: due.date, time: coming ?? first.time };
}
