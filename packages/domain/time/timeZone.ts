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

const offsetReaders = new Map<string, (instant: Instant) => number>();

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

function offsetAt(instant: Instant, zone: string): number {
  const read = offsetReaders.get(zone) ?? createOffsetReader(zone);
  offsetReaders.set(zone, read);
  return read(instant);
}

export const wallClockAt = (instant: Instant, zone: string): WallClock =>
  wallFromMillis(instant + offsetAt(instant, zone));

export const momentAt = (instant: Instant, zone: string): Moment => ({
  ...wallClockAt(instant, zone),
  instant,
  zone,
});

/** A time that a clock change skips moves forward by the gap; one that occurs twice is the first. */
export function instantOf(wall: WallClock, zone: string): Instant {
  const millis = wallToMillis(wall);
  const before = offsetAt(millis - DAY_MS, zone);
  const after = offsetAt(millis + DAY_MS, zone);
  if (before === after) return millis - before;
  const fits = (offset: number) => offsetAt(millis - offset, zone) === offset;
  return millis - (fits(before) || !fits(after) ? before : after);
}

export const nextMidnight = (now: Moment): Instant =>
  instantOf({ date: addDays(now.date, 1), time: "00:00" }, now.zone);
