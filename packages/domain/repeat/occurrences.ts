import { type Due, allDay, dueFromText, dueToText, isOverdue, isSameDue } from "../due/due";
import { type WallClock, type WallDate, addDays } from "../time/wallTime";
import type { RepeatRule } from "./repeatRule";
import { type RepeatSlot, slotAt, slotFor, slotsAfter } from "./seriesDates";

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

const compare = (a: string, b: string) => (a < b ? -1 : Number(a > b));

/**
 * Below zero when the occurrence comes before `due`, above zero when after. Unless the rule has
 * several times a day, on the same day they are the same, even if the time has been changed since.
 */
export function compareOccurrence(occurrence: Occurrence, due: Due, rule?: RepeatRule | null) {
  const { date, time } = dueFromText(occurrence);
  return compare(date, due.date) || (rule?.times && time && due.time ? compare(time, due.time) : 0);
}

/** Whether one late tick stands for the dates that were missed. The rent never loses a date. */
export const coversMissed = ({ unit, interval, dates }: RepeatRule): boolean =>
  !dates && (unit === "day" ? interval <= 7 : unit === "week" && interval === 1);

export const dueOfSlot = ({ date, time }: RepeatSlot): Due => ({ date, time });

/** When a repeat that has moved on is to do again: on its day, or for a day's later dose at its time. */
export const comesUpAt = (rule: RepeatRule | null, { date, time }: Due): WallClock => ({
  date,
  time: time && time > (rule?.times?.[0] ?? time) ? time : "00:00",
});

const endOf = ({ date, time }: Due) => date + (time ?? "24");

/** A fixed repeat's slots past `after` that its own instance doesn't stand for. */
function comingSlots(task: Repeating, after?: Due): Iterable<RepeatSlot> {
  const { due, repeatRule: rule } = task;
  // An instance with a successor has handed the series on.
  if (!due || rule?.mode !== "fixed" || task.successorId) return [];
  const slot = task.repeatSlot ?? slotFor(rule, due);
  const own = coversMissed(rule) ? { date: due.date, time: due.time ?? slot.time } : slot;
  return slotsAfter(rule, slot, after && endOf(after) > endOf(own) ? after : own);
}

/** A fixed repeat's occurrences past its own due date, from that day on. There may be no end. */
export function* occurrencesFrom(task: Repeating, from: WallDate): Generator<Due> {
  if (!task.repeatRule || !task.due) return;
  const after = from > task.due.date ? allDay(addDays(from, -1)) : task.due;
  for (const slot of comingSlots(task, after)) yield dueOfSlot(slot);
}

/** Those from `from` to `to`, both included. */
export function comingOccurrences(task: Repeating, from: WallDate, to: WallDate): Due[] {
  if (!task.due || task.due.date > to) return [];
  const found: Due[] = [];
  for (const due of occurrencesFrom(task, from)) {
    if (due.date > to) break;
    found.push(due);
  }
  return found;
}

/** The first few after the task's own. */
export function nextOccurrences(task: Repeating, limit: number): Due[] {
  const found: Due[] = [];
  for (const slot of comingSlots(task)) if (found.push(dueOfSlot(slot)) === limit) break;
  return found;
}

/** The occurrence's due date, if it is one of those that a fixed repeat has after its own. */
export function findComingOccurrence(task: Repeating, occurrence: Occurrence): Due | undefined {
  const { date } = dueFromText(occurrence);
  return comingOccurrences(task, date, date).find(
    (due) => compareOccurrence(occurrence, due, task.repeatRule) === 0,
  );
}

/** The occurrence, unless it is the task's own due date or is no longer one of its series. */
export const ifComing = (task: Repeating | null, occurrence?: Occurrence | null) =>
  task && occurrence && findComingOccurrence(task, occurrence) ? occurrence : undefined;

/**
 * For a tick on the task's own screen, which shows only its own date and sum. It covers a chore's
 * missed days up to the notification that opened the screen, but never the next rent or instalment.
 */
export const ifCovered = (task: Repeating, occurrence?: Occurrence) =>
  task.repeatRule && coversMissed(task.repeatRule) ? ifComing(task, occurrence) : undefined;

/** Where the next instance goes when this one is done on `doneOn`, up to `occurrence`. Null at the end. */
export function successorSlot(
  { due, repeatRule, repeatSlot }: Omit<Repeating, "successorId">,
  doneOn: WallDate,
  occurrence?: Occurrence | null,
): RepeatSlot | null {
  if (!repeatRule) return null;
  if (repeatRule.mode === "afterCompletion") {
    const done = slotAt({ date: doneOn, time: (repeatSlot ?? due)?.time ?? null });
    const [next = null] = slotsAfter(repeatRule, { ...repeatSlot, ...done }, done);
    return next;
  }
  const task = { due: due ?? allDay(doneOn), repeatRule, repeatSlot, successorId: null };
  const doneUpTo = coversMissed(repeatRule) ? occurrence : ifComing(task, occurrence);
  const [next = null] = comingSlots(task, doneUpTo ? dueFromText(doneUpTo) : undefined);
  return next;
}

/** The first slot that is not past, for a fixed repeat that is overdue. */
export function catchUpSlot(task: Repeating, now: WallClock): RepeatSlot | null {
  if (!task.due || !isOverdue(task.due, now)) return null;
  for (const slot of comingSlots(task, allDay(addDays(now.date, -1))))
    if (!isOverdue(slot, now)) return slot;
  return null;
}

/** Where Catch up takes the task. A series that has ended meanwhile goes to its last date. */
export const slotAfterCatchUp = (task: Repeating, now: WallClock): RepeatSlot | null =>
  task.due && isOverdue(task.due, now)
    ? (catchUpSlot(task, now) ?? [...comingSlots(task)].at(-1) ?? null)
    : null;

/** Where the task goes when this occurrence is left out. Null when it is the last. */
export const slotAfterSkip = (task: Repeating, today: WallDate): RepeatSlot | null =>
  task.successorId
    ? null
    : successorSlot(task, task.due && task.due.date > today ? task.due.date : today);

/** The coming occurrences up to that moment, such as those that a postponement passes. */
export const occurrencesUpTo = (task: Repeating, to: Due): Due[] =>
  comingOccurrences(task, task.due?.date ?? to.date, to.date).filter(
    (due) => compareOccurrence(occurrenceOf(to), due, task.repeatRule) >= 0,
  );

const rhythmOf = (rule: RepeatRule | null) =>
  JSON.stringify({ ...rule, until: undefined, count: undefined });

/** A new day or rhythm moves the whole series. A new end leaves it where it is, and a new time on its days. */
export function slotAfterEdit(task: Repeating, rule: RepeatRule, due: Due): RepeatSlot {
  const { repeatSlot: slot } = task;
  const keepsDays = due.date === task.due?.date && rhythmOf(rule) === rhythmOf(task.repeatRule);
  if (!slot || !keepsDays) return slotFor(rule, due, slot);
  return slotFor(rule, isSameDue(due, task.due) ? slot : { ...slot, time: due.time }, slot);
}
