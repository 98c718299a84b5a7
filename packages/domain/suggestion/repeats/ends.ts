import { readDay } from "../dates/dayOfMonth";
import { readPhrase } from "../dates/findPhrases";
import type { PartContext, Parts } from "../dates/phrase";
import { endOfRange } from "../dates/phrase";
import { readLength } from "../dates/relativeDate";
import {
  type Read,
  type Word,
  endsClause,
  numberOf,
  readNumber,
  skip,
  wordsFrom,
} from "../text/word";
import { type PartReader, readList } from "./repeatPart";

// The date's reader knows most of these words as its own, and is surer of a date with them.
const dayAfter = (word: Word, tag: "starting" | "until", context: PartContext) =>
  word.is[tag] && (readPhrase(word, context, "day") ?? readPhrase(skip(word, tag), context, "day"));

export const readStart: PartReader = (word, context) => {
  const day = dayAfter(word, "starting", context);
  if (!day) return;
  const { parts: start, last } = day;
  const { calendar } = start;
  // "From Monday to Friday" names the days, and "from 4 to 6 October" the end as well.
  if (!calendar && start.weekday && last.next.is.to && skip(last.next, "to").is.weekday) return;
  return { said: { start, until: endOfRange(start) }, last, kind: "sure" };
};

export const readUntil: PartReader = (word, context) => {
  const day = dayAfter(word, "until", context);
  return day && { said: { until: day.parts }, last: day.last, kind: "sure" };
};

/** "For 10 days", "zwei Wochen lang". */
export const readDuration: PartReader = (word) => {
  const first = skip(word, "lasting");
  const length = readLength(first);
  // "Walk for 30 minutes every day".
  if (!length || length.value.unit === "minute" || length.value.unit === "hour") return;
  const { long } = length.last.next.is;
  const kind = long || first !== word ? "sure" : "doubtful";
  return { said: { length: length.value }, last: long?.last ?? length.last, kind };
};

/** "Twice", "3 times" or "3x". */
export function readOften(word: Word): Read<number> {
  const number = readNumber(word);
  const times = number?.last.next.is.times;
  return numberOf(word, "often") ?? (times && { value: number.value, last: times.last });
}

export const readCount: PartReader = (word) => {
  const first = skip(word, "lasting");
  const number = readNumber(first);
  const sessions = number?.last.next.is.sessions;
  const count = sessions ? { value: number.value, last: sessions.last } : readOften(first);
  if (!count) return;
  const { long } = count.last.next.is;
  const last = long?.last ?? count.last;
  if (long || first !== word) return { said: { count: count.value }, last, kind: "sure" };
  if (!sessions) return { said: { often: count.value }, last, kind: "doubtful" };
  return word.gap.includes(",")
    ? { said: { count: count.value }, last, kind: "doubtful" }
    : undefined;
};

function readListedDay(word: Word): Read<{ day: number; month?: number }> {
  const day = word.digits ? readDay(word) : undefined;
  if (!day || !/^\.?(?:,? |\n)|^ & /.test(day.last.next.gap)) return;
  const month = numberOf(skip(day.last.next, "of"), "month");
  return { value: { day: day.value, month: month?.value }, last: month?.last ?? day.last };
}

/** "12, 19 and 26 January". */
function readDaysWithMonth(word: Word): Read<Parts[]> {
  const list = readList<{ day: number; month?: number }>(word, (each, before) =>
    !before || each.previous.ends.and || /[,&]/.test(each.gap) ? readListedDay(each) : undefined,
  );
  if (!list || list.value[0]?.month || !list.value.at(-1)?.month) return;
  const value = list.value.map(({ day }, index) => ({
    calendar: { day, month: list.value.slice(index).find(({ month }) => month)?.month },
  }));
  // With a year it is left to the date's reader.
  return list.last.next.text.length === 4 && list.last.next.digits
    ? undefined
    : { value, last: list.last };
}

/** One date or several: where a repeat starts, the day of a yearly one, or all of its days. */
export const readDates: PartReader = (word, context) => {
  const list =
    (!context.lead.from && readDaysWithMonth(skip(skip(word, "on"), "filler"))) ||
    readList<Parts>(word, (each, before) => {
      const isListed = !before || before.last.next.is.and || /[,&]/.test(before.last.next.gap);
      const day = isListed ? readPhrase(each, context, "day") : undefined;
      return day && (!before || day.parts.calendar)
        ? { value: day.parts, last: day.last }
        : undefined;
    });
  if (!list) return;
  const { value: dates, last } = list;
  // Easter is on another date each year, and "every day next week" is no start.
  const isIrregular = wordsFrom(word, last).some(
    ({ is }) => is.holiday?.value.includes(" ") || is.week,
  );
  const isSure = word.is.on || endsClause(last) || dates.some(({ weekday }) => !weekday);
  return { said: { dates, isIrregular }, last, kind: isSure ? "sure" : "doubtful" };
};
