import { type WallClock, addDays, addMinutes, startOfWeek } from "../time/wallTime";
import type { Due } from "./due";

export type PostponeOption = { kind: "laterToday" | "tomorrow" | "nextWeek"; due: Due };

const LATER_MINUTES = 180;
const MONDAY = 1;

export function postponeOptions(due: Due | null, now: WallClock): PostponeOption[] {
  const time = due?.time ?? null;
  const isStillAheadToday = due?.date === now.date && time !== null && time > now.time;
  const later = addMinutes(
    { date: now.date, time: isStillAheadToday ? time : now.time },
    LATER_MINUTES,
  );
  const otherDays: PostponeOption[] = [
    { kind: "tomorrow", due: { date: addDays(now.date, 1), time } },
    { kind: "nextWeek", due: { date: addDays(startOfWeek(now.date, MONDAY), 7), time } },
  ];
  return later.date === now.date ? [{ kind: "laterToday", due: later }, ...otherDays] : otherDays;
}
