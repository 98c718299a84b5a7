import { memoize } from "../../lib/memoize";
import { foldText } from "../../search/foldText";
import type { Language, Tag } from "./language";
import { LANGUAGES } from "./languages";

/** What a word or a phrase can mean. */
export type Entry = {
  tags: Tag[];
  /** For each tag, the phrase's key in the language's file, or else its place in the list. */
  values: string[];
  /** The first words of each longer phrase have an entry too, so a lookup knows when to read on. */
  startsLonger: boolean;
};
type Lexicon = Map<string, Entry>;

const SHORTEST_ENDING = 3;
const LONGEST_ENDING = 16;

const BEYOND_ASCII = /[^\n -~]/;
const EACH_BEYOND_ASCII = /[^\n -~]/gu;
const foldLetter = memoize(foldText);

/** As `foldText`, but quick for the few accented letters that come again and again on a page. */
export const foldWord = (text: string): string =>
  (BEYOND_ASCII.test(text) ? text.replace(EACH_BEYOND_ASCII, foldLetter) : text).toLowerCase();

/** The entries of a word list, spelt as words are compared. */
export const listOf = (list: string): string[] =>
  foldWord(list)
    .replace(/[\n'./-][\s'./-]*/g, " ")
    .replaceAll("  ", " ")
    .split(",")
    .map((entry) => entry.trim());

const spellingsOf = (entry: string) => entry.split("|").map((spelling) => spelling.trim());

/** Each entry of a word list, with its spellings. */
export const entriesOf = (list: string): string[][] => listOf(list).map(spellingsOf);

function buildLexicon({ words }: Language): Lexicon {
  const lexicon: Lexicon = new Map();
  function entryOf(phrase: string): Entry {
    const known = lexicon.get(phrase);
    if (known) return known;
    const entry = { tags: [], values: [], startsLonger: false };
    lexicon.set(phrase, entry);
    if (phrase.includes(" ")) entryOf(phrase.slice(0, phrase.lastIndexOf(" "))).startsLonger = true;
    return entry;
  }
  function add(phrase: string, tag: Tag, value: string) {
    const entry = entryOf(phrase);
    // Unlike `push`, this leaves no spare room in each of thousands of lists.
    entry.tags = entry.tags.length > 0 ? entry.tags.concat(tag) : [tag];
    entry.values = entry.values.length > 0 ? entry.values.concat(value) : [value];
    if (phrase[0] !== "*") return;
    add(phrase.slice(1), tag, value);
    entryOf(`-${phrase.slice(-SHORTEST_ENDING)}`);
  }
  function addList(tag: Tag, list: string, key?: string) {
    listOf(list).forEach((entry, index) => {
      const value = key ?? `${index + 1}`;
      if (!entry.includes("|")) add(entry, tag, value);
      else for (const phrase of spellingsOf(entry)) add(phrase, tag, value);
    });
  }

  for (const [tag, lists] of Object.entries(words)) {
    if (typeof lists === "string") addList(tag as Tag, lists);
    else for (const [key, list] of Object.entries(lists)) addList(tag as Tag, list, key);
  }

  // "Samstagabend" and "Friday night" mean all that their day does, and a part of it.
  const days = entriesOf(
    [words.weekday, words.shortWeekday, words.namedDay.tomorrow].join(),
  ).flat();
  for (const [part, endings] of Object.entries(words.joinedDayPart ?? {}))
    for (const ending of entriesOf(endings).flat())
      for (const day of days)
        for (const phrase of [day + ending, `${day} ${ending}`]) {
          entryOf(phrase).tags.push(...entryOf(day).tags, "dayPart");
          entryOf(phrase).values.push(...entryOf(day).values, part);
        }
  return lexicon;
}

/** Built on first use, so that the word lists cost nothing at launch. */
export const lexiconOf = memoize(buildLexicon);

const hasAny = (entry: Entry | undefined, tags: Tag[]) =>
  entry !== undefined && tags.some((tag) => entry.tags.includes(tag));

export const means = (language: Language, phrase: string, ...tags: Tag[]): boolean =>
  hasAny(lexiconOf(language).get(phrase), tags);

/** For what has to be decided before a text's language is known. */
export const meansInAnyLanguage = (phrase: string, ...tags: Tag[]): boolean =>
  LANGUAGES.some((language) => hasAny(lexiconOf(language).get(phrase), tags));

/** The entries for the end of a compound word: that of "*rechnung" for "stromrechnung". */
export function endingsOf(text: string, lexicon: Lexicon): Entry[] | undefined {
  if (text.length < 2 * SHORTEST_ENDING || !lexicon.has(`-${text.slice(-SHORTEST_ENDING)}`)) return;
  const entries: Entry[] = [];
  const longest = Math.min(LONGEST_ENDING, text.length - SHORTEST_ENDING);
  for (let length = SHORTEST_ENDING; length <= longest; length++) {
    const entry = lexicon.get(`*${text.slice(-length)}`);
    if (entry) entries.push(entry);
  }
  return entries;
}

/** The names of months and days. */
export const calendarWordsOf = memoize(({ words }: Language) =>
  entriesOf([words.month, words.weekday, ...Object.values(words.namedDay)].join()).flat(),
);
