import type { Edges } from "./edges";

export type Point = { x: number; y: number };

/** A line's corners in pixels, clockwise from the top left of its text, however that is turned. */
export type Outline = [Point, Point, Point, Point];

const distance = (a: Point, b: Point) => Math.hypot(a.x - b.x, a.y - b.y);

export const lengthOf = ([topLeft, topRight]: Outline): number => distance(topLeft, topRight);

export const thicknessOf = ([topLeft, , , bottomLeft]: Outline): number =>
  distance(topLeft, bottomLeft);

/** Which way the text runs, in radians clockwise from the right. Long lines count for more. */
export function directionOf(outlines: Outline[]): number {
  const run = { x: 0, y: 0 };
  for (const { 0: start, 1: end } of outlines) {
    run.x += end.x - start.x;
    run.y += end.y - start.y;
  }
  return Math.atan2(run.y, run.x);
}

const turned = ({ x, y }: Point, by: number): Point => ({
  x: x * Math.cos(by) - y * Math.sin(by),
  y: x * Math.sin(by) + y * Math.cos(by),
});

/** The edges of the outlines, on a page whose text runs in `direction`, as if it lay straight. */
export function edgesOf(outlines: Outline[], direction: number): Edges {
  const cos = Math.cos(direction);
  const sin = Math.sin(direction);
  const edges = { left: Infinity, right: -Infinity, top: Infinity, bottom: -Infinity };
  function include(point: Point) {
    const x = point.x * cos + point.y * sin;
    const y = point.y * cos - point.x * sin;
    if (x < edges.left) edges.left = x;
    if (x > edges.right) edges.right = x;
    if (y < edges.top) edges.top = y;
    if (y > edges.bottom) edges.bottom = y;
  }
  for (const outline of outlines) outline.forEach(include);
  return edges;
}

export function outlineAround(outlines: Outline[]): Outline {
  const direction = directionOf(outlines);
  const { left, right, top, bottom } = edgesOf(outlines, direction);
  const corner = (x: number, y: number) => turned({ x, y }, direction);
  return [corner(left, top), corner(right, top), corner(right, bottom), corner(left, bottom)];
}
