import { type Page, hasTag } from "../text/page";
import {
  type Word,
  endsClause,
  isCapitalised,
  isLowerCase,
  skip,
  startsLine,
  wordsFrom,
} from "../text/word";
import { isLedBy } from "./findPhrases";
import type { DateContext, Phrase } from "./phrase";
import { runsTo } from "./surroundings";

/** "14 August Lane", "rue du 8 Mai", "Frau Freitag", "the Sunday Times", "Friday's notes". */
function isPartOfName(phrase: Phrase, capitalisesNouns = false): boolean {
  const { parts, first, core, last } = phrase;
  const { next } = last;
  const isLed = isLedBy(phrase, "by") || isLedBy(phrase, "on");
  const describesNoun =
    core.previous.is.article &&
    core.gap === " " &&
    next.gap === " " &&
    !next.is.joiner &&
    !next.is.common;
  if (describesNoun && !isLed && !last.is.month && Object.keys(parts).length === 1) return true;
  if (parts.clock || parts.offset) return false;
  if (parts.calendar) {
    const followsStreet =
      first.previous.ends.streetBefore &&
      first.gap === " " &&
      !isLed &&
      !(first.previous.is.homonym && isLowerCase(last));
    const leadsStreet =
      last.is.month &&
      /^[ -]$/.test(next.gap) &&
      next.is.streetAfter &&
      !isLowerCase(next) &&
      !parts.weekday &&
      (capitalisesNouns ? next.gap === "-" : endsClause(next) || !isLed);
    return Boolean((followsStreet && !parts.weekday && !/^[./-]$/.test(last.gap)) || leadsStreet);
  }
  if (/^['’]$/.test(next.gap) && next.text === "s") return !isLed;
  if (next.gap === "-" && next.digits === undefined) return true;
  if (isLed || !isCapitalised(core) || core.sentence !== core.previous.sentence) return false;
  if (core.previous.ends.honorific || (core.is.name && core === last)) return true;
  if (capitalisesNouns || next.is.joiner) return false;
  const followsCapital = isCapitalised(core.previous) && !startsLine(core.previous);
  // "The Day After Tomorrow".
  if (followsCapital && core.previous.is.article) return true;
  if (next.gap !== " " || next.digits !== undefined) return false;
  // "Sunday Times" and "Sunday lunch", but not "Dentist Friday bring card".
  return isLowerCase(next)
    ? !next.is.verb && (followsCapital || Boolean(core.previous.is.verb)) && !next.is.deadline
    : !followsCapital && isCapitalised(next) && !next.is.honorific;
}

const isWeekday = ({ is }: Word) => Boolean(is.weekday || is.shortWeekday);

/** The lines with "Opening hours", "Mon–Fri" or "Mo Di Mi", and the rows of hours below them. */
function linesOfOpeningHours(words: Word[]): Set<number> {
  const lines = new Set<number>();
  for (const word of words) {
    const other = skip(skip(word.next, "to"), "and");
    const isRange =
      isWeekday(word) &&
      isWeekday(other) &&
      other.line === word.line &&
      (runsTo(word, { first: other, core: other }) ||
        isWeekday(other.next) ||
        (word.line > 0 && other.next.digits && /^ ?[-–]/.test(other.next.next.gap)));
    const isNextRow = startsLine(word) && isWeekday(word) && lines.has(word.line - 1);
    if (isRange || isNextRow || word.is.openingHours) lines.add(word.line);
  }
  return lines;
}

/** "Today" or "Friday" between a chat's messages: below the name, or below a blanked clock. */
const isChatDivider = ({ first, core, last }: Phrase, { lines }: Page) =>
  first === core &&
  startsLine(last.next) &&
  (/\n +\n/.test(first.gap) ||
    (first === lines[1]?.first && lines.length > 2 && (lines[0]?.words.length ?? 0) < 3));

/** Leaves out the phrases that only look like dates: names, opening hours and a chat's dividers. */
export function withoutLookalikes(
  phrases: Phrase[],
  page: Page,
  { language }: DateContext,
): Phrase[] {
  const openingHours = linesOfOpeningHours(page.words);
  return phrases.filter((phrase) => {
    const { calendar, offset, namedDay, weekday } = phrase.parts;
    const isOneDay =
      (calendar &&
        (calendar.year ||
          hasTag({ words: wordsFrom(phrase.core, phrase.last) }, "month") ||
          phrase.first !== phrase.core)) ||
      offset ||
      namedDay ||
      (weekday &&
        isLedBy(phrase, "by") &&
        !phrase.first.previous.ends.weekday &&
        !phrase.first.previous.ends.shortWeekday);
    const { open, notBefore } = phrase.first.previous.ends;
    if (open && !notBefore && !isOneDay && !calendar && (!weekday || phrase.core.line > 0))
      openingHours.add(phrase.core.line);
    if (openingHours.has(phrase.core.line) && !isOneDay) return false;
    if (page.kind === "chat" && isChatDivider(phrase, page)) return false;
    return !isPartOfName(phrase, language.capitalisesNouns);
  });
}
