import { type Due, allDay, dueFromText, dueToText, isOverdue } from "../due/due";
import { type WallClock, type WallDate, addDays, daysBetween } from "../time/wallTime";
import type { RepeatRule } from "./repeatRule";
import { type RepeatSlot, seriesDateAfter, slotAt } from "./seriesDates";

/** The part of a task that says how it repeats. */
export type Repeating = {
  due: Due | null;
  repeatRule: RepeatRule | null;
  repeatSlot: RepeatSlot | null;
  successorId: string | null;
};

/**
 * Which due date of a task a notification, widget or link means, such as "2027-03-03T08:00".
 * It is only a day for an all-day task, and in all that version 1.0.0 wrote.
 */
export type Occurrence = string;

export const occurrenceOf = (due: Due): Occurrence => dueToText(due);

/**
 * Below zero when the occurrence comes before `due`, above zero when after. A rule gives one a day,
 * so on the same day they are the same, even if the time has been edited or postponed since.
 */
export const compareOccurrence = (occurrence: Occurrence, due: Due): number =>
  daysBetween(due.date, dueFromText(occurrence).date);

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

/** A fixed repeat's occurrences from that day on, without its own due date. There may be no end. */
export function* occurrencesFrom(task: Repeating, from: WallDate): Generator<Due> {
  if (!task.repeatRule) return;
  let next = occurrenceAfter(task, addDays(from, -1));
  for (; next; next = occurrenceAfter(task, next.date)) yield next;
}

/** Those from `from` to `to`, both included. */
export function comingOccurrences(task: Repeating, from: WallDate, to: WallDate): Due[] {
  if (!task.repeatRule || !task.due || task.due.date >= to) return [];
  const found: Due[] = [];
  for (const due of occurrencesFrom(task, from)) {
    if (due.date > to) break;
    found.push(due);
  }
  return found;
}

/** The occurrence's due date, if it is one of those that a fixed repeat has after its own. */
export function findComingOccurrence(task: Repeating, occurrence: Occurrence): Due | undefined {
  const { date } = dueFromText(occurrence);
  return comingOccurrences(task, date, date).find(
    (due) => compareOccurrence(occurrence, due) === 0,
  );
}

/** The occurrence, unless it is the task's own due date or is no longer one of its series. */
export const ifComing = (task: Repeating | null, occurrence?: Occurrence | null) =>
  task && occurrence && findComingOccurrence(task, occurrence) ? occurrence : undefined;

/** Where the next instance goes when this one is done on `doneOn`, up to `occurrence`. */
export function successorSlot(
  { due, repeatRule, repeatSlot }: Omit<Repeating, "successorId">,
  doneOn: WallDate,
  occurrence?: Occurrence | null,
): RepeatSlot | null {
  if (!repeatRule) return null;
  const own = due ?? allDay(doneOn);
  const slot = repeatSlot ?? slotAt(own);
  if (repeatRule.mode === "afterCompletion") {
    const date = seriesDateAfter(repeatRule, slotAt(allDay(doneOn)), doneOn);
    return date ? slotAt({ date, time: slot.time }) : null;
  }
  const doneUpTo = occurrence ? dueFromText(occurrence) : own;
  const date = seriesDateAfter(repeatRule, slot, later(own.date, doneUpTo.date));
  if (!date) return null;
  // Only monthly and yearly series have an anchor day. Any other would carry a stale one into a
  // changed rule.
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
