import type { Box, RecognizedLine } from "../../attachment/recognizedLine";
import { firstIndexWhere } from "../../lib/firstIndexWhere";
import { groupBy } from "../../lib/groupBy";
import { tidyLine } from "./tidyText";
import type { Span } from "./word";

/** Where a part of the text stands on the photo: a box for each line that it touches. */
export type Locate = (span: Span) => Box[];
type PlacedLine = { text: string; start: number; box: Box };

/** All others are as wide as an "n". */
const LETTER_WIDTHS = new Map(
  Object.entries({
    " iljI.,:;'’!|·": 0.45,
    "ftr()/-": 0.68,
    ABCDEFGHJKLNOPQRSTUVXYZ: 1.2,
    mwMW: 1.5,
  }).flatMap(([letters, width]) => Array.from(letters, (letter) => [letter, width] as const)),
);

/** How wide a text is in usual print, counted in letters such as "n". */
export const widthOf = (text: string): number =>
  [...text].reduce((width, letter) => width + (LETTER_WIDTHS.get(letter) ?? 1), 0);

/** Recognisers give a box for a whole line, so a place in it is estimated from letter widths. */
export function boxOfSpan(span: Span, { text, start, box }: PlacedLine): Box {
  const from = Math.max(0, span.start - start);
  const scale = box.width / widthOf(text);
  return {
    ...box,
    x: box.x + widthOf(text.slice(0, from)) * scale,
    width: widthOf(text.slice(from, span.end - start)) * scale,
  };
}

/** Lines are matched by their text, so one that was edited has no box and the others keep theirs. */
export function locator(text: string, recognized: RecognizedLine[]): Locate {
  if (recognized.length === 0) return () => [];
  const byText = groupBy(recognized, (line) => tidyLine(line.text));
  const placed = [...text.matchAll(/.+/g)].flatMap(({ 0: line, index }) => {
    const box = byText.get(line)?.shift()?.box;
    return box ? { text: line, start: index, end: index + line.length, box } : [];
  });

  return (span) =>
    placed
      .slice(
        firstIndexWhere(placed, ({ end }) => end > span.start),
        firstIndexWhere(placed, ({ start }) => start >= span.end),
      )
      .map((line) => boxOfSpan(span, line));
}
