import { isProse, mayWrap } from "./prose";
import {
  type Line,
  areBeside,
  areLevel,
  heightOf,
  levelOf,
  lineUnder,
  widthOf,
} from "./straightLine";
import { findRowLabels, findTableLines, isWordy } from "./tables";

// In line heights. A photo taken at an angle has slanted columns, which overhang their gutter.
const OVERHANG = 2.5;
const SIDEBAR_LINES = 3;

function findParagraphs(lines: Line[]): Line[][] {
  const endingOn = new Map<Line, Line[]>();
  for (const line of lines) {
    const next = lineUnder(line, lines);
    if (!next || !mayWrap(line.text, next.text)) continue;
    endingOn.set(next, [...(endingOn.get(line) ?? [line]), next]);
    endingOn.delete(line);
  }
  return [...endingOn.values()].filter(isProse);
}

/** Where another column begins or ends beside a paragraph: more prose, or a sidebar. */
function guttersOf(paragraph: Line[], lines: Line[], prose: Set<Line>): number[] {
  // Otherwise the lines to its left could be labels, and it their values.
  const isSurelyProse = paragraph.some(({ text }) => /\p{L}{4}[.!?] \p{Lu}/u.test(text));
  const top = Math.min(...paragraph.map((line) => line.top));
  const bottom = Math.max(...paragraph.map((line) => line.bottom));
  const near = lines.filter((line) => line.bottom > top && line.top < bottom);
  return [-1, 1].flatMap((side) => {
    const rows = paragraph.map((line) =>
      near.filter((other) => areBeside(line, other) && (other.left - line.left) * side > 0),
    );
    const count = (isWanted: (line: Line) => boolean) =>
      new Set(rows.flatMap((row) => row.find(isWanted) ?? [])).size;
    const isColumn =
      count((line) => prose.has(line)) > 0 ||
      (count(isWordy) >= SIDEBAR_LINES && (side > 0 || isSurelyProse));
    const rightColumn = side > 0 ? rows.flat() : paragraph;
    return isColumn ? Math.min(...rightColumn.map((line) => line.left - heightOf(line) / 2)) : [];
  });
}

function crosses(line: Line, gutter: number): boolean {
  if (line.right < gutter || line.left > gutter) return false;
  const overhang = Math.min(gutter - line.left, line.right - gutter);
  return overhang > Math.min(OVERHANG * heightOf(line), widthOf(line) / 4);
}

/** Follows a gutter up and down from `level`, as far as there is prose and nothing spans it. */
function divideAt<Found extends Line>(
  gutter: number,
  level: number,
  lines: Found[],
  prose: Set<Line>,
  table: Line[],
) {
  const isLeft = (line: Line) => (line.left + line.right) / 2 < gutter;
  const spans = (line: Line) =>
    table.some((other) => areLevel(line, other) && isLeft(other) !== isLeft(line));
  const bars = [...lines.filter((line) => crosses(line, gutter)), ...table.filter(spans)];
  const top = Math.max(...bars.filter((bar) => levelOf(bar) <= level).map((bar) => bar.bottom));
  const end = Math.min(...bars.filter((bar) => levelOf(bar) > level).map((bar) => bar.top));
  const last = [...prose].filter((line) => levelOf(line) < end).map((line) => line.bottom);
  const bottom = Math.max(top, Math.min(end, Math.max(...last)));
  const between = lines.filter((line) => levelOf(line) > top && levelOf(line) <= bottom);
  return {
    above: lines.filter((line) => levelOf(line) <= top),
    left: between.filter(isLeft),
    right: between.filter((line) => !isLeft(line)),
    below: lines.filter((line) => levelOf(line) > bottom),
  };
}

/**
 * Cuts a page, whose lines are sorted from the top, into parts that are read one after the other.
 * Only prose makes a column, so a page of labels and values stays one part.
 */
export function cutIntoColumns<Found extends Line>(lines: Found[]): Found[][] {
  const paragraphs = findParagraphs(lines);
  for (const { top } of findRowLabels(lines, paragraphs)) {
    const row = lines.findIndex((line) => levelOf(line) > top);
    if (row > 0) return [lines.slice(0, row), lines.slice(row)].flatMap(cutIntoColumns);
  }

  const prose = new Set(paragraphs.flat());
  const gutters = paragraphs.flatMap((paragraph) => {
    const level = paragraph.reduce((sum, line) => sum + levelOf(line), 0) / paragraph.length;
    return guttersOf(paragraph, lines, prose).map((gutter) => ({ gutter, level }));
  });
  if (gutters.length === 0) return [lines];

  const table = findTableLines(lines, prose);
  const [longest] = gutters
    .map(({ gutter, level }) => divideAt(gutter, level, lines, prose, table))
    .filter(({ left, right }) => left.length > 0 && right.length > 0)
    .sort((a, b) => a.above.length + a.below.length - b.above.length - b.below.length);
  return longest ? Object.values(longest).flatMap(cutIntoColumns) : [lines];
}
