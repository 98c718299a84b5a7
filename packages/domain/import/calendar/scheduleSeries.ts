import ICAL from "ical.js";

import { type Due, allDay, dueFromText, dueToText, isOverdue } from "../../due/due";
import { DATES_MAX, type RepeatRule, onDates } from "../../repeat/repeatRule";
import { type RepeatSlot, slotFor, slotsAfter } from "../../repeat/seriesDates";
import type { Moment } from "../../time/timeZone";
import { type WallDate, addDays, daysBetween } from "../../time/wallTime";
import type { Schedule } from "../entry/entry";
import { type ToLocal, betweenZones } from "../entry/zones";
import { type Recur, localRule, parseRecur, ruleOfRecur } from "./ruleOfRecur";

type Series = {
  /** On the file's clock, which the rule counts by. */
  start: Due;
  rrule: string;
  toLocal: ToLocal;
  /** Days on the phone's clock. */
  without?: WallDate[];
  /** An event goes on from its next date, while a to-do stays overdue. */
  skipsPast?: boolean;
};

/** Only a rule of ours gives more than the date and time. */
type Listed = Due & Partial<RepeatSlot>;

/** How far ahead a series is written out when no rule of ours can hold it. */
const LISTED_DAYS = 5 * 365;
const LIBRARY_STEPS_MAX = 20_000;
/** Some apps write "never" as a day in the year 4500 or 9999. */
const NEVER = "3000";

const later = (a: WallDate, b: WallDate) => (daysBetween(a, b) > 0 ? b : a);

function lastDay({ until }: Recur, { start, toLocal }: Series, zone: string): WallDate | undefined {
  const text = until?.toString();
  if (!text || text > NEVER) return;
  const written = dueFromText(text.slice(0, 16));
  if (!written.time) return written.date;
  const end = (text.endsWith("Z") ? betweenZones("UTC", zone) : toLocal)(written);
  if (!start.time) return later(end.date, written.date);
  return [1, 0, -1, -2]
    .map((days) => addDays(written.date, days))
    .find((date) => dueToText(toLocal({ ...start, date })) <= dueToText(end));
}

function* byOurRule(rule: RepeatRule, start: Due, from: WallDate) {
  const slot = slotFor(rule, start);
  yield slot;
  yield* slotsAfter(rule, slot, from > start.date ? allDay(from) : start);
}

const isByDays = ({ freq }: Recur) => freq === "DAILY" || freq === "WEEKLY";

function* byLibrary(recur: Recur, start: Due, from: WallDate): Generator<Listed> {
  const { time } = start;
  // The library visits each day since the start, so whole periods are skipped for it.
  const period = 7 * recur.interval;
  const passed =
    isByDays(recur) && !recur.count ? daysBetween(start.date, later(start.date, from)) : 0;
  const date = addDays(start.date, passed - (passed % period));

  const endless = Object.assign(recur.clone(), { until: null });
  const iterator = endless.iterator(ICAL.Time.fromDateTimeString(`${date}T${time ?? "00:00"}:00`));
  for (let step = 0, next = iterator.next(); next; next = iterator.next()) {
    if (++step > LIBRARY_STEPS_MAX) throw new RangeError("The series began too long ago");
    // It lets 29 February run over into March.
    if (recur.parts.BYMONTH?.includes(next.month) ?? true)
      yield { date: next.toString().slice(0, 10), time };
  }
}

/** ical.js miscounts the weeks of a year, often ignores BYSETPOS, and never gives up a search by days. */
function isSafeToList(recur: Recur): boolean {
  const { freq, parts, interval } = recur;
  if (parts.BYWEEKNO || /\d\d/.test(String(parts.BYDAY)) || interval > LISTED_DAYS) return false;
  if (parts.BYSETPOS && (isByDays(recur) || !parts.BYDAY)) return false;
  if (!isByDays(recur)) return freq === "MONTHLY" || freq === "YEARLY";
  if (freq === "DAILY" && parts.BYDAY && interval % 7 === 0) return false;
  return !(parts.BYMONTHDAY || parts.BYYEARDAY || /\d/.test(String(parts.BYDAY)));
}

/** A series on the 30th returns to that day, even if its next date is 28 February. */
function slotKeeping({ date, anchorDay }: Listed, rule: RepeatRule, due: Due): RepeatSlot {
  const slot = slotFor(rule, due);
  return anchorDay && date === due.date ? { ...slot, anchorDay } : slot;
}

function follow(recur: Recur, series: Series, now: Moment) {
  const { start, toLocal, without = [], skipsPast } = series;
  const until = lastDay(recur, series, now.zone);
  const rule = ruleOfRecur(recur, start);
  if (skipsPast && until && until < addDays(now.date, -1) && start.date < now.date) return null;
  if (!rule && !isSafeToList(recur)) return;

  const from = skipsPast ? addDays(now.date, -2) : start.date;
  const horizon = addDays(later(start.date, now.date), LISTED_DAYS);
  const dates = new Set<WallDate>();
  let first: Due | undefined;
  let isWhole = !rule?.times && !recur.parts.BYHOUR?.[1];

  for (const each of rule ? byOurRule(rule, start, from) : byLibrary(recur, start, from)) {
    if (until && each.date > until && each.date > start.date) break;
    const due = toLocal(each);
    if (without.includes(due.date) || (skipsPast && isOverdue(due, now))) continue;
    if (!first && rule && without.every((date) => date < due.date)) {
      const count = rule.count && rule.count - (each.passed ?? 0);
      const ends = { ...(until && { until }), ...(count && { count }) };
      const repeatRule = localRule({ ...rule, ...ends }, each, toLocal);
      if (repeatRule && count === 1) return { due, repeatRule: null, isWhole: true };
      if (repeatRule)
        return { due, repeatRule, repeatSlot: slotKeeping(each, repeatRule, due), isWhole: true };
    }
    if (first && (due.date > horizon || dates.size === DATES_MAX)) {
      isWhole = false;
      break;
    }
    first ??= due;
    dates.add(due.date);
  }
  return first
    ? { due: first, repeatRule: dates.size > 1 ? onDates([...dates]) : null, isWhole }
    : null;
}

/**
 * An iCalendar series as a rule of ours or, failing that, as a list of dates. Null when no date is
 * left. A rule that can't be followed gives only the start.
 */
export function scheduleSeries(
  series: Series,
  now: Moment,
): (Schedule & { isWhole: boolean }) | null {
  const onlyStart = { due: series.toLocal(series.start), repeatRule: null, isWhole: false };
  const recur = parseRecur(series.rrule);
  try {
    const schedule = recur && follow(recur, series, now);
    return schedule === undefined ? onlyStart : schedule;
  } catch {
    // ical.js finds some faults of a rule only as it follows it.
    return onlyStart;
  }
}
