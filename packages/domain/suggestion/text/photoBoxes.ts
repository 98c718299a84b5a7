import type { Box, RecognizedLine } from "../../attachment/recognizedLine";
import { tidyLine } from "./tidyText";
import { type Span, overlap } from "./word";

/** Where a part of the text stands on the photo: a box for each line that it touches. */
export type Locate = (span: Span) => Box[];
type PlacedLine = { text: string; start: number; box: Box };

const LETTER_WIDTHS = new Map(
  Object.entries({ " iljI.,:;'’!|·": 0.45, "ftr()/-": 0.68, mwMW: 1.5 }).flatMap(
    ([letters, width]) => Array.from(letters, (letter) => [letter, width] as const),
  ),
);

/** How wide a text is in usual print, counted in letters such as "n". */
export function widthOf(text: string): number {
  let width = 0;
  for (const character of text)
    width += LETTER_WIDTHS.get(character) ?? (character >= "A" && character <= "Z" ? 1.2 : 1);
  return width;
}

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
  const boxesByText = new Map<string, Box[]>();
  for (const line of [...recognized].reverse()) {
    const key = tidyLine(line.text);
    const boxes = boxesByText.get(key) ?? [];
    boxes.push(line.box);
    boxesByText.set(key, boxes);
  }
  const placed = [...text.matchAll(/.+/g)].flatMap(({ 0: line, index }) => {
    const box = boxesByText.get(line)?.pop();
    return box ? { text: line, start: index, end: index + line.length, box } : [];
  });

  return (span) =>
    placed.filter((line) => overlap(span, line)).map((line) => boxOfSpan(span, line));
}
