import { type Word, endsClause, isLowerCase, numberOf, skip, startsLine } from "../text/word";
import { readDay, startsTime } from "./dayOfMonth";
import { fullYear } from "./numericDate";
import { continuesSomething, countsSomething, isReference } from "./otherNumbers";
import type { CalendarDate, Part, PartContext } from "./phrase";

// A camera takes a raised "th" for quotes or a sign.
const GAP_IN_DATE = /^(?:["'”’*™®%^]{1,2},?| ?[.,/°-]?)\s?$/;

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
    ? { parts: { calendar: { year, ...date } }, last: word }
    : { parts: { calendar: date }, last };
}

/** The "6" of "4 to 6 October", "4 and 6 October" or "4–6 October". */
function readLastDay(last: Word) {
  const link = skip(skip(last.next, "to"), "and");
  const word = link === last.next ? link : skip(link, "on");
  return word !== last.next || /^\.? ?[-–/&] ?$/.test(word.gap) ? readDay(word) : undefined;
}

function dayThenMonth(word: Word, context: PartContext): Part {
  const day = readDay(word);
  if (!day || continuesSomething(word)) return;
  const lastDay = readLastDay(day.last);
  const end = lastDay && lastDay.value > day.value ? lastDay : undefined;
  const { next } = (end ?? day).last;
  const month = numberOf(skip(next, "of"), "month");
  if (
    !month ||
    !GAP_IN_DATE.test(next.gap) ||
    (next.gap.startsWith(", ") && !context.language.hasOrdinalDot)
  )
    return;

  const date = withYear(
    { day: day.value, month: month.value, lastDay: end?.value },
    month.last,
    context,
  );
  if (date.last !== month.last) return date;
  // "Grade 4" above "January 5": the month has a day of its own.
  const other = monthThenDay(month.last, context);
  if (other && (startsLine(next) || (context.isMonthFirst && !day.isOrdinal))) return;
  if (startsLine(next) && isReference(word)) return;
  // "Bay 2 may need paint", "comprare 2 set di lenzuola".
  const { by, on, from } = context.lead;
  const isOtherWord =
    month.last.is.homonym &&
    (isLowerCase(month.last) || !context.language.hasEnglishHabits) &&
    !endsClause(month.last) &&
    isLowerCase(month.last.next);
  return {
    isDoubtful: isOtherWord && !(by || on || from || day.isOrdinal || startsLine(word)),
    ...date,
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
      (context.language.hasEnglishHabits ||
        word.next.gap !== " " ||
        (!isLowerCase(word) && isLowerCase(word.previous)))) ||
    date.parts.calendar?.year;
  const isUsual =
    context.language.hasEnglishHabits &&
    word.next.digits &&
    (!word.is.name || startsLine(word) || !isLowerCase(date.last.next) || date.last.next.is.joiner);
  return { isDoubtful: !isSure && !isUsual, ...date };
}

/** "2027-Sep-23". */
function yearFirst(word: Word, { now }: PartContext): Part {
  if (word.text.length !== 4) return;
  const month = numberOf(word.next, "month");
  const last = word.next.next;
  const year = fullYear(word, now.date);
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

export const readWrittenDate = (word: Word, context: PartContext): Part =>
  dayThenMonth(word, context) ??
  monthThenDay(word, context) ??
  yearFirst(word, context) ??
  partOfMonth(word, context);
