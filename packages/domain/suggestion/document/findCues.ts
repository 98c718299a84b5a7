import { groupBy } from "../../lib/groupBy";
import { memoize } from "../../lib/memoize";
import type { Language } from "../languages/language";
import { listOf } from "../languages/lexicon";
import type { CueName } from "../languages/postWords";
import type { Word } from "../text/word";
import type { Cue } from "./document";

/** A tree of phrases, with a word or a pattern on each branch. */
type Branch = { names: readonly CueName[]; next: Map<string, Branch> | undefined };
/** `key` is as the word list has it ("zahl*"), and `stem` lacks the stars. */
type Pattern = { key: string; stem: string };

const INDEXED_LETTERS = 3;
const MISREAD_LETTERS = 6;
const BREAKS_PHRASE = /[,;:!?]/;
const NO_NAMES = [] as const;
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
    const next = { names: NO_NAMES, next: undefined };
    branch.next.set(key, next);
    return next;
  }

  function add(keys: string[], names: CueName[]) {
    const end = keys.reduce(branchTo, root);
    // Thousands of phrases have one name only, and share their list.
    end.names = end.names.length > 0 ? end.names.concat(names) : names;
  }

  for (const [name, list] of Object.entries(post) as [CueName, string][]) {
    const names = [name];
    listOf(list).forEach((phrase) => {
      const keys = phrase.includes(" ") ? phrase.split(" ") : [phrase];
      add(keys, names);
      // Recognition loses spaces too: "duedate".
      if (keys.length === 2 && phrase.length > MISREAD_LETTERS + 1 && !phrase.includes("*"))
        add([keys.join("")], names);
    });
  }

  const byShape = new Map<string, string | undefined>();
  const longWords = allKeys.filter((key) => key.length >= MISREAD_LETTERS && !key.includes("*"));
  // Of two words with one shape, the one that is listed last counts.
  shapeOf(longWords.join())
    .split(",")
    .forEach((shape, index) => {
      byShape.set(shape, longWords[index]);
    });

  const patterns = { starts: [] as Pattern[], ends: [] as Pattern[], middles: [] as Pattern[] };
  const starred = allKeys.filter((key) => key.includes("*"));
  for (const key of [...new Set(starred.reverse())].reverse()) {
    const kind = !key.startsWith("*") ? "starts" : key.endsWith("*") ? "middles" : "ends";
    patterns[kind].push({ key, stem: key.replaceAll("*", "") });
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
    const itself = { key: text, stem: text };
    const fitting = [itself];
    if (text.length < INDEXED_LETTERS) return fitting;
    starts.get(text.slice(0, INDEXED_LETTERS))?.forEach((each) => {
      if (text.startsWith(each.stem)) fitting.push(each);
    });
    // Only languages that write compounds as one word have the other patterns.
    if (ends.size + middles.length === 0) return fitting;
    ends.get(text.slice(-INDEXED_LETTERS))?.forEach((each) => {
      if (text.endsWith(each.stem)) fitting.push(each);
    });
    for (let at = 0, each = middles[0]; each; each = middles[++at])
      if (text.length >= each.stem.length && text.includes(each.stem)) fitting.push(each);
    return fitting;
  });

  let longest: { last: Word; isExact: boolean; names: readonly CueName[] } | undefined;

  function follow(branch: Branch, last: Word, wasExact: boolean) {
    const patterns = patternsFitting(last.text);
    for (let at = 0, pattern = patterns[0]; pattern; pattern = patterns[++at]) {
      const next = branch.next?.get(pattern.key);
      if (!next) continue;
      const isExact = wasExact && pattern.stem === last.text;
      if (next.names.length > 0) {
        const lead = longest ? last.end - longest.last.end || +isExact - +longest.isExact : 1;
        if (lead > 0) longest = { last, isExact, names: next.names };
        else if (lead === 0 && longest) longest.names = longest.names.concat(next.names);
      }
      if (next.next && (last.next.gap === " " || !BREAKS_PHRASE.test(last.next.gap)))
        follow(next, last.next, isExact);
    }
    return longest;
  }

  return (words) => {
    const cues: Cue[] = [];
    words.forEach((first) => {
      const fitsNoPattern = first.digits !== undefined || first.text.length < INDEXED_LETTERS;
      if (fitsNoPattern && !root.next?.has(first.text)) return;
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
