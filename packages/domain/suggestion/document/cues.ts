import type { Language } from "../languages/language";
import { entriesOf, oncePerLanguage } from "../languages/lexicon";
import type { CueName } from "../languages/postWords";
import { type Word, overlap } from "../text/word";
import type { Cue } from "./document";

/** A tree of phrases, with a word or a pattern on each branch. */
type Branch = { names: CueName[]; next?: Map<string, Branch> };
type Pattern = { key: string; stem: string };

const INDEXED_LETTERS = 3;
const MISREAD_LETTERS = 6;
const BREAKS_PHRASE = /[,;:!?]/;

/** The same for the spellings that a camera confuses in small print: "relerence", "arnount". */
const shapeOf = (text: string) =>
  text.replace(/[itf]/g, "l").replaceAll("c", "e").replaceAll("rn", "m");

const phrasesOf = oncePerLanguage(({ post }) => {
  const root: Branch = { names: [] };
  /** By their first or last letters: "zah*" and "*ung", or "**" where both ends are open. */
  const patterns = new Map<string, Pattern[]>();

  const byShape = new Map<string, string>();

  function addPattern(key: string) {
    const stem = key.replaceAll("*", "");
    const ending = key.endsWith("*") ? "**" : `*${stem.slice(-INDEXED_LETTERS)}`;
    const index = key.startsWith("*") ? ending : `${stem.slice(0, INDEXED_LETTERS)}*`;
    const known = patterns.get(index) ?? [];
    if (!known.some((each) => each.key === key)) patterns.set(index, [...known, { key, stem }]);
  }

  function add(keys: string[], name: CueName) {
    let branch = root;
    for (const key of keys) {
      if (key.includes("*")) addPattern(key);
      else if (key.length >= MISREAD_LETTERS) byShape.set(shapeOf(key), key);
      branch.next ??= new Map();
      const next = branch.next.get(key) ?? { names: [] };
      branch.next.set(key, next);
      branch = next;
    }
    branch.names.push(name);
  }

  for (const [name, list] of Object.entries(post))
    for (const phrase of entriesOf(list).flat()) {
      const keys = phrase.split(" ");
      add(keys, name as CueName);
      // Recognition loses spaces too: "duedate".
      if (keys.length === 2 && phrase.length > MISREAD_LETTERS + 1 && !phrase.includes("*"))
        add([keys.join("")], name as CueName);
    }
  return { root, patterns, byShape };
});

function patternsFitting(text: string, patterns: Map<string, Pattern[]>): Pattern[] {
  const fitting = [{ key: text, stem: text }];
  if (text.length < INDEXED_LETTERS) return fitting;
  patterns.get(`${text.slice(0, INDEXED_LETTERS)}*`)?.forEach((each) => {
    if (text.startsWith(each.stem)) fitting.push(each);
  });
  patterns.get(`*${text.slice(-INDEXED_LETTERS)}`)?.forEach((each) => {
    if (text.endsWith(each.stem)) fitting.push(each);
  });
  patterns.get("**")?.forEach((each) => {
    if (text.includes(each.stem)) fitting.push(each);
  });
  return fitting;
}

/** The phrases of a language's `PostWords` among the words, in order, without the hidden ones. */
export function findCues(words: Word[], language: Language): Cue[] {
  const { root, patterns, byShape } = phrasesOf(language);
  const fitting = new Map<string, Pattern[]>();
  let longest: { last: Word; isExact: boolean; names: CueName[] } | undefined;

  const mended = (text: string) =>
    (text.length >= MISREAD_LETTERS && !root.next?.has(text) && byShape.get(shapeOf(text))) || text;

  function follow(branch: Branch, last: Word, wasExact: boolean) {
    let keys = fitting.get(last.text);
    if (!keys) {
      keys = patternsFitting(mended(last.text), patterns);
      fitting.set(last.text, keys);
    }
    for (const { key, stem } of keys) {
      const next = branch.next?.get(key);
      if (!next) continue;
      const isExact = wasExact && stem === last.text;
      if (next.names.length > 0) {
        const lead = longest ? last.end - longest.last.end || +isExact - +longest.isExact : 1;
        if (lead > 0) longest = { last, isExact, names: next.names };
        else if (lead === 0 && longest) longest.names = longest.names.concat(next.names);
      }
      if (next.next && !BREAKS_PHRASE.test(last.next.gap)) follow(next, last.next, isExact);
    }
    return longest;
  }

  const cues: Cue[] = [];
  for (const first of words) {
    // Too short for a pattern, as most numbers are.
    if (first.text.length < INDEXED_LETTERS && !root.next?.has(first.text)) continue;
    longest = undefined;
    const found = follow(root, first, true);
    if (!found || found.last.end <= (cues.at(-1)?.end ?? 0)) continue;
    const { last, names } = found;
    const isEither = names.length > 1 && names.includes("ask") && names.includes("condition");
    const unmeant = isEither && (first.sentence > first.previous.sentence ? "ask" : "condition");
    for (const name of names)
      if (name !== unmeant) cues.push({ name, first, last, start: first.start, end: last.end });
  }
  return cues;
}

export const has = (cues: Cue[], ...names: CueName[]): boolean =>
  cues.length > 0 && cues.some(({ name }) => names.includes(name));

export const named = (cues: Cue[], ...names: CueName[]): Cue[] =>
  cues.length > 0 ? cues.filter(({ name }) => names.includes(name)) : [];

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
