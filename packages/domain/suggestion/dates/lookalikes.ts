import { type Page, hasTag } from "../text/page";
import { type Word, skip, startsLine, wordsFrom } from "../text/word";
import { isLedBy } from "./findPhrases";
import { isPartOfName } from "./names";
import type { DateContext, Phrase } from "./phrase";
import { runsTo } from "./surroundings";

const isWeekday = ({ is }: Word) => Boolean(is.weekday || is.shortWeekday);

/** The lines with "Opening hours", "Mon–Fri" or "Mo Di Mi", and the rows of hours below them. */
function linesOfOpeningHours(words: Word[]): Set<number> {
  const lines = new Set<number>();
  for (const word of words.filter(
    (each) => each.isTagged && (isWeekday(each) || each.is.openingHours),
  )) {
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
    return !isPartOfName(phrase, language);
  });
}
