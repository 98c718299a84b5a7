/** A line on a page that has been laid straight. */
export type Line = { text: string; left: number; right: number; top: number; bottom: number };

// In line heights.
const LINE_GAP = 1.2;

export const levelOf = ({ top, bottom }: Omit<Line, "text">) => (top + bottom) / 2;
export const heightOf = ({ top, bottom }: Line) => bottom - top;
export const widthOf = ({ left, right }: Line) => right - left;
export const shareWidth = (a: Line, b: Line) =>
  Math.min(a.right, b.right) - Math.max(a.left, b.left) > Math.min(widthOf(a), widthOf(b)) / 2;
export const areBeside = (a: Line, b: Line) =>
  a.top < b.bottom && b.top < a.bottom && !shareWidth(a, b);
export const areLevel = (a: Line, b: Line) => Math.abs(levelOf(a) - levelOf(b)) < heightOf(a) / 2;

/** `lines` are sorted from the top. */
export function lineUnder(line: Line, lines: Line[], gap = LINE_GAP): Line | undefined {
  const reach = line.bottom + gap * heightOf(line);
  return lines.find(
    (other) => other.top > line.top && other.top < reach && shareWidth(line, other),
  );
}
