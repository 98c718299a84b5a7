import type { CueName } from "../languages/postWords";
import { type Word, overlap } from "../text/word";
import type { Block, Cue, Document, Sentence } from "./document";

// These two run thousands of times for a page, where a callback or an iterator would double their cost.
export function has(cues: Cue[], ...names: CueName[]): boolean {
  const only = names.length === 1 && names[0];
  for (let at = cues.length - 1; at >= 0; at--) {
    const { name } = cues[at] as Cue;
    if (only ? name === only : names.includes(name)) return true;
  }
  return false;
}

export function named(cues: Cue[], ...names: CueName[]): Cue[] {
  const only = names.length === 1 && names[0];
  const found: Cue[] = [];
  for (let at = 0, { length } = cues; at < length; at++) {
    const cue = cues[at] as Cue;
    if (only ? cue.name === only : names.includes(cue.name)) found.push(cue);
  }
  return found;
}

function namesIn(blocks: Block[]): Set<CueName> {
  const names = new Set<CueName>();
  const add = ({ name }: Cue) => names.add(name);
  for (const { cues } of blocks) cues.forEach(add);
  return names;
}

/** Whether one of these cues is anywhere in the document. Most are not, and need no search. */
export function occurs(document: Document, ...names: CueName[]): boolean {
  document.cueNames ??= namesIn(document.blocks);
  return names.some((name) => document.cueNames?.has(name));
}

export const sentencesWith = (document: Document, ...names: CueName[]): Sentence[] =>
  occurs(document, ...names) ? document.sentences.filter(({ cues }) => has(cues, ...names)) : [];

export const blocksWith = (document: Document, ...names: CueName[]): Block[] =>
  occurs(document, ...names) ? document.blocks.filter(({ cues }) => has(cues, ...names)) : [];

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
