import { groupBy } from "../../lib/groupBy";
import { memoize } from "../../lib/memoize";
import { foldText } from "../../search/foldText";
import { type Pausable, atOnce } from "../../time/pausable";
import type { Language, Tag } from "./language";
import { LANGUAGES } from "./languages";

/** What a word or a phrase can mean. Many phrases share their lists. */
export type Meanings = {
  tags: readonly Tag[];
  /** For each tag, the phrase's key in the language's file, or else its place in the list. */
  values: readonly string[];
};

export type Entry = Meanings & {
  language: Language;
  /** The first words of each longer phrase have an entry too, so a lookup knows when to read on. */
  startsLonger: boolean;
  /** The same spelling in a further language. */
  other: Entry | undefined;
};

/** The end of compound words: "*rechnung" in a word list. */
type Ending = Meanings & { text: string };

const SHORTEST_ENDING = 3;
const NONE = [] as const;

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
    .replaceAll(" ,", ",")
    .replaceAll(", ", ",")
    .trim()
    .split(",");

const spellingsOf = (entry: string) => entry.split("|").map((spelling) => spelling.trim());

/** Each entry of a word list, with its spellings. */
export const entriesOf = (list: string): string[][] => listOf(list).map(spellingsOf);

// All languages are in one table, since much is looked up before a text's language is known.
const entries = new Map<string, Entry>();
/** By their last letters, and from the shortest. */
const endingsIn = new Map<Language, Map<string, Ending[]>>();
const unbuilt = [...LANGUAGES];

function addLanguage(language: Language) {
  const { words } = language;
  const endings: Ending[] = [];

  function add(phrase: string, tags: readonly Tag[], values: readonly string[]): Entry {
    const other = entries.get(phrase);
    if (other?.language === language) {
      if (tags.length === 0) return other;
      other.tags = other.tags.concat(tags);
      other.values = other.values.concat(values);
      return other;
    }
    const entry = { tags, values, language, startsLonger: false, other };
    entries.set(phrase, entry);
    if (phrase.includes(" "))
      add(phrase.slice(0, phrase.lastIndexOf(" ")), NONE, NONE).startsLonger = true;
    return entry;
  }
  function addSpelling(spelling: string, tags: Tag[], values: string[]) {
    const text = spelling[0] === "*" ? spelling.slice(1) : spelling;
    add(text, tags, values);
    if (text !== spelling) endings.push({ tags, values, text });
  }
  function addList(tag: Tag, list: string, key?: string) {
    const tags = [tag];
    listOf(list).forEach((entry, index) => {
      const values = [key ?? `${index + 1}`];
      if (!entry.includes("|")) addSpelling(entry, tags, values);
      else for (const spelling of spellingsOf(entry)) addSpelling(spelling, tags, values);
    });
  }

  for (const [tag, lists] of Object.entries(words)) {
    if (typeof lists === "string") addList(tag as Tag, lists);
    else for (const [key, list] of Object.entries(lists)) addList(tag as Tag, list, key);
  }
  endings.sort((a, b) => a.text.length - b.text.length);
  if (endings.length > 0)
    endingsIn.set(
      language,
      groupBy(endings, ({ text }) => text.slice(-SHORTEST_ENDING)),
    );

  // "Samstagabend" and "Friday night" mean all that their day does, and a part of it.
  const days = entriesOf(
    [words.weekday, words.shortWeekday, words.namedDay.tomorrow].join(),
  ).flat();
  for (const [part, list] of Object.entries(words.joinedDayPart ?? {})) {
    const names = entriesOf(list).flat();
    for (const day of days) {
      const ofDay = add(day, NONE, NONE);
      const tags = ofDay.tags.concat("dayPart");
      const values = ofDay.values.concat(part);
      for (const name of names) {
        add(day + name, tags, values);
        add(`${day} ${name}`, tags, values);
      }
    }
  }
}

/** The word lists cost nothing at launch. Unless this has built them, the first lookup does. */
export function* buildLexicon(): Pausable<void> {
  for (let language = unbuilt.pop(); language; language = unbuilt.pop()) {
    addLanguage(language);
    yield;
  }
}

/** A phrase's entry in one of the languages that have it, which leads to the others. */
export function anyEntryOf(phrase: string): Entry | undefined {
  if (unbuilt.length > 0) atOnce(buildLexicon());
  return entries.get(phrase);
}

export function entryIn(language: Language, any: Entry | undefined): Entry | undefined {
  let entry = any;
  while (entry && entry.language !== language) entry = entry.other;
  return entry;
}

export const tagsIn = (language: Language, any: Entry | undefined): readonly Tag[] =>
  entryIn(language, any)?.tags ?? NONE;

export const means = (language: Language, phrase: string, tag: Tag): boolean =>
  tagsIn(language, anyEntryOf(phrase)).includes(tag);

const hasAny = (entry: Entry, tags: Tag[]) => entry.tags.some((tag) => tags.includes(tag));

/** For what has to be decided before a text's language is known. */
export function meansInAnyLanguage(phrase: string, tags: Tag[]): boolean {
  let entry = anyEntryOf(phrase);
  while (entry && !hasAny(entry, tags)) entry = entry.other;
  return entry !== undefined;
}

/** What the end of a compound word means: "*rechnung" for "stromrechnung". */
export function endingsOf(language: Language, word: string): Meanings[] | undefined {
  const longest = word.length - SHORTEST_ENDING;
  if (longest < SHORTEST_ENDING) return;
  return endingsIn
    .get(language)
    ?.get(word.slice(-SHORTEST_ENDING))
    ?.filter((each) => each.text.length <= longest && word.endsWith(each.text));
}

/** The names of months and days. */
export const calendarWordsOf = memoize(({ words }: Language) =>
  entriesOf([words.month, words.weekday, ...Object.values(words.namedDay)].join()).flat(),
);
