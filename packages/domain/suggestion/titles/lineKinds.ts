import { type Line, hasTag, isWholly } from "../text/page";
import type { Word } from "../text/word";

const POSTCODE =
  /(?:^|[ ,-])\d{5}(?: \p{Lu}|$|-\d{4})|\b\d{4} ?[A-Z]{2} \p{Lu}|\b[A-Z]{1,2}\d[A-Z\d]? \d[A-Z]{2}\b/u;
const PRICE = /[£$€] ?\d|\d ?(?:€|EUR|CHF)|\d[.,]\d\d$/;
const GREETING_WORDS = 3;

export const hasPostcode = (line: Line): boolean => POSTCODE.test(line.text);

export const isAddress = (line: Line): boolean =>
  hasPostcode(line) ||
  (/\d/.test(line.text) && (hasTag(line, "streetBefore") || hasTag(line, "streetAfter")));

export const hasPrice = (line: Line): boolean => PRICE.test(line.text);

export const hasReferenceNumber = ({ words }: Line): boolean =>
  words.some(
    (word) =>
      word.digits !== undefined &&
      (word.previous.ends.reference || (word.text.length >= 4 && !/^20\d\d$/.test(word.text))),
  );

export const endsInDate = ({ last, text }: Line): boolean =>
  /\d[./-]\d\d?[./-]\d{2,4}$/.test(text) ||
  (last.digits !== undefined && /\d\S{0,2},? (?:de )?\S+ (?:de )?\d{4}$|\d, \d{4}$/.test(text));

/** A date or a customer number, as they stand between a heading and the salutation. */
export const isDetail = (line: Line): boolean =>
  endsInDate(line) || (hasReferenceNumber(line) && (hasTag(line, "reference") || !isAddress(line)));

/** "Hi Sam!" or "Good morning", with nothing more to it. */
export function isGreeting(words: Word[]): boolean {
  const opening = words[0]?.is.greeting ?? words[0]?.is.salutation ?? words[0]?.is.closing;
  const rest = words.filter((word) => opening && word.start > opening.last.start);
  return (
    Boolean(opening) &&
    words.length <= GREETING_WORDS + 1 &&
    rest.length <= 1 &&
    words[0]?.is.dayPart?.last.next.gap !== " "
  );
}

const saysNothing = ({ is, ends, digits, text, raw }: Word) =>
  digits !== undefined ||
  (text.length < 3 && !/^[A-Z]{2}$/.test(raw) && text < "\u0250") ||
  ends.dateLabel ||
  is.shortWeekday ||
  is.month ||
  is.meridiem;

/** Whether a line could name a task: not a bare heading, greeting, number or speck of dirt. */
export const isMeaningful = (line: Line): boolean =>
  !isWholly(line, "boilerplate") &&
  !isGreeting(line.words) &&
  !line.words.every(saysNothing) &&
  !(
    line.first.is.reference &&
    line.first.next.digits !== undefined &&
    line.words.slice(1).every((word) => word.digits !== undefined || word.text.length <= 3)
  );
