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

/** The words that a reader sees, each once and in plain letters. */
export function tidyWords(words: PdfWord[], page: Size): Pausable<PdfWord[]> {
  const isOverprint = overprintTest();
  return pausableFlatMap(words, (printed) => {
    const word = { ...printed, text: tidyText(printed.text) };
    return word.text && isOnPage(word, page) && !isOverprint(word) ? word : [];
  });
}
