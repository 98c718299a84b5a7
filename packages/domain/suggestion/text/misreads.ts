import { LANGUAGES } from "../languages/languages";
import { calendarWordsOf, foldWord, lexiconOf } from "../languages/lexicon";

/** The same for all spellings that a camera confuses. */
const shapeOf = (text: string) =>
  text.replace(/[1i]/g, "l").replace(/0/g, "o").replace(/5/g, "s").replace(/rn/g, "m");

let byShape: Map<string, string> | undefined;

function namesByShape() {
  byShape ??= new Map(LANGUAGES.flatMap(calendarWordsOf).map((word) => [shapeOf(word), word]));
  return byShape;
}

let calendarWords: Set<string> | undefined;

export function isCalendarWord(text: string): boolean {
  calendarWords ??= new Set(namesByShape().values());
  return calendarWords.has(text);
}

/** The month or day that this looks like: "april" for "apri1". */
const calendarWordLike = (text: string): string | undefined => namesByShape().get(shapeOf(text));

const isKnown = (letters: string) =>
  LANGUAGES.some((language) => lexiconOf(language).has(foldWord(letters)));

const isPreposition = (text: string) =>
  LANGUAGES.some((language) =>
    lexiconOf(language)
      .get(text)
      ?.some(({ tag }) => tag === "by" || tag === "on"),
  );

/** Where "byfriday" or "ammontag" should have a space. */
const lostSpaceIn = (text: string, shape: string): number | undefined =>
  [2, 3, 4].find(
    (at) =>
      text.length >= at + 5 &&
      namesByShape().has(shape.slice(at)) &&
      isPreposition(text.slice(0, at)) &&
      !isKnown(text),
  );

const asDigits = (letters: string) =>
  letters
    .replace(/o/gi, "0")
    .replace(/[lI|]/g, "1")
    .replace(/S/g, "5")
    .replace(/B/g, "8")
    .replace(/Z/g, "2");

/** In letters and digits run together, makes digits of the letters that stand for them: "1Oh3O". */
const restoreDigits = (chunk: string): string =>
  chunk.replace(/\D+/g, (letters, at: number) => {
    const [followsDigit, leadsDigit] = [at > 0, at + letters.length < chunk.length];
    const lookalikes = followsDigit ? /^[OolISBZ]+$/ : /^(?!Il)[OolIZ]+$/;
    if (lookalikes.test(letters)) return chunk === "1o" ? letters : asDigits(letters);
    if (isKnown(letters)) return letters;
    if (followsDigit && /^[OlI]/.test(letters) && isKnown(letters.slice(1)))
      return letters.replace(/^./, asDigits);
    const head = followsDigit ? letters.replace(/^[OlI]{1,2}/, asDigits) : letters;
    const mended =
      leadsDigit || /^\d*h[OlI]+$/.test(head) ? head.replace(/[OlI]{1,2}$/, asDigits) : head;
    return isKnown(mended.replace(/\d/g, "")) ? mended : letters;
  });

const part = (written: string, text = foldWord(written) || written) => ({
  text,
  length: written.length,
});

/** The words and numbers in a run of letters and digits, and how many characters each takes up. */
export function readChunk(chunk: string): { text: string; length: number }[] {
  if (!/\D/.test(chunk)) return [part(chunk, chunk)];
  const { text } = part(chunk);
  // Short words look like too many others: "mal" is not "Mai".
  if (text.length <= 3 && !/\d/.test(chunk)) return [part(chunk, text)];
  const shape = shapeOf(text);
  const meant = namesByShape().get(shape);
  if (!/\d/.test(chunk)) {
    if (meant && !isKnown(text)) return [part(chunk, meant)];
    const at = text.length > 6 && lostSpaceIn(text, shape);
    return at ? [part(chunk.slice(0, at)), part(chunk.slice(at))] : [part(chunk, text)];
  }
  if (meant) return [part(chunk, meant)];

  const [, day = "", middle = "", year] = /^(\d\d?)(\D.{2,8}?)(20\d\d)?$/.exec(chunk) ?? [];
  const month = calendarWordLike(foldWord(middle));
  if (month) return [part(day), part(middle, month), ...(year ? [part(year)] : [])];
  const runs = restoreDigits(chunk).match(/\d+|\D+/g) ?? [];
  return runs.map((run) => (/^[ap]rn$/.test(run) ? part(run, shapeOf(run)) : part(run)));
}

const LOST_NUMBERS =
  /(?=[lIO|\d])(?:\b[lIO]{1,2}(?=[./:][\dOl][\dO./])|\d[./:][lIO]{1,2}(?=\b|[ap]m)|\b[lI]O(?=\b|[ap]m|h)|\|(?=\d[\s./:])|\bl(?=st\b|er\b))/g;

/** Numbers of which no digit is left, as in "lO March" and "9:OO". The length stays the same. */
export const restoreNumbers = (text: string): string => text.replace(LOST_NUMBERS, asDigits);
