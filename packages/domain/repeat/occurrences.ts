import { type Due, allDay, isOverdue } from "../due/due";
import { type WallClock, type WallDate, addDays } from "../time/wallTime";
import type { RepeatRule } from "./repeatRule";
import { type RepeatSlot, seriesDateAfter, slotAt } from "./seriesDates";

/** The part of a task, or of a task's summary, that says how it repeats. */
export type Repeating = {
  due: Due | null;
  repeatRule: RepeatRule | null;
  repeatSlot: RepeatSlot | null;
  successorId: string | null;
};

const later = (a: WallDate, b: WallDate) => (a > b ? a : b);

/** A fixed repeat's first occurrence after both its own due date and `after`. */
export function occurrenceAfter(task: Repeating, after: WallDate): Due | null {
  const { due, repeatRule } = task;
  // An instance with a successor has handed the series on.
  if (!due || repeatRule?.mode !== "fixed" || task.successorId) return null;
  const slot = task.repeatSlot ?? slotAt(due);
  const date = seriesDateAfter(repeatRule, slot, later(due.date, after));
  return date ? { date, time: slot.time } : null;
}

/** A fixed repeat's occurrences from `from` to `to`, both included, without its own due date. */
export function comingOccurrences(task: Repeating, from: WallDate, to: WallDate): Due[] {
  if (!task.repeatRule || !task.due || task.due.date >= to) return [];
  const found: Due[] = [];
  let next = occurrenceAfter(task, addDays(from, -1));
  for (; next && next.date <= to; next = occurrenceAfter(task, next.date)) found.push(next);
  return found;
}

/** Where the next instance goes when this one is done on `doneOn`, up to `occurrence`. */
export function successorSlot(
  { due, repeatRule, repeatSlot }: Omit<Repeating, "successorId">,
  doneOn: WallDate,
  occurrence?: WallDate | null,
): RepeatSlot | null {
  if (!repeatRule) return null;
  const own = due ?? allDay(doneOn);
  const slot = repeatSlot ?? slotAt(own);
  if (repeatRule.mode === "afterCompletion") {
    const date = seriesDateAfter(repeatRule, slotAt(allDay(doneOn)), doneOn);
    return date ? slotAt({ date, time: slot.time }) : null;
  }
  const date = seriesDateAfter(repeatRule, slot, later(own.date, occurrence ?? own.date));
  if (!date) return null;
  // Only a series of months has an anchor day. Another would bring a stale one to a changed rule.
  const isAnchored = repeatRule.unit === "month" || repeatRule.unit === "year";
  return isAnchored ? { ...slot, date } : slotAt({ date, time: slot.time });
}

/** The first occurrence that is not past, for a fixed repeat that is overdue. */
export function catchUpDue(task: Repeating, now: WallClock): Due | null {
  if (!task.due || !isOverdue(task.due, now)) return null;
  const next = occurrenceAfter(task, addDays(now.date, -1));
  return next && isOverdue(next, now) ? occurrenceAfter(task, now.date) : next;
}

/** The slot after an edit of the due date or the rule. On the same day, the anchor day holds. */
export const movedSlot = (slot: RepeatSlot | null, due: Due): RepeatSlot =>
  slot?.date === due.date ? { ...slot, ...due } : slotAt(due);
