import { type Outline, directionOf, edgesOf, lengthOf, thicknessOf } from "../lineOutline";
import { levelOf } from "./straightLine";

// In line heights. The slope of a shorter line says little.
const LONG_LINE = 8;
const MIN_LONG_LINES = 8;

const mean = (values: number[]) => values.reduce((sum, value) => sum + value, 0) / values.length;

/** From the top down, with the edges that they would have if the page were not turned. */
export function laidStraight<Piece extends { corners: Outline }>(pieces: Piece[]) {
  const direction = directionOf(pieces.map(({ corners }) => corners));
  return pieces
    .map((piece) => ({ ...piece, ...edgesOf([piece.corners], direction) }))
    .sort((a, b) => levelOf(a) - levelOf(b));
}

/** The same for a page photographed from the side, whose lines fan out from top to bottom. */
export function laidFlat<Piece extends { corners: Outline }>(pieces: Piece[]) {
  const straight = laidStraight(pieces);
  const long = straight.filter(
    ({ corners }) => lengthOf(corners) > LONG_LINE * thicknessOf(corners),
  );
  if (long.length < MIN_LONG_LINES) return straight;

  // A least-squares fit of each line's slope to its level.
  const direction = directionOf(pieces.map(({ corners }) => corners));
  const middle = mean(long.map(levelOf));
  const centre = mean(long.map(({ left, right }) => (left + right) / 2));
  const fan =
    mean(
      long.map(
        (line) => (levelOf(line) - middle) * Math.sin(directionOf([line.corners]) - direction),
      ),
    ) / (mean(long.map((line) => (levelOf(line) - middle) ** 2)) || 1);

  return straight
    .map((line) => {
      const drop = fan * (levelOf(line) - middle) * ((line.left + line.right) / 2 - centre);
      const [level, half] = [levelOf(line) - drop, thicknessOf(line.corners) / 2];
      return { ...line, top: level - half, bottom: level + half };
    })
    .sort((a, b) => levelOf(a) - levelOf(b));
}
