import { memoize } from "../../lib/memoize";
import { startsInLowerCase } from "../../text/letters";
import { unicodeGlobal } from "../../text/unicodePattern";
import type { Pausable } from "../../time/pausable";
import { LANGUAGES } from "../languages/languages";
import { calendarWordsOf } from "../languages/lexicon";
import { readChunk, restoreNumbers } from "./misreads";
import type { Word } from "./word";

const CHUNK = unicodeGlobal`[\p{L}\d][\p{L}\p{M}\d]*`;
const NUMBER = /^\d+$/;
const LONGEST_WORD = 40;
const JOINED_LENGTHS = { min: 5, max: 12 };
const WORDS_BETWEEN_PAUSES = 500;

let calendarWords: Set<string> | undefined;

function joinToCalendarWord(head: string, rest: string): boolean {
  const length = head.length + rest.length;
  if (length < JOINED_LENGTHS.min || length > JOINED_LENGTHS.max) return false;
  calendarWords ??= new Set(LANGUAGES.flatMap(calendarWordsOf));
  return calendarWords.has(head + rest);
}

/** "feb-" and "braio" on two lines, or "Sep tember". */
function isRestOf(head: string, { text, raw, gap }: Word): boolean {
  if (joinToCalendarWord(head, text)) return /^-?\s?$/.test(gap);
  return (
    gap === "-\n" &&
    head.length <= LONGEST_WORD &&
    startsInLowerCase(raw) &&
    !/\d/.test(head.slice(-1) + text)
  );
}

const newWord = (text: string, raw: string, start: number, gap: string, edge?: Word) =>
  ({
    text,
    start,
    end: start + raw.length,
    raw,
    digits: text < "a" && NUMBER.test(text) ? Number(text) : undefined,
    gap,
    line: -1,
    sentence: -1,
    previous: edge,
    next: edge,
    is: {},
    ends: {},
    isTagged: false,
  }) as Word;

export function* splitWords(text: string): Pausable<Word[]> {
  const restored = restoreNumbers(text);
  // Most of a page's words come more than once.
  const partsOf = memoize(readChunk);
  const edge = newWord("", "", text.length, "");
  edge.previous = edge.next = edge;
  const words: Word[] = [];
  let previous = edge;
  let start = 0;
  let line = 0;
  let lineEnd = text.indexOf("\n");

  function add(part: { text: string; length: number }) {
    const isFirst = previous === edge;
    const gap = isFirst ? `\n${text.slice(0, start)}` : text.slice(previous.end, start);
    const word = newWord(part.text, text.slice(start, start + part.length), start, gap, edge);
    for (; lineEnd >= 0 && lineEnd < start; line++) lineEnd = text.indexOf("\n", lineEnd + 1);
    start = word.end;
    if (!isFirst && isRestOf(previous.text, word)) {
      previous.text += word.text;
      previous.raw += gap + word.raw;
      previous.end = word.end;
      return;
    }
    word.line = line;
    word.previous = previous;
    if (!isFirst) previous.next = word;
    previous = word;
    words.push(word);
  }

  yield;
  let count = 0;
  for (const chunk of restored.match(CHUNK) ?? []) {
    start = restored.indexOf(chunk, start);
    partsOf(chunk).forEach(add);
    if (++count % WORDS_BETWEEN_PAUSES === 0) yield;
  }
  edge.gap = `${text.slice(start)}\n`;
  return words;
}
