import type { Language } from "../languages/language";
import { LANGUAGES } from "../languages/languages";
import { lexiconOf } from "../languages/lexicon";
import { type Word, isLowerCase } from "./word";

const SAMPLE_WORDS = 200;
const DEVICE_HEAD_START = 0.75;
const FOREIGN_WEIGHT = 3;
const FOREIGN_LETTER = /[ãõåøðþý\u0100-\u0131\u0134-\u0151\u0154-\u1fff\u3040-\ud7af]/;

function evidenceFor(language: Language, words: Word[]): number {
  const lexicon = lexiconOf(language);
  return words.reduce((evidence, word) => {
    const tags = lexicon.get(word.text)?.tags;
    if (!tags || (tags.includes("name") && !isLowerCase(word))) return evidence;
    const namesADay = tags.includes("namedDay") || tags.includes("weekday");
    return evidence + (namesADay ? 2 : tags.length > 0 && word.text.length > 2 ? 1 : 0.5);
  }, 0);
}

/** The languages to try, in order: the text's own, then the device's. None for any other text. */
export function chooseLanguages(words: Word[], locale: string): Language[] {
  const sample = words
    .slice(0, SAMPLE_WORDS)
    .filter((word) => word.digits === undefined && word.text.length > 1);
  const [deviceCode] = locale.toLowerCase().split(/[-_]/);
  const device = LANGUAGES.find(({ code }) => code === deviceCode);

  // A word with a capital may be a name, and names come from everywhere.
  let most =
    FOREIGN_WEIGHT *
    sample.filter(({ raw }) => FOREIGN_LETTER.test(raw) && raw === raw.toLowerCase()).length;
  if (!device) most += DEVICE_HEAD_START;
  let best: Language | undefined;
  for (const language of LANGUAGES) {
    const evidence = evidenceFor(language, sample) + (language === device ? DEVICE_HEAD_START : 0);
    if (evidence > most) [best, most] = [language, evidence];
  }
  return best ? [...new Set([best, device ?? best])] : [];
}
