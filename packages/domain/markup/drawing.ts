import { distance, linesOf } from "./markShapes";
import { type Mark, type Point, STROKE_POINTS_MAX } from "./markupSchema";

type Size = { width: number; height: number };

/** The photo lies centred in `frame` at `fit` points a pixel, then zoomed about that centre and moved. */
export type PhotoView = {
  photo: Size;
  frame: Size;
  fit: number;
  zoom: number;
  x: number;
  y: number;
};

const PEN_WIDTHS_PER_PHOTO = 140;

const tenths = (value: number) => Math.round(value * 10) / 10;

/** The photo's pixel under a point of the frame. It may lie outside the photo. */
export function photoPointAt(
  [left, top]: Point,
  { photo, frame, fit, zoom, x, y }: PhotoView,
): Point {
  return [
    tenths((left - frame.width / 2 - x) / (fit * zoom) + photo.width / 2),
    tenths((top - frame.height / 2 - y) / (fit * zoom) + photo.height / 2),
  ];
}

export const keptInside = ([x, y]: Point, { width, height }: Size): Point => [
  Math.min(width, Math.max(0, x)),
  Math.min(height, Math.max(0, y)),
];

/** The pen looks the same under the finger at any zoom, so zooming in draws finer. */
export const penWidth = ({ photo, zoom }: PhotoView): number =>
  Math.max(0.1, tenths(Math.max(photo.width, photo.height) / PEN_WIDTHS_PER_PHOTO / zoom));

export const startMark = (
  { kind, ...pen }: Pick<Mark, "kind" | "color" | "width">,
  at: Point,
): Mark =>
  kind === "stroke" ? { kind, ...pen, points: [at] } : { kind, ...pen, from: at, to: at };

/** A stroke ignores a finger that only trembles. */
export function extendMark(mark: Mark, to: Point): Mark {
  if (mark.kind !== "stroke") return { ...mark, to };
  const hasMoved = distance(mark.points.at(-1) ?? to, to) >= mark.width / 2;
  return hasMoved && mark.points.length < STROKE_POINTS_MAX
    ? { ...mark, points: [...mark.points, to] }
    : mark;
}

const pointsOf = (mark: Mark): Point[] =>
  mark.kind === "stroke" ? mark.points : [mark.from, mark.to];

/** Moves a mark as far as a finger went `from` one point `to` another. It stops at the photo's edges. */
export function moveMark(mark: Mark, from: Point, to: Point, { width, height }: Size): Mark {
  const shift = (axis: 0 | 1, edge: number) =>
    pointsOf(mark).reduce(
      (by, point) => Math.min(edge - point[axis], Math.max(-point[axis], by)),
      to[axis] - from[axis],
    );
  const [across, down] = [shift(0, width), shift(1, height)];
  const move = ([x, y]: Point): Point => [tenths(x + across), tenths(y + down)];
  return mark.kind === "stroke"
    ? { ...mark, points: mark.points.map(move) }
    : { ...mark, from: move(mark.from), to: move(mark.to) };
}

/**
 * A tap with the pen makes a dot. A tap with a shape tool is ignored, as is a mark wholly outside
 * the photo.
 */
export function isSlip(mark: Mark, { width, height }: Size): boolean {
  const points = pointsOf(mark);
  const liesAlong = (axis: 0 | 1, edge: number) => points.every((point) => point[axis] === edge);
  if (liesAlong(0, 0) || liesAlong(0, width) || liesAlong(1, 0) || liesAlong(1, height))
    return true;
  return mark.kind !== "stroke" && distance(mark.from, mark.to) < mark.width * 2;
}

function distanceToSegment(point: Point, from: Point, to: Point): number {
  const across = to[0] - from[0];
  const down = to[1] - from[1];
  const x = point[0] - from[0];
  const y = point[1] - from[1];
  const along = Math.min(1, Math.max(0, (x * across + y * down) / (across ** 2 + down ** 2 || 1)));
  return Math.sqrt((x - along * across) ** 2 + (y - along * down) ** 2);
}

/** The mark whose ink is nearest, within `reach`. Of those right under the point, the one on top. */
export function markAt(marks: Mark[], point: Point, reach: number): Mark | undefined {
  let nearest: Mark | undefined;
  let nearestGap = reach;
  for (const mark of marks) {
    for (const line of linesOf(mark)) {
      line.forEach((from, index) => {
        const gap = Math.max(
          0,
          distanceToSegment(point, from, line[index + 1] ?? from) - mark.width / 2,
        );
        if (gap > nearestGap) return;
        nearest = mark;
        nearestGap = gap;
      });
    }
  }
  return nearest;
}
