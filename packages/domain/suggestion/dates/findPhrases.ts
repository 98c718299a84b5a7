import { memoize } from "../../lib/memoize";
import type { Tag } from "../languages/language";
import {
  type Word,
  endsClause,
  isLowerCase,
  isSurname,
  longestOf,
  startsLine,
  wordsFrom,
} from "../text/word";
import { readClockTime } from "./clockTime";
import { readDayOfMonth } from "./dayOfMonth";
import { readHoliday, readNthWeekday } from "./holidays";
import { readNumericDate } from "./numericDate";
import { continuesSomething } from "./otherNumbers";
import {
  type DateContext,
  type Part,
  type PartContext,
  type Parts,
  type Phrase,
  namesDay,
} from "./phrase";
import { mayCountTime, readDayPart, readNamedDay, readOffset, readWeekday } from "./relativeDate";
import { readWrittenDate } from "./writtenDate";

type Reader = (word: Word, context: PartContext) => Part;

/**
 * Digits are attached to what stands before them in "£4.10" and "KF-20". The articles "a" and "un"
 * are numbers too, but not spelt-out ones. A count may be one of days or hours.
 */
type Kind = Tag | "digits" | "attachedDigits" | "speltOut" | "count";

/** In the order in which they are tried, each with the kinds of words that it can start on. */
const READERS: [Reader, ...Kind[]][] = [
  [readOffset, "count", "duration", "in", "within"],
  [readNamedDay, "namedDay", "week", "periodEnd"],
  [readHoliday, "holiday", "which"],
  [readNthWeekday, "ordinal"],
  [readWrittenDate, "digits", "speltOut", "ordinal", "month", "partOfMonth"],
  [readDayOfMonth, "digits", "speltOut", "ordinal"],
  [readNumericDate, "digits", "attachedDigits"],
  [readWeekday, "weekday", "shortWeekday", "which"],
  [readClockTime, "digits", "attachedDigits", "speltOut", "beforeHour", "namedHour"],
  [readDayPart, "dayPart"],
];
const LEADS = ["by", "on", "at", "from", "filler"] as const;
const MAX_LEADS = 4;

/** A bit for each kind, so that the kinds of a word make one number. */
const BITS = Object.fromEntries(
  [...new Set([...READERS.flatMap(([, ...kinds]) => kinds), ...LEADS])].map((kind, index) => [
    kind,
    1 << index,
  ]),
) as Record<Kind, number>;

/** What can start on a word of these kinds. */
const usesOf = memoize((kinds: number) => {
  const fits = (kind: Kind) => kinds & BITS[kind];
  return {
    readers: READERS.flatMap(([read, ...starts]) => (starts.some(fits) ? read : [])),
    leads: LEADS.filter(fits),
  };
});

function kindsOf(word: Word): number {
  let kinds = 0;
  if (word.isTagged) for (const tag in word.is) kinds |= BITS[tag as Tag] ?? 0;
  const lastOfNumber = word.digits === undefined ? word.isTagged && word.is.number?.last : word;
  if (!lastOfNumber) return kinds;
  if (mayCountTime(lastOfNumber)) kinds |= BITS.count;
  if (word.digits === undefined) return word.text.length > 2 ? kinds | BITS.speltOut : kinds;
  return kinds | (continuesSomething(word) ? BITS.attachedDigits : BITS.digits);
}

/** The "T" of "2027-09-10T12:00", and the "próximo" of "el próximo 3 de mayo". */
const isPassedOver = (word: Word, first: Word) =>
  (word.text === "t" && word.gap === "") || (word !== first && word.is.which?.value === "coming");

/** One part that the phrase lacks so far, after any words that lead up to it. */
function readPart(first: Word, said: Parts, { now, language, isMonthFirst }: DateContext) {
  let kinds = kindsOf(first);
  if (!kinds && !isPassedOver(first, first)) return;
  const lead = { by: false, on: false, at: first.gap.includes("@"), from: false, filler: false };
  const context = { now, language, isMonthFirst, lead, said };
  let core = first;
  for (let count = 0; count <= MAX_LEADS && !core.is.notADate; count++) {
    const { readers, leads } = usesOf(kinds);
    for (let at = 0; at < readers.length; at++) {
      const part = readers[at]?.(core, context);
      if (part && !Object.keys(part.parts).some((key) => key in said))
        return { parts: part.parts, core, last: part.last, isDoubtful: part.isDoubtful };
    }
    const last = leads.length > 0 ? longestOf(core, leads) : isPassedOver(core, first) && core;
    if (!last || (last.next.gap !== " " && /[,;!?]|\.\n/.test(last.next.gap))) return;
    lead.at = false;
    for (const kind of leads) if (core.is[kind]?.last === last) lead[kind] = true;
    core = last.next;
    kinds = kindsOf(core);
  }
}

