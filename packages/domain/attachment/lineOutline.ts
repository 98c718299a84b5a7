export type Point = { x: number; y: number };

/** A line's corners in pixels, clockwise from the top left of its text, however that is turned. */
export type Outline = [Point, Point, Point, Point];

const distance = (a: Point, b: Point) => Math.hypot(a.x - b.x, a.y - b.y);

export const lengthOf = ([topLeft, topRight]: Outline): number => distance(topLeft, topRight);

export const thicknessOf = ([topLeft, , , bottomLeft]: Outline): number =>
  distance(topLeft, bottomLeft);

/** Which way the text runs, in radians clockwise from the right. Long lines count for more. */
export function directionOf(outlines: Outline[]): number {
  const run = (axis: keyof Point) =>
    outlines.reduce((sum, [start, end]) => sum + end[axis] - start[axis], 0);
  return Math.atan2(run("y"), run("x"));
}

const turned = ({ x, y }: Point, by: number): Point => ({
  x: x * Math.cos(by) - y * Math.sin(by),
  y: x * Math.sin(by) + y * Math.cos(by),
});

/** The edges of the outlines, on a page whose text runs in `direction`, as if it lay straight. */
export function edgesOf(outlines: Outline[], direction: number) {
  const points = outlines.flat().map((point) => turned(point, -direction));
  const xs = points.map(({ x }) => x);
  const ys = points.map(({ y }) => y);
  return {
    left: Math.min(...xs),
    right: Math.max(...xs),
    top: Math.min(...ys),
    bottom: Math.max(...ys),
  };
}

export function outlineAround(outlines: Outline[]): Outline {
  const direction = directionOf(outlines);
  const { left, right, top, bottom } = edgesOf(outlines, direction);
  const corner = (x: number, y: number) => turned({ x, y }, direction);
  return [corner(left, top), corner(right, top), corner(right, bottom), corner(left, bottom)];
}
