import { type Word, endsClause, startsLine } from "../text/word";
import {
  continuesSomething,
  countsSomething,
  isAmongDigits,
  isReference,
  isVersion,
} from "./otherNumbers";
import { type CalendarDate, type Part, type PartContext, namesDay } from "./phrase";

const YEARS_AHEAD = 25;

/** Two digits mean the past, as in a birth date, unless that year comes soon. */
export function fullYear({ text, digits = -1 }: Word, today: string): number | undefined {
  if (text.length === 4) return digits >= 1900 && digits < 2100 ? digits : undefined;
  if (text.length !== 2 || digits < 0) return;
  return digits + (2000 + digits > Number(today.slice(0, 4)) + YEARS_AHEAD ? 1900 : 2000);
}

const isSmall = (word: Word) => word.digits !== undefined && word.text.length <= 2;
const separatorOf = (word: Word) =>
  word.digits === undefined ? undefined : /^ ?([./,-])\s?$/.exec(word.gap)?.[1];

/** More digits follow in the same manner, as in a phone number. */
const runsOn = ({ next }: Word, separator: string) =>
  next.digits === undefined
    ? next.gap === "" && next.text.length < 2 && next.text !== "t"
    : next.gap === ":" || (next.gap === separator && next.next.gap !== ":");

function inRegionOrder(first: Word, { isMonthFirst }: PartContext, canSwap: boolean): CalendarDate {
  const day = (isMonthFirst ? first.next : first).digits ?? 0;
  const month = (isMonthFirst ? first : first.next).digits ?? 0;
  return month > 12 && canSwap ? { day: month, month: day } : { day, month };
}

function withYear(first: Word, context: PartContext): Part {
  const second = first.next;
  const last = second.next;
  if (last.digits === undefined) return;
  const isLed = context.lead.by || context.lead.on;
  const isSpaced = second.gap === " " && last.gap === " " && isLed;
  const marks = isSpaced ? "  " : `${separatorOf(second)}${separatorOf(last)}`;
  const isMisread = /^(?:[.,]{2}| {2})$/.test(marks) && last.text.length === 4;
  if (!(isMisread || /^([./-])\1$/.test(marks))) return;
  if (runsOn(last, marks.charAt(0))) return;
  if (
    last.text.length < 4 &&
    (isReference(first) || isAmongDigits(first, last) || (!isLed && isVersion(first, last)))
  )
    return;

  const { date: today } = context.now;
  if (first.text.length === 4 && isSmall(last) && fullYear(first, today)) {
    const calendar = { year: first.digits, month: second.digits, day: Number(last.text) };
    return { parts: { calendar }, last };
  }
  // In "14.1. 15 Uhr" the last number is not a year.
  const year =
    last.text.length === 4 || last.gap === second.gap ? fullYear(last, today) : undefined;
  if (
    !year ||
    !isSmall(first) ||
    (last.text.length === 2 && last.next.is.oClock && !last.next.is.at)
  )
    return;
  return { parts: { calendar: { year, ...inRegionOrder(first, context, true) } }, last };
}

function withoutYear(first: Word, context: PartContext): Part {
  const { lead, said, language } = context;
  const last = first.next;
  const separator = separatorOf(last);
  if (!separator || separator === "," || !isSmall(first)) return;
  if (
    isReference(first) ||
    isAmongDigits(first, last) ||
    runsOn(last, separator) ||
    countsSomething(last)
  )
    return;

  const isLed = Boolean(lead.by || lead.on);
  const calendar = inRegionOrder(first, context, isLed && separator === "/");
  const { day, month = 0 } = calendar;
  if (month < 1 || month > 12 || !day || Number(day) > 31) return;

  const hasLastDot = separator === "." && language.hasOrdinalDot && last.next.gap.startsWith(".");
  if (hasLastDot) return { parts: { calendar }, last };
  const hasClockWord = (last.next.is.oClock && !last.next.next.digits) || last.next.is.meridiem;
  const isTime =
    lead.at ||
    hasClockWord ||
    (separator === "." && namesDay(said) && /^(?:05|[1-5][05])$/.test(last.text));
  if (startsLine(last) || (separator !== "/" && isTime)) return;

  const written = first.text + separator + last.text;
  const isFraction = /^(?:1\/[2348]|2\/3|3\/[48]|[57]\/8|[13579]\/16)$/.test(written);
  const isPlain =
    separator === "/"
      ? written !== "24/7" && (!isFraction || endsClause(last))
      : /^\d\d-0\d$|^0\d-\d\d$/.test(written) ||
        (separator === "-" && Number(first.text) > 12 && endsClause(last)) ||
        (language.hasOrdinalDot && /^\d\d\.0\d$/.test(written));
  return { parts: { calendar }, last, isDoubtful: !isLed && !isPlain };
}

/** "14.1.", "03/09/2027" and "2027-10-05", in the order of the device's region. */
export function readNumericDate(word: Word, context: PartContext): Part {
  if (word.digits === undefined || !isSmall(word.next)) return;
  if (!continuesSomething(word)) return withYear(word, context) ?? withoutYear(word, context);
  // "55201987/04.01.2027": a full date stands out from a number by its own separators.
  const standsOut =
    word.next.next.text.length === 4 && word.next.gap !== word.gap && /^[/-]$/.test(word.gap);
  return standsOut ? withYear(word, context) : undefined;
}
