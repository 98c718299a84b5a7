import { foldText } from "../../search/foldText";
import type { Language, Tag } from "./language";

/** What a phrase can mean: its key in the language's file, or else its place in the list. */
type Meanings = [Tag, string][];
/** The first words of each longer phrase are keys too, so a lookup knows when to read on. */
type Lexicon = Map<string, Meanings>;

export const foldWord = (text: string): string =>
  /^\w*$/.test(text) ? text.toLowerCase() : foldText(text).replaceAll("ß", "ss");

const entriesOf = (list: string): string[][] =>
  foldWord(list)
    .replace(/[\s'./-]+/g, " ")
    .split(",")
    .map((entry) => entry.split("|").map((spelling) => spelling.trim()));

function buildLexicon({ words }: Language): Lexicon {
  const lexicon: Lexicon = new Map();
  function add(phrase: string, ...meanings: Meanings) {
    lexicon.set(phrase, [...(lexicon.get(phrase) ?? []), ...meanings]);
    if (phrase.startsWith("*")) add(phrase.slice(1), ...meanings);
    if (phrase.includes(" ")) add(phrase.slice(0, phrase.lastIndexOf(" ")));
  }
  function addList(tag: Tag, list: string, key?: string) {
    entriesOf(list).forEach((spellings, index) => {
      for (const phrase of spellings) add(phrase, [tag, key ?? String(index + 1)]);
    });
  }

  for (const [tag, lists] of Object.entries(words)) {
    if (typeof lists === "string") addList(tag as Tag, lists);
    else for (const [key, list] of Object.entries(lists)) addList(tag as Tag, list, key);
  }
  for (const day of entriesOf(
    [words.weekday, words.shortWeekday, words.namedDay.tomorrow].join(),
  ).flat())
    for (const [part, endings] of Object.entries(words.joinedDayPart ?? {}))
      for (const ending of entriesOf(endings).flat())
        for (const phrase of [day + ending, `${day} ${ending}`])
          add(phrase, ...(lexicon.get(day) ?? []), ["dayPart", part]);
  return lexicon;
}

const lexicons = new Map<Language, Lexicon>();

/** Built on first use, so that the word lists cost nothing at launch. */
export function lexiconOf(language: Language): Lexicon {
  const lexicon = lexicons.get(language) ?? buildLexicon(language);
  lexicons.set(language, lexicon);
  return lexicon;
}

/** The names of months and days. */
export const calendarWordsOf = ({ words }: Language): string[] =>
  entriesOf([words.month, words.weekday, ...Object.values(words.namedDay)].join()).flat();
