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
