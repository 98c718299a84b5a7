import { type Due, allDay } from "../due/due";
import { instantOf, momentAt } from "../time/timeZone";
import { DAY_MS, type Instant, MINUTE_MS, type WallDate, addDays } from "../time/wallTime";

export type EventTimes = { start: Instant; end: Instant; isAllDay: boolean };

/**
 * Android stores an all-day event from midnight to midnight in UTC. iOS gives it in the phone's
 * zone, and ends it in its last day's last second.
 */
export type EventClock = { system: "android" | "ios"; zone: string };

const NEW_EVENT_MS = 30 * MINUTE_MS;

export const allDayZone = ({ system, zone }: EventClock): string =>
  system === "android" ? "UTC" : zone;

export const eventDue = (start: Instant, isAllDay: boolean, clock: EventClock): Due | Instant =>
  isAllDay ? allDay(momentAt(start, allDayZone(clock)).date) : start;

/** The times of an event that is due then. One that is moved keeps the length it had `before`. */
export function eventTimes(due: Due, clock: EventClock, before?: EventTimes): EventTimes {
  const { date, time } = due;
  const isAllDay = time === null;
  const length = before?.isAllDay === isAllDay ? before.end - before.start : null;
  if (!isAllDay) {
    const start = instantOf({ date, time }, clock.zone);
    return { start, end: start + (length ?? NEW_EVENT_MS), isAllDay };
  }
  const midnight = (day: WallDate) => instantOf({ date: day, time: "00:00" }, allDayZone(clock));
  const end = midnight(addDays(date, Math.max(1, Math.round((length ?? 0) / DAY_MS))));
  return { start: midnight(date), end: clock.system === "ios" ? end - 1000 : end, isAllDay };
}
