import type { Language, Tag } from "../languages/language";
import { calendarWordsOf, lexiconOf } from "../languages/lexicon";
import type { Word } from "./word";

const MIN_LETTERS = 5;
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

/** Mends "14 Octoher", "am Montaq" and "by S April", where the neighbours call for a date. */
export function mendNearMisses(words: Word[], language: Language) {
  const lexicon = lexiconOf(language);
  const means = (text: string, one: Tag, other = one) =>
    lexicon.get(text)?.some(({ tag }) => tag === one || tag === other);
  const isDay = ({ digits = 0 }: Word) => digits >= 1 && digits <= 31;
  const isLed = ({ previous }: Word) => means(previous.text, "by", "on");
  const names = calendarWordsOf(language).filter(
    (name) => name.length >= MIN_LETTERS && !name.includes(" "),
  );

  for (const word of words) {
    const { text, previous, next } = word;
    const digits = word.raw.length <= 2 && LONE_DIGITS.get(word.raw);
    if (
      digits &&
      /\s$/.test(word.gap) &&
      means(next.text, "month") &&
      (isLed(word) || text.startsWith("l"))
    )
      Object.assign(word, { digits, text: String(digits) });
    if (text.length < MIN_LETTERS || word.digits !== undefined || lexicon.has(text)) continue;

    // Most words of a page are nowhere near a number or a word that leads up to a date.
    if (
      previous.digits === undefined &&
      next.digits === undefined &&
      next.text &&
      !lexicon.has(previous.text) &&
      !lexicon.has(next.text)
    )
      continue;
    const day = means(previous.text, "of", "ordinalEnding") ? previous.previous : previous;
    const canBeMonth = isDay(day) || (isDay(next) && isLed(word));
    const canBeDay = isLed(word) || means(next.text, "at") || isDay(next) || !next.text;
    if (!canBeMonth && !canBeDay) continue;
    word.text =
      names.find((name) => {
        // One error can't change both ends of a word.
        if (name[0] !== text[0] && name.at(-1) !== text.at(-1)) return false;
        if (means(name, "month")) {
          const isSure = isLed(day) || isLed(word);
          const errors = isSure && name.length >= 7 && name[0] === text[0] ? 2 : 1;
          return canBeMonth && (isSure || name.length >= 7) && isWithin(errors, text, name);
        }
        const isLongEnough = name.length >= (isLed(word) && means(name, "weekday") ? 6 : 8);
        return (
          canBeDay &&
          isLongEnough &&
          !means(name, "name") &&
          !text.startsWith(name) &&
          isWithin(1, text, name)
        );
      }) ?? text;
  }
}
