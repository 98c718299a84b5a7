import { type Pausable, pausableMap } from "../../time/pausable";
import { type Edges, levelOf } from "../edges";
import { type Outline, directionOf, edgesOf, lengthOf, thicknessOf } from "../lineOutline";

// In line heights. The slope of a shorter line says little.
const LONG_LINE = 8;
const MIN_LONG_LINES = 8;

export const mean = (values: number[]) =>
  values.reduce((sum, value) => sum + value, 0) / values.length;

type Straight = Edges & { thickness: number };

const fromTheTop = (a: Straight, b: Straight) => levelOf(a) - levelOf(b);

/** From the top down, with the edges that they would have if the page were not turned. */
export function* laidStraight<Piece extends { corners: Outline }>(
  pieces: Piece[],
): Pausable<(Piece & Straight)[]> {
  const direction = directionOf(pieces.map(({ corners }) => corners));
  const straight = yield* pausableMap(pieces, (piece) =>
    Object.assign(edgesOf([piece.corners], direction), piece, {
      thickness: thicknessOf(piece.corners),
    }),
  );
  return straight.sort(fromTheTop);
}

/** The same for a page photographed from the side, whose lines fan out from top to bottom. */
export function* laidFlat<Piece extends { corners: Outline }>(pieces: Piece[]) {
  const straight = yield* laidStraight(pieces);
  const long = straight.filter(
    ({ corners, thickness }) => lengthOf(corners) > LONG_LINE * thickness,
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

  for (const line of straight) {
    const drop = fan * (levelOf(line) - middle) * ((line.left + line.right) / 2 - centre);
    const level = levelOf(line) - drop;
    line.top = level - line.thickness / 2;
    line.bottom = level + line.thickness / 2;
  }
  return straight.sort(fromTheTop);
}
