import { type Outline, type Point, directionOf, lengthOf, thicknessOf } from "./lineOutline";
import type { Size } from "./photoSize";
import type { Box, RecognizedLine } from "./recognizedLine";

/** A run of text as an engine finds it. */
export type FoundText = { text: string; corners: Outline };

/** Measured on the page, as if it lay straight. */
type Piece = FoundText & { start: number; end: number; level: number; thickness: number };

// Both in line heights.
const ROW_TOLERANCE = 0.5;
const WORD_GAP = 0.8;

function onPage(found: FoundText, direction: number): Piece {
  const [topLeft, , bottomRight] = found.corners;
  const x = (topLeft.x + bottomRight.x) / 2;
  const y = (topLeft.y + bottomRight.y) / 2;
  const middle = x * Math.cos(direction) + y * Math.sin(direction);
  const reach = lengthOf(found.corners) / 2;
  return {
    ...found,
    start: middle - reach,
    end: middle + reach,
    level: y * Math.cos(direction) - x * Math.sin(direction),
    thickness: thicknessOf(found.corners),
  };
}

function groupNeighbours(pieces: Piece[], belong: (a: Piece, b: Piece) => boolean): Piece[][] {
  const groups: Piece[][] = [];
  pieces.forEach((piece, index) => {
    const previous = pieces[index - 1];
    if (previous && belong(previous, piece)) groups.at(-1)?.push(piece);
    else groups.push([piece]);
  });
  return groups;
}

const thinner = (a: Piece, b: Piece) => Math.min(a.thickness, b.thickness);
const shareRow = (a: Piece, b: Piece) => b.level - a.level < ROW_TOLERANCE * thinner(a, b);
const shareLine = (a: Piece, b: Piece) => Math.abs(b.start - a.end) < WORD_GAP * thinner(a, b);

function boxAround(points: Point[], { width, height }: Size): Box {
  // Four places are finer than a pixel, and keep the stored lines short.
  const fraction = (value: number) => Number(Math.min(1, Math.max(0, value)).toFixed(4));
  const xs = points.map((point) => fraction(point.x / width));
  const ys = points.map((point) => fraction(point.y / height));
  const x = Math.min(...xs);
  const y = Math.min(...ys);
  return { x, y, width: fraction(Math.max(...xs) - x), height: fraction(Math.max(...ys) - y) };
}

/**
 * Row by row along the page's tilt, so that a label is followed by its value.
 * Words that an engine found one by one become one line again.
 */
export function inReadingOrder(found: FoundText[], photo: Size): RecognizedLine[] {
  const written = found.filter(({ text }) => text.trim());
  const direction = directionOf(written.map(({ corners }) => corners));
  const pieces = written.map((each) => onPage(each, direction)).sort((a, b) => a.level - b.level);
  return groupNeighbours(pieces, shareRow)
    .map((row) => row.sort((a, b) => a.start - b.start))
    .flatMap((row) => groupNeighbours(row, shareLine))
    .map((line) => ({
      text: line.map(({ text }) => text.trim()).join(" "),
      box: boxAround(
        line.flatMap(({ corners }) => corners),
        photo,
      ),
    }));
}
