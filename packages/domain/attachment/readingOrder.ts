import { cutIntoColumns } from "./layout/columns";
import { laidFlat, laidStraight } from "./layout/straighten";
import { levelOf } from "./layout/straightLine";
import { type Outline, edgesOf, thicknessOf } from "./lineOutline";
import type { Size } from "./photoSize";
import type { Box, RecognizedLine } from "./recognizedLine";

/** A run of text as an engine finds it. */
export type FoundText = { text: string; corners: Outline };

type Placed = { corners: Outline } & ReturnType<typeof edgesOf>;

// All in line heights.
const ROW_TOLERANCE = 0.5;
const WORD_GAP = 0.8;
// An engine that finds whole lines doesn't stop at a space, so a gap after one is a narrow gutter.
const WHOLE_LINE = 8;
const LETTER_GAP = 0.2;

export function groupNeighbours<Item>(
  items: Item[],
  belong: (a: Item, b: Item) => boolean,
): Item[][] {
  const groups: Item[][] = [];
  items.forEach((item, index) => {
    const previous = items[index - 1];
    if (previous && belong(previous, item)) groups.at(-1)?.push(item);
    else groups.push([item]);
  });
  return groups;
}

const thinner = (a: Placed, b: Placed) => Math.min(thicknessOf(a.corners), thicknessOf(b.corners));
const shareRow = (a: Placed, b: Placed) => levelOf(b) - levelOf(a) < ROW_TOLERANCE * thinner(a, b);

function shareLine(a: Placed, b: Placed): boolean {
  const gap = (b.left - a.right) / thinner(a, b);
  const isWholeLine = a.right - a.left > WHOLE_LINE * thicknessOf(a.corners);
  return gap > -WORD_GAP && gap < (isWholeLine ? LETTER_GAP : WORD_GAP);
}

/** Row by row, so that a label is followed by its value. */
const linesAcross = <Piece extends Placed>(pieces: Piece[]): Piece[][] =>
  groupNeighbours(pieces, shareRow)
    .map((row) => row.sort((a, b) => a.left - b.left))
    .flatMap((row) => groupNeighbours(row, shareLine));

/** Words that an engine found one by one come back together as a line. */
export const groupIntoLines = <Piece extends { corners: Outline }>(pieces: Piece[]): Piece[][] =>
  linesAcross(laidStraight(pieces));

// Four places are finer than a pixel, and keep the stored lines short.
const rounded = (fraction: number) => Number(fraction.toFixed(4));

function flatBoxAround(line: Placed[], { width }: Size): Box {
  const left = Math.min(...line.map((piece) => piece.left));
  const top = Math.min(...line.map((piece) => piece.top));
  return {
    x: rounded(left / width),
    y: rounded(top / width),
    width: rounded((Math.max(...line.map((piece) => piece.right)) - left) / width),
    height: rounded((Math.max(...line.map((piece) => piece.bottom)) - top) / width),
  };
}

function boxAround(line: FoundText[], { width, height }: Size): Box {
  const outlines = line.map(({ corners }) => corners);
  const { left, right, top, bottom } = edgesOf(outlines, 0);
  const fraction = (value: number) => rounded(Math.min(1, Math.max(0, value)));
  const x = fraction(left / width);
  const y = fraction(top / height);
  return {
    x,
    y,
    width: fraction(fraction(right / width) - x),
    height: fraction(fraction(bottom / height) - y),
  };
}

export function inReadingOrder(found: FoundText[], photo: Size): RecognizedLine[] {
  const pieces = found
    .map(({ text, corners }) => ({ text: text.trim(), corners }))
    .filter(({ text }) => text);
  return cutIntoColumns(laidFlat(pieces))
    .flatMap(linesAcross)
    .map((line) => ({
      text: line.map(({ text }) => text).join(" "),
      box: boxAround(line, photo),
      flatBox: flatBoxAround(line, photo),
    }));
}
