import { groupBy } from "../../lib/groupBy";
import { memoize } from "../../lib/memoize";
import type { Language } from "../languages/language";
import { listOf } from "../languages/lexicon";
import type { CueName } from "../languages/postWords";
import type { Word } from "../text/word";
import type { Cue } from "./document";

/** A tree of phrases, with a word or a pattern on each branch. */
type Branch = { names: CueName[]; next: Map<string, Branch> | undefined };
/** `key` is as the word list has it ("zahl*"), and `stem` lacks the stars. */
type Pattern = { key: string; stem: string };

const INDEXED_LETTERS = 3;
const MISREAD_LETTERS = 6;
const BREAKS_PHRASE = /[,;:!?]/;
const LIKE_L = /[itf]/g;

/** The same for the spellings that a camera confuses in small print: "relerence", "arnount". */
const shapeOf = (text: string) =>
  text.replace(LIKE_L, "l").replaceAll("c", "e").replaceAll("rn", "m");

export const phrasesOf = memoize(({ post }: Language) => {
  const root: Branch = { names: [], next: undefined };
  const allKeys: string[] = [];

  function branchTo(branch: Branch, key: string): Branch {
    allKeys.push(key);
    branch.next ??= new Map();
    const known = branch.next.get(key);
    if (known) return known;
    const next = { names: [], next: undefined };
    branch.next.set(key, next);
    return next;
  }

  for (const [name, list] of Object.entries(post) as [CueName, string][])
    for (const phrase of listOf(list)) {
      const keys = phrase.split(" ");
      keys.reduce(branchTo, root).names.push(name);
      // Recognition loses spaces too: "duedate".
      if (keys.length === 2 && phrase.length > MISREAD_LETTERS + 1 && !phrase.includes("*"))
        branchTo(root, keys.join("")).names.push(name);
    }

  const byShape = new Map<string, string>();
  const patterns = { starts: [] as Pattern[], ends: [] as Pattern[], middles: [] as Pattern[] };
  // Of two words with one shape, the one that is listed last counts.
  for (const key of [...new Set(allKeys.reverse())].reverse()) {
    const kind = !key.startsWith("*") ? "starts" : key.endsWith("*") ? "middles" : "ends";
    if (key.includes("*")) patterns[kind].push({ key, stem: key.replaceAll("*", "") });
    else if (key.length >= MISREAD_LETTERS) byShape.set(shapeOf(key), key);
  }
  return {
    root,
    byShape,
    starts: groupBy(patterns.starts, ({ stem }) => stem.slice(0, INDEXED_LETTERS)),
    ends: groupBy(patterns.ends, ({ stem }) => stem.slice(-INDEXED_LETTERS)),
    middles: patterns.middles,
  };
});

/** Finds the phrases of a language's `PostWords` among words, in order, without the hidden ones. */
export function cueFinder(language: Language): (words: Word[]) => Cue[] {
  const { root, byShape, starts, ends, middles } = phrasesOf(language);

  const patternsFitting = memoize((read): Pattern[] => {
    const mayBeMisread = read.length >= MISREAD_LETTERS && !root.next?.has(read);
    const text = (mayBeMisread && byShape.get(shapeOf(read))) || read;
    const fitting = [{ key: text, stem: text }];
    if (text.length < INDEXED_LETTERS) return fitting;
    starts.get(text.slice(0, INDEXED_LETTERS))?.forEach((each) => {
      if (text.startsWith(each.stem)) fitting.push(each);
    });
    ends.get(text.slice(-INDEXED_LETTERS))?.forEach((each) => {
      if (text.endsWith(each.stem)) fitting.push(each);
    });
    middles.forEach((each) => {
      if (text.includes(each.stem)) fitting.push(each);
    });
    return fitting;
  });

  let longest: { last: Word; isExact: boolean; names: CueName[] } | undefined;

  function follow(branch: Branch, last: Word, wasExact: boolean) {
    patternsFitting(last.text).forEach(({ key, stem }) => {
      const next = branch.next?.get(key);
      if (!next) return;
      const isExact = wasExact && stem === last.text;
      if (next.names.length > 0) {
        const lead = longest ? last.end - longest.last.end || +isExact - +longest.isExact : 1;
        if (lead > 0) longest = { last, isExact, names: next.names };
        else if (lead === 0 && longest) longest.names = longest.names.concat(next.names);
      }
      if (next.next && (last.next.gap === " " || !BREAKS_PHRASE.test(last.next.gap)))
        follow(next, last.next, isExact);
    });
    return longest;
  }

  return (words) => {
    const cues: Cue[] = [];
    words.forEach((first) => {
      // Too short for a pattern, as most numbers are.
      if (first.text.length < INDEXED_LETTERS && !root.next?.has(first.text)) return;
      longest = undefined;
      const found = follow(root, first, true);
      if (!found || found.last.end <= (cues.at(-1)?.end ?? 0)) return;
      const { last, names } = found;
      const isEither = names.length > 1 && names.includes("ask") && names.includes("condition");
      const unmeant = isEither && (first.sentence > first.previous.sentence ? "ask" : "condition");
      for (const name of names)
        if (name !== unmeant) cues.push({ name, first, last, start: first.start, end: last.end });
    });
    return cues;
  };
}
