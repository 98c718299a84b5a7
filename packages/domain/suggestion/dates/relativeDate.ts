import type { Unit } from "../languages/language";
import {
  type Read,
  type Word,
  isLowerCase,
  numberOf,
  readNumber,
  skip,
  startsLine,
} from "../text/word";
import type { Offset, Part, PartContext } from "./phrase";

/** "Tonight" and "Samstagabend" name a day and a part of it at once. */
const dayPartIn = ({ is: { dayPart } }: Word, last: Word) =>
  dayPart?.last === last ? { dayPart: dayPart.value } : {};

export function readNamedDay(word: Word): Part {
  const { namedDay, week, periodEnd } = word.is;
  if (periodEnd) return { parts: { periodEnd: periodEnd.value }, last: periodEnd.last };
  if (week) return { parts: { week: Number(week.value) }, last: week.last };
  if (!namedDay) return;
  return {
    parts: { namedDay: namedDay.value, ...dayPartIn(word, namedDay.last) },
    last: namedDay.last,
  };
}

export function readDayPart({ is: { dayPart } }: Word): Part {
  return dayPart && { parts: { dayPart: dayPart.value }, last: dayPart.last, isDoubtful: true };
}

export function readWeekday(first: Word, { lead, language, said }: PartContext): Part {
  const word = skip(first, "which");
  const name = numberOf(word, "weekday") ?? numberOf(word, "shortWeekday");
  if (!name) return;
  const { next } = name.last;
  const canFollow =
    next.gap === " " && !next.is.week && !next.is.namedDay && !language.hasEnglishHabits;
  const trailing = canFollow ? next.is.which : undefined;
  const which = (first.is.which ?? trailing)?.value;
  const last = trailing?.last ?? name.last;
  const parts = { weekday: { day: name.value, which }, ...dayPartIn(word, name.last) };
  if (word.is.weekday || (word.is.dayPart && !(word.is.homonym && isLowerCase(word))))
    return { parts, last };

  // Short names are words too: "sat", "so", "mar".
  if (said.namedDay || (said.calendar && !word.gap.includes("("))) return;
  const { homonym, name: firstName } = word.is;
  const isOtherWord = homonym && isLowerCase(word) && !next.gap.startsWith(". ");
  const isLed = lead.by || lead.on || first.is.which;
  const opensLine =
    startsLine(word) && !startsLine(next) && (!homonym || /^\.?(?::| [-–])/.test(next.gap));
  const endsLine =
    startsLine(next) && !word.previous.is.joiner && (word.text.length > 2 || !startsLine(word));
  const isSure = isLed
    ? !isOtherWord || language.hasEnglishHabits
    : (opensLine || endsLine) && !isOtherWord && !firstName;
  return { parts, last, isDoubtful: !isSure };
}

/** A unit or a spelt-out number follows it closely. Most numbers have neither. */
export const mayCountTime = ({ next }: Word) =>
  next.digits === undefined
    ? next.isTagged && (next.is.unit || next.is.number?.last.next.is.unit)
    : next.next.is.unit;

export function readLength(word: Word): Read<Offset> {
  const minutes = numberOf(word, "duration");
  if (minutes) return { value: { amount: minutes.value, unit: "minute" }, last: minutes.last };
  const isHalf =
    word.digits !== undefined &&
    word.next.text === "5" &&
    /^[.,]$/.test(word.next.gap) &&
    word.next.next.is.unit?.value === "hour";
  if (isHalf && word.text.length < 3)
    return { value: { amount: Number(word.text) * 60 + 30, unit: "minute" }, last: word.next.next };
  const count = readNumber(word);
  if (!count || count.value > 999) return;
  // Contracts say it twice: "thirty (30) days".
  const { next } = count.last;
  const again = readNumber(next);
  const { unit } = (again?.value === count.value ? again.last.next : next).is;
  return unit && { value: { amount: count.value, unit: unit.value as Unit }, last: unit.last };
}

/** The "45m" of "1h45m", and the "30" of "1h30". */
function readBareMinutes({ text, next }: Word): Read<Offset> {
  const hasUnit = next.next.text === "m" && next.next.gap === "";
  if (text !== "h" || !next.digits || next.digits > 59 || (next.gap && !hasUnit)) return;
  return { value: { amount: next.digits, unit: "minute" }, last: hasUnit ? next.next : next };
}

/** "In 3 days", "within two weeks", "30 minutes later", and the start of "a week from Friday". */
export function readOffset(word: Word): Part {
  const opening = word.is.within ?? word.is.in;
  const length = readLength(opening?.last.next ?? word);
  if (!length) return;
  const more = readLength(skip(length.last.next, "and")) ?? readBareMinutes(length.last);
  const { last } = more ?? length;
  const { later, after, before, on } = last.next.is;
  // "A week on Friday" and "a week today".
  const weekLink = on ?? (last.next.is.namedDay && { last });
  const link = after ?? before ?? (length.value.unit === "week" ? weekLink : undefined);
  const isLater = later && (!link || later.last.end >= link.last.end);
  // In "in 3 days before lunch" only the days count.
  const from = link && skip(link.last.next, "filler");
  const isLinked =
    !isLater &&
    from &&
    (!opening || (after && (from.is.namedDay || from.is.weekday || from.digits)));
  if (!opening && !isLater && !isLinked) return;

  const sign = isLinked && link === before ? -1 : 1;
  const steps = [length.value, more?.value ?? []]
    .flat()
    .map(({ amount, unit }) => ({ amount: amount * sign, unit }));
  return {
    parts: {
      offset: { steps, isFromPaper: Boolean(word.is.within), needsDay: !opening && !isLater },
    },
    last: isLater ? later.last : isLinked ? link.last : last,
  };
}
