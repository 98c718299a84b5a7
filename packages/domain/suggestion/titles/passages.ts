import type { Phrase } from "../dates/phrase";
import { type Line, type Page, hasSubjectLabel, hasTag } from "../text/page";
import { type Span, type Word, isLowerCase, startsLine, wordsFrom } from "../text/word";
import { isGreeting } from "./lineKinds";

const MAX_LINES = 4;
/** A passage up to this long is read at a glance, even if it holds two sentences. */
const GLANCE = 50;
/** A line this long that ends in mid-sentence was wrapped by the margin. */
const FULL_LINE = 40;

/** Whether the sentence of one line goes on in the next, which could also be a remark or an item. */
function wraps(line: Line, below: Line, further: Line | undefined, dateWords: Set<Word>): boolean {
  if (/[.!?:]$/.test(line.text) || !/\n[£$€]?$/.test(below.first.gap)) return false;
  if (line.last.ends.joiner || /[&+]$|\p{L}-$/u.test(line.text)) return true;
  const rest = below.words.filter((word) => !dateWords.has(word));
  const [next] = rest;
  if (!next || !isLowerCase(next) || hasTag(below, "past") || hasTag(below, "issued")) return false;
  if (dateWords.has(line.last)) return dateWords.has(below.first) && rest.length === 1;
  if (next.is.joiner && next === below.first) return true;
  if (line.text.length >= FULL_LINE) return true;
  const isList =
    isLowerCase(line.first) ||
    (further &&
      isLowerCase(further.first) &&
      !further.first.is.joiner &&
      !dateWords.has(further.first) &&
      !dateWords.has(further.last));
  return !isList && (line.words.length === 1 || rest.length === 1);
}

/** Past list numbers and openings such as "Reminder:", "Hi Sam," and "remind me to". */
function skipOpening(line: Line): Word {
  const { first, words } = line;
  const label = hasSubjectLabel(line) ? first.is.subjectLabel : first.is.boilerplate;
  if (label && /[:!]|^\. | [-–—]/.test(label.last.next.gap)) return label.last.next;
  if (first.is.request) return first.is.request.last.next;
  const isListNumber =
    /^\d$/.test(first.text) && /^(?:\.?\)|\.) $/.test(first.next.gap) && !first.next.is.month;
  if (isListNumber || /^\[x\]/i.test(line.text)) return first.next;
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
export function passageAt(line: Line, { lines }: Page, phrases: Phrase[]): Span {
  const dateWords = new Set(phrases.flatMap(({ first, last }) => wordsFrom(first, last)));
  const index = lines.indexOf(line);
  let lastLine = line;
  for (const [step, below] of lines.slice(index + 1, index + MAX_LINES).entries()) {
    if (!wraps(lastLine, below, lines[index + step + 2], dateWords)) break;
    lastLine = below;
  }

  const words = wordsFrom(skipOpening(line), lastLine.last);
  const [first = line.first] = words;
  const said = words.filter((word) => !dateWords.has(word));
  const isLong = said.reduce((length, word) => length + word.raw.length + 1, 0) > GLANCE;
  // A first sentence of a word or two ("Good news!") needs the next one.
  const lastSentence = isLong ? said[2]?.sentence : undefined;
  const kept = words.filter((word) => word.sentence <= (lastSentence ?? word.sentence));
  return spanOfWords(first, kept.at(-1) ?? line.last);
}
