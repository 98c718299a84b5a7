import type { ReadingContext } from "../suggestion/dates/readingContext";
import { buildLexicon } from "../suggestion/languages/lexicon";
import { giveWay } from "../time/giveWay";
import { readTypedEntry } from "./readTypedEntry";

const SAMPLES = [
  "Dentist Fri 3pm",
  "Café every Mon at 8:30 until 3 March",
  "Müll am 3.4. um 7 Uhr",
];

let isWarm = false;

/** Does the work of the first reading while the keyboard slides in, with gaps for taps. */
export async function warmUpReader(context: ReadingContext): Promise<void> {
  if (isWarm) return;
  isWarm = true;
  await giveWay();
  for (const _ of buildLexicon()) await giveWay();
  for (const line of SAMPLES) {
    readTypedEntry(line, context);
    await giveWay();
  }
}
