import { heightOf, widthOf } from "../attachment/edges";
import { groupNeighbours } from "../lib/groupNeighbours";
import { unicode } from "../text/unicodePattern";
import { type PdfWord, joined } from "./pdfWord";

// A wider gap parts two cells. Android's boxes hug the ink, so a word's height alone says too little.
const GAP_IN_HEIGHTS = 0.8;
const GAP_IN_LETTERS = 1.7;
const MAX_STRETCH = 4;
// In heights. No typeface is narrower.
const NARROWEST_LETTER = 0.15;
const MIN_SPACED_LETTERS = 4;

const letterWidthOf = (words: PdfWord[]) =>
  words.reduce((sum, word) => sum + widthOf(word), 0) /
  words.reduce((sum, word) => sum + word.text.length, 0);

/** Whether its shape shows that it runs up or down. */
export const standsOnEnd = (word: PdfWord): boolean =>
  word.text.length > 3 && widthOf(word) / word.text.length < NARROWEST_LETTER * heightOf(word);

const gapsIn = (words: PdfWord[]) =>
  words.slice(1).map(({ left }, index) => left - (words[index]?.right ?? 0));

function follows(a: PdfWord, b: PdfWord, stretch = 1): boolean {
  const overlap = Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top);
  if (overlap < 0) return false;
  const height = Math.max(heightOf(a), heightOf(b));
  const gap = b.left - a.right;
  const letterWidth = (widthOf(a) + widthOf(b)) / (a.text.length + b.text.length);
  return (
    overlap >= Math.min(heightOf(a), heightOf(b)) / 2 &&
    gap > -height / 2 &&
    gap < stretch * Math.max(GAP_IN_HEIGHTS * height, GAP_IN_LETTERS * letterWidth) &&
    !standsOnEnd(a) &&
    !standsOnEnd(b)
  );
}

/** In a narrow column, justified prose has gaps as wide as a table's, but all of one width. */
function isJustified(words: PdfWord[]): boolean {
  if (words.length <= 2) return false;
  const gaps = gapsIn(words);
  return (
    Math.max(...gaps) - Math.min(...gaps) < letterWidthOf(words) &&
    words.some(({ text }) => unicode`^\p{Ll}{2}`.test(text))
  );
}

/** Words that follow each other from left to right: a line of prose, or a table's cell. */
export const findRuns = <Word extends PdfWord>(words: Word[]): Word[][] =>
  groupNeighbours(words, (a, b) => follows(a, b, MAX_STRETCH)).flatMap((row) =>
    row.length === 1 || isJustified(row) ? [row] : groupNeighbours(row, follows),
  );

/** "T A X  B I L L" has a wider gap between its words than between their letters. */
function closeUp(letters: PdfWord[]): PdfWord[] {
  if (letters.length < MIN_SPACED_LETTERS) return letters;
  const singles = letters.filter(({ text }) => unicode`^[\p{L}\d]$`.test(text)).length;
  if (singles < Math.max(MIN_SPACED_LETTERS, letters.length * 0.6)) return letters;
  const usual = gapsIn(letters).sort((a, b) => a - b)[(letters.length - 1) >> 1] ?? 0;
  const widest = usual + letterWidthOf(letters) / 3;
  return groupNeighbours(letters, (a, b) => b.left - a.right < widest).map((word) =>
    joined(word, ""),
  );
}

// Kerning pulls some pairs together.
const mayBeSpaced = ({ text }: PdfWord) => text.length <= 2;

export function joinRun(run: PdfWord[]): PdfWord {
  const parts = groupNeighbours(run, (a, b) => mayBeSpaced(a) && mayBeSpaced(b));
  return joined(parts.flatMap(closeUp), " ");
}
