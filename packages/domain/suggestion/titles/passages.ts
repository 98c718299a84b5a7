import { unicode } from "../../text/unicodePattern";
import type { Phrase } from "../dates/phrase";
import { type Line, type Page, hasSubjectLabel, hasTag } from "../text/page";
import { type Span, type Word, skip, startsLine, wordsFrom } from "../text/word";
import { isGreeting } from "./lineKinds";
import { lastLineOf } from "./wrappedLines";

/** A passage up to this long is read at a glance, even if it holds two sentences. */
const GLANCE = 50;

/** Past list numbers and openings such as "Reminder:", "Hi Sam," and "remind me to". */
function skipOpening(line: Line): Word {
  const { first, words } = line;
  if (hasSubjectLabel(line)) return skip(first, "subjectLabel");
  const label = first.is.boilerplate;
  if (label && /[:!]|^\. | [-–—]/.test(label.last.next.gap)) return label.last.next;
  if (first.is.request) return first.is.request.last.next;
  const isListNumber =
    /^\d$/.test(first.text) &&
    /^(?:\.?\)|\.) $/.test(first.next.gap) &&
    !first.next.is.month &&
    (first.line > 0 || line.last.next.digits === Number(first.text) + 1);
  // A camera reads an empty tick box as "O", "0" or "[J".
  const isTickBox = unicode`^(?:\[[xX]\]|\[?[O0oJ]{1,2}\]? (?=\p{Lu}\p{Ll}))`.test(line.text);
  if (isListNumber || isTickBox) return first.next;
  const pause = words.slice(0, 5).findIndex((word, index) => index > 0 && /[,!.]/.test(word.gap));
  return (pause > 0 && isGreeting(words.slice(0, pause)) && words[pause]) || first;
}

/** From one word to another, with the signs, quotes and emoji that cling to them. */
export function spanOfWords(first: Word, last: Word): Span {
  const opening = /[£$€#"“„«'‘([{<@¿¡]{0,3}$/.exec(first.gap.slice(-3))?.[0] ?? "";
  const { gap } = last.next;
  const closing = gap.slice(0, gap.search(startsLine(last.next) ? /\n/ : /\s|$/));
  const isFullStop = /^\.\s*$/.test(closing) && last.gap !== ".";
  return { start: first.start - opening.length, end: last.end + (isFullStop ? 0 : closing.length) };
}

/** Split at punctuation only, since the lines are already known to run on. */
function sentencesOf(words: Word[]): Word[][] {
  const sentences: Word[][] = [];
  for (const word of words) {
    const isNew = word.sentence > word.previous.sentence && /[.!?;]/.test(word.gap);
    if (isNew || sentences.length === 0) sentences.push([]);
    sentences.at(-1)?.push(word);
  }
  return sentences;
}

/** The words that a title starting on this line is made from. */
export function passageAt(line: Line, page: Page, phrases: Phrase[]): Span {
  const dateWords = new Set(phrases.flatMap(({ first, last }) => wordsFrom(first, last)));
  const said = (words: Word[]) => words.filter((word) => !dateWords.has(word));
  const hasDate = (words: Word[]) => words.some((word) => dateWords.has(word));
  const all = wordsFrom(skipOpening(line), lastLineOf(line, page, dateWords).last);
  const sentences = sentencesOf(all);
  const [first = [], second = []] = sentences;

  function choose(): Word[] {
    if (hasTag({ words: first }, "verb") && said(first).length > 1) return first;
    // A first sentence of a word or two ("Good news!") needs the next one.
    const words = said(first).length > 2 ? first : [...first, ...second];
    if (hasDate(words)) return words;
    if (said(all).reduce((length, { raw }) => length + raw.length + 1, 0) <= GLANCE) return all;
    const dated = sentences.find(hasDate) ?? [];
    const isSmallTalk = !hasTag({ words }, "subject") && !hasTag({ words }, "deadline");
    return isSmallTalk && said(dated).length > 4 ? dated : words;
  }

  const kept = choose();
  return spanOfWords(kept[0] ?? line.first, kept.at(-1) ?? line.last);
}
