import type { Box, RecognizedLine } from "./recognizedLine";

/** A line that the person added has no box on the photo. Without `page`, it is on the first. */
export type TextLine = { text: string; box?: Box; page?: number };

const ALIKE = 0.5;

const letterPairs = (text: string) =>
  new Set(Array.from(`${text} `, (_, at) => ` ${text} `.slice(at, at + 2)));

function likeness(a: Set<string>, b: Set<string>): number {
  const shared = [...a].filter((pair) => b.has(pair)).length;
  return (2 * shared) / (a.size + b.size);
}

/**
 * The lines of a recognised text as the person edited it, each with the box of the line that it
 * was.
 */
export function correctedLines(recognized: RecognizedLine[], edited: string): TextLine[] {
  const texts = edited
    .split("\n")
    .map((text) => text.trim())
    .filter(Boolean);
  const free = new Map(recognized.map((line) => [line, letterPairs(line.text)]));
  const take = (line?: RecognizedLine) => (line && free.delete(line) ? line : undefined);

  function mostLike(text: string): RecognizedLine | undefined {
    const pairs = letterPairs(text);
    const scores = [...free.values()].map((others) => likeness(others, pairs));
    return [...free.keys()][scores.indexOf(Math.max(ALIKE, ...scores))];
  }
  // Unchanged lines are matched first, then corrected ones. A new line gets the next box, if that
  // is free.
  const untouched = texts.map((text) => take([...free.keys()].find((line) => line.text === text)));
  const originals = texts.map((text, index) => untouched[index] ?? take(mostLike(text)));
  let next = 0;
  return texts.map((text, index) => {
    const original = originals[index] ?? take(recognized[next]);
    if (original) next = recognized.indexOf(original) + 1;
    return { text, box: original?.box };
  });
}