/** On a new line or after a dash, only what completes the phrase belongs to it. */
function belongsTo({ parts, core, last }: Phrase, part: { parts: Parts; core: Word; last: Word }) {
  const { next } = last;
  if (
    /[!?;]|\n./.test(next.gap) ||
    (/\.\s/.test(next.gap) &&
      next.sentence > last.sentence &&
      next.digits === undefined &&
      !last.is.shortWeekday)
  )
    return false;
  const isSecondDay = namesDay(parts) && namesDay(part.parts);
  if (isSecondDay && next !== part.core && (next.is.to || next.is.by)) return false;
  // "Tomorrow morning run" has a part of the day, "tomorrow: morning run" has not.
  if (part.parts.dayPart && !namesDay(part.parts) && /[:\n]/.test(next.gap)) return false;
  if (!startsLine(next) || isLowerCase(next)) return true;

  return isSecondDay
    ? Boolean(parts.weekday && part.parts.calendar && !isSurname(core))
    : endsClause(part.last);
}

/** The phrase that starts at this word. Asked for a "day", it ends before any time. */
export function readPhrase(first: Word, context: DateContext, only?: "day"): Phrase | undefined {
  const opening = readPart(first, {}, context);
  if (!opening) return;
  // The "on" of "put the heating on tomorrow" and the "A" of "vitamina A" belong to the title.
  const isInitial = /^[A-Z]$/.test(first.raw) && first.gap === " " && isLowerCase(first.previous);
  if (isInitial || (opening.parts.namedDay && first !== opening.core && first.is.on)) return;
  if (only && !namesDay(opening.parts)) return;
  const phrase: Phrase = { parts: opening.parts, first, core: opening.core, last: opening.last };
  let { isDoubtful } = opening;
  for (;;) {
    const part = readPart(phrase.last.next, phrase.parts, context);
    if (
      !part ||
      !belongsTo(phrase, part) ||
      (only && (!namesDay(part.parts) || phrase.last.next.is.every))
    )
      break;
    Object.assign(phrase.parts, part.parts);
    phrase.last = part.last;
    // Two doubtful numbers are still only numbers: "2.10 by 1.12".
    isDoubtful &&= part.isDoubtful && !phrase.parts.weekday && !phrase.parts.dayPart;
  }
  if (isDoubtful || !(namesDay(phrase.parts) || phrase.parts.clock)) return;
  const { next } = phrase.last;
  const tail = next.is.tail ?? (phrase.parts.clock && next.is.zone);
  return tail && !startsLine(next) ? { ...phrase, last: tail.last } : phrase;
}

/** With no word to lead up to it, a number needs another, a known word or an "@" to say when. */
const canStart = ({ isTagged, digits, gap, next }: Word) =>
  isTagged ||
  (digits !== undefined && (next.isTagged || next.digits !== undefined || gap.includes("@")));

/** Every run of words that could say when, in reading order. */
export function findPhrases(words: Word[], context: DateContext): Phrase[] {
  const phrases: Phrase[] = [];
  let readUpTo = 0;
  words.filter(canStart).forEach((word) => {
    if (word.start < readUpTo) return;
    const phrase = readPhrase(word, context);
    if (phrase) phrases.push(phrase);
    // Stepping over whole idioms keeps "tomorrow" out of "guten Morgen" and "por la mañana".
    readUpTo = (phrase ?? word.is.notADate ?? word.is.holiday ?? word.is.dayPart)?.last.end ?? 0;
  });
  return phrases;
}

export const isLedBy = ({ first, core }: Phrase, kind: (typeof LEADS)[number]): boolean =>
  first !== core && wordsFrom(first, core.previous).some((word) => word.is[kind]);
