import { type Word, startsLine } from "../text/word";

const GLUE = ["", ".", ",", "/", ":", "_", "-"];

/** "Room 2.10" or "Ref: 12/03", but not "paint the room 14/04". */
export function isReference({ gap, previous, text, next }: Word): boolean {
  if (!previous.ends.reference || /[\n,–—]| -/.test(gap)) return false;
  const isObject = previous.previous.is.verb || previous.previous.is.joiner;
  return !(
    isObject &&
    /^ \d\d\/\d\d$/.test(gap + text + next.gap + next.text) &&
    next.digits !== Number(text) + 1
  );
}

/** "Install Blender 4.2.28", or "Router auf 7.5.27 aktualisieren". */
export function isVersion(first: Word, last: Word): boolean {
  const near = [last.next];
  for (let word = first.previous; near.length <= 5; word = word.previous) near.push(word);
  return last.gap === "." && near.some((word) => word.line === first.line && word.ends.software);
}

/** "£4.10" or "KF-20-12": the number belongs to what stands before it. */
export function continuesSomething({ gap, previous }: Word): boolean {
  if (gap === " ") return false;
  if (!GLUE.includes(gap)) return /[£$€#§№+] ?$/.test(gap) && !gap.endsWith("\n+ ");
  if (previous.digits !== undefined || /[/_]/.test(gap)) return true;

  // A lost space glues a number to the word before it, and a code has capitals.
  return previous.text.length <= 3 && Object.keys(previous.ends).length === 0;
}

/** "3/4 inch", "4.10 €", "2-3 days": the number counts what stands after it. */
export function countsSomething({ next }: Word): boolean {
  if (/^ ?[%°"″]|^ ?[£$€](?!$)/.test(next.gap) && !(/[£$€] $/.test(next.gap) && next.digits))
    return true;
  const isUnit = next.is.unit && !next.is.oClock && !next.is.at && !next.is.timeLabel;
  return /^ ?$/.test(next.gap) && Boolean(next.is.measure || isUnit);
}

/** Part of a phone or account number: more groups of digits stand beside it. */
export function isAmongDigits({ previous, gap }: Word, { next }: Word): boolean {
  const isGroup = (word: Word) => word.digits !== undefined && word.gap === " ";
  const isLongGroup = (word: Word) => word.digits !== undefined && /^0\d\d|\d{5}/.test(word.text);
  return (
    (gap === " " && isLongGroup(previous)) ||
    (isGroup(next) && (isGroup(next.next) || isLongGroup(next)))
  );
}

/** "12 High Street". */
export const isHouseNumber = ({ next }: Word): boolean =>
  next.gap === " " &&
  !next.is.joiner &&
  !startsLine(next.next) &&
  Boolean(next.next.is.streetAfter);
