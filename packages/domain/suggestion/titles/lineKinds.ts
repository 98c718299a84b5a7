import { type Line, isWholly } from "../text/page";
import type { Word } from "../text/word";

const GREETING_WORDS = 4;

/** "Hi Sam!" or "Good morning", with nothing more to it. */
export function isGreeting(words: Word[]): boolean {
  const opening = words[0]?.is.greeting ?? words[0]?.is.salutation ?? words[0]?.is.closing;
  if (!opening || words.length > GREETING_WORDS) return false;
  return (
    words.filter((word) => word.start > opening.last.start).length <= 1 &&
    words[0]?.is.dayPart?.last.next.gap !== " "
  );
}

const saysNothing = ({ is, ends, digits, text, raw }: Word) =>
  digits !== undefined ||
  (text.length < 3 && !(raw.length === 2 && /^[A-Z]+$/.test(raw)) && text < "\u0250") ||
  ends.dateLabel ||
  is.shortWeekday ||
  is.month ||
  is.meridiem;

/** Whether a line could name a task: not a bare heading, greeting, number or speck of dirt. */
export const isMeaningful = (line: Line): boolean =>
  !line.words.every(saysNothing) &&
  !isWholly(line, "boilerplate") &&
  !isGreeting(line.words) &&
  !(
    line.first.is.reference &&
    line.first.next.digits !== undefined &&
    line.words.slice(1).every((word) => word.digits !== undefined || word.text.length <= 3)
  );
