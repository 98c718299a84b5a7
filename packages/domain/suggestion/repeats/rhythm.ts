import type { Offset } from "../dates/phrase";
import type { Unit } from "../languages/language";
import { type Read, type Word, longestOf, readNumber, skip } from "../text/word";
import { readDaysOfMonth, readRank, readWeekdays } from "./days";
import { readDates, readOften } from "./ends";
import { type PartReader, isClosed, readPast } from "./repeatPart";
import { readTimes } from "./times";

function readUnit({ is: { unit, dayGroup } }: Word, amount: number): Read<Offset> {
  // "Every month's receipts".
  if (!unit || dayGroup || /^['’-]$/.test(unit.last.next.gap)) return;
  return { value: { amount, unit: unit.value as Unit }, last: unit.last };
}

function readRhythmWord({ is: { rhythm } }: Word): Read<Offset> {
  const [amount, unit] = rhythm?.value.split(" ") ?? [];
  return rhythm && { value: { amount: Number(amount), unit: unit as Unit }, last: rhythm.last };
}

const AFTER_ADVERB = [
  "weekday",
  "shortWeekday",
  "pluralWeekday",
  "dayPart",
  "timeOfDay",
  "after",
  "joiner",
] as const;

/** "Daily", but not "the daily paper". */
export const readAdverb: PartReader = (word, { language }) => {
  const period = readRhythmWord(word);
  if (!period) return;
  const { last } = period;
  const isAdjective =
    language.hasEnglishHabits &&
    !word.is.every &&
    (word.previous.is.article ||
      word.previous.is.joiner ||
      !(isClosed(last) || longestOf(last.next, AFTER_ADVERB)));
  return isAdjective
    ? undefined
    : { said: { period: period.value, dayPart: word.is.timeOfDay?.value }, last, kind: "repeat" };
};

/** "Twice a day", "3x täglich". */
export const readFrequency: PartReader = (word) => {
  const often = readOften(word);
  if (!often) return;
  const { next } = often.last;
  const period =
    readRhythmWord(next) ??
    (next.is.per || next.gap.includes("/") ? readUnit(skip(next, "per"), 1) : undefined);
  return (
    period && {
      said: { period: period.value, perPeriod: often.value },
      last: period.last,
      kind: "repeat",
    }
  );
};

function readInterval(word: Word): Read<number> {
  const ranked = readRank(word);
  return ranked && ranked.value.rank > 1
    ? { value: ranked.value.rank, last: ranked.last }
    : readNumber(word);
}

/** "Every" and what follows it: "3 days", "other Monday", "morning", "last Friday", "14 June". */
export const readEvery: PartReader = (word, outer) => {
  const { every } = word.is;
  if (!every) return;
  const first = every.last.next;
  const context = { ...outer, lead: { on: true } };
  const count = readInterval(first);
  const interval = count?.value ?? Number(every.value);
  const noun = count?.last.next ?? first;
  if (!count && interval === 0) return;

  const period = readUnit(noun, interval);
  // "Cada día 5" is a day of the month, but "jeden Tag 5 Kniebeugen" is not.
  const ofMonth =
    (!period || first.is.on) && readPast(first, ["on"], (each) => readDaysOfMonth(each, context));
  if (ofMonth) return { ...ofMonth, kind: "repeat" };
  if (period) return { said: { period: period.value }, last: period.last, kind: "repeat" };

  const days = readPast(noun, ["on"], (each) => readWeekdays(each, context));
  const part = days ?? (longestOf(noun, ["timeOfDay", "dayPart"]) && readTimes(noun, context));
  if (part) {
    const longer =
      interval > 1 ? ({ amount: interval, unit: days ? "week" : "day" } as const) : undefined;
    return { said: { period: longer, ...part.said }, last: part.last, kind: "repeat" };
  }
  const dates = readDates(word, context) ?? readDates(first, context);
  if (dates?.said.dates?.[0]?.calendar?.month)
    return {
      ...dates,
      said: { ...dates.said, period: { amount: 1, unit: "year" } },
      kind: "repeat",
    };
  // "Every March", "every 2 or 3 days".
  const isIrregular =
    (first.is.month && !first.is.name) || (count && (noun.next.is.unit || noun.next.next.is.unit));
  return isIrregular || word.is.irregular || first.is.irregular
    ? { said: { isIrregular: true }, last: first, kind: "repeat" }
    : undefined;
};
