import { type Outline, lengthOf, thicknessOf } from "@packages/domain/attachment/lineOutline";
import type { ReadingLanguage } from "@packages/domain/attachment/readingLanguage";
import type { FoundText } from "@packages/domain/attachment/readingOrder";

import { findLines, readWithPaddle } from "./paddle";
import { straightened } from "./pixels";
import { readWithTesseract } from "./tesseract";

const SURE = 0.7;
const BELIEVABLE = 0.6;
const TRIAL_LINES = 3;

type Reading = FoundText & { confidence: number };

const quarterTurned = ([a, b, c, d]: Outline): Outline => [b, c, d, a];
const upsideDown = ([a, b, c, d]: Outline): Outline => [c, d, a, b];
const sum = (values: number[]) => values.reduce((total, value) => total + value, 0);
const confidenceIn = (readings: Reading[]) =>
  sum(readings.map(({ confidence }) => confidence)) / readings.length;

// A leaf or a crease is read as a stray letter or two.
const isText = ({ text, confidence }: Reading) =>
  confidence >= BELIEVABLE && /[\p{L}\p{N}].*[\p{L}\p{N}]/u.test(text);

/** Paddle finds the lines, Tesseract reads them, and Paddle reads again where Tesseract is unsure. */
export async function readPage(
  photo: ImageBitmap,
  language: ReadingLanguage,
): Promise<FoundText[]> {
  const read = (outlines: Outline[]): Promise<Reading[]> =>
    Promise.all(
      outlines.map(async (corners) => ({
        corners,
        ...(await readWithTesseract(straightened(photo, corners), language)),
      })),
    );

  /** The longest lines show which way up the page is. */
  async function readRightWayUp(outlines: Outline[]): Promise<Reading[]> {
    const rest = outlines.toSorted((a, b) => lengthOf(b) - lengthOf(a));
    const longest = rest.splice(0, TRIAL_LINES);
    const trial = await read(longest);
    if (confidenceIn(trial) < SURE) {
      const turned = await read(longest.map(upsideDown));
      if (confidenceIn(await reread(turned)) > confidenceIn(await reread(trial)))
        return [...turned, ...(await reread(await read(rest.map(upsideDown))))];
    }
    return reread([...trial, ...(await read(rest))]);
  }

  async function reread(readings: Reading[]): Promise<Reading[]> {
    for (const reading of readings.filter(({ confidence }) => confidence < SURE)) {
      const second = await readWithPaddle(straightened(photo, reading.corners));
      if (second.confidence > reading.confidence) Object.assign(reading, second);
    }
    return readings;
  }

  const outlines = await findLines(photo);
  const isSideways = sum(outlines.map(thicknessOf)) > sum(outlines.map(lengthOf));
  return (await readRightWayUp(isSideways ? outlines.map(quarterTurned) : outlines)).filter(isText);
}
