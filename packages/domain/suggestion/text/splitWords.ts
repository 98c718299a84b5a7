import { foldWord } from "../languages/lexicon";
import { calendarWordLike, restoreDigits, restoreNumbers } from "./misreads";
import type { Span, Word } from "./word";

type Piece = Span & { text: string };

const MISREAD_LENGTH = 5;

function piecesOf(chunk: string, start: number): Piece[] {
  const text = foldWord(chunk) || chunk;
  const whole = { text, start, end: start + chunk.length };
  if (!/\D/.test(chunk)) return [whole];
  const hasDigit = /\d/.test(chunk);
  // Short words look like too many others: "mal" is not "Mai".
  const meant = hasDigit || text.length >= MISREAD_LENGTH ? calendarWordLike(text) : undefined;
  if (meant || !hasDigit) return [{ ...whole, text: meant ?? text }];
  return [...restoreDigits(chunk).matchAll(/\d+|\D+/g)].map(({ 0: run, index }) => ({
    text: foldWord(run) || run,
    start: start + index,
    end: start + index + run.length,
  }));
}

/** "feb-" and "braio" on two lines, or "Sep tember". */
function isOneWord(head: Piece, rest: Piece, text: string): boolean {
  const gap = text.slice(head.end, rest.start);
  const joined = head.text + rest.text;
  if (/\d/.test(head.text.slice(-1) + rest.text)) return false;
  if (gap === "-\n" && /\p{Ll}/u.test(text.charAt(rest.start))) return true;
  const isLongEnough = joined.length >= MISREAD_LENGTH && joined.length <= 12;
  return isLongEnough && /^-?\s?$/.test(gap) && calendarWordLike(joined) === joined;
}

function newWord({ text, start, end }: Piece, raw: string, gap: string, line: number, edge?: Word) {
  const digits = /^\d+$/.test(text) ? Number(text) : undefined;
  const [previous, next] = [edge, edge];
  return {
    text,
    start,
    end,
    raw,
    digits,
    gap,
    line,
    sentence: -1,
    previous,
    next,
    is: {},
    ends: {},
  } as Word;
}

export function splitWords(text: string): Word[] {
  const pieces: Piece[] = [];
  for (const { 0: chunk, index } of restoreNumbers(text).matchAll(/[\p{L}\d][\p{L}\p{M}\d]*/gu))
    for (const piece of piecesOf(chunk, index)) {
      const head = pieces.at(-1);
      if (head && isOneWord(head, piece, text))
        Object.assign(head, { text: head.text + piece.text, end: piece.end });
      else pieces.push(piece);
    }

  const rest = text.slice(pieces.at(-1)?.end);
  const edge = newWord({ text: "", start: text.length, end: text.length }, "", `${rest}\n`, -1);
  edge.previous = edge.next = edge;
  let previous = edge;
  return pieces.map((piece) => {
    const gap =
      previous === edge ? `\n${text.slice(0, piece.start)}` : text.slice(previous.end, piece.start);
    const line = previous.line + (previous.raw + gap).split("\n").length - 1;
    const word = newWord(piece, text.slice(piece.start, piece.end), gap, line, edge);
    word.previous = previous;
    if (previous !== edge) previous.next = word;
    previous = word;
    return word;
  });
}
