import { firstIndexWhere } from "../lib/firstIndexWhere";
import { groupBy } from "../lib/groupBy";
import type { Box, RecognizedLine } from "./recognizedLine";

/** A line that the person added has no box on the photo. Without `page`, it is on the first. */
export type TextLine = { text: string; box?: Box; page?: number };

type Original = { text: string; box: Box; index: number; pairs?: Set<number> };

const ALIKE = 0.5;
/** If every line was changed, each is looked for this far from its place. With fewer, further. */
const REACH = 4;

function letterPairs(text: string): Set<number> {
  const padded = ` ${text} `;
  const pairs = new Set<number>();
  for (let at = 1; at < padded.length; at++)
    pairs.add(padded.charCodeAt(at - 1) * 0x10000 + padded.charCodeAt(at));
  return pairs;
}

function mostLike(text: string, candidates: Original[]): Original | undefined {
  const pairs = [...letterPairs(text)];
  const scores = candidates.map((line) => {
    line.pairs ??= letterPairs(line.text);
    const others = line.pairs;
    return (2 * pairs.filter((pair) => others.has(pair)).length) / (pairs.length + others.size);
  });
  return candidates[scores.indexOf(Math.max(ALIKE, ...scores))];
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
  const all = recognized.map(({ text, box }, index): Original => ({ text, box, index }));
  const free = new Set(all);
  const take = (line?: Original) => (line && free.delete(line) ? line : undefined);

  /** Fills gaps from the top. `next` is the place after that of the last line which was found. */
  function fill(
    known: (Original | undefined)[],
    find: (text: string, next: number) => Original | undefined,
  ) {
    let next = 0;
    return texts.map((text, index) => {
      const original = known[index] ?? take(find(text, next));
      if (original) next = original.index + 1;
      return original;
    });
  }

  // Unchanged lines are matched first, then corrected ones. A new line gets the next box, if that
  // is free.
  const byText = groupBy(all, ({ text }) => text);
  const unchanged = fill([], (text) => byText.get(text)?.shift());
  const others = [...free];
  const reach = Math.ceil((REACH * all.length) / unchanged.filter((line) => !line).length);
  const corrected = fill(unchanged, (text, next) => {
    const at = firstIndexWhere(others, ({ index }) => index >= next);
    const near = others.slice(Math.max(0, at - reach), at + reach);
    return mostLike(
      text,
      near.filter((line) => free.has(line)),
    );
  });
  const originals = fill(corrected, (_, next) => all[next]);
  return texts.map((text, index) => ({ text, box: originals[index]?.box }));
}
