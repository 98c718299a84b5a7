import { foldText } from "./foldText";

/** A run of the original text. `start` is its offset there. */
export type Piece = { start: number; text: string; isMatch: boolean };

const LEAD_IN = 24;
const EXCERPT_LENGTH = 110;

/** Steps back from between the two halves of an emoji. */
const atCharacter = (text: string, offset: number): number =>
  (text.codePointAt(offset - 1) ?? 0) > 0xffff ? offset - 1 : offset;

/** Folding changes lengths, so this finds the longest start of `text` that folds to at most `length`. */
function unfoldOffset(text: string, length: number): number {
  let [low, high] = [0, text.length];
  while (low < high) {
    // Most texts fold to about their own length, which spares folding the whole of a long one.
    const probe = Math.min(Math.ceil((low + high) / 2), low + length + 1);
    if (foldText(text.slice(0, probe)).length <= length) low = probe;
    else high = probe - 1;
  }
  return atCharacter(text, low);
}

/** Where a folded word first stands in the original text, in whole characters with their accents. */
function locate(text: string, word: string): { start: number; end: number } | null {
  const at = foldText(text).indexOf(word);
  if (at === -1) return null;
  const last = unfoldOffset(text, at + word.length - 1);
  const [lastCharacter = ""] = text.slice(last, last + 2);
  return {
    start: unfoldOffset(text, at),
    end: Math.max(unfoldOffset(text, at + word.length), last + lastCharacter.length),
  };
}

export function highlightMatches(text: string, words: string[]): Piece[] {
  const spans = words.flatMap((word) => locate(text, word) ?? []);
  const cuts = [...new Set([0, ...spans.flatMap(({ start, end }) => [start, end])])]
    .filter((cut) => cut < text.length)
    .sort((a, b) => a - b);
  return cuts.map((start, index) => ({
    start,
    text: text.slice(start, cuts[index + 1]),
    isMatch: spans.some((span) => span.start <= start && start < span.end),
  }));
}

/** One line of a long text, which starts at a word shortly before the match. */
export function excerptAround(text: string, word: string): string {
  const { start, end } = locate(text, word) ?? { start: 0, end: 0 };
  const earliest = atCharacter(text, Math.max(0, start - LEAD_IN));
  const from = earliest === 0 ? 0 : earliest + text.slice(earliest, start).search(/\s/) + 1;
  const to = atCharacter(text, Math.max(end, from + EXCERPT_LENGTH));
  const line = text.slice(from, to).replace(/\s+/g, " ").trim();
  return `${from > 0 ? "…" : ""}${line}${to < text.length ? "…" : ""}`;
}
