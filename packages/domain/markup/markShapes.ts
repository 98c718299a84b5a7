import type { Box } from "../attachment/recognizedLine";
import type { Mark, Point } from "./markupSchema";

const BARB_ANGLE = Math.PI / 6;
const BARB_WIDTHS = 6;
// Each path is a native view, so fewer open faster. But a new mark has its whole path parsed again.
const MARKS_PER_PATH = 20;

export const distance = (a: Point, b: Point): number => Math.hypot(a[0] - b[0], a[1] - b[1]);

function arrowHead(from: Point, tip: Point, width: number): Point[] {
  const back = Math.atan2(from[1] - tip[1], from[0] - tip[0]);
  const length = Math.min(width * BARB_WIDTHS, distance(from, tip) / 2);
  const barb = (angle: number): Point => [
    tip[0] + length * Math.cos(angle),
    tip[1] + length * Math.sin(angle),
  ];
  return [barb(back - BARB_ANGLE), tip, barb(back + BARB_ANGLE)];
}

/** The lines that a mark is made of, each as the points that it joins. */
export function linesOf(mark: Mark): Point[][] {
  if (mark.kind === "stroke") return [mark.points];
  const { from, to } = mark;
  return mark.kind === "arrow"
    ? [[from, to], arrowHead(from, to, mark.width)]
    : [[from, [to[0], from[1]], to, [from[0], to[1]], from]];
}

/** The part of the photo that a mark lies in. */
export function boxAround(mark: Mark, photo: { width: number; height: number }): Box {
  const points = linesOf(mark).flat();
  const across = points.map(([x]) => x / photo.width);
  const down = points.map(([, y]) => y / photo.height);
  const [x, y] = [Math.min(...across), Math.min(...down)];
  return { x, y, width: Math.max(...across) - x, height: Math.max(...down) - y };
}

const halfway = (a: number, b: number) => Math.round((a + b) * 10) / 20;

/** Curves from midpoint to midpoint, bent by the points between, so that a stroke has no corners. */
function smoothPath(points: Point[]): string {
  const pieces = points.map(([x, y], index) => {
    const next = points[index + 1];
    // "h0.01" gives a single point a length, without which some platforms don't draw its dot.
    return next ? `Q${x},${y} ${halfway(x, next[0])},${halfway(y, next[1])}` : `L${x},${y}h0.01`;
  });
  return `M${points[0]}${pieces.join("")}`;
}

const pathOf = (mark: Mark): string =>
  mark.kind === "stroke"
    ? smoothPath(mark.points)
    : linesOf(mark)
        .map((line) => `M${line.join("L")}`)
        .join("");

export type InkPath = Pick<Mark, "color" | "width"> & { data: string };

const knownPaths = new WeakMap<Mark, string>();

/** SVG paths that draw the marks, bottom first. Neighbours from the same pen share one. */
export function inkPathsOf(marks: Mark[]): InkPath[] {
  const paths: InkPath[] = [];
  marks.forEach((mark, index) => {
    const { color, width } = mark;
    const data = knownPaths.get(mark) ?? pathOf(mark);
    knownPaths.set(mark, data);
    const last = paths.at(-1);
    if (last?.color === color && last.width === width && index % MARKS_PER_PATH > 0)
      last.data += data;
    else paths.push({ color, width, data });
  });
  return paths;
}
