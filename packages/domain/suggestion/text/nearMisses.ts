import { memoize } from "../../lib/memoize";
import type { Language } from "../languages/language";
import { anyEntryOf, calendarWordsOf, entryIn, means, tagsIn } from "../languages/lexicon";
import type { Word } from "./word";

const MIN_LETTERS = 5;
const MAX_ERRORS = 2;
const LONE_DIGITS = new Map(
  Object.entries({ l: 1, I: 1, Z: 2, S: 5, B: 8, ll: 11, II: 11, lS: 15 }),
);

/** Whether so many wrong, lost or added letters turn one word into the other. */
function isWithin(errors: number, a: string, b: string): boolean {
  if (a === b) return true;
  if (errors === 0 || Math.abs(a.length - b.length) > errors) return false;
  let same = 0;
  while (a[same] === b[same]) same++;
  return (
    isWithin(errors - 1, a.slice(same + 1), b.slice(same + 1)) ||
    isWithin(errors - 1, a.slice(same + 1), b.slice(same)) ||
    isWithin(errors - 1, a.slice(same), b.slice(same + 1))
  );
}

const longNamesOf = memoize((language: Language) =>
  calendarWordsOf(language).filter((name) => name.length >= MIN_LETTERS && !name.includes(" ")),
);

const isDay = ({ digits = 0 }: Word) => digits >= 1 && digits <= 31;

function followsPreposition({ previous }: Word, language: Language): boolean {
  const tags = tagsIn(language, previous.entry);
  return tags.includes("by") || tags.includes("on");
}

/** The "th" of "14th" and the "de" of "14 de". */
const linksDay = ({ previous, entry }: Word, language: Language) =>
  isDay(previous) && tagsIn(language, entry).some((tag) => tag === "of" || tag === "ordinalEnding");

/** The month or day that an unknown word is nearly, where its neighbours call for one. */
function nearName(word: Word, language: Language): string | undefined {
  const { text, previous, next } = word;
  const isLed = followsPreposition(word, language);
  const day = linksDay(previous, language) ? previous.previous : previous;
  const canBeMonth = isDay(day) || (isLed && isDay(next));
  const canBeDay =
    isLed || isDay(next) || !next.text || tagsIn(language, next.entry).includes("at");
  if (!canBeMonth && !canBeDay) return;
  const first = text[0];
  const last = text.at(-1);
  return longNamesOf(language).find((name) => {
    // One error can't change both ends of a word.
    if (name[0] !== first && name[name.length - 1] !== last) return false;
    if (Math.abs(name.length - text.length) > MAX_ERRORS) return false;
    if (means(language, name, "month")) {
      if (!canBeMonth) return false;
      const isSure = isLed || followsPreposition(day, language);
      const errors = isSure && name.length >= 7 && name[0] === first ? MAX_ERRORS : 1;
      return (isSure || name.length >= 7) && isWithin(errors, text, name);
    }
    return (
      canBeDay &&
      isWithin(1, text, name) &&
      name.length >= (isLed && means(language, name, "weekday") ? 6 : 8) &&
      !means(language, name, "name") &&
      !text.startsWith(name)
    );
  });
}

function respell(word: Word, text: string | undefined) {
  if (!text) return;
  word.text = text;
  word.entry = anyEntryOf(text);
}

/** Mends "14 Octoher", "am Montaq" and "by S April". */
export function mendNearMisses(words: Word[], language: Language) {
  words.forEach((word) => {
    const { text, raw } = word;
    if (word.digits !== undefined) return;
    if (text.length >= MIN_LETTERS && !entryIn(language, word.entry))
      respell(word, nearName(word, language));
    const digits = raw.length <= 2 && LONE_DIGITS.get(raw);
    if (
      digits &&
      /\s$/.test(word.gap) &&
      means(language, word.next.text, "month") &&
      (followsPreposition(word, language) || text.startsWith("l"))
    ) {
      word.digits = digits;
      respell(word, String(digits));
    }
  });
}
