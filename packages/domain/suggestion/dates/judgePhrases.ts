import type { Due } from "../../task/due";
import { daysBetween } from "../../time/wallTime";
import { type Page, hasTag } from "../text/page";
import { wordsFrom } from "../text/word";
import { isLedBy } from "./findPhrases";
import { findOwnDate } from "./ownDate";
import { type DateContext, type Phrase, namesDay } from "./phrase";
import { resolvePhrase } from "./resolvePhrase";
import { cueOf, runsTo } from "./surroundings";

/** "due" can be proposed, "aside" is only offered as a chip, and "none" is neither. */
type Verdict = "due" | "aside" | "none";
export type Judged = { phrase: Phrase; due: Due | undefined; verdict: Verdict };

/** A longer stretch is a billing period or a term; a shorter one is a trip or an event. */
const PERIOD_DAYS = 27;
/** A date without a year that would be further off than this may well lie just behind. */
const FAR_DAYS = 250;

/** Decides for each phrase, by the words around it, whether it is the date of something to do. */
export function judgePhrases(page: Page, phrases: Phrase[], { now }: DateContext): Judged[] {
  const own = findOwnDate(page, phrases, now);
  const isLetter = page.kind === "letter";
  const asksNothing = isLetter && hasTag(page, "noAction");
  const cues = phrases.map(cueOf);
  const dues = phrases.map(({ parts }) =>
    resolvePhrase(parts, now, isLetter || parts.offset ? own?.date : undefined),
  );
  const lastDeadline = dues.reduce(
    (last, due, index) => (due && cues[index] === "deadline" && due.date > last ? due.date : last),
    "",
  );

  /** The length of the stretch that a phrase starts, if it starts one. */
  function daysFrom(index: number): number | undefined {
    const [start, end, from, to] = [
      phrases[index],
      phrases[index + 1],
      dues[index],
      dues[index + 1],
    ];
    if (start && end && from && to && runsTo(start.last, end))
      return Math.abs(daysBetween(from.date, to.date));
  }

  function judgeCalendarDate(phrase: Phrase, { date, time }: Due, index: number): Verdict {
    const { first, core, last, parts } = phrase;
    const cue = cues[index];
    const isOver = cue === "past" || cue === "issued";
    // The end of a time to pay in, or of a permit that is running.
    const isWindowEnd =
      cues[index - 1] === "deadline" || (!isLetter && (dues[index - 1]?.date ?? date) <= now.date);
    if ((daysFrom(index) ?? (isWindowEnd ? 0 : daysFrom(index - 1)) ?? 0) >= PERIOD_DAYS)
      return "aside";
    // "From 11 March", today's date on a slip and a mere mention give way to a later deadline.
    const isFirstDay =
      first.is.notBefore ||
      first.ends.notBefore ||
      first.previous.ends.notBefore ||
      (isLetter && isLedBy(phrase, "from") && daysFrom(index) === undefined);
    const isStamp =
      date === now.date && first === core && cue !== "deadline" && page.lines.length > 2;
    const isMention = isLetter && !cue && !time && !parts.weekday;
    if (lastDeadline > date && (isStamp || isMention || (isFirstDay && !(isLetter && time))))
      return "aside";
    if ((isOver && date === now.date) || (isLetter && cue === "issued")) return "aside";
    if (parts.calendar?.year) return "due";

    // In print, a bare "1/2" is a page or a quantity.
    if (isLetter && !cue && !time && wordsFrom(first, last).every((word) => word.digits))
      return "none";
    return (isOver || isLetter) && daysBetween(now.date, date) > FAR_DAYS ? "aside" : "due";
  }

  function judgeRelativeDate(phrase: Phrase, { time }: Due, index: number): Verdict {
    const { offset, weekday, namedDay } = phrase.parts;
    const cue = cues[index];
    const isOver = cue === "past" || cue === "issued";
    if (!namesDay(phrase.parts)) return isOver && !isLedBy(phrase, "at") ? "none" : "due";
    // "Get the car serviced Friday" is a task, and a remark below one tells what has happened.
    if (isOver && weekday && !weekday.which && !time && phrase.core.sentence > 0) return "aside";
    if (!isLetter) return "due";
    // In a letter "call us today" and "within 24 hours" are figures of speech.
    if (offset) return time ? "none" : "due";
    const isMeant =
      namedDay !== "today" && (isLedBy(phrase, "by") || (weekday && cue === "deadline"));
    return time || isMeant ? "due" : "aside";
  }

  function judge(phrase: Phrase, index: number): Verdict {
    const [due, cue] = [dues[index], cues[index]];
    if (!due || due.date < now.date || phrase === own?.phrase) return "none";
    const isAside = cue === "replaced" || (cue === "aside" && page.lines.length > 2);
    if (isAside || (asksNothing && cue !== "deadline")) return "aside";
    return (phrase.parts.calendar ? judgeCalendarDate : judgeRelativeDate)(phrase, due, index);
  }

  return phrases.map((phrase, index) => ({
    phrase,
    due: dues[index],
    verdict: judge(phrase, index),
  }));
}
