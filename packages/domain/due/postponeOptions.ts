import { type WallClock, type WallDate, addDays, addMinutes, startOfWeek } from "../time/wallTime";
import { type Due, isOverdue } from "./due";

export type PostponeOption = { kind: "laterToday" | "tomorrow" | "nextWeek"; due: Due };

const LATER_MINUTES = 180;
const MONDAY = 1;

export const nextMonday = (today: WallDate): WallDate => addDays(startOfWeek(today, MONDAY), 7);

/** Whether moving to `to` postpones. A task for all of today can still go to a later hour. */
export function isLater(to: Due, due: Due | null, now: WallClock): boolean {
  if (isOverdue(to, now)) return false;
  if (!due || to.date !== due.date) return !due || to.date > due.date;
  return to.time !== null && (due.time ? to.time > due.time : due.date === now.date);
}

/** The nearest day that postpones, with the time of day kept. */
export function firstLaterDue(due: Due | null, now: WallClock): Due {
  const to = { date: due && due.date > now.date ? due.date : now.date, time: due?.time ?? null };
  return isLater(to, due, now) ? to : { ...to, date: addDays(to.date, 1) };
}

export function postponeOptions(due: Due | null, now: WallClock): PostponeOption[] {
  const time = due?.time ?? null;
  const isStillAheadToday = due?.date === now.date && time !== null && time > now.time;
  const later = addMinutes(
    { date: now.date, time: isStillAheadToday ? time : now.time },
    LATER_MINUTES,
  );
  const otherDays: PostponeOption[] = [
    { kind: "tomorrow", due: { date: addDays(now.date, 1), time } },
    { kind: "nextWeek", due: { date: nextMonday(now.date), time } },
  ];
  const today: PostponeOption[] =
    later.date === now.date ? [{ kind: "laterToday", due: later }] : [];
  return [...today, ...otherDays].filter((option) => isLater(option.due, due, now));
}
