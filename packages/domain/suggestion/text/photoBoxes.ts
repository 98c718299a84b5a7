import type { Box, RecognizedLine } from "../../attachment/recognizedLine";
import { tidyLine } from "./tidyText";
import type { Span } from "./word";

/** Where a part of the text stands on the photo: a box for each line that it touches. */
export type Locate = (span: Span) => Box[];

/** Recognisers give a box for a whole line, so a place in it is estimated from usual letter widths. */
function widthOf(text: string): number {
  let width = 0;
  for (const character of text) {
    if (/[ iljI.,:;'’!|]/.test(character)) width += 0.45;
    else if (/[ftr()/-]/.test(character)) width += 0.68;
    else if (/[mwMW]/.test(character)) width += 1.5;
    else width += character === character.toLowerCase() ? 1 : 1.2;
  }
  return width;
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
    return box ? { line, start: index, box } : [];
  });

  return (span) =>
    placed
      .filter(({ line, start }) => span.start < start + line.length && span.end > start)
      .map(({ line, start, box }) => {
        const from = Math.max(0, span.start - start);
        const scale = box.width / widthOf(line);
        return {
          ...box,
          x: box.x + widthOf(line.slice(0, from)) * scale,
          width: widthOf(line.slice(from, span.end - start)) * scale,
        };
      });
}
