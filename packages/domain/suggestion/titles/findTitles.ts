import { hasLetterOrDigit } from "../../text/letters";
import { shorten } from "../../text/shorten";
import { unicode } from "../../text/unicodePattern";
import type { Phrase } from "../dates/phrase";
import { type Line, type Page, hasSubjectLabel } from "../text/page";
import type { Locate } from "../text/photoBoxes";
import type { Span } from "../text/word";
import { isMeaningful } from "./lineKinds";
import { passageAt, spanOfWords } from "./passages";
import { spansWithout, textOfSpans } from "./withoutDate";

const LINES_TRIED = 8;
const MESSAGE_WORDS = 3;
const MESSAGE_LINES = 2;
const HEADLINE_SIZE = 1.7;

/** The first line of the message that holds a line. A chat starts with the other person's name. */
function messageStart(line: Line, lines: Line[]): Line {
  const index = lines.indexOf(line);
  let start = line;
  for (const above of lines.slice(Math.max(0, index - MESSAGE_LINES), index).reverse()) {
    const isName = above === lines[0] && above.words.length < MESSAGE_WORDS;
    if (isName || above.words.length === 1 || above.first.line + 1 < start.first.line) break;
    start = above;
  }
  return start;
}

/** A tilted line's box is taller than its letters, so their width tells the size better. */
function printSizeOf(line: Line, locate: Locate): number {
  const [box] = locate(line);
  return box ? Math.max(box.width, box.height) / line.text.length : 0;
}

/** On a label or a ticket, a line near the top in much larger print than the first. */
function headline([first, ...others]: Line[], locate: Locate): Line | undefined {
  const size = first ? printSizeOf(first, locate) : 0;
  return others
    .slice(0, 2)
    .find((line) => size > 0 && printSizeOf(line, locate) > size * HEADLINE_SIZE);
}

/** The lines that a title could start on, likeliest first. */
function titleLines(page: Page, dateLine: Line | undefined, locate: Locate): (Line | undefined)[] {
  const { lines, kind } = page;
  const meaningful = lines.filter(isMeaningful);
  if (kind === "chat") {
    const messages = meaningful.filter(({ words }) => words.length >= MESSAGE_WORDS);
    return [
      dateLine && messageStart(dateLine, lines),
      ...messages,
      ...meaningful.slice(1),
      meaningful[0],
    ];
  }
  return [lines.find(hasSubjectLabel) ?? headline(meaningful, locate), ...meaningful];
}

/** What is left of "Tomorrow call Ann" starts a sentence now. "iPhone" and "eBay" stay as they are. */
const asSentence = (title: string) =>
  title.replace(unicode`^[a-zà-ÿ](?=[\p{Ll} '’])`, (letter) => letter.toUpperCase());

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
  // The sentence with the date is worth a chip, wherever it stands.
  if (first && last && sentence.length > MESSAGE_WORDS)
    passages.splice(3, 0, spanOfWords(first, last));

  const toTitles = (spansTried: Span[]) =>
    spansTried
      .map((passage) => spansWithout(page.text, passage, phrases))
      .map((spans) => ({ text: shorten(asSentence(textOfSpans(page.text, spans))), spans }))
      .filter(({ text }) => hasLetterOrDigit(text));
  const titles = toTitles(passages);
  return titles.length > 0 ? titles : toTitles(page.lines.slice(0, LINES_TRIED));
}
