import {
  type Outline,
  lengthOf,
  outlineAround,
  thicknessOf,
} from "@packages/domain/attachment/lineOutline";
import { type FoundText, groupIntoLines } from "@packages/domain/attachment/readingOrder";
import type { Language } from "@packages/domain/text/languages";

import { type Reading, type WordedReading, combined, isSure } from "./lineReading";
import { findLines, readWithPaddle } from "./paddle";
import { straightened } from "./pixels";
import { readWithTesseract } from "./tesseract";

const TRIAL_LINES = 2;
const BELIEVABLE = 0.6;
// In line heights. On longer lines Paddle is slow, and drops letters.
const SHORT_LINE = 12;

type Line = WordedReading & { corners: Outline; pixels: ImageData };

const quarterTurned = ([a, b, c, d]: Outline): Outline => [b, c, d, a];
const upsideDown = ([a, b, c, d]: Outline): Outline => [c, d, a, b];
const sum = (values: number[]) => values.reduce((total, value) => total + value, 0);
const confidenceIn = (lines: Reading[]) => sum(lines.map(({ confidence }) => confidence));

/** Paddle finds large words one by one, with an overlap that would be read twice. */
function wholeLines(found: Outline[]): Outline[] {
  const isSideways = sum(found.map(thicknessOf)) > sum(found.map(lengthOf));
  const pieces = found.map((corners) => ({
    corners: isSideways ? quarterTurned(corners) : corners,
  }));
  return groupIntoLines(pieces).map((line) => outlineAround(line.map(({ corners }) => corners)));
}

// A leaf or a crease is read as a stray letter.
const isText = ({ text, confidence }: Reading) =>
  confidence >= BELIEVABLE && /[\p{L}\p{N}].*[\p{L}\p{N}]/u.test(text);

const isInDoubt = (line: Line) =>
  !isSure(line) ||
  (line.pixels.width < SHORT_LINE * line.pixels.height && !line.words.every(isSure));

async function withSecondOpinion(readings: Promise<Line>[]): Promise<Line[]> {
  const lines: Line[] = [];
  for await (const line of readings)
    lines.push(
      isInDoubt(line) ? { ...line, ...combined(line, await readWithPaddle(line.pixels)) } : line,
    );
  return lines;
}

/** Paddle finds the lines, Tesseract reads them, and Paddle reads again where Tesseract is unsure. */
export async function readPage(
  photo: ImageBitmap,
  language: Language,
  onProgress: (share: number) => void,
): Promise<FoundText[]> {
  const found = wholeLines(await findLines(photo));
  let [started, finished] = [0, 0];
  const startReading = (outlines: Outline[]) =>
    outlines.map(async (corners) => {
      started++;
      const pixels = straightened(photo, corners);
      const reading = await readWithTesseract(pixels, language);
      onProgress(++finished / started);
      return { corners, pixels, ...reading };
    });
  const readTurned = (outlines: Outline[]) =>
    withSecondOpinion(startReading(outlines.map(upsideDown)));

  // Short lines need Paddle most often, and it can work while Tesseract is at the longer ones.
  const rest = found.sort((a, b) => lengthOf(a) - lengthOf(b));
  // The longest lines show which way up the page is. It is seldom wrong, so the rest don't wait.
  const longest = rest.splice(-TRIAL_LINES);
  const [trial, others] = [startReading(longest), startReading(rest)];
  const asFound = await withSecondOpinion(trial);
  const turned = asFound.every(isSure) ? [] : await readTurned(longest);
  const lines =
    confidenceIn(turned) > confidenceIn(asFound)
      ? [...turned, ...(await readTurned(rest))]
      : [...asFound, ...(await withSecondOpinion(others))];
  return lines.filter(isText).map(({ text, corners }) => ({ text, corners }));
}
