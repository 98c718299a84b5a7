import ICAL from "ical.js";

import type { Due } from "../../due/due";
import { LAST_DAY, type RepeatRule, repeatRuleSchema } from "../../repeat/repeatRule";
import { calendarOf } from "../../suggestion/dates/calendar";
import { addDays, addMinutes, daysBetween } from "../../time/wallTime";
import type { ToLocal } from "../entry/zones";

export type Recur = InstanceType<typeof ICAL.Recur>;

const WEEKDAYS = ["SU", "MO", "TU", "WE", "TH", "FR", "SA"];

/** Outlook puts spaces into a rule, and others end it with a semicolon. */
export function parseRecur(text: string): Recur | undefined {
  try {
    const recur = ICAL.Recur.fromString(text.toUpperCase().replace(/^RRULE:|\s|;$/g, ""));
    return recur.freq ? recur : undefined;
  } catch {
    return;
  }
}

const weekdaysOf = (days: string[]) => [
  ...new Set(days.map((day) => WEEKDAYS.indexOf(day.slice(-2)))),
];

function daysInMonth({ BYDAY, BYMONTHDAY, BYSETPOS }: Recur["parts"]) {
  // Outlook's way to say "the 30th, or the last day of a shorter month".
  if (!BYDAY && BYMONTHDAY?.[0] === 28 && String(BYSETPOS) === "-1")
    return { monthDays: BYMONTHDAY.slice(-1) };
  if (!BYDAY)
    return !BYSETPOS && { monthDays: BYMONTHDAY?.map((day) => (day === -1 ? LAST_DAY : day)) };
  const weekdays = weekdaysOf(BYDAY);
  if (BYMONTHDAY) return;
  if (BYSETPOS) return BYDAY.length === 1 && { weekdays, nth: BYSETPOS };
  const nth = [...new Set(BYDAY.map((day) => Number.parseInt(day, 10)))];
  return nth.length * weekdays.length === BYDAY.length && { weekdays, nth };
}

function daysOf({ freq, interval, wkst, parts }: Recur, start: Due) {
  const { BYDAY, BYMONTHDAY, BYMONTH, BYSETPOS, BYYEARDAY, BYWEEKNO } = parts;
  const { month, day } = calendarOf(start.date);
  if (BYYEARDAY || BYWEEKNO) return;

  const inMonth = daysInMonth(parts);
  if (freq === "YEARLY") {
    if (BYMONTH ? String(BYMONTH) !== String(month) : BYDAY) return;
    if (!BYDAY && String(BYMONTHDAY ?? day) === String(day)) return { unit: "year", interval };
    return inMonth && { unit: "month", interval: 12 * interval, ...inMonth };
  }
  if (BYMONTH) return;
  if (freq === "MONTHLY") return inMonth && { unit: "month", interval, ...inMonth };
  if (BYMONTHDAY || BYSETPOS) return;

  const weekdays = weekdaysOf(BYDAY ?? []);
  if (freq === "WEEKLY") {
    // Our weeks start on Monday. Another start matters only where it parts the chosen days.
    const sides = new Set(weekdays.map((weekday) => (weekday + 6) % 7 < (wkst + 5) % 7));
    return (interval === 1 || sides.size < 2) && { unit: "week", interval, weekdays };
  }
  const days = freq === "DAILY" ? interval : Number(freq === "HOURLY" && 24 % interval === 0);
  if (!BYDAY) return { unit: "day", interval: days };
  return days === 1 && { unit: "week", interval: 1, weekdays };
}

function timesOf({ freq, interval, parts }: Recur, { date, time }: Due) {
  if (!time) return;
  const [hour = 0, minute = 0] = time.split(":").map(Number);
  const hours =
    freq === "HOURLY"
      ? Array.from({ length: 24 / interval }, (_, step) => (hour + step * interval) % 24).filter(
          (each) => parts.BYHOUR?.includes(each) ?? true,
        )
      : (parts.BYHOUR ?? [hour]);
  return hours.flatMap((each) =>
    (parts.BYMINUTE ?? [minute]).map(
      (minutes) => addMinutes({ date, time: "00:00" }, each * 60 + minutes).time,
    ),
  );
}

/** Our own rule for an iCalendar one, where one says the same. UNTIL is left to the caller. */
export function ruleOfRecur(recur: Recur, start: Due): RepeatRule | undefined {
  const days = daysOf(recur, start);
  if (!days) return;
  const count = recur.count || undefined;
  return repeatRuleSchema.safeParse({ mode: "fixed", ...days, times: timesOf(recur, start), count })
    .data;
}

/** The rule on the phone's clock, where Monday evening may be Tuesday. Not every rule has one. */
export function localRule(rule: RepeatRule, due: Due, toLocal: ToLocal): RepeatRule | undefined {
  const { weekdays, times, until, interval } = rule;
  const shift = daysBetween(due.date, toLocal(due).date);
  if (shift && (rule.nth || rule.monthDays || rule.dates)) return;
  if (shift && interval > 1 && Number(weekdays?.length) > 1) return;
  return {
    ...rule,
    ...(weekdays && { weekdays: weekdays.map((weekday) => (weekday + shift + 7) % 7) }),
    ...(times && { times: times.map((time) => toLocal({ ...due, time }).time ?? time) }),
    ...(until && { until: addDays(until, shift) }),
  };
}
