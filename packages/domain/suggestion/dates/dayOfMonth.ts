import { addToDate } from "../../time/wallTime";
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
import { calendarOf } from "./calendar";
import { continuesSomething, countsSomething } from "./otherNumbers";
import type { Part, PartContext } from "./phrase";

export const startsTime = ({ next }: Word) =>
  (/^[:.]$/.test(next.gap) && /^\d\d$/.test(next.text)) ||
  (!startsLine(next) && Boolean(next.is.meridiem || next.is.oClock));

/** "3", "3rd", "third" or "three". */
export function readDay(word: Word): (Read<number> & { isOrdinal: boolean }) | undefined {
  const ordinal = numberOf(word, "ordinal");
  // A camera can put a space into a number: "by 2 5 March".
  const isSpaced =
    word.text.length === 1 &&
    word.previous.ends.by &&
    /^[12] \d$|^3 [01]$/.test(word.text + word.next.gap + word.next.text);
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

/** A month without its name: "of next month", "am dritten Vierten", "el 21 del 3". */
function withUnnamedMonth(
  day: NonNullable<ReturnType<typeof readDay>>,
  { lead, language, now }: PartContext,
): Part {
  const { next } = day.last;
  const { ofMonth } = next.is;
  if (ofMonth) {
    const month = ofMonth.value === "next" ? calendarOf(addToDate(now.date, 1, "month")) : {};
    return { parts: { calendar: { ...month, day: day.value } }, last: ofMonth.last };
  }
  const month = readDay(skip(next, "of"));
  if (!month || month.value > 12 || !(lead.on || lead.by) || startsLine(next)) return;
  const isMonth = language.hasOrdinalDot
    ? month.isOrdinal || (day.isOrdinal && month.last.next.gap.startsWith("."))
    : next.is.of && !language.hasEnglishHabits && month.last.digits && day.value > month.value;
  if (!isMonth || startsTime(month.last) || countsSomething(month.last) || month.last.next.is.to)
    return;
  return { parts: { calendar: { day: day.value, month: month.value } }, last: month.last };
}

/** "On the 4th" and "Friday 26", but not "on the 4th floor". */
export function readDayOfMonth(word: Word, context: PartContext): Part {
  const { lead, said, language } = context;
  const day = readDay(word);
  if (!day || day.value > 31 || startsLine(word) || continuesSomething(word)) return;
  const withMonth = withUnnamedMonth(day, context);
  if (withMonth) return withMonth;
  const { next } = day.last;
  if (
    startsTime(day.last) ||
    countsSomething(day.last) ||
    (next.digits !== undefined && !/\s/.test(next.gap))
  )
    return;
  if (next.is.namedDay) return;
  const hasDot = language.hasOrdinalDot && word.digits && next.gap.startsWith(".");
  const isOrdinal = day.isOrdinal || hasDot;
  const isClosed = hasDot
    ? startsLine(next) || isLowerCase(next) || next.digits
    : endsClause(day.last) || next.is.at;
  // Where days are not ordinals, an article marks them: "el 15".
  const isPlainDay =
    !language.hasOrdinalDot && !language.hasEnglishHabits && (word.digits || said.weekday);
  const isDay = said.weekday
    ? isOrdinal || ((isPlainDay || (word.digits && next.is.at)) && !lead.at && isClosed)
    : isClosed &&
      (isOrdinal
        ? lead.on || lead.by
        : isPlainDay && (lead.on || (lead.by && word.previous.is.of) || (said.clock && lead.from)));
  return isDay ? { parts: { calendar: { day: day.value } }, last: day.last } : undefined;
}
