import type { WallClock, WallDate, WallTime } from "../time/wallTime";

/** A wall date, so 08:00 stays 08:00 after a flight. No time means all day. */
export type Due = { date: WallDate; time: WallTime | null };

export const allDay = (date: WallDate): Due => ({ date, time: null });

/** "2027-03-03" or "2027-03-03T08:30": sorts by day, all-day tasks first. */
export const dueToText = ({ date, time }: Due): string => (time ? `${date}T${time}` : date);

export const dueFromText = (text: string): Due => ({
  date: text.slice(0, 10),
  time: text.slice(11) || null,
});

export const isSameDue = (a: Due | null, b: Due | null): boolean =>
  a?.date === b?.date && a?.time === b?.time;

export const isOverdue = (due: Due, now: WallClock): boolean =>
  due.date < now.date || (due.date === now.date && due.time !== null && due.time < now.time);

/** An event that has passed is not late. */
export const isLate = (
  { status, due, eventMinutes }: { status: string; due: Due | null; eventMinutes: number | null },
  now: WallClock,
): boolean => status === "open" && eventMinutes === null && due !== null && isOverdue(due, now);
