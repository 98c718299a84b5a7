import { isCalendarWord, readChunk, restoreNumbers } from "./misreads";
import type { Span, Word } from "./word";

type Piece = Span & { text: string };

type ChunkParts = ReturnType<typeof readChunk>;

const LONGEST_WORD = 40;
const JOINED_LENGTHS = { min: 5, max: 12 };

/** "feb-" and "braio" on two lines, or "Sep tember". */
function isOneWord(head: Piece, rest: Piece, text: string): boolean {
  if (head.text.length > LONGEST_WORD || rest.start - head.end > 2) return false;
  const gap = text.slice(head.end, rest.start);
  const joined = head.text + rest.text;
  const canBeName = joined.length >= JOINED_LENGTHS.min && joined.length <= JOINED_LENGTHS.max;
  const isName = canBeName && isCalendarWord(joined);
  if (gap !== "-\n" && !isName) return false;
  if (/\d/.test(head.text.slice(-1) + rest.text)) return false;
  if (gap === "-\n" && /\p{Ll}/u.test(text.charAt(rest.start))) return true;
  return isName && /^-?\s?$/.test(gap);
}

function newWord({ text, start, end }: Piece, raw: string, gap: string, line: number, edge?: Word) {
  const digits = text < "a" && /^\d+$/.test(text) ? Number(text) : undefined;

  return {
    text,
    start,
    end,
    raw,
    digits,
    gap,
    line,
    sentence: -1,
    previous: edge,
    next: edge,
    is: {},
    ends: {},
    isTagged: false,
  } as Word;
}

export function splitWords(text: string): Word[] {
  const pieces: Piece[] = [];
  // Most of a page's words come more than once.
  const known = new Map<string, ChunkParts>();
  for (const { 0: chunk, index } of restoreNumbers(text).matchAll(/[\p{L}\d][\p{L}\p{M}\d]*/gu)) {
    let parts = known.get(chunk);
    if (!parts) {
      parts = readChunk(chunk);
      known.set(chunk, parts);
    }
    let start = index;
    for (const part of parts) {
      const piece = { text: part.text, start, end: start + part.length };
      const head = pieces.at(-1);
      if (head && isOneWord(head, piece, text))
        Object.assign(head, { text: head.text + piece.text, end: piece.end });
      else pieces.push(piece);
      start = piece.end;
    }
  }

  const rest = text.slice(pieces.at(-1)?.end);
  const edge = newWord({ text: "", start: text.length, end: text.length }, "", `${rest}\n`, -1);
  edge.previous = edge.next = edge;
  const ended = `${text}\n`;
  let previous = edge;
  let line = -1;
  let lineEnd = -1;
  return pieces.map((piece) => {
    const gap =
      previous === edge ? `\n${text.slice(0, piece.start)}` : text.slice(previous.end, piece.start);
    while (lineEnd < piece.start) {
      line++;
      lineEnd = ended.indexOf("\n", lineEnd + 1);
    }
    const word = newWord(piece, text.slice(piece.start, piece.end), gap, line, edge);
    word.previous = previous;
    if (previous !== edge) previous.next = word;
    previous = word;
    return word;
  });
}
