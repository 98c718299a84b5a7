import { type Due, isOverdue } from "../../task/due";
import { type WallClock, addDays, daysBetween } from "../../time/wallTime";
import { type Page, hasTag } from "../text/page";
import { startsLine } from "../text/word";
import { isLedBy } from "./findPhrases";
import { type DateContext, type Phrase, namesDay } from "./phrase";
import { resolvePhrase } from "./resolvePhrase";
import { cueOf, isPartOfName, linesOfOpeningHours, runsTo, wordsBefore } from "./surroundings";

/** "due" can be proposed, "aside" is only offered as a chip, and "none" is neither. */
type Verdict = "due" | "aside" | "none";
export type Judged = { phrase: Phrase; due: Due | undefined; verdict: Verdict };

/** A longer stretch is a billing period or a term; a shorter one is a trip or an event. */
const PERIOD_DAYS = 27;
/** A date without a year that would be further off than this more likely lies just behind. */
const FAR_DAYS = { letter: 270, afterPastWords: 60 };
/** Letters are sometimes dated ahead, for the post. */
const POSTDATED_DAYS = 2;

const standsAlone = ({ first, last }: Phrase) => startsLine(first) && startsLine(last.next);

/** The paper's own date: the first that is called so, or that heads a letter and has come. */
function findOwnDate(page: Page, phrases: Phrase[], now: WallClock) {
  for (const phrase of phrases) {
    const due = phrase.parts.calendar?.year ? resolvePhrase(phrase.parts, now) : undefined;
    if (!due || daysBetween(due.date, now.date) > 365) continue;
    const cue = cueOf(phrase);
    const isInHead = phrase.last.end < (page.salutation?.start ?? 0);
    const hasCome = due.time
      ? isOverdue(due, now)
      : due.date <= addDays(now.date, isInHead ? POSTDATED_DAYS : 0);
    const isDateline =
      startsLine(phrase.last.next) &&
      wordsBefore(phrase).length <= 6 &&
      !phrase.core.gap.includes("-");
    if (hasCome && (cue === "issued" || (!cue && isDateline && page.lines.length > 3)))
      return { phrase, date: due.date };
  }
}

/** Decides for each phrase, by the words around it, whether it is the date of something to do. */
export function judgePhrases(
  page: Page,
  found: Phrase[],
  { now, language }: DateContext,
): Judged[] {
  const openingHours = linesOfOpeningHours(page.words);
  const phrases = found.filter((phrase) => {
    const { calendar, offset, namedDay } = phrase.parts;
    const isHours = openingHours.has(phrase.core.line) && !(calendar || offset || namedDay);
    const isChatDivider =
      page.kind === "chat" &&
      standsAlone(phrase) &&
      phrase.first === phrase.core &&
      namedDay !== "tomorrow";
    return !isHours && !isChatDivider && !isPartOfName(phrase, language.capitalisesNouns);
  });
  const own = findOwnDate(page, phrases, now);
  const isLetter = page.kind === "letter";
  const asksNothing = isLetter && hasTag(page, "noAction");
  const dues = phrases.map(({ parts }) =>
    resolvePhrase(parts, now, isLetter || parts.offset ? own?.date : undefined),
  );

  function startsPeriod(index: number): boolean {
    const [start, end, from, to] = [
      phrases[index],
      phrases[index + 1],
      dues[index],
      dues[index + 1],
    ];
    if (!start?.parts.calendar || !end || !from || !to || !runsTo(start.last, end)) return false;
    return Math.abs(daysBetween(from.date, to.date)) >= PERIOD_DAYS;
  }

  function judge(phrase: Phrase, index: number): Verdict {
    const due = dues[index];
    if (!due || due.date < now.date || phrase === own?.phrase) return "none";
    const { calendar, offset, weekday, clock, namedDay } = phrase.parts;
    const cue = cueOf(phrase);
    if (startsPeriod(index) || startsPeriod(index - 1)) return "aside";
    if ((cue === "aside" && page.lines.length > 1) || (asksNothing && cue !== "deadline"))
      return "aside";

    const isOver = cue === "past" || cue === "issued";
    if (calendar) {
      const daysOff = daysBetween(now.date, due.date);
      if (isOver && (daysOff === 0 || (!calendar.year && daysOff > FAR_DAYS.afterPastWords)))
        return "aside";
      if (cue === "issued" && isLetter) return "aside";
      const isFar = isLetter && !calendar.year && daysOff > FAR_DAYS.letter;
      return isFar ? "aside" : "due";
    }
    if (!namesDay(phrase.parts)) return isOver ? "none" : "due";
    const { ends } = phrase.first.previous;
    if (
      isOver &&
      weekday &&
      !weekday.which &&
      (ends.past || ends.issued || phrase.core.previous.ends.past)
    )
      return "aside";
    if (!isLetter) return "due";
    // In a letter "call us today" and "within 24 hours" are figures of speech.
    if (offset) return due.time ? "none" : "due";
    const isMeant = clock || isLedBy(phrase, "by") || (weekday && cue === "deadline");
    return isMeant && (clock || namedDay !== "today") ? "due" : "aside";
  }

  return phrases.map((phrase, index) => ({
    phrase,
    due: dues[index],
    verdict: judge(phrase, index),
  }));
}
