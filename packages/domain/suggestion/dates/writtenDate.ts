import {
  type Read,
  type Word,
  endsClause,
  isLowerCase,
  numberOf,
  readNumber,
  skip,
  startsLine,
} from "../text/word";
import { fullYear } from "./numericDate";
import { continuesSomething, countsSomething, isReference } from "./otherNumbers";
import type { CalendarDate, Part, PartContext } from "./phrase";

const GAP_IN_DATE = /^ ?[.,/°-]?\s?$/;

const startsTime = ({ next }: Word) =>
  (/^[:.]$/.test(next.gap) && /^\d\d$/.test(next.text)) ||
  (!startsLine(next) && Boolean(next.is.meridiem || next.is.oClock));

/** "3", "3rd", "third" or "three". */
function readDay(word: Word): (Read<number> & { isOrdinal: boolean }) | undefined {
  const ordinal = numberOf(word, "ordinal");
  // A camera can put a space into a number: "by 2 5 March".
  const isSpaced =
    /^[12] \d$|^3 [01]$/.test(word.text + word.next.gap + word.next.text) && word.previous.ends.by;
  const day = isSpaced
    ? { value: Number(word.text + word.next.text), last: word.next }
    : (ordinal ?? readNumber(word));
  const isArticle = word.digits === undefined && word.text.length <= 2;
  if (!day || isArticle || day.value > 39 || (word.digits && word.text.length > 2)) return;
  const { next } = day.last;
  const hasEnding = next.is.ordinalEnding && (/^\.?$/.test(next.gap) || next.next.is.month);
  return {
    value: day.value,
    last: hasEnding ? next : day.last,
    isOrdinal: Boolean(ordinal || hasEnding),
  };
}

