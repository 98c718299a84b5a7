import type { Outline, Point } from "../attachment/lineOutline";
import type { Size } from "../attachment/photoSize";
import { type FoundText, findReadingOrder } from "../attachment/readingOrder";
import type { RecognizedLine } from "../attachment/recognizedLine";
import { type Pausable, pausableMap } from "../time/pausable";
import { isLegible } from "./isLegible";
import type { PdfWord } from "./pdfWord";
import { findRuns, joinRun, standsOnEnd } from "./runs";
import { tidyWords } from "./tidyWords";

const turnPoint = ({ x, y }: Point, quarters: number): Point =>
  quarters % 4 === 0 ? { x, y } : turnPoint({ x: -y, y: x }, quarters - 1);

/** A word where it stands after the page has been turned. */
type TurnedWord = PdfWord & { word: PdfWord };

const turnByQuarter = ({ word, text, left, top, right, bottom }: TurnedWord): TurnedWord => ({
  word,
  text,
  left: -bottom,
  top: left,
  right: -top,
  bottom: right,
});

function* runsAfterTurn(words: TurnedWord[], quarters: number) {
  let turned = words;
  for (let turns = 0; turns < quarters; turns++) turned = turned.map(turnByQuarter);
  yield;
  return { quarters, runs: findRuns(turned) };
}

/** No system says which way text runs. It is the way in which most words follow each other. */
function* turnToRead(words: TurnedWord[], first: number, ...others: number[]) {
  let best = yield* runsAfterTurn(words, first % 4);
  for (const quarters of others) {
    const other = yield* runsAfterTurn(words, quarters % 4);
    if (other.runs.length < best.runs.length) best = other;
  }
  return best;
}

function onThePage(run: PdfWord[], quarters: number): FoundText {
  const { text, left, top, right, bottom } = joinRun(run);
  const at = (x: number, y: number) => turnPoint({ x, y }, 4 - quarters);
  const corners: Outline = [at(left, top), at(right, top), at(right, bottom), at(left, bottom)];
  return { text, corners };
}

/** As if they were printed upright at the foot of the page. */
function placedUnder(lines: RecognizedLine[], others: RecognizedLine[]): RecognizedLine[] {
  const [own = [], above = []] = [lines, others].map((all) => all.flatMap((l) => l.flatBox ?? []));
  const across = Math.min(...above.map(({ x }) => x)) - Math.min(...own.map(({ x }) => x));
  const down = Math.max(...above.map((b) => b.y + 3 * b.height)) - Math.min(...own.map((b) => b.y));
  return lines.map(({ flatBox, ...line }) => ({
    ...line,
    flatBox: flatBox && { ...flatBox, x: flatBox.x + across, y: flatBox.y + down },
  }));
}

/** A page's lines, as recognition would give them. Null if its picture has to be read instead. */
export function* readTextLayer(layer: PdfWord[], page: Size): Pausable<RecognizedLine[] | null> {
  if (!isLegible(layer)) return null;
  function* linesOf(runs: PdfWord[][], quarters: number) {
    const found = yield* pausableMap(runs, (run) => onThePage(run, quarters));
    return yield* findReadingOrder(found, page);
  }

  const words = (yield* tidyWords(layer, page)).map((word) => ({ word, ...word }));
  const body = yield* turnToRead(words, 0, 1, 2, 3);
  const onEnd = new Set(
    body.runs
      .flat()
      .filter(standsOnEnd)
      .map(({ word }) => word),
  );
  if (onEnd.size === 0) return words.length > 0 ? yield* linesOf(body.runs, body.quarters) : null;

  // Print up the margin, or a slip on its side, would cut into the lines beside it.
  const side = yield* turnToRead(words, body.quarters + 3, body.quarters + 1);
  const sideRuns = side.runs.filter((run) => run.some(({ word }) => onEnd.has(word)));
  const aside = new Set(sideRuns.flat().map(({ word }) => word));
  const bodyRuns = body.runs.filter((run) => run.some(({ word }) => !aside.has(word)));

  const lines = yield* linesOf(bodyRuns, body.quarters);
  if (lines.length === 0) return null;
  return [...lines, ...placedUnder(yield* linesOf(sideRuns, side.quarters), lines)];
}
