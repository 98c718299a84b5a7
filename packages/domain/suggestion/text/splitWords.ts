import { memoize } from "../../lib/memoize";
import { startsInLowerCase } from "../../text/letters";
import { unicodeGlobal } from "../../text/unicodePattern";
import type { Pausable } from "../../time/pausable";
import { LANGUAGES } from "../languages/languages";
import { anyEntryOf, calendarWordsOf } from "../languages/lexicon";
import { type ChunkPart, readChunk, restoreNumbers } from "./misreads";
import { NO_TAGS, type Word } from "./word";

// The "a-z" changes no match, but is much quicker to test for than any letter.
const CHUNK = unicodeGlobal`[\p{L}\d][a-z]*[\p{L}\p{M}\d]*`;
const LONGEST_WORD = 40;
const JOINED_LENGTHS = { min: 5, max: 12 };
const WORDS_BETWEEN_PAUSES = 500;
const NOTHING: ChunkPart = { text: "", length: 0, digits: undefined, entry: undefined };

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

const newWord = (
  { text, digits, entry }: ChunkPart,
  raw: string,
  start: number,
  gap: string,
  edge?: Word,
) =>
  ({
    text,
    start,
    end: start + raw.length,
    raw,
    digits,
    entry,
    gap,
    line: -1,
    sentence: -1,
    previous: edge,
    next: edge,
    is: NO_TAGS,
    ends: NO_TAGS,
    isTagged: false,
  }) as Word;

export function* splitWords(text: string): Pausable<Word[]> {
  const restored = restoreNumbers(text);
  // Most of a page's words come more than once.
  const partsOf = memoize(readChunk);
  const edge = newWord(NOTHING, "", text.length, "");
  edge.previous = edge.next = edge;
  const words: Word[] = [];
  let previous = edge;
  let start = 0;
  let line = 0;
  let lineEnd = text.indexOf("\n");

  function add(part: ChunkPart) {
    const isFirst = previous === edge;
    const gap = isFirst ? `\n${text.slice(0, start)}` : text.slice(previous.end, start);
    const word = newWord(part, text.slice(start, start + part.length), start, gap, edge);
    for (; lineEnd >= 0 && lineEnd < start; line++) lineEnd = text.indexOf("\n", lineEnd + 1);
    start = word.end;
    if (!isFirst && word.digits === undefined && isRestOf(previous.text, word)) {
      previous.text += word.text;
      previous.entry = anyEntryOf(previous.text);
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
  const chunks = restored.match(CHUNK) ?? [];
  for (let count = 1, chunk = chunks[0]; chunk; chunk = chunks[count++]) {
    start = restored.indexOf(chunk, start);
    partsOf(chunk).forEach(add);
    if (count % WORDS_BETWEEN_PAUSES === 0) yield;
  }
  edge.gap = `${text.slice(start)}\n`;
  return words;
}
