import type { ReadingContext } from "../suggestion/dates/readingContext";
import { LANGUAGES } from "../suggestion/languages/languages";
import { lexiconOf } from "../suggestion/languages/lexicon";
import { readTypedEntry } from "./readTypedEntry";

const SAMPLES = [
  "Dentist Fri 3pm",
  "Café every Mon at 8:30 until 3 March",
  "Müll am 3.4. um 7 Uhr",
];

/** The work of the first reading, in short steps that can be done before anything is typed. */
export const warmUpSteps = (context: ReadingContext): (() => unknown)[] => [
  ...LANGUAGES.map((language) => () => lexiconOf(language)),
  ...SAMPLES.map((line) => () => readTypedEntry(line, context)),
];
