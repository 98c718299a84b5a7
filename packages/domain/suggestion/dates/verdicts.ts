import type { Due } from "../../due/due";
import { type WallDate, daysBetween } from "../../time/wallTime";
import type { Page } from "../text/page";
import { wordsFrom } from "../text/word";
import { isLedBy } from "./findPhrases";
import { type Phrase, namesDay } from "./phrase";
import { type Cue, wordsBefore } from "./surroundings";

/**
 * "due" can be proposed, and so can "weak" unless a deadline comes later.
 * "aside" is only offered as a chip, and "none" is not even that.
 */
export type Verdict = "due" | "weak" | "aside" | "none";

type Case = { phrase: Phrase; due: Due; cue: Cue | undefined; startsRange: boolean };

/** A date without a year that would be further off than this may well lie just behind. */
const FAR_DAYS = 250;

const isOver = (cue: Cue | undefined) => cue === "past" || cue === "issued";

const isFirstPossibleDay = ({ first }: Phrase) =>
  Boolean(first.is.notBefore || first.ends.notBefore || first.previous.ends.notBefore);

/** "Photos from Saturday" and "vuelo del 30/10" say which, more than when. */
const saysWhich = (phrase: Phrase) =>
  phrase.first !== phrase.core &&
  Boolean(phrase.first.is.from || (phrase.first.is.of && !phrase.first.is.article)) &&
  !isFirstPossibleDay(phrase) &&
  !isLedBy(phrase, "by");

function judgeCalendarDate(
  { phrase, due: { date, time }, cue, startsRange }: Case,
  page: Page,
  today: WallDate,
): Verdict {
  const { first, core, last, parts } = phrase;
  const isLetter = page.kind === "letter";
  if ((isOver(cue) && date === today) || (isLetter && cue === "issued")) return "aside";
  if (!parts.calendar?.year) {
    // In print, a bare "1/2" is a page, a quantity or a row of a statement.
    if (isLetter && !cue && !time && wordsFrom(first, last).every((word) => word.digits))
      return "none";
    if (
      (isOver(cue) || isLetter || (saysWhich(phrase) && !startsRange)) &&
      daysBetween(today, date) > FAR_DAYS
    )
      return "aside";
  }
  const isStamp = date === today && first === core && cue !== "deadline" && page.lines.length > 2;
  if (!isLetter) return isStamp || isFirstPossibleDay(phrase) ? "weak" : "due";
  const isStart = isFirstPossibleDay(phrase) || (isLedBy(phrase, "from") && !startsRange);
  return isStamp || (!time && (isStart || !(cue || parts.weekday))) ? "weak" : "due";
}

function judgeRelativeDate({ phrase, due: { time }, cue }: Case, page: Page): Verdict {
  const { offset, weekday, namedDay } = phrase.parts;
  if (!namesDay(phrase.parts)) return isOver(cue) && !isLedBy(phrase, "at") ? "none" : "due";
  // "Get the car serviced Friday" is a task, and a remark beside one tells what has happened.
  const isRemark =
    phrase.core.sentence > 0 ||
    [phrase.last.next, ...wordsBefore(phrase)].some(({ gap }) => /[,(]| [-–]/.test(gap));
  if (weekday && !weekday.which && !time && ((isOver(cue) && isRemark) || saysWhich(phrase)))
    return "aside";
  if (page.kind !== "letter")
    return namedDay === "today" && isRemark && !cue && !time ? "weak" : "due";

  // In a letter "call us today" and "within 24 hours" are figures of speech.
  if (offset) return time ? "none" : "due";
  const isMeant =
    namedDay !== "today" && (isLedBy(phrase, "by") || (weekday && cue === "deadline"));
  return time ? "due" : isMeant ? "weak" : "aside";
}

export const verdictOn = (found: Case, page: Page, today: WallDate): Verdict =>
  found.phrase.parts.calendar
    ? judgeCalendarDate(found, page, today)
    : judgeRelativeDate(found, page);
