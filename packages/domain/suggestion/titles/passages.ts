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
    /^\d$/.test(first.text) && /^(?:\.?\)|\.) $/.test(first.next.gap) && !first.next.is.month;
  // A camera reads an empty tick box as "O", "0" or "[J".
  const isTickBox = /^(?:\[[xX]\]|\[?[O0oJ]{1,2}\]? (?=\p{Lu}\p{Ll}))/u.test(line.text);
  if (isListNumber || isTickBox) return first.next;
  const pause = words.slice(0, 5).findIndex((word, index) => index > 0 && /[,!.]/.test(word.gap));
  return (pause > 0 && isGreeting(words.slice(0, pause)) && words[pause]) || first;
}

/** From one word to another, with the signs, quotes and emoji that cling to them. */
export function spanOfWords(first: Word, last: Word): Span {
  const opening = /[£$€#"“„«'‘(¿¡]{0,3}$/.exec(first.gap.slice(-3))?.[0] ?? "";
  const { gap } = last.next;
  const closing = gap.slice(0, gap.search(startsLine(last.next) ? /\n/ : /\s|$/));
  const isFullStop = /^\.\s*$/.test(closing) && last.gap !== ".";
  return { start: first.start - opening.length, end: last.end + (isFullStop ? 0 : closing.length) };
}

/** The words that a title starting on this line is made from. */
export function passageAt(line: Line, page: Page, phrases: Phrase[]): Span {
  const dateWords = new Set(phrases.flatMap(({ first, last }) => wordsFrom(first, last)));
  const words = wordsFrom(skipOpening(line), lastLineOf(line, page, dateWords).last);
  const said = words.filter((word) => !dateWords.has(word));
  const isLong = said.reduce((length, word) => length + word.raw.length + 1, 0) > GLANCE;

  // A first sentence of a word or two ("Good news!") needs the next one.
  const isTask = hasTag(
    { words: said.filter((word) => word.sentence === said[0]?.sentence) },
    "verb",
  );
  const opening = words.filter((word) => word.sentence <= (said[isTask ? 1 : 2] ?? word).sentence);
  const dated = words.filter((word) => word.sentence === phrases[0]?.core.sentence);
  const isSmallTalk =
    !isTask && !hasTag({ words: opening }, "subject") && !hasTag({ words: opening }, "deadline");
  const isComplete = isTask || opening.some((word) => dateWords.has(word));
  const kept =
    !isLong && !isComplete
      ? words
      : isSmallTalk && dated.length - dateWords.size > 4
        ? dated
        : opening;
  return spanOfWords(kept[0] ?? line.first, kept.at(-1) ?? line.last);
}
