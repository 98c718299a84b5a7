import { isCalendarWord, readChunk, restoreNumbers } from "./misreads";
import type { Span, Word } from "./word";

type Piece = Span & { text: string };

type ChunkParts = ReturnType<typeof readChunk>;

const LONGEST_WORD = 40;
const JOINED_LENGTHS = { min: 5, max: 12 };

function piecesOf(parts: ChunkParts, start: number): Piece[] {
  let end = start;
  return parts.map(({ text, length }) => {
    end += length;
    return { text, start: end - length, end };
  });
}

/** "feb-" and "braio" on two lines, or "Sep tember". */
function isOneWord(head: Piece, rest: Piece, text: string): boolean {
  if (head.text.length > LONGEST_WORD) return false;
  const gap = text.slice(head.end, rest.start);
  const joined = head.text + rest.text;
  if (gap !== "-\n" && !isCalendarWord(joined)) return false;
  if (/\d/.test(head.text.slice(-1) + rest.text)) return false;
  if (gap === "-\n" && /\p{Ll}/u.test(text.charAt(rest.start))) return true;
  const isLongEnough = joined.length >= JOINED_LENGTHS.min && joined.length <= JOINED_LENGTHS.max;
  return isLongEnough && /^-?\s?$/.test(gap) && isCalendarWord(joined);
}

function newWord({ text, start, end }: Piece, raw: string, gap: string, line: number, edge?: Word) {
  const digits = /^\d+$/.test(text) ? Number(text) : undefined;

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
  } as Word;
}

export function splitWords(text: string): Word[] {
  const pieces: Piece[] = [];
  // Most of a page's words come more than once.
  const known = new Map<string, ChunkParts>();
  for (const { 0: chunk, index } of restoreNumbers(text).matchAll(/[\p{L}\d][\p{L}\p{M}\d]*/gu)) {
    const parts = known.get(chunk) ?? readChunk(chunk);
    known.set(chunk, parts);
    for (const piece of piecesOf(parts, index)) {
      const head = pieces.at(-1);
      if (head && isOneWord(head, piece, text))
        Object.assign(head, { text: head.text + piece.text, end: piece.end });
      else pieces.push(piece);
    }
  }

  const rest = text.slice(pieces.at(-1)?.end);
  const edge = newWord({ text: "", start: text.length, end: text.length }, "", `${rest}\n`, -1);
  edge.previous = edge.next = edge;
  let previous = edge;
  return pieces.map((piece) => {
    const gap =
      previous === edge ? `\n${text.slice(0, piece.start)}` : text.slice(previous.end, piece.start);
    const between = previous.raw + gap;
    const line = previous.line + (between.includes("\n") ? between.split("\n").length - 1 : 0);
    const word = newWord(piece, text.slice(piece.start, piece.end), gap, line, edge);
    word.previous = previous;
    if (previous !== edge) previous.next = word;
    previous = word;
    return word;
  });
}
