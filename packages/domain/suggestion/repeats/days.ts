import { LAST_DAY, LAST_WEEK } from "../../repeat/repeatRule";
import { startsTime } from "../dates/dayOfMonth";
import { continuesSomething, countsSomething } from "../dates/otherNumbers";
import { type Read, type Word, endsClause, longestOf, numberOf, skip } from "../text/word";
import { type PartReader, isClosed, readList, readPast } from "./repeatPart";

const NAMES = ["pluralWeekday", "weekday", "shortWeekday"] as const;

function readDayName(word: Word): Read<number> {
  const tag = NAMES.find((each) => word.is[each]);
  return tag && !word.is.notADate ? numberOf(word, tag) : undefined;
}

/** "Monday", "Mon to Fri" or "weekdays". */
function readRun(word: Word): Read<number[]> {
  const group = word.is.pluralDayGroup ?? word.is.dayGroup;
  if (group) return { value: [...group.value].map(Number), last: group.last };
  const first = readDayName(word);
  if (!first) return;
  const { next } = first.last;
  // "Mon-Wed-Fri" is a list.
  const isDash = /^\.? ?[-–] ?$/.test(next.gap) && next.next.gap !== "-" && word.gap !== "-";
  const end = (next.is.to || isDash) && readPast(skip(next, "to"), ["filler"], readDayName);
  if (!end) return { value: [first.value], last: first.last };
  const length = ((end.value - first.value + 7) % 7) + 1;
  return {
    value: Array.from({ length }, (_, step) => ((first.value + step - 1) % 7) + 1),
    last: end.last,
  };
}

export function readWeekdayList(word: Word): Read<number[]> {
  const runs = readList(word, readRun);
  return runs && { value: runs.value.flat(), last: runs.last };
}

export const readWeekdays: PartReader = (first, { lead }) => {
  const word = first.is.pluralDayGroup ? first : skip(first, "habitual");
  const list = readWeekdayList(first.is.number?.value === "1" ? first.next : word);
  if (!list) return;
  const { value: weekdays, last } = list;
  const { next } = last;
  const { alternate } = next.is;
  if (alternate)
    return {
      said: { weekdays, period: { amount: 2, unit: "week" } },
      last: alternate.last,
      kind: "repeat",
    };
  // "Le lundi 12" is one day, and "Monday's minutes" is none.
  const isOneDay =
    next.is.which || next.is.week || (next.digits && !startsTime(next) && first !== word);
  if (first.is.number || isOneDay || (/^['’]$/.test(next.gap) && next.text === "s")) return;

  const dayPart = last.ends.dayPart?.is.dayPart?.value;
  const isHabit =
    word.is.pluralWeekday || word.is.pluralDayGroup || (first !== word && !next.is.of);
  return {
    said: { weekdays, ...(dayPart && { dayPart }) },
    last,
    kind: isHabit
      ? "repeat"
      : lead.on || weekdays.length > 1 || endsClause(last)
        ? "sure"
        : "doubtful",
  };
};

export const readExcept: PartReader = ({ is: { except } }) => {
  const list =
    except && readPast(except.last.next, ["on", "at", "habitual", "filler"], readWeekdayList);
  if (!list) return;
  const days = list.last.ends.dayGroup && list.value.includes(6) ? [...list.value, 7] : list.value;
  return { said: { except: days }, last: list.last, kind: "sure" };
};

/** "3rd", "3.", "third" or "last". A plain number is one too, but says so. */
export function readRank(word: Word): Read<{ rank: number; isPlain: boolean }> {
  const spelt = numberOf(word, "nth") ?? numberOf(word, "ordinal");
  if (spelt) return { value: { rank: spelt.value, isPlain: false }, last: spelt.last };
  const { digits: rank, next } = word;
  if (!rank || rank > LAST_DAY || startsTime(word) || continuesSomething(word)) return;
  if (next.digits !== undefined && !/[\s&+]/.test(next.gap)) return;
  const hasEnding = /^\.?$/.test(next.gap) && next.text.length <= 3 && !countsSomething(word);
  return {
    value: { rank, isPlain: !hasEnding && !/^[.°]/.test(next.gap) },
    last: hasEnding ? next : word,
  };
}

/** "The end of" before "every month", "Monatsende". */
function readNamedMonthDay({ is: { monthDay, periodEnd, partOfMonth } }: Word): Read<number> {
  if (monthDay) return { value: Number(monthDay.value), last: monthDay.last };
  if (periodEnd?.value === "month") return { value: LAST_DAY, last: periodEnd.last };
  if (!partOfMonth) return;
  const { next } = partOfMonth.last;
  const isOfMonth = next.is.inMonth || skip(skip(next, "of"), "every").is.unit?.value === "month";
  const last = next.is.unit?.last ?? partOfMonth.last;
  return isOfMonth ? { value: Number(partOfMonth.value) || LAST_DAY, last } : undefined;
}

const isDayUnit = ({ is }: Word) => is.unit?.value === "day";

/** "The 1st and 15th", "the last day", "the third Thursday". */
export const readDaysOfMonth: PartReader = (first, { lead, language }) => {
  const named = readNamedMonthDay(first);
  if (named) return { said: { monthDays: [named.value] }, last: named.last, kind: "sure" };
  const word = isDayUnit(first) ? first.next : first;
  const list = readList(word, readRank);
  if (!list) return;
  const ranks = list.value.map(({ rank }) => rank);
  const isPlain = list.value.every((each) => each.isPlain);
  const { next } = list.last;

  const weekdays = !isPlain && readWeekdayList(next);
  if (weekdays) {
    const { last } = weekdays;
    const isIrregular = Boolean(last.ends.dayGroup);
    const kind = last.next.is.inMonth ? "repeat" : "sure";
    return { said: { nth: ranks, weekdays: weekdays.value, isIrregular }, last, kind };
  }
  const last = !isPlain && isDayUnit(next) ? next : list.last;
  if (skip(last.next, "of").is.month || (isPlain && countsSomething(last))) return;
  const isOfMonth = longestOf(last.next, ["inMonth", "ofMonth"]);
  const hasDot = language.hasOrdinalDot && last.digits && next.gap.startsWith(".");
  const isLed = lead.on || word !== first;
  const isDay =
    isOfMonth ||
    (isPlain
      ? isLed && !lead.at && isClosed(last)
      : hasDot || isClosed(last) || (isLed && language.hasOrdinalDot));
  if (!isDay) return;
  const monthDays = ranks.map((rank) => (rank === LAST_WEEK ? LAST_DAY : rank));
  return { said: { monthDays }, last, kind: isLed ? "sure" : "doubtful" };
};
