import { memoize } from "../../lib/memoize";
import { unicode, unicodeGlobal } from "../../text/unicodePattern";
import {
  type Line,
  type LinesAround,
  areBeside,
  areLevel,
  lineUnder,
  shareWidth,
} from "./straightLine";

// In line heights.
const HEADING_GAP = 1.5;

const wordCount = ({ text }: Line) => text.match(unicodeGlobal`\p{L}{3,}`)?.length ?? 0;
/** An amount, a date or a number, as opposed to "Year 4 trip". */
const isValue = (line: Line) =>
  wordCount(line) <= 2 && unicode`^\W*\d|\d\W*$|\d\S* \p{Lu}`.test(line.text);

export const isWordy = (line: Line) => wordCount(line) > 1 && !isValue(line);

/** Tells whether a line's row is read across. The headings of two columns are level too, but aren't such a row. */
export function tableTest(around: LinesAround, prose: Set<Line | undefined>) {
  const isHeading = memoize((cell: Line) => prose.has(lineUnder(cell, around, HEADING_GAP)));
  return memoize((line: Line) => {
    if (prose.has(line)) return false;
    const near = around(line);
    const row = near.filter((other) => areLevel(line, other));
    if (row.length < 2 || row.some((cell) => prose.has(cell))) return false;
    if (near.some((other) => prose.has(other) && areBeside(line, other))) return false;
    return !row.some(isHeading) || (row.length === 2 && row.some(isValue));
  });
}

/** In a table whose cells wrap, the short cell that each row has, such as its date. */
export function findRowLabels(paragraphs: Line[][], around: LinesAround, prose: Set<Line>): Line[] {
  const labels = paragraphs
    .flatMap(([first]) => (first ? around(first).filter((line) => areLevel(first, line)) : []))
    .filter((line) => !prose.has(line) && wordCount(line) <= 2 && !lineUnder(line, around));
  return labels.filter((label) =>
    labels.some((other) => other !== label && shareWidth(label, other)),
  );
}
