import { memoize } from "../lib/memoize";
import {
  DAY_MS,
  type Instant,
  MINUTE_MS,
  type WallClock,
  addDays,
  wallFromMillis,
  wallToMillis,
} from "./wallTime";

/** One moment, as an instant and as the clock on the wall shows it in an IANA zone. */
export type Moment = WallClock & { instant: Instant; zone: string };

function createOffsetReader(timeZone: string) {
  const format = new Intl.DateTimeFormat("en-US", {
    timeZone,
    hour12: false,
    year: "numeric",
    month: "numeric",
    day: "numeric",
    hour: "numeric",
    minute: "numeric",
  });
  const measure = (instant: Instant) => {
    const numbers = format.format(instant).match(/\d+/g) ?? [];
    const [month = 1, day = 1, year = 0, hour = 0, minute = 0] = numbers.map(Number);
    const wall = Date.UTC(year, month - 1, day, hour % 24, minute);
    return wall - Math.floor(instant / MINUTE_MS) * MINUTE_MS;
  };
  // Intl is slow on phones, and nearly every day has one offset from start to end.
  const atDayStart = new Map<number, number>();
  const measureDay = (day: number) => {
    const offset = atDayStart.get(day) ?? measure(day * DAY_MS);
    atDayStart.set(day, offset);
    return offset;
  };
  return (instant: Instant) => {
    const day = Math.floor(instant / DAY_MS);
    const offset = measureDay(day);
    return offset === measureDay(day + 1) ? offset : measure(instant);
  };
}

const offsetReaderOf = memoize(createOffsetReader);
const offsetAt = (instant: Instant, zone: string): number => offsetReaderOf(zone)(instant);

export const wallClockAt = (instant: Instant, zone: string): WallClock =>
  wallFromMillis(instant + offsetAt(instant, zone));

export function momentAt(instant: Instant, zone: string): Moment {
  const { date, time } = wallClockAt(instant, zone);
  return { date, time, instant, zone };
}

/** When a day begins, or null near a clock change. Planning reminders asks thousands of times. */
const plainMidnightIn = memoize((zone) =>
  memoize((date) => {
    const millis = Date.parse(date);
    const offset = offsetAt(millis - DAY_MS, zone);
    return offset === offsetAt(millis + 2 * DAY_MS, zone) ? millis - offset : null;
  }),
);
const sinceMidnight = memoize((time) => wallToMillis({ date: "1970-01-01", time }));

/** A time that a clock change skips moves forward by the gap; one that occurs twice is the first. */
export function instantOf(wall: WallClock, zone: string): Instant {
  const midnight = plainMidnightIn(zone)(wall.date);
  if (midnight !== null) return midnight + sinceMidnight(wall.time);
  const millis = wallToMillis(wall);
  const before = offsetAt(millis - DAY_MS, zone);
  const after = offsetAt(millis + DAY_MS, zone);
  const fits = (offset: number) => offsetAt(millis - offset, zone) === offset;
  return millis - (fits(before) || !fits(after) ? before : after);
}

export const nextMidnight = (now: Moment): Instant =>
  instantOf({ date: addDays(now.date, 1), time: "00:00" }, now.zone);
