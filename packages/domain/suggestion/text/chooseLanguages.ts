import type { Language, Tag } from "../languages/language";
import { LANGUAGES } from "../languages/languages";
import { type Word, isLowerCase } from "./word";

const SAMPLE_WORDS = 200;
const DEVICE_HEAD_START = 0.75;
const FOREIGN_WEIGHT = 3;
const FOREIGN_LETTER = /[ãõåøðþý\u0100-\u0131\u0134-\u0151\u0154-\u1fff\u3040-\ud7af]/;

function weightOf(word: Word, tags: readonly Tag[]): number {
  if (tags.includes("name") && !isLowerCase(word)) return 0;
  if (tags.includes("namedDay") || tags.includes("weekday")) return 2;
  return tags.length > 0 && word.text.length > 2 ? 1 : 0.5;
}

/** How much speaks for each language, and for one that we don't read. */
function evidenceIn(sample: Word[]) {
  const known = new Map<Language, number>();
  let foreign = 0;
  sample.forEach((word) => {
    const { raw } = word;
    if (word.digits !== undefined || word.text.length < 2) return;
    for (let entry = word.entry; entry; entry = entry.other)
      known.set(entry.language, (known.get(entry.language) ?? 0) + weightOf(word, entry.tags));
    // A word with a capital may be a name, and names come from everywhere.
    if (FOREIGN_LETTER.test(raw) && raw === raw.toLowerCase()) foreign += FOREIGN_WEIGHT;
  });
  return { known, foreign };
}

/** The languages to try, in order: the text's own, then the device's. None for any other text. */
export function chooseLanguages(words: Word[], locale: string): Language[] {
  const [deviceCode] = locale.toLowerCase().split(/[-_]/);
  const device = LANGUAGES.find(({ code }) => code === deviceCode);

  const { known, foreign } = evidenceIn(words.slice(0, SAMPLE_WORDS));
  let most = foreign + (device ? 0 : DEVICE_HEAD_START);
  let best: Language | undefined;
  for (const language of LANGUAGES) {
    const evidence = (known.get(language) ?? 0) + (language === device ? DEVICE_HEAD_START : 0);
    if (evidence > most) [best, most] = [language, evidence];
  }
  return best ? [...new Set([best, device ?? best])] : [];
}
