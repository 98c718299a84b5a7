import { type Outline, edgesOf } from "./lineOutline";
import { PHOTO_SIDE } from "./photoSize";
import type { FoundText } from "./readingOrder";

/** A strip across the whole width, in pixels. */
export type Piece = { top: number; height: number };

// Twice the tallest line, so that a line which one piece cuts is whole in the next.
const OVERLAP = 240;

const middleOf = ({ corners: [a, , c] }: FoundText) => ({ x: (a.x + c.x) / 2, y: (a.y + c.y) / 2 });

function covers(line: FoundText, other: FoundText): boolean {
  const { left, right, top, bottom } = edgesOf([line.corners], 0);
  const { x, y } = middleOf(other);
  return x > left && x < right && y > top && y < bottom;
}

const movedDown = ({ text, corners }: FoundText, by: number): FoundText => ({
  text,
  corners: corners.map(({ x, y }) => ({ x, y: y + by })) as Outline,
});

/**
 * Every engine shrinks what it is given, until a long screenshot has no letters left. An image of
 * ordinary height is read whole, and `read` then gets no piece.
 */
export async function readInPieces(
  height: number,
  read: (piece?: Piece) => Promise<FoundText[]>,
): Promise<FoundText[]> {
  if (height <= PHOTO_SIDE) return read();
  const count = Math.ceil((height - OVERLAP) / (PHOTO_SIDE - OVERLAP));
  const step = Math.ceil((height - OVERLAP) / count);
  let found: FoundText[] = [];
  for (let top = 0; top < height - OVERLAP; top += step) {
    const piece = await read({ top, height: Math.min(step + OVERLAP, height - top) });
    // Each side of a seam goes a little past it, since two readings of a line differ by some pixels.
    const above = found.filter((line) => middleOf(line).y < top + OVERLAP * 0.6);
    const atSeam = above.filter((line) => middleOf(line).y > top);
    const below = piece
      .filter((line) => top === 0 || middleOf(line).y > OVERLAP * 0.4)
      .map((line) => movedDown(line, top))
      .filter((line) => !atSeam.some((other) => covers(other, line)));
    found = [...above, ...below];
  }
  return found;
}
