import { type Line, areBeside, areLevel, lineUnder, shareWidth } from "./straightLine";

// In line heights.
const HEADING_GAP = 1.5;

const wordCount = ({ text }: Line) => text.match(/\p{L}{3,}/gu)?.length ?? 0;
/** An amount, a date or a number, as opposed to "Year 4 trip". */
const isValue = (line: Line) =>
  wordCount(line) <= 2 && /^\W*\d|\d\W*$|\d\S* \p{Lu}/u.test(line.text);

export const isWordy = (line: Line) => wordCount(line) > 1 && !isValue(line);

/** Rows that are read across. The headings of two columns are level too, but aren't such a row. */
export function findTableLines(lines: Line[], prose: Set<Line | undefined>): Line[] {
  const isHeading = (line: Line) => prose.has(lineUnder(line, lines, HEADING_GAP));
  return lines.filter((line) => {
    if (prose.has(line)) return false;
    const row = lines.filter((other) => areLevel(line, other));
    if (row.length < 2 || row.some((cell) => prose.has(cell))) return false;
    if (lines.some((other) => prose.has(other) && areBeside(line, other))) return false;
    return !row.some(isHeading) || (row.length === 2 && row.some(isValue));
  });
}

/** In a table whose cells wrap, the short cell that each row has, such as its date. */
export function findRowLabels(lines: Line[], paragraphs: Line[][]): Line[] {
  const labels = lines.filter(
    (line) =>
      wordCount(line) <= 2 &&
      !paragraphs.some((paragraph) => paragraph.includes(line)) &&
      paragraphs.some(([first]) => first && areLevel(first, line)) &&
      !lineUnder(line, lines),
  );
  return labels.filter((label) =>
    labels.some((other) => other !== label && shareWidth(label, other)),
  );
}
