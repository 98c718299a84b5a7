import type { Size } from "../attachment/photoSize";
import { type PdfWord, heightOf, widthOf } from "./pdfWord";

const LIGATURE = /[\uFB00-\uFB06]/g;
const PRINTED_AS_HYPHEN = /[\u00AD\u2010\u2011\u2212]/g;
const INVISIBLE = /[\p{Cf}\p{Cc}]/gu;
// Symbol fonts keep their bullets and tick boxes in the private range.
const SYMBOL = /^\p{Co}$/u;
const EACH_LETTER_TWICE = /^(?:(\p{L})\1){4,}(?:([.,:!?])\2)?$/u;
// No overprint lies further off.
const ROW_PIXELS = 8;

function tidyText(text: string): string {
  const single = EACH_LETTER_TWICE.test(text) ? text.replace(/(.)\1/gu, "$1") : text;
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
function withoutOverprints(words: PdfWord[]): PdfWord[] {
  const seen = new Map<string, PdfWord[]>();
  return words.filter((word) => {
    const row = Math.round(word.top / ROW_PIXELS);
    const sameIn = (near: number) => seen.get(`${near} ${word.text}`) ?? [];
    if ([row - 1, row, row + 1].flatMap(sameIn).some((other) => covers(other, word))) return false;
    seen.set(`${row} ${word.text}`, [...sameIn(row), word]);
    return true;
  });
}

/** The words that a reader sees, each once and in plain letters. */
export const tidyWords = (words: PdfWord[], page: Size): PdfWord[] =>
  withoutOverprints(
    words
      .map((word) => ({ ...word, text: tidyText(word.text) }))
      .filter((word) => word.text && isOnPage(word, page)),
  );
