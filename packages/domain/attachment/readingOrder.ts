import { type Outline, directionOf, edgesOf, thicknessOf } from "./lineOutline";
import type { Size } from "./photoSize";
import type { Box, RecognizedLine } from "./recognizedLine";

/** A run of text as an engine finds it. */
export type FoundText = { text: string; corners: Outline };

type Placed = { corners: Outline } & ReturnType<typeof edgesOf>;

// Both in line heights.
const ROW_TOLERANCE = 0.5;
const WORD_GAP = 0.8;

function groupNeighbours<Item>(items: Item[], belong: (a: Item, b: Item) => boolean): Item[][] {
  const groups: Item[][] = [];
  items.forEach((item, index) => {
    const previous = items[index - 1];
    if (previous && belong(previous, item)) groups.at(-1)?.push(item);
    else groups.push([item]);
  });
  return groups;
}

const levelOf = ({ top, bottom }: Placed) => (top + bottom) / 2;
const thinner = (a: Placed, b: Placed) => Math.min(thicknessOf(a.corners), thicknessOf(b.corners));
const shareRow = (a: Placed, b: Placed) => levelOf(b) - levelOf(a) < ROW_TOLERANCE * thinner(a, b);
const shareLine = (a: Placed, b: Placed) => Math.abs(b.left - a.right) < WORD_GAP * thinner(a, b);

/**
 * Row by row along the page's tilt, so that a label is followed by its value.
 * Words that an engine found one by one come back together as a line.
 */
export function groupIntoLines<Piece extends { corners: Outline }>(pieces: Piece[]): Piece[][] {
  const direction = directionOf(pieces.map(({ corners }) => corners));
  const placed = pieces
    .map((piece) => ({ ...piece, ...edgesOf([piece.corners], direction) }))
    .sort((a, b) => levelOf(a) - levelOf(b));
  return groupNeighbours(placed, shareRow)
    .map((row) => row.sort((a, b) => a.left - b.left))
    .flatMap((row) => groupNeighbours(row, shareLine));
}

function boxAround(line: FoundText[], { width, height }: Size): Box {
  const outlines = line.map(({ corners }) => corners);
  const { left, right, top, bottom } = edgesOf(outlines, 0);
  // Four places are finer than a pixel, and keep the stored lines short.
  const fraction = (value: number) => Number(Math.min(1, Math.max(0, value)).toFixed(4));
  const x = fraction(left / width);
  const y = fraction(top / height);
  return {
    x,
    y,
    width: fraction(fraction(right / width) - x),
    height: fraction(fraction(bottom / height) - y),
  };
}

export const inReadingOrder = (found: FoundText[], photo: Size): RecognizedLine[] =>
  groupIntoLines(found.filter(({ text }) => text.trim())).map((line) => ({
    text: line.map(({ text }) => text.trim()).join(" "),
    box: boxAround(line, photo),
  }));
