import type { CueName } from "../languages/postWords";
import { type Word, overlap } from "../text/word";
import type { Cue } from "./document";

// These two run thousands of times for a page, where a callback or an iterator would double their cost.
export function has(cues: Cue[], ...names: CueName[]): boolean {
  for (let at = 0, cue = cues[0]; cue; cue = cues[++at]) if (names.includes(cue.name)) return true;
  return false;
}

export function named(cues: Cue[], ...names: CueName[]): Cue[] {
  const found: Cue[] = [];
  for (let at = 0, cue = cues[0]; cue; cue = cues[++at])
    if (names.includes(cue.name)) found.push(cue);
  return found;
}

/** Whether a "not" stands in the same clause as one of these cues. */
export function isDenied({ words, cues }: { words: Word[]; cues: Cue[] }, ...names: CueName[]) {
  const conjunctions = named(cues, "conjunction").map(({ first }) => first);
  const clauseOf = ({ start }: Cue) =>
    words.findLast(
      (word) => word.start <= start && (/[,:] /.test(word.gap) || conjunctions.includes(word)),
    );
  const denied = named(cues, "negation").map(clauseOf);
  return denied.length > 0 && named(cues, ...names).some((cue) => denied.includes(clauseOf(cue)));
}

/** Whether each of the words is part of a cue with one of these names. */
export function isWholly(
  { words, cues }: { words: Word[]; cues: Cue[] },
  ...names: CueName[]
): boolean {
  const covering = named(cues, ...names);
  return covering.length > 0 && words.every((word) => covering.some((cue) => overlap(cue, word)));
}

/** The words by which a document says what it is. */
export const KIND_WORDS = ["reminder", "bill", "appointment", "form", "receipt", "notice"] as const;
