import type { Due } from "../../due/due";
import { catchUpSlot, dueOfSlot, nextOccurrences } from "../../repeat/occurrences";
import { DATES_MAX, type RepeatRule, onDates, repeatRuleSchema } from "../../repeat/repeatRule";
import { firstDue } from "../../repeat/seriesDates";
import {
  type WallClock,
  type WallDate,
  type WallTime,
  addDays,
  addMinutes,
} from "../../time/wallTime";
import type { Offset, Parts } from "../dates/phrase";
import { addOffset, resolvePhrase, resolveTime } from "../dates/resolvePhrase";
import type { Said } from "./repeatPart";
import { atHalf, resolveTimes } from "./times";

/** `isDated` where it starts or ends on a certain date. */
export type Repeat = { repeatRule: RepeatRule; due: Due; isDated: boolean };

const EVERY_DAY = [1, 2, 3, 4, 5, 6, 7];
/** "Daily 3x" can mean three times a day. */
const MOST_IN_A_PERIOD = 6;

function periodOf({ period, weekdays, nth, monthDays, isInMonth }: Said): Offset {
  if (period?.unit === "fortnight") return { amount: period.amount * 2, unit: "week" };
  if (period?.unit === "hour") return { amount: Math.max(1, period.amount / 24), unit: "day" };
  if (period?.unit === "day" && weekdays && period.amount % 7 === 0)
    return { amount: period.amount / 7, unit: "week" };
  if (period) return period;
  // "Every second Tuesday" is every other one, unless it is "of the month".
  if (nth?.join() === "2" && !isInMonth) return { amount: 2, unit: "week" };
  return { amount: 1, unit: nth || monthDays ? "month" : weekdays ? "week" : "day" };
}

/** The rule's days. Nothing where the words don't go together, as in "every 3 days on Monday". */
function daysOf(said: Said) {
  const { amount: interval, unit: named } = periodOf(said);
  const { monthDays, except } = said;
  const isDaily = named === "day" && interval === 1;
  const weekdays = (said.weekdays ?? (except && isDaily ? EVERY_DAY : undefined))
    ?.filter((day) => !except?.includes(day))
    .map((day) => day % 7);
  const unit = weekdays && isDaily ? "week" : named;
  const nth = unit === "week" && !said.period ? undefined : said.nth;
  const fits =
    (weekdays ? weekdays.length > 0 && unit === (nth ? "month" : "week") : !except) &&
    (!monthDays || (unit === "month" && !weekdays));
  return fits ? { interval, unit, weekdays, nth, monthDays } : undefined;
}

/** "Every 8 hours from 6am". Without a first time, or where it doesn't fit into a day, nothing. */
function hourlyTimes({ times = [] }: Said, hours: number): WallTime[] | undefined {
  const [{ clock, dayPart, end } = {}, other] = times;
  if (!clock || other || hours < 1 || (!end && 24 % hours !== 0)) return;
  const first = {
    date: "2000-01-01",
    time: resolveTime({ clock: { ...clock, afternoonUpTo: 0 }, dayPart }) ?? "",
  };
  const last = end && atHalf(end, atHalf(end, "am") > first.time ? "am" : "pm");
  return Array.from({ length: Math.ceil(24 / hours) }, (_, step) =>
    addMinutes(first, step * hours * 60),
  )
    .filter(({ date, time }) => !last || (date === first.date && time <= last))
    .map(({ time }) => time);
}

const isHourly = ({ period }: Said) => period?.unit === "hour" && period.amount < 24;

function timesOf(said: Said): WallTime[] | undefined {
  const { times, dayPart, period } = said;
  if (period && isHourly(said)) return hourlyTimes(said, period.amount);
  return resolveTimes(times ?? (dayPart ? [{}] : []), dayPart);
}

/** Twice a day for 7 days is 14 doses, also when the first is an evening's. */
function withWholeCourse(repeatRule: RepeatRule, { date, time }: Due): RepeatRule {
  const { until: _, ...rule } = repeatRule;
  const due = { date, time: rule.times?.[0] ?? time };
  if (due.time === time || rule.count) return repeatRule;
  const series = { due, repeatRule, repeatSlot: null, successorId: null };
  const count = 1 + nextOccurrences(series, DATES_MAX).length;
  return count > DATES_MAX ? repeatRule : { ...rule, count };
}

/** The rule and its first due date. Nothing unless they hold all that was said. */
export function resolveRepeat(said: Said, now: WallClock, day = now.date): Repeat | undefined {
  const dateOf = (parts: Parts, from: WallDate = now.date) =>
    resolvePhrase(parts, { ...now, date: parts.namedDay ? now.date : from })?.date ?? "";
  const named = [said.start ?? [], said.dates ?? []].flat().map((parts) => dateOf(parts));
  const isList = named.length > 1;
  const days = daysOf(said);
  const times = timesOf(said);
  if (!days || !times || said.isIrregular || named.includes("")) return;
  if (isList && (said.period || said.start || days.weekdays || days.monthDays)) return;

  const perDay = Math.max(1, times.length);
  const perPeriod =
    said.period?.unit === "day" || !said.period
      ? perDay
      : perDay * (days.monthDays ?? days.weekdays ?? [0]).length * (days.nth?.length ?? 1);
  const often = said.often === perPeriod ? undefined : said.often;
  const isVague = times.length === 0 && !days.weekdays && !days.monthDays;
  if ((said.perPeriod ?? perPeriod) !== perPeriod) return;
  if (often && often <= MOST_IN_A_PERIOD && isVague && days.unit === "day" && days.interval === 1)
    return;
  if (said.isAfterCompletion && (days.weekdays || days.monthDays || perDay > 1)) return;

  const rule = repeatRuleSchema.safeParse({
    mode: said.isAfterCompletion ? "afterCompletion" : "fixed",
    ...(isList ? onDates(named) : days),
    times,
    count: said.count ?? often,
  }).data;
  if (!rule) return;

  const [start = day] = [...named].sort();
  const [time = null] = times;
  const firstDose =
    isHourly(said) && time && start + time > now.date + now.time ? { date: start, time } : now;
  // A day that was named sets the rhythm, even if its hour has passed.
  const setsRhythm =
    named.length === 1 &&
    !rule.weekdays &&
    !rule.times &&
    (rule.unit !== "day" || rule.interval > 1);
  const due = firstDue(
    rule,
    { date: start, time },
    setsRhythm || (named.length > 0 && start < now.date) ? undefined : firstDose,
  );

  const until = said.until
    ? dateOf(said.until, due.date)
    : said.length && addDays(addOffset(due, said.length, now).date, -1);
  if ((until !== undefined && until < due.date) || (said.until && said.length)) return;
  const isDated = named.length > 0 || Boolean(until);
  const ending = { ...rule, ...(until && { until }) };
  const repeatRule = said.length ? withWholeCourse(ending, due) : ending;
  if (due.date >= now.date || named.length === 0) return { repeatRule, due, isDated };
  // One that has begun already goes on in its rhythm, with the times that are left.
  const slot = catchUpSlot({ due, repeatRule, repeatSlot: null, successorId: null }, now);
  if (repeatRule.count) repeatRule.count -= slot?.passed ?? 0;
  return slot ? { repeatRule, due: dueOfSlot(slot), isDated } : undefined;
}
