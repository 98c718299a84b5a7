import {
  type Read,
  type Word,
  endsClause,
  numberOf,
  readNumber,
  skip,
  startsLine,
} from "../text/word";
import { continuesSomething, countsSomething, isHouseNumber, isReference } from "./otherNumbers";
import { type Clock, type Part, type PartContext, namesDay } from "./phrase";

/** "sure" is "14:30" or "3pm", "likely" is "14.30" or "half three", and "bare" is "3". */
type Form = "sure" | "likely" | "bare";
type Time = { clock: Clock; last: Word; form: Form } | undefined;

/** "At six" is in the evening, but "6:00 Uhr" is not. */
export const CASUAL_AFTERNOON = 6;
const FORMAL_AFTERNOON = 4;

/** What stands before the hour: "ten past", "halb", "vijf voor half". */
function readMinutesFirst(word: Word): Read<number> {
  const count = readNumber(word);
  const sign =
    count && count.value % 5 === 0 && count.value <= 25
      ? numberOf(count.last.next, "minutesFirst")
      : undefined;
  if (!count || !sign || (word.digits && sign.last.is.to)) return numberOf(word, "beforeHour");
  const half = numberOf(sign.last.next, "beforeHour");
  return { value: count.value * sign.value + (half?.value ?? 0), last: (half ?? sign).last };
}

/** What stands after it: "y media", "moins dix", or the "30" of "14h30". */
function readMinutesLast(word: Word): Read<number> {
  if (!/^ ?$/.test(word.gap) && !(word.gap === "-" && word.is.afterHour)) return;
  const named = numberOf(word, "afterHour");
  const sign = numberOf(word, "minutesLast");
  const count = readNumber(sign?.last.next ?? word);
  if (
    named ||
    !count ||
    count.value > 59 ||
    (count.value < 5 && count.last.text.length !== 2) ||
    count.value === 1
  )
    return named;
  if (sign && count.last.next.is.unit?.value === "minute")
    return { value: count.value * sign.value, last: count.last.next };
  const isOtherNumber =
    countsSomething(count.last) ||
    count.last.next.is.month ||
    count.last.next.is.oClock ||
    /^[./:]$/.test(count.last.next.gap);
  if (isOtherNumber || !(sign || word.previous.ends.oClock)) return;
  return { value: count.value * (sign?.value ?? 1), last: count.last };
}

const isMinutes = ({ gap, text }: Word) =>
  text.length === 2 && /^(?: ?: ?|\.)$/.test(gap) && /^[0-5]\d$/.test(text);

export function readTime(word: Word, { language, lead }: PartContext): Time {
  const before = readMinutesFirst(word);
  const first = before?.last.next ?? word;
  const named = numberOf(first, "namedHour");
  const hour = named ?? readNumber(first);
  if (!hour || (first.digits === undefined && first.text.length <= 2)) return;
  // "930am", "1430 hrs" and "tomorrow at 1430".
  const isRunTogether =
    first.text.length > 2 &&
    /^\d\d?[0-5]\d$/.test(first.text) &&
    (first.next.is.meridiem ||
      first.next.is.oClock ||
      (lead.at && /^\d{3}[05]$/.test(first.text) && endsClause(first)));
  // A handwritten 1 is often read as a 7.
  const canBeMisread = hour.value >= 70 && /^7[012]$/.test(first.text);
  if (hour.value > 24 && !isRunTogether && !canBeMisread) return;

  const clock: Clock = isRunTogether
    ? { hour: Math.floor(hour.value / 100), minutes: hour.value % 100, afternoonUpTo: 0 }
    : { hour: hour.value, minutes: before?.value ?? 0, afternoonUpTo: CASUAL_AFTERNOON };
  let { last } = hour;
  let form: Form = named || before ? "likely" : "bare";
  const hasComma = lead.at && last.next.gap === "," && /^[0-5][05]$/.test(last.next.text);
  const hasMinutes = first.digits !== undefined && (isMinutes(last.next) || hasComma);
  if (hasMinutes) {
    last = last.next;
    clock.minutes = Number(last.text);
    // "John 3:16" and "scale 1:50".
    const isOdd =
      first.text.length === 1 &&
      (clock.minutes % 5 !== 0 || isReference(first)) &&
      !first.previous.ends.timeLabel;
    form = last.gap.includes(":") && !isOdd ? "sure" : "likely";
    if (last.next.gap === ":" && isMinutes(last.next)) last = last.next;
  }
  const oClock = last.next.isTagged && /^ ?$/.test(last.next.gap) ? last.next.is.oClock : undefined;
  if (oClock) {
    last = oClock.last;
    // "2h" and "deux heures" can say how long, too.
    const canBeLength =
      !hasMinutes &&
      (last.is.unit || last.text.length === 1) &&
      (clock.hour < 8 || clock.hour === 24 || last.text.length > 1);
    form = canBeLength ? "likely" : "sure";
  }
  const after = hasMinutes || before ? undefined : readMinutesLast(last.next);
  if (after) {
    [clock.minutes, last] = [after.value, after.last];
    if (form === "bare") form = "likely";
  }
  const meridiem =
    last.next.isTagged && /^\s?$/.test(last.next.gap) ? last.next.is.meridiem : undefined;
  if (meridiem) [clock.meridiem, last, form] = [meridiem.value, meridiem.last, "sure"];

  if (meridiem && canBeMisread) clock.hour -= 60;
  if (first.text.startsWith("0")) clock.afternoonUpTo = 0;
  else if (!language.hasEnglishHabits && first.digits && (hasMinutes || oClock))
    clock.afternoonUpTo = FORMAL_AFTERNOON;
  return clock.hour <= 24 ? { clock, last, form } : undefined;
}

