import type { Size } from "../attachment/photoSize";
import { type RecognizedLine, textOfLines } from "../attachment/recognizedLine";
import type { ReadingContext } from "../suggestion/dates/readingContext";
import { findSuggestion } from "../suggestion/suggestTask";
import { withPauses } from "../time/pausable";
import type { PdfWord } from "./pdfWord";
import { readTextLayer } from "./readTextLayer";

type PdfPage = {
  index: number;
  words: PdfWord[];
  size: Size;
  /** Reads its picture, which is slow. */
  recognize(): Promise<RecognizedLine[]>;
};

// As a share of the page's height.
const LETTERHEAD = 0.25;

const asWord = ({ text, box }: RecognizedLine, { width, height }: Size): PdfWord => ({
  text,
  left: box.x * width,
  top: box.y * height,
  right: (box.x + box.width) * width,
  bottom: (box.y + box.height) * height,
});

const touch = (a: PdfWord, b: PdfWord) =>
  a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom;

/**
 * The lines of a page's text layer, or null if that is of no use. Where a letter's layer names no
 * sender, the name is likely in a logo, and so the words in the letterhead's pictures are added.
 */
export async function readPdfPage(
  { index, words, size, recognize }: PdfPage,
  context: ReadingContext,
): Promise<RecognizedLine[] | null> {
  const lines = await withPauses(readTextLayer(words, size));
  if (!lines || index > 0) return lines;
  const { document } = await withPauses(
    findSuggestion([{ text: textOfLines(lines), lines }], context),
  );
  if (!document || document.sender) return lines;
  const inPictures = (await recognize().catch(() => []))
    .filter(({ box }) => box.y < LETTERHEAD)
    .map((line) => asWord(line, size))
    .filter((found) => !words.some((word) => touch(word, found)));
  return withPauses(readTextLayer([...inPictures, ...words], size));
}
