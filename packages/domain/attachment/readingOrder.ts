import { groupNeighbours } from "../lib/groupNeighbours";
import { type Pausable, atOnce, pausableMap } from "../time/pausable";
import { type Edges, enclosing, levelOf } from "./edges";
import { cutIntoColumns } from "./layout/columns";
import { laidFlat, laidStraight } from "./layout/straighten";
import { type Outline, edgesOf } from "./lineOutline";
import type { Size } from "./photoSize";
import type { Box, RecognizedLine } from "./recognizedLine";

/** A run of text as an engine finds it. */
export type FoundText = { text: string; corners: Outline };

type Placed = { thickness: number } & Edges;

// All in line heights.
const ROW_TOLERANCE = 0.5;
const WORD_GAP = 0.8;
// An engine that finds whole lines doesn't stop at a space, so a gap after one is a narrow gutter.
const WHOLE_LINE = 8;
const LETTER_GAP = 0.2;

const thinner = (a: Placed, b: Placed) => Math.min(a.thickness, b.thickness);
const shareRow = (a: Placed, b: Placed) => levelOf(b) - levelOf(a) < ROW_TOLERANCE * thinner(a, b);

function shareLine(a: Placed, b: Placed): boolean {
  const gap = (b.left - a.right) / thinner(a, b);
  const isWholeLine = a.right - a.left > WHOLE_LINE * a.thickness;
  return gap > -WORD_GAP && gap < (isWholeLine ? LETTER_GAP : WORD_GAP);
}

/** Row by row, so that a label is followed by its value. */
const linesAcross = <Piece extends Placed>(pieces: Piece[]): Piece[][] =>
  groupNeighbours(pieces, shareRow)
    .map((row) => row.sort((a, b) => a.left - b.left))
    .flatMap((row) => groupNeighbours(row, shareLine));

/** Words that an engine found one by one come back together as a line. */
export const groupIntoLines = <Piece extends { corners: Outline }>(pieces: Piece[]): Piece[][] =>
  linesAcross(atOnce(laidStraight(pieces)));

// Four places are finer than a pixel, and keep the stored lines short.
const rounded = (fraction: number) => Math.round(fraction * 1e4) / 1e4;

function flatBoxAround(line: Edges[], { width }: Size): Box {
  const { left, right, top, bottom } = line.reduce(enclosing);
  return {
    x: rounded(left / width),
    y: rounded(top / width),
    width: rounded((right - left) / width),
    height: rounded((bottom - top) / width),
  };
}

const fraction = (value: number) => rounded(Math.min(1, Math.max(0, value)));

function boxAround(line: FoundText[], { width, height }: Size): Box {
  const outlines = line.map(({ corners }) => corners);
  const { left, right, top, bottom } = edgesOf(outlines, 0);
  const x = fraction(left / width);
  const y = fraction(top / height);
  return {
    x,
    y,
    width: fraction(fraction(right / width) - x),
    height: fraction(fraction(bottom / height) - y),
  };
}

export function* findReadingOrder(found: FoundText[], photo: Size): Pausable<RecognizedLine[]> {
  const pieces = found
    .map(({ text, corners }) => ({ text: text.trim(), corners }))
    .filter(({ text }) => text);
  const parts = yield* cutIntoColumns(yield* laidFlat(pieces));
  return yield* pausableMap(parts.flatMap(linesAcross), (line) => ({
    text: line.map(({ text }) => text).join(" "),
    box: boxAround(line, photo),
    flatBox: flatBoxAround(line, photo),
  }));
}

/** The same without pauses, for the few hundred lines that a photo can have. */
export const inReadingOrder = (found: FoundText[], photo: Size): RecognizedLine[] =>
  atOnce(findReadingOrder(found, photo));
