import { LANGUAGES } from "../languages/languages";
import { anyEntryOf, calendarWordsOf, foldWord, meansInAnyLanguage } from "../languages/lexicon";
import type { Word } from "./word";

const DIGIT = /\d/;
const NUMBER = /^\d+$/;
const PLAIN_LETTERS = /^[A-Za-z]+$/;
const PREPOSITION_LETTERS = { min: 2, max: 4 };
const SHORTEST_GLUED_NAME = 5;

/** The same for all spellings that a camera confuses. */
const shapeOfLetters = (text: string) => text.replaceAll("i", "l").replaceAll("rn", "m");
const shapeOf = (text: string) =>
  shapeOfLetters(text).replaceAll("1", "l").replaceAll("0", "o").replaceAll("5", "s");

let namesByShape: Map<string, string> | undefined;

/** The month or day that looks like this: "april" for the shape of "apri1". */
function nameOfShape(shape: string): string | undefined {
  namesByShape ??= new Map(
    LANGUAGES.flatMap(calendarWordsOf).map((name) => [shapeOfLetters(name), name]),
  );
  return namesByShape.get(shape);
}

const isKnown = (letters: string) => anyEntryOf(foldWord(letters)) !== undefined;

/** Where "byfriday" or "ammontag" should have a space. */
function lostSpaceIn(text: string, shape: string): number | undefined {
  const last = Math.min(PREPOSITION_LETTERS.max, text.length - SHORTEST_GLUED_NAME);
  for (let at = PREPOSITION_LETTERS.min; at <= last; at++)
    if (nameOfShape(shape.slice(at)) && meansInAnyLanguage(text.slice(0, at), ["by", "on"]))
      return at;
}

const asDigits = (letters: string) =>
  letters
    .replace(/o/gi, "0")
    .replace(/[lI|]/g, "1")
    .replaceAll("S", "5")
    .replaceAll("B", "8")
    .replaceAll("Z", "2");

/** In letters and digits run together, makes digits of the letters that stand for them: "1Oh3O". */
const restoreDigits = (chunk: string): string =>
  chunk.replace(/\D+/g, (letters, at: number) => {
    const [followsDigit, leadsDigit] = [at > 0, at + letters.length < chunk.length];
    const lookalikes = followsDigit ? /^[OolISBZ]+$/ : /^(?!Il)[OolIZ]+$/;
    // "1o" is the Spanish and Italian "1º".
    if (lookalikes.test(letters)) return chunk === "1o" ? letters : asDigits(letters);
    if (isKnown(letters)) return letters;
    if (followsDigit && /^[OlI]/.test(letters) && isKnown(letters.slice(1)))
      return letters.replace(/^./, asDigits);
    const head = followsDigit ? letters.replace(/^[OlI]{1,2}/, asDigits) : letters;
    const mended =
      leadsDigit || /^\d*h[OlI]+$/.test(head) ? head.replace(/[OlI]{1,2}$/, asDigits) : head;
    return isKnown(mended.replace(/\d/g, "")) ? mended : letters;
  });

/** A word or a number, and how many characters it takes up. */
export type ChunkPart = Pick<Word, "text" | "digits" | "entry"> & { length: number };

const part = (written: string, text = foldWord(written) || written): ChunkPart => ({
  text,
  length: written.length,
  digits: text < "a" && NUMBER.test(text) ? Number(text) : undefined,
  entry: anyEntryOf(text),
});

function readLetters(chunk: string, whole: ChunkPart) {
  const { text } = whole;
  // Short words look like too many others: "mal" is not "Mai".
  if (text.length <= 3 || whole.entry) return [whole];
  const shape = shapeOfLetters(text);
  const meant = nameOfShape(shape);
  if (meant) return [part(chunk, meant)];
  const at = lostSpaceIn(text, shape);
  return at ? [part(chunk.slice(0, at)), part(chunk.slice(at))] : [whole];
}

/** The words and numbers in a run of letters and digits. */
export function readChunk(chunk: string): ChunkPart[] {
  if (chunk < "A" && NUMBER.test(chunk)) return [part(chunk, chunk)];
  if (PLAIN_LETTERS.test(chunk)) return readLetters(chunk, part(chunk, chunk.toLowerCase()));
  if (!DIGIT.test(chunk)) return readLetters(chunk, part(chunk));
  const meant = nameOfShape(shapeOf(foldWord(chunk)));
  if (meant) return [part(chunk, meant)];

  const [, day = "", middle = "", year] = /^(\d\d?)(\D.{2,8}?)(20\d\d)?$/.exec(chunk) ?? [];
  const month = nameOfShape(shapeOf(foldWord(middle)));
  if (month) return [part(day), part(middle, month), ...(year ? [part(year)] : [])];
  const runs = restoreDigits(chunk).match(/\d+|\D+/g) ?? [];
  return runs.map((run) => (/^[ap]rn$/.test(run) ? part(run, shapeOf(run)) : part(run)));
}

const LOST_NUMBERS =
  /(?=[lIO|\d])(?:\b[lIO]{1,2}(?=[./:][\dOl][\dO./])|\d[./:][lIO]{1,2}(?=\b|[ap]m)|\b[lI]O(?=\b|[ap]m|h)|\|(?=\d[\s./:])|\bl(?=st\b|er\b))/g;

/** Numbers of which no digit is left, as in "lO March" and "9:OO". The length stays the same. */
export const restoreNumbers = (text: string): string => text.replace(LOST_NUMBERS, asDigits);