function withYear(date: CalendarDate, last: Word, { now }: PartContext): NonNullable<Part> {
  const word = skip(last.next, "of");
  const year = fullYear(word, now.date);
  const distance = (year ?? 0) - Number(now.date.slice(0, 4));
  const isNear = distance >= -2 && distance <= 10;
  const isYear =
    word.text.length === 4
      ? GAP_IN_DATE.test(word.gap) && (isNear || !startsLine(word))
      : /^(?:[/-]?| ['’])$/.test(word.gap) && (last.is.month || word.gap === last.gap || isNear)
        ? true
        : isNear && /^[.,]? $/.test(word.gap) && (endsClause(word) || word.next.digits);
  return year && isYear && !startsTime(word) && !countsSomething(word)
    ? { parts: { calendar: { ...date, year } }, last: word }
    : { parts: { calendar: date }, last };
}

/** The "6" of "4 to 6 October", "4 and 6 October" or "4–6 October". */
function readLastDay(last: Word) {
  const word = skip(skip(last.next, "to"), "and");
  return word !== last.next || /^\.? ?[-–/&] ?$/.test(word.gap) ? readDay(word) : undefined;
}

function dayThenMonth(word: Word, context: PartContext): Part {
  const day = readDay(word);
  if (!day || continuesSomething(word)) return;
  const lastDay = readLastDay(day.last);
  const { next } = lastDay && lastDay.value > day.value ? lastDay.last : day.last;
  const month = numberOf(skip(next, "of"), "month");
  if (
    !month ||
    !GAP_IN_DATE.test(next.gap) ||
    (next.gap.startsWith(", ") && !context.language.hasOrdinalDot)
  )
    return;

  const date = withYear({ day: day.value, month: month.value }, month.last, context);
  if (date.last !== month.last) return date;
  // "Grade 4" above "January 5": the month has a day of its own.
  const other = monthThenDay(month.last, context);
  if (other && (startsLine(next) || (context.isMonthFirst && !day.isOrdinal))) return;
  if (startsLine(next) && isReference(word)) return;
  // "Bay 2 may need paint", "comprare 2 set di lenzuola".
  const { by, on, from } = context.lead;
  const isOtherWord =
    month.last.is.homonym &&
    (isLowerCase(month.last) || !context.language.hasTwelveHourClock) &&
    !endsClause(month.last) &&
    isLowerCase(month.last.next);
  return {
    ...date,
    isDoubtful: isOtherWord && !(by || on || from || day.isOrdinal || startsLine(word)),
  };
}

function monthThenDay(word: Word, context: PartContext): Part {
  const month = numberOf(word, "month");
  const day = month && readDay(skip(word.next, "of"));
  if (!day || day.value > 31 || !/^[./-]?\s?$/.test(word.next.gap)) return;
  if (
    startsTime(day.last) ||
    countsSomething(day.last) ||
    (day.last.next.is.month && !endsClause(day.last))
  )
    return;
  const lastDay = readLastDay(day.last);
  const isRange =
    lastDay && word.next.gap === " " && lastDay.value > day.value && !startsTime(lastDay.last);
  const date = withYear(
    { day: day.value, month: month.value },
    isRange ? lastDay.last : day.last,
    context,
  );
  // "Give May 2 tickets", and in most languages the month hardly ever comes first.
  const isSure =
    context.lead.by ||
    context.lead.on ||
    day.isOrdinal ||
    (endsClause(date.last) &&
      (context.language.hasTwelveHourClock ||
        word.next.gap !== " " ||
        (!isLowerCase(word) && isLowerCase(word.previous)))) ||
    date.parts.calendar?.year;
  const isUsual =
    context.language.hasTwelveHourClock &&
    word.next.digits &&
    (!word.is.name || startsLine(word) || !isLowerCase(date.last.next) || date.last.next.is.joiner);
  return { ...date, isDoubtful: !isSure && !isUsual };
}

/** "2027-Sep-23". */
function yearFirst(word: Word, { now }: PartContext): Part {
  const [month, last] = [numberOf(word.next, "month"), word.next.next];
  const year = word.text.length === 4 ? fullYear(word, now.date) : undefined;
  if (!year || !month || !last.digits || startsLine(last) || last.gap !== word.next.gap) return;
  return { parts: { calendar: { year, month: month.value, day: last.digits } }, last };
}

/** "End of April". */
function partOfMonth(word: Word, context: PartContext): Part {
  const part = word.is.partOfMonth;
  const month = part && numberOf(skip(part.last.next, "of"), "month");
  if (!month || monthThenDay(month.last, context)) return;
  const day = part.value === "last" ? "last" : Number(part.value);
  return withYear({ day, month: month.value }, month.last, context);
}

/** "On the 4th" and "Friday 26", but not "on the 4th floor". */
function dayAlone(word: Word, { lead, said, language }: PartContext): Part {
  const day = readDay(word);
  if (!day || day.value > 31 || startsLine(word) || continuesSomething(word)) return;
  const { next } = day.last;
  if (
    startsTime(day.last) ||
    countsSomething(day.last) ||
    (next.digits !== undefined && !/\s/.test(next.gap))
  )
    return;
  if (next.is.ofMonth)
    return { parts: { calendar: { day: day.value } }, last: next.is.ofMonth.last };
  const hasDot = language.hasOrdinalDot && word.digits && next.gap.startsWith(".");
  const isOrdinal = day.isOrdinal || hasDot;
  const isClosed = hasDot
    ? startsLine(next) || isLowerCase(next) || next.digits
    : endsClause(day.last) || next.is.at;
  // Where days are not ordinals, an article marks them: "el 15".
  const isPlainDay = !language.hasOrdinalDot && !language.hasTwelveHourClock && word.digits;
  const isDay = said.weekday
    ? isOrdinal || (isPlainDay && !lead.at && isClosed)
    : isClosed &&
      (isOrdinal
        ? lead.on || lead.by
        : isPlainDay && (lead.on || (lead.by && word.previous.is.of) || (said.clock && lead.from)));
  return isDay ? { parts: { calendar: { day: day.value } }, last: day.last } : undefined;
}

/** "Before Christmas", but not "Christmas cards". */
function holiday(word: Word, { lead }: PartContext): Part {
  if (!word.is.holiday || !(lead.by || lead.on)) return;
  const { value, last } = word.is.holiday;
  const [month, day = 0] = value.split("-").map(Number);
  return { parts: { calendar: { day, month } }, last, isDoubtful: !endsClause(last) };
}

export const readWrittenDate = (word: Word, context: PartContext): Part =>
  dayThenMonth(word, context) ??
  monthThenDay(word, context) ??
  yearFirst(word, context) ??
  partOfMonth(word, context) ??
  holiday(word, context) ??
  dayAlone(word, context);
