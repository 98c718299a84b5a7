import { unicode } from "../../text/unicodePattern";
import type { Pausable } from "../../time/pausable";
import { heightOf, levelOf, widthOf } from "../edges";
import { isProse, mayWrap } from "./prose";
import { mean } from "./straighten";
import {
  type Line,
  type LinesAround,
  areBeside,
  areLevel,
  indexBelow,
  lineUnder,
  searchByLevel,
} from "./straightLine";
import { findRowLabels, isWordy, tableTest } from "./tables";

// In line heights. A photo taken at an angle has slanted columns, which overhang their gutter.
const OVERHANG = 2.5;
const SAME_GUTTER = 0.25;
const SIDEBAR_LINES = 3;

type Layout = {
  lines: Line[];
  around: LinesAround;
  prose: Set<Line>;
  isInTable(line: Line): boolean;
};

/** The lines from `start` up to `end` stand in two columns, on either side of `gutter`. */
type Columns = { gutter: number; start: number; end: number };

const isLeftOf = (gutter: number, line: Line) => (line.left + line.right) / 2 < gutter;

function findParagraphs(lines: Line[], around: LinesAround): Line[][] {
  const endingOn = new Map<Line, Line[]>();
  for (const line of lines) {
    const next = mayWrap(line.text, "") && lineUnder(line, around);
    if (!next || !mayWrap(line.text, next.text)) continue;
    const paragraph = endingOn.get(line) ?? [line];
    paragraph.push(next);
    endingOn.set(next, paragraph);
    endingOn.delete(line);
  }
  return [...endingOn.values()].filter(isProse);
}

/** Where another column begins or ends beside a paragraph: more prose, or a sidebar. */
function guttersOf(paragraph: Line[], { around, prose }: Layout): number[] {
  // Otherwise the lines to its left could be labels, and it their values.
  const isSurelyProse = paragraph.some(({ text }) => unicode`\p{L}{4}[.!?] \p{Lu}`.test(text));
  return [-1, 1].flatMap((side) => {
    const rows = paragraph.map((line) =>
      around(line).filter((other) => areBeside(line, other) && (other.left - line.left) * side > 0),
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
function columnsAt(
  gutter: number,
  level: number,
  { lines, around, prose, isInTable }: Layout,
): Columns {
  const isAcross = (line: Line, other: Line) =>
    isLeftOf(gutter, other) !== isLeftOf(gutter, line) && areLevel(line, other) && isInTable(other);
  const spans = (line: Line) =>
    crosses(line, gutter) ||
    (isInTable(line) && around(line).some((other) => isAcross(line, other)));
  function nearestSpanning(from: number, step: 1 | -1): Line[] {
    for (let index = from, line = lines[index]; line; index += step, line = lines[index])
      if (spans(line))
        return around(line).filter((bar) => levelOf(bar) > level === step > 0 && spans(bar));
    return [];
  }

  const below = indexBelow(level, lines);
  const top = Math.max(...nearestSpanning(below - 1, -1).map((bar) => bar.bottom));
  const limit = Math.min(...nearestSpanning(below, 1).map((bar) => bar.top));
  const proseEnds = around({ top, bottom: limit })
    .filter((line) => prose.has(line) && levelOf(line) < limit)
    .map((line) => line.bottom);
  const bottom = Math.max(top, Math.min(limit, Math.max(...proseEnds)));
  return { gutter, start: indexBelow(top, lines), end: indexBelow(bottom, lines) };
}

/** From the top. Where several overlap, only the longest: the others may be found inside it. */
function findColumns(paragraphs: Line[][], layout: Layout): Columns[] {
  const { lines } = layout;
  const found: Columns[] = [];
  for (const paragraph of paragraphs) {
    const level = mean(paragraph.map(levelOf));
    const at = indexBelow(level, lines);
    const tolerance = SAME_GUTTER * mean(paragraph.map(heightOf));
    for (const gutter of guttersOf(paragraph, layout)) {
      // Each paragraph of a long column finds its gutter again.
      const isKnown = found.some(
        (known) =>
          at < known.end && at > known.start && Math.abs(known.gutter - gutter) < tolerance,
      );
      if (!isKnown) found.push(columnsAt(gutter, level, layout));
    }
  }
  const hasBothSides = ({ gutter, start, end }: Columns) =>
    new Set(lines.slice(start, end).map((line) => isLeftOf(gutter, line))).size === 2;
  const isClaimed = new Uint8Array(lines.length);
  return found
    .filter(hasBothSides)
    .sort((a, b) => b.end - b.start - (a.end - a.start))
    .filter(({ start, end }) => {
      const isFree = !isClaimed.subarray(start, end).includes(1);
      isClaimed.fill(1, start, end);
      return isFree;
    })
    .sort((a, b) => a.start - b.start);
}

/** The rows of a table whose cells wrap, or else columns and what lies between them. */
function cutOnce<Found extends Line>(lines: Found[]): Found[][] {
  const around = searchByLevel(lines);
  const paragraphs = findParagraphs(lines, around);
  const prose = new Set(paragraphs.flat());

  const rows = findRowLabels(paragraphs, around, prose).map(({ top }) => indexBelow(top, lines));
  const starts = [...new Set([0, ...rows])].sort((a, b) => a - b);
  if (starts.length > 1) return starts.map((start, index) => lines.slice(start, starts[index + 1]));

  const isInTable = tableTest(around, prose);
  const columns = findColumns(paragraphs, { lines, around, prose, isInTable });
  return [
    ...columns.flatMap(({ gutter, start, end }, index) => [
      lines.slice(columns[index - 1]?.end, start),
      lines.slice(start, end).filter((line) => isLeftOf(gutter, line)),
      lines.slice(start, end).filter((line) => !isLeftOf(gutter, line)),
    ]),
    lines.slice(columns.at(-1)?.end),
  ];
}

/**
 * Cuts a page, whose lines are sorted from the top, into parts that are read one after the other.
 * Only prose makes a column, so a page of labels and values stays one part.
 */
export function* cutIntoColumns<Found extends Line>(lines: Found[]): Pausable<Found[][]> {
  yield;
  const parts = cutOnce(lines).filter((part) => part.length > 0);
  if (parts.length <= 1) return parts;
  const all: Found[][] = [];
  for (const part of parts) all.push(...(yield* cutIntoColumns(part)));
  return all;
}