/** "2–4pm" and "von 8 bis 12 Uhr" are due at their start. */
export function withEnd(start: NonNullable<Time>, context: PartContext): NonNullable<Time> {
  const { next } = start.last;
  const word = skip(context.lead.from ? skip(next, "and") : next, "to");
  const end = word !== next || /^ ?[-–—] ?$/.test(next.gap) ? readTime(word, context) : undefined;
  if (!end || startsLine(next) || next.gap.includes(",") || end.last.next.is.month) return start;
  const sharesMeridiem = start.clock.hour % 12 <= end.clock.hour % 12;
  const meridiem = start.clock.meridiem ?? (sharesMeridiem ? end.clock.meridiem : undefined);
  const isWindow = end.form === "bare" && namesDay(context.said) && endsClause(end.last);
  const form = start.form === "sure" ? "sure" : isWindow ? "likely" : end.form;
  return { clock: { ...start.clock, meridiem }, last: end.last, form };
}

export function readClockTime(word: Word, context: PartContext): Part {
  const { lead, said } = context;
  if (continuesSomething(word) && !(said.calendar && /^[.,-]?$/.test(word.gap))) return;
  const start = readTime(word, context);
  if (!start) return;
  // "Morgen Mittag um eins" names the part of the day.
  if (word.is.dayPart && word.next.is.at) return;
  const { clock, last, form } = withEnd(start, context);
  if (/^[./,:-]$/.test(last.next.gap) && last.next.digits !== undefined) return;
  // The last day of "6. April bis zum 6. Juli" and of "22.03.–02.04."
  const endsInDot = last.next.gap.startsWith(".") && context.language.hasOrdinalDot;
  if (endsInDot && (form === "bare" ? last.next.is.month : /^\. ?[-–]/.test(word.gap))) return;
  const part = { parts: { clock }, last };
  if (form === "sure") return part;
  if (countsSomething(last)) return;
  const isLabelled = word.previous.ends.timeLabel;
  const isPriceLike =
    last.gap === "." && (clock.minutes % 5 !== 0 || clock.minutes === 50) && word.line === 0;
  if (form === "likely")
    return { ...part, isDoubtful: isPriceLike || !(lead.at || lead.by || isLabelled) };
  if (last !== start.last) return lead.from || lead.at ? { ...part, isDoubtful: true } : undefined;

  const hasDayPart = said.dayPart || skip(last.next, "filler").is.dayPart || last.next.is.dayPart;
  const isSpeltOne = word.digits === undefined && clock.hour === 1;
  if (isHouseNumber(last) || (isSpeltOne && !endsClause(last) && !hasDayPart)) return;
  // "Um 19" is a time, but "at 19" and "à 19" can be anything.
  const isVague = clock.hour > 12 && word.previous.is.at && word.previous.is.joiner;
  if (lead.at)
    return { ...part, isDoubtful: Boolean(isVague) || !endsClause(last) || !word.digits };
  const isBesideDayPart = said.dayPart ? endsClause(last) && !startsLine(word) : hasDayPart;
  return isBesideDayPart || (lead.by && endsClause(last))
    ? { ...part, isDoubtful: true }
    : undefined;
}
