import { heightOf, widthOf } from "../attachment/edges";
import type { Size } from "../attachment/photoSize";
import { memoize } from "../lib/memoize";
import { unicode } from "../text/unicodePattern";
import { type Pausable, pausableFlatMap } from "../time/pausable";
import type { PdfWord } from "./pdfWord";

const BEYOND_ASCII = /[^ -~]/;
const LIGATURE = /[\uFB00-\uFB06]/g;
const PRINTED_AS_HYPHEN = /[\u00AD\u2010\u2011\u2212]/g;
const INVISIBLE = /[\p{Cf}\p{Cc}]/gu;
// Symbol fonts keep their bullets and tick boxes in the private range.
const SYMBOL = /^\p{Co}$/u;
const EACH_LETTER_TWICE = unicode`^(?:(\p{L})\1){4,}(?:([.,:!?])\2)?$`;
// No overprint lies further off.
const ROW_PIXELS = 8;
// A word's height in letter widths.
const USUAL_HEIGHT = 2.3;
const TOO_TALL = 5;

function tidyText(text: string): string {
  const single = EACH_LETTER_TWICE.test(text) ? text.replace(/(.)\1/gu, "$1") : text;
  if (!BEYOND_ASCII.test(single)) return single;
  return single
    .replace(LIGATURE, (ligature) => ligature.normalize("NFKC"))
    .replace(SYMBOL, "•")
    .replace(PRINTED_AS_HYPHEN, "-")
    .replace(INVISIBLE, "")
    .normalize("NFC");
}

const isOnPage = (word: PdfWord, { width, height }: Size) =>
  word.right > 0 && word.left < width && word.bottom > 0 && word.top < height;

const covers = (a: PdfWord, b: PdfWord) =>
  Math.abs(a.left - b.left) < widthOf(a) / 3 && Math.abs(a.top - b.top) < heightOf(a) / 3;

/** Bold and shadows are often faked by printing a word again, a little to the side. */
function overprintTest(): (word: PdfWord) => boolean {
  const rowAt = memoize((_row: number) => new Map<string, PdfWord[]>());
  return (word) => {
    const row = Math.round(word.top / ROW_PIXELS);
    const isCoveredIn = (near: number) =>
      rowAt(near)
        .get(word.text)
        ?.some((other) => covers(other, word));
    if ([row - 1, row, row + 1].some(isCoveredIn)) return true;
    const seen = rowAt(row);
    seen.set(word.text, [word].concat(seen.get(word.text) ?? []));
    return false;
  };
}

const tallnessOf = (word: PdfWord) => (heightOf(word) * word.text.length) / (widthOf(word) || 1);

/** Some fonts claim several times the height of their letters, so that each line covers the next. */
function withTrueHeights(words: PdfWord[]): PdfWord[] {
  const isTall = (word: PdfWord) => tallnessOf(word) > TOO_TALL;
  // The words of a page on its side are tall too, but they don't follow each other across it.
  const inRows = words.filter((word, index) => {
    const next = words[index + 1];
    return isTall(word) && next?.top === word.top && next.bottom === word.bottom;
  });
  if (inRows.length <= words.length / 3) return words;
  const usual = inRows.map(tallnessOf).sort((a, b) => a - b)[inRows.length >> 1] ?? USUAL_HEIGHT;
  return words.map((word) => {
    const excess =
      tallnessOf(word) > usual / 3 ? (heightOf(word) * (1 - USUAL_HEIGHT / usual)) / 2 : 0;
    return { ...word, top: word.top + excess, bottom: word.bottom - excess };
  });
}

/** The words that a reader sees, each once and in plain letters. */
export function tidyWords(words: PdfWord[], page: Size): Pausable<PdfWord[]> {
  const isOverprint = overprintTest();
  return pausableFlatMap(withTrueHeights(words), (printed) => {
    const word = { ...printed, text: tidyText(printed.text) };
    return word.text && isOnPage(word, page) && !isOverprint(word) ? word : [];
  });
}
