import { isAllCapitals } from "../../text/letters";
import type { Tag } from "../languages/language";
import type { Entry } from "../languages/lexicon";

/** Offsets into the tidied text. */
export type Span = { start: number; end: number };

export const overlap = (a: Span, b: Span): boolean => a.start < b.end && b.start < a.end;

/** A run of letters or of digits. Past either end of the text stands an empty word, for ever. */
export type Word = Span & {
  raw: string;
  /** Without letter case, accents and misreads. */
  text: string;
  digits: number | undefined;
  /** What the word lists have for `text`. */
  entry: Entry | undefined;
  /** The spaces and punctuation in front of it. */
  gap: string;
  line: number;
  sentence: number;
  previous: Word;
  next: Word;
  /** The phrases of the language's file that start here, */
  is: Partial<Record<Tag, { value: string; last: Word }>>;
  /** and the first words of those that end here. */
  ends: Partial<Record<Tag, Word>>;
  /** Whether any phrase starts here. Most words have none, and need no closer look. */
  isTagged: boolean;
};

/** The `is` and `ends` of all words that have no tags, as most have not. */
export const NO_TAGS = Object.freeze({});

/** Something read from a run of words, and the last of them. */
export type Read<Value> = { value: Value; last: Word } | undefined;

export function isLowerCase({ raw }: Word): boolean {
  const first = raw[0] ?? "";
  return first <= "z" ? first >= "a" : first !== first.toUpperCase();
}

/** "Friday", but neither "friday" nor "FRIDAY". */
export const isCapitalised = (word: Word): boolean =>
  !isLowerCase(word) && !isAllCapitals(word.raw);

export const startsLine = (word: Word): boolean => word.text === "" || word.gap.includes("\n");

export const endsClause = ({ next }: Word): boolean =>
  startsLine(next) || /[,;:!?.()]|\s[-–—]/.test(next.gap);

/** "Frau Freitag" and "Ms A Friday". */
export const isSurname = (word: Word): boolean => {
  const { previous } = word;
  return (
    !startsLine(word) &&
    Boolean(
      previous.ends.honorific || (previous.raw.length === 1 && previous.previous.ends.honorific),
    )
  );
};

/** The word after the phrase of this kind, or the word itself where none starts. */
export const skip = (word: Word, tag: Tag): Word => word.is[tag]?.last.next ?? word;

/** The last word of the longest phrase of these kinds that starts here. */
export function longestOf(word: Word, tags: readonly Tag[]): Word | undefined {
  let longest: Word | undefined;
  for (const tag of tags) {
    const last = word.is[tag]?.last;
    if (last && last.end > (longest?.end ?? 0)) longest = last;
  }
  return longest;
}

export function wordsFrom(first: Word, last: Word): Word[] {
  const words: Word[] = [];
  for (let word = first; word.text && word.start <= last.start; word = word.next) words.push(word);
  return words;
}

export function numberOf(word: Word, tag: Tag): Read<number> {
  const meaning = word.isTagged ? word.is[tag] : undefined;
  return meaning && { value: Number(meaning.value), last: meaning.last };
}

/** In digits or spelt out. */
export const readNumber = (word: Word): Read<number> =>
  word.digits === undefined ? numberOf(word, "number") : { value: word.digits, last: word };
