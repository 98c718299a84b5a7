import type { Phrase } from "../dates/phrase";
import { type Line, type Page, hasSubjectLabel } from "../text/page";
import type { Locate } from "../text/photoBoxes";
import type { Span } from "../text/word";
import { findSubject } from "./letterSubject";
import { isMeaningful } from "./lineKinds";
import { passageAt, spanOfWords } from "./passages";
import { shorten } from "./shorten";
import { spansWithout, textOfSpans } from "./withoutDate";

const LINES_TRIED = 8;
const MESSAGE_WORDS = 3;

/** The lines that a title could start on, likeliest first. */
function titleLines(page: Page, dateLine: Line | undefined, locate: Locate): (Line | undefined)[] {
  const { lines, kind, salutation } = page;
  const meaningful = lines.filter((line) => line !== salutation && isMeaningful(line));
  // A chat starts with the other person's name.
  if (kind === "chat")
    return [
      dateLine,
      ...meaningful.filter(({ words }) => words.length >= MESSAGE_WORDS),
      ...meaningful,
    ];
  if (kind === "note") return [lines.find(hasSubjectLabel), ...meaningful];
  const opening = salutation && meaningful.find(({ start }) => start > salutation.start);
  return [findSubject(page, locate) ?? opening, meaningful[0]];
}

/** Titles without the due date's phrases, best first, and the parts of the text that make them. */
export function findTitles(
  page: Page,
  phrases: Phrase[],
  locate: Locate,
): { text: string; spans: Span[] }[] {
  const date = phrases[0]?.core;
  const sentence = page.words.filter((word) => word.sentence === date?.sentence);
  const [first, last] = [sentence[0], sentence.at(-1)];
  const dateLine = first && page.lines.find(({ end }) => end > first.start);

  const passages = titleLines(page, dateLine, locate)
    .slice(0, LINES_TRIED)
    .flatMap((line) => (line ? passageAt(line, page, phrases) : []));
  // What a letter asks for is the next best thing to its subject: "Please pay £84.20".
  if (page.kind === "letter" && first && last) passages.splice(1, 0, spanOfWords(first, last));

  const toTitles = (spansTried: Span[]) =>
    spansTried
      .map((passage) => spansWithout(page.text, passage, phrases))
      .map((spans) => ({ text: shorten(textOfSpans(page.text, spans)), spans }))
      .filter(({ text }) => /[\p{L}\d]/u.test(text));
  const titles = toTitles(passages);
  return titles.length > 0 ? titles : toTitles(page.lines.slice(0, LINES_TRIED));
}
