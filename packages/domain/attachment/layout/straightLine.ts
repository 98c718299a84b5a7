import { firstIndexWhere } from "../../lib/firstIndexWhere";
import { type Edges, heightOf, levelOf, widthOf } from "../edges";

/** A line on a page that has been laid straight. */
export type Line = Edges & { text: string };

// In line heights.
const LINE_GAP = 1.2;

export const shareWidth = (a: Line, b: Line) =>
  Math.min(a.right, b.right) - Math.max(a.left, b.left) > Math.min(widthOf(a), widthOf(b)) / 2;
export const areBeside = (a: Line, b: Line) =>
  a.top < b.bottom && b.top < a.bottom && !shareWidth(a, b);
export const areLevel = (a: Line, b: Line) => Math.abs(levelOf(a) - levelOf(b)) < heightOf(a) / 2;

/** The lines that touch a strip across the page, and perhaps some close to it, from the top. */
export type LinesAround = (strip: { top: number; bottom: number }) => Line[];

/** The place of the first line below a level. `lines` are sorted from the top. */
export const indexBelow = (level: number, lines: Line[]): number =>
  firstIndexWhere(lines, (line) => levelOf(line) > level);

export function searchByLevel(lines: Line[]): LinesAround {
  const tallest = lines.reduce((most, line) => Math.max(most, heightOf(line)), 0);
  return ({ top, bottom }) =>
    lines.slice(indexBelow(top - tallest / 2, lines), indexBelow(bottom + tallest / 2, lines));
}

export function lineUnder(line: Line, around: LinesAround, gap = LINE_GAP): Line | undefined {
  const { top } = line;
  const bottom = line.bottom + gap * heightOf(line);
  return around({ top, bottom }).find(
    (other) => other.top > top && other.top < bottom && shareWidth(line, other),
  );
}
