import type { WallTime } from "../../time/wallTime";
import { readTime, withEnd } from "../dates/clockTime";
import { continuesSomething, countsSomething, isHouseNumber } from "../dates/otherNumbers";
import type { Clock, PartContext } from "../dates/phrase";
import { resolveTime, usualTimeOf } from "../dates/resolvePhrase";
import { type Read, type Word, endsClause, skip, wordsFrom } from "../text/word";
import { readUntil } from "./ends";
import { type PartReader, type TimeOfDay, isClosed, readList, readPast } from "./repeatPart";

function readDayPart(word: Word): Read<string> {
  const { timeOfDay, dayPart, namedDay, weekday } = word.is;
  const meaning = timeOfDay ?? dayPart;
  if (!meaning || weekday) return;
  // "Morgen" and "mañana" also mean tomorrow.
  const { previous } = word;
  const isInList =
    previous.ends.and ||
    (meaning.last.next.is.and && meaning.last.next.next.is.dayPart) ||
    meaning.last.next.is.timeOfDay;
  return !namedDay || (timeOfDay && (previous.ends.every || isInList)) ? meaning : undefined;
}

/** `isExpected` where the words before it call for a time, so that a bare number will do. */
function readClock(word: Word, context: PartContext, isExpected: boolean): Read<TimeOfDay> {
  let time = readTime(word, context);
  if (!time || (continuesSomething(word) && !/^[,/]$/.test(word.gap))) return;
  // In "alle 8, 14 e 20" the last number is an hour, and not the minutes of the one before.
  if (word.gap.includes(",") && word.previous.digits && word.next.is.and && word.next.next.digits)
    time = { clock: { ...time.clock, minutes: 0 }, last: word, form: "likely" };
  const { next } = time.last;
  const mayRunOn = !next.gap.includes(",") && !readUntil(next, context);
  const { clock, last, form } = mayRunOn ? withEnd(time, context) : time;
  const after = readPast(last.next, ["filler", "every"], readDayPart);
  const isOther =
    countsSomething(last) ||
    isHouseNumber(last) ||
    skip(last.next, "of").is.month ||
    (last.next.gap === "" && last.next.is.ordinalEnding);
  if (
    form !== "sure" &&
    (isOther ||
      !(isExpected || after || word.is.namedHour || (form === "likely" && isClosed(last))))
  )
    return;
  const end =
    last === time.last
      ? undefined
      : readPast(next, ["to", "and"], (each) => readTime(each, context));
  return { value: { clock, dayPart: after?.value, end: end?.clock }, last: after?.last ?? last };
}

function readTimeOfDay(
  word: Word,
  context: PartContext,
  before?: Read<TimeOfDay>,
): Read<TimeOfDay> {
  const part = readDayPart(word);
  if (part) {
    const { next } = part.last;
    const core = skip(next, "at");
    const time = !readDayPart(core) && readClock(core, context, core !== next || isClosed(core));
    if (!time) return { value: { dayPart: part.value }, last: part.last };
    // In "morgens um 8, abends um 9" the second part of the day starts the next time.
    const last = time.value.dayPart ? (readTime(core, context)?.last ?? time.last) : time.last;
    return { value: { ...time.value, dayPart: part.value }, last };
  }
  const { at, by, from } = context.lead;
  const isListed = before && (word.previous.ends.and || /[,&+/]/.test(word.gap));
  const hasMinutes = word.next.gap === "." && /^[0-5][05]$/.test(word.next.text);
  const isExpected = before
    ? word.previous.ends.at ||
      (isListed && (hasMinutes || word.next.is.oClock || word.is.beforeHour || isClosed(word)))
    : at || ((by || from) && isClosed(word));
  return readClock(word, context, Boolean(isExpected));
}

/** "At 8am and 8pm", "um 7, 13 und 19 Uhr", "matin et soir". */
export const readTimes: PartReader = (word, context) => {
  const list = readList<TimeOfDay>(word, (each, before) => readTimeOfDay(each, context, before));
  if (!list) return;
  const { value: times } = list;
  const isIrregular = Boolean(list.last.next.is.zone);
  const last = list.last.next.is.tail?.last ?? list.last;
  const [{ clock, dayPart } = {}, other] = times;
  // "Date night", "pay 12.50" and "2 uur oefenen".
  const isDoubtful = clock
    ? last === word.next && (last.gap === "." || last.is.unit) && !context.lead.at
    : last === word && !(word.is.dayPart && endsClause(last));
  return {
    said: clock || other ? { times, isIrregular } : { dayPart },
    last,
    kind: wordsFrom(word, last).some(({ is }) => is.every)
      ? "repeat"
      : isDoubtful
        ? "doubtful"
        : "sure",
  };
};

export const atHalf = (clock: Clock, meridiem: "am" | "pm") =>
  resolveTime({ clock: { ...clock, meridiem: clock.meridiem ?? meridiem } }) ?? "";

/** People list times in their order, so "at 8 and 8" is morning and evening. */
export function resolveTimes(times: TimeOfDay[], dayPart?: string): WallTime[] {
  // "Morgens und abends um 8".
  const shared = times.length === 2 && times[1]?.dayPart ? times[1].clock : undefined;
  const resolved = times.map((time) => {
    const part = time.dayPart ?? dayPart;
    const clock =
      time.clock ?? (shared && shared.hour < 12 && !shared.meridiem ? shared : undefined);
    return resolveTime({ clock, dayPart: part === "noon" ? undefined : part }) ?? usualTimeOf(part);
  });
  const openClock = (time?: TimeOfDay) =>
    !time?.dayPart && time?.clock?.afternoonUpTo ? time.clock : undefined;
  for (let index = 1; index < times.length; index++) {
    const [before = "", time = ""] = resolved.slice(index - 1);
    const [earlier, later] = [openClock(times[index - 1]), openClock(times[index])];
    if (time > before) continue;
    if (later && atHalf(later, "pm") > before) resolved[index] = atHalf(later, "pm");
    else if (earlier) resolved[index - 1] = atHalf(earlier, "am");
  }
  return resolved;
}
