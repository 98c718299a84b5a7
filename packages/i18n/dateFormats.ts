import type { Due } from "@packages/domain/due/due";
import { memoize } from "@packages/domain/lib/memoize";
import {
  type WallDate,
  type WallTime,
  daysBetween,
  wallToMillis,
} from "@packages/domain/time/wallTime";

import type { Translate } from "./translate";

const STYLES = {
  /** 21 Jan */
  short: { day: "numeric", month: "short" },
  /** Thu 21 Jan */
  medium: { weekday: "short", day: "numeric", month: "short" },
  /** Thursday 21 January */
  long: { weekday: "long", day: "numeric", month: "long" },
  /** 21 Jan 2027 */
  withYear: { day: "numeric", month: "short", year: "numeric" },
  /** January 2027 */
  month: { month: "long", year: "numeric" },
  weekday: { weekday: "long" },
  weekdayShort: { weekday: "short" },
  weekdayLetter: { weekday: "narrow" },
} satisfies Record<string, Intl.DateTimeFormatOptions>;
type DateStyle = keyof typeof STYLES;

const NEAR_DAYS = ["common.yesterday", "common.today", "common.tomorrow"] as const;

export type DateFormats = ReturnType<typeof createDateFormats>;

export function createDateFormats(tag: string, uses24Hours: boolean, t: Translate) {
  // Making an Intl formatter takes milliseconds on a phone, so each is made once, when first used.
  const formatters = new Map<string, Intl.DateTimeFormat>();
  const format = (name: string, options: Intl.DateTimeFormatOptions, millis: number) => {
    const formatter =
      formatters.get(name) ?? new Intl.DateTimeFormat(tag, { ...options, timeZone: "UTC" });
    formatters.set(name, formatter);
    return formatter.format(millis);
  };

  // Intl has no ordinals, and French writes "1er janvier". Lists show many dates, so these are kept.
  const writeDay = memoize((day) =>
    t("common.dayInDate", { day, count: Number(day), ordinal: true }),
  );

  const date = (value: WallDate, style: DateStyle) =>
    format(style, STYLES[style], Date.parse(value)).replace(/\b\d\d?\b/, writeDay);

  // Where the phone's clock isn't its country's usual one, Intl writes "24:30" or "0:30 pm".
  const hourOf = (value: WallTime) =>
    uses24Hours ? value.slice(0, 2) : String(Number(value.slice(0, 2)) % 12 || 12);

  const time = (value: WallTime) =>
    format(
      "time",
      { hour: "numeric", minute: "2-digit", hour12: !uses24Hours },
      wallToMillis({ date: "2000-01-01", time: value }),
    ).replace(/\d+/, hourOf(value));

  /** "Tomorrow" for a near day, and the year only when it is another. */
  const day = (value: WallDate, today: WallDate, style: DateStyle = "medium"): string => {
    const near = NEAR_DAYS[daysBetween(today, value) + 1];
    if (near) return t(near);
    return date(value, value.slice(0, 4) === today.slice(0, 4) ? style : "withYear");
  };

  const due = (value: Due, today: WallDate, style?: DateStyle): string =>
    value.time
      ? `${day(value.date, today, style)}, ${time(value.time)}`
      : day(value.date, today, style);

  return { date, time, day, due };
}
