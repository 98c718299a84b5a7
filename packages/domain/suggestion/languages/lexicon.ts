import { foldText } from "../../search/foldText";
import type { Language, Tag } from "./language";

/** What a phrase can mean: its key in the language's file, or else its place in the list. */
type Meanings = { tag: Tag; value: string }[];
/** The first words of each longer phrase are keys too, so a lookup knows when to read on. */
type Lexicon = Map<string, Meanings>;

const SHORTEST_ENDING = 3;
const LONGEST_ENDING = 16;

export const hasMeaning = (meanings: Meanings | undefined, tag: Tag): boolean =>
  meanings?.some((each) => each.tag === tag) ?? false;

export const foldWord = (text: string): string =>
  /^[\s!-~]*$/.test(text) ? text.toLowerCase() : foldText(text).replaceAll("ß", "ss");

export const entriesOf = (list: string): string[][] =>
  foldWord(list)
    .replace(/[\s'./-]+/g, " ")
    .split(",")
    .map((entry) => entry.split("|").map((spelling) => spelling.trim()));

function buildLexicon({ words }: Language): Lexicon {
  const lexicon: Lexicon = new Map();
  function add(phrase: string, ...meanings: Meanings) {
    const known = lexicon.get(phrase);
    if (known) known.push(...meanings);
    else lexicon.set(phrase, meanings);
    if (phrase.startsWith("*")) {
      add(phrase.slice(1), ...meanings);
      add(`-${phrase.slice(-SHORTEST_ENDING)}`);
    }
    if (!known && phrase.includes(" ")) add(phrase.slice(0, phrase.lastIndexOf(" ")));
  }
  function addList(tag: Tag, list: string, key?: string) {
    entriesOf(list).forEach((spellings, index) => {
      for (const phrase of spellings) add(phrase, { tag, value: key ?? String(index + 1) });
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
          add(phrase, ...(lexicon.get(day) ?? []), { tag: "dayPart", value: part });
  return lexicon;
}

/** Worked out on first use, so that the word lists cost nothing at launch. */
export function oncePerLanguage<Value>(build: (language: Language) => Value) {
  const built = new Map<Language, Value>();
  return (language: Language): Value => {
    const known = built.get(language);
    if (known) return known;
    const value = build(language);
    built.set(language, value);
    return value;
  };
}

export const lexiconOf = oncePerLanguage(buildLexicon);

/** The keys under which a compound word may be listed: "*rechnung" for "stromrechnung". */
export function endingsOf(text: string, lexicon: Lexicon): string[] {
  if (text.length < 2 * SHORTEST_ENDING || !lexicon.has(`-${text.slice(-SHORTEST_ENDING)}`))
    return [];
  const length = Math.min(LONGEST_ENDING, text.length - SHORTEST_ENDING) - SHORTEST_ENDING + 1;
  return Array.from({ length }, (_, extra) => `*${text.slice(-SHORTEST_ENDING - extra)}`);
}

/** The names of months and days. */
export const calendarWordsOf = oncePerLanguage(({ words }) =>
  entriesOf([words.month, words.weekday, ...Object.values(words.namedDay)].join()).flat(),
);
