import type { Due } from "../../due/due";
import { type WallDate, daysBetween } from "../../time/wallTime";
import type { Page } from "../text/page";
import { FAR_DAYS } from "./calendar";
import { isLedBy } from "./findPhrases";
import { type Phrase, namesDay } from "./phrase";
import { type Cue, wordsBefore } from "./surroundings";

/**
 * "due" can be proposed, and so can "weak" unless a deadline comes later.
 * "aside" is only offered as a chip, and "none" is not even that.
 */
export type Verdict = "due" | "weak" | "aside" | "none";

type Case = { phrase: Phrase; due: Due; cue: Cue | undefined; startsRange: boolean };

const isOver = (cue: Cue | undefined) => cue === "past" || cue === "issued";

const isFirstPossibleDay = ({ first }: Phrase) =>
  Boolean(first.is.notBefore || first.ends.notBefore || first.previous.ends.notBefore);

/** "Photos from Saturday" and "vuelo del 30/10" say which, more than when. */
const saysWhich = (phrase: Phrase) =>
  phrase.first !== phrase.core &&
  Boolean(phrase.first.is.from || (phrase.first.is.of && !phrase.first.is.article)) &&
  !isFirstPossibleDay(phrase) &&
  !isLedBy(phrase, "by");

/** "Return kettle, bought 2 March", but not "It will be delivered on 2 March". */
function isRecord(phrase: Phrase): boolean {
  const { is, gap, sentence, previous } = phrase.first.previous;
  const opensRemark = sentence > previous.sentence || /[,(]/.test(gap);
  return Boolean((is.past || is.issued) && previous.text && opensRemark) && !isLedBy(phrase, "by");
}

function judgeCalendarDate(
  { phrase, due: { date, time }, cue, startsRange }: Case,
  page: Page,
  today: WallDate,
): Verdict {
  const { first, core, parts } = phrase;

  const mayBeOver = isOver(cue) || (saysWhich(phrase) && !startsRange);
  if (isOver(cue) && date === today) return "aside";
  if (!time && !parts.calendar?.year && isRecord(phrase)) return "aside";
  if (mayBeOver && !parts.calendar?.year && daysBetween(today, date) > FAR_DAYS) return "aside";
  const isStamp = date === today && first === core && cue !== "deadline" && page.lines.length > 2;
  return isStamp || isFirstPossibleDay(phrase) ? "weak" : "due";
}

function judgeRelativeDate({ phrase, due: { time }, cue }: Case): Verdict {
  const { weekday, namedDay } = phrase.parts;
  if (!namesDay(phrase.parts)) return isOver(cue) && !isLedBy(phrase, "at") ? "none" : "due";
  // "Get the car serviced Friday" is a task, and a remark beside one tells what has happened.
  const isRemark = () =>
    phrase.core.sentence > 0 ||
    [phrase.last.next, ...wordsBefore(phrase)].some(({ gap }) => /[,(]| [-–]/.test(gap));
  if (weekday && !weekday.which && !time && ((isOver(cue) && isRemark()) || saysWhich(phrase)))
    return "aside";
  return namedDay === "today" && !cue && !time && isRemark() ? "weak" : "due";
}

export const verdictOn = (found: Case, page: Page, today: WallDate): Verdict =>
  found.phrase.parts.calendar ? judgeCalendarDate(found, page, today) : judgeRelativeDate(found);
