import type { Outline, Point } from "../attachment/lineOutline";
import type { Size } from "../attachment/photoSize";
import { type FoundText, inReadingOrder } from "../attachment/readingOrder";
import type { RecognizedLine } from "../attachment/recognizedLine";
import { isLegible } from "./isLegible";
import type { PdfWord } from "./pdfWord";
import { findRuns, joinRun, standsOnEnd } from "./runs";
import { tidyWords } from "./tidyWords";

const turnPoint = ({ x, y }: Point, quarters: number): Point =>
  quarters % 4 === 0 ? { x, y } : turnPoint({ x: -y, y: x }, quarters - 1);

function turnWord(word: PdfWord, quarters: number) {
  const a = turnPoint({ x: word.left, y: word.top }, quarters);
  const b = turnPoint({ x: word.right, y: word.bottom }, quarters);
  return {
    word,
    text: word.text,
    left: Math.min(a.x, b.x),
    top: Math.min(a.y, b.y),
    right: Math.max(a.x, b.x),
    bottom: Math.max(a.y, b.y),
  };
}

/** No system says which way text runs. It is the way in which most words follow each other. */
const turnToRead = (words: PdfWord[], choices: number[]) =>
  choices
    .map((quarters) => ({ quarters, runs: findRuns(words.map((w) => turnWord(w, quarters))) }))
    .reduce((best, other) => (other.runs.length < best.runs.length ? other : best));

function onThePage(run: PdfWord[], quarters: number): FoundText {
  const { text, left, top, right, bottom } = joinRun(run);
  const at = (x: number, y: number) => turnPoint({ x, y }, 4 - (quarters % 4));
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
export function readTextLayer(layer: PdfWord[], page: Size): RecognizedLine[] | null {
  if (!isLegible(layer)) return null;
  const words = tidyWords(layer, page);
  const linesOf = (runs: PdfWord[][], quarters: number) =>
    inReadingOrder(
      runs.map((run) => onThePage(run, quarters)),
      page,
    );

  const body = turnToRead(words, [0, 1, 2, 3]);
  // Print up the margin, or a slip on its side, would cut into the lines beside it.
  const side = turnToRead(words, [body.quarters + 3, body.quarters + 1]);
  const onEnd = new Set(body.runs.flat().flatMap((each) => (standsOnEnd(each) ? each.word : [])));
  const sideRuns = side.runs.filter((run) => run.some(({ word }) => onEnd.has(word)));
  const aside = new Set(sideRuns.flat().map(({ word }) => word));
  const bodyRuns = body.runs.filter((run) => run.some(({ word }) => !aside.has(word)));

  const lines = linesOf(bodyRuns, body.quarters);
  return lines[0] ? [...lines, ...placedUnder(linesOf(sideRuns, side.quarters), lines)] : null;
}
