import { type Due, dueToText } from "../due/due";
import type { Repeating } from "../repeat/occurrences";
import {
  LAST_WEEK,
  REPEAT_MODES,
  REPEAT_UNITS,
  type RepeatRule,
  repeatRuleSchema,
  repeatSlotSchema,
} from "../repeat/repeatRule";
import { type RepeatSlot, slotAt } from "../repeat/seriesDates";
import { type WallDate, addDays, daysBetween } from "../time/wallTime";

type Repeat = Pick<Repeating, "repeatRule" | "repeatSlot">;

const RULE = /^(\d+)([a-z])([a-z])(\d*)(.*)/;
const REOPENED = "r";

const digits = (text: string) => text.replace(/\D/g, "");
const twoDigits = (value: number) => String(value).padStart(2, "0");
const part = (letter: string, value?: string | number) => (value ? letter + value : "");

const slotCode = (slot: RepeatSlot) =>
  part("s", twoDigits(slot.anchorDay) + digits(dueToText(slot))) + part("p", slot.passed);

/** The first date, and then the days from each to the next. */
const datesCode = (dates: WallDate[]) =>
  dates.map((date, index) => {
    const before = dates[index - 1];
    return before ? part("x", daysBetween(before, date)) : part("l", digits(date));
  });

const ruleCode = ({ interval, unit, mode, weekdays = [], dates = [], ...rule }: RepeatRule) =>
  [
    `${interval}${unit[0]}${mode[0]}${weekdays.join("")}`,
    part("n", rule.nth?.map((nth) => (nth === LAST_WEEK ? 0 : nth)).join("")),
    part("o", rule.monthDays?.map(twoDigits).join("")),
    ...datesCode(dates),
    part("t", rule.times?.map(digits).join("")),
    part("u", rule.until && digits(rule.until)),
    part("c", rule.count),
  ].join("");

/**
 * A repeat in a few letters and digits: `2wf15` is every 2 weeks, fixed, on Monday and Friday. Each
 * further part is a letter with digits: `1dft08002000c20` is daily at 08:00 and 20:00, 20 times.
 * The slot follows only where the due date doesn't give it, as after a postponement.
 */
export function repeatCode({ repeatRule, repeatSlot }: Repeat, due: Due | null): string {
  if (!repeatRule) return "";
  const slot = repeatSlot ? slotCode(repeatSlot) : "";
  const isGiven = due && slot === slotCode(slotAt(due));
  return ruleCode(repeatRule) + (isGiven ? "" : slot);
}

export const asReopened = (code: string): string => code && code + REOPENED;

/** A tick takes the code off its item, and reopening puts it back with a flag. */
export const hasHadNoTick = (code: string): boolean => code !== "" && !code.endsWith(REOPENED);

const readDate = (code: string) => code.replace(/^(\d{4})(\d\d)(\d\d).*/, "$1-$2-$3");
const readTime = (code: string) => code.replace(/^\d\d/, "$&:");

function readDates(first: string, gaps: string[]): WallDate[] {
  let date = readDate(first);
  const dates = [date];
  for (const gap of gaps) {
    date = addDays(date, Number(gap));
    dates.push(date);
  }
  return dates;
}

/** Null for an empty code, and for one that someone has garbled. */
export function readRepeatCode(code: string, due: Due | null): Repeat | null {
  const [, interval, unit, mode, weekdays = "", rest = ""] = RULE.exec(code) ?? [];
  const all = (letter: string) => rest.match(new RegExp(`(?<=${letter})\\d+`, "g")) ?? [];
  const [nth, monthDays, firstDate, times, until, count, slot = "", passed] = [..."noltucsp"].map(
    (letter) => all(letter)[0],
  );
  const repeatRule = repeatRuleSchema.safeParse({
    mode: REPEAT_MODES.find((each) => each[0] === mode),
    interval: Number(interval),
    unit: REPEAT_UNITS.find((each) => each[0] === unit),
    weekdays: [...weekdays].map(Number),
    nth: nth && [...nth].map((digit) => Number(digit) || LAST_WEEK),
    monthDays: monthDays?.match(/..?/g)?.map(Number),
    dates: firstDate && readDates(firstDate, all("x")),
    times: times?.match(/.{1,4}/g)?.map(readTime),
    until: until && readDate(until),
    count: count && Number(count),
  }).data;
  const repeatSlot = repeatSlotSchema.safeParse({
    date: readDate(slot.slice(2)),
    time: readTime(slot.slice(10)) || null,
    anchorDay: Number(slot.slice(0, 2)),
    ...(passed && { passed: Number(passed) }),
  }).data;
  return repeatRule ? { repeatRule, repeatSlot: due && (repeatSlot ?? slotAt(due)) } : null;
}
