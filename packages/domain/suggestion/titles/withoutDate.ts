import { unicodeGlobal } from "../../text/unicodePattern";
import type { Phrase } from "../dates/phrase";
import { type Span, startsLine } from "../text/word";

const LOOSE_AT_START = /^(?:[\s,;:.!?|·•>→=–—-]|@ )/;
const LOOSE_AT_END = /(?:[\s,;:|·•@→=–—-]|[\s=-]>)$/;
const EMOJI = unicodeGlobal`\p{So}[^\s\p{L}\p{N}]*`;

/** A phrase with the label that would be left dangling: "– deadline 31 January". */
function spanOf({ first, last }: Phrase): Span {
  const label = first.previous.ends.dateLabel;
  const isSetOff = label && (startsLine(label) || label.gap !== " ");
  const hasOwnDot =
    last.next.gap.startsWith(".") && (last.digits !== undefined || last.text.length <= 4);
  return { start: (isSetOff ? label : first).start, end: last.end + (hasOwnDot ? 1 : 0) };
}

function trimmed(text: string, { start, end }: Span): Span {
  while (start < end && LOOSE_AT_START.test(text.slice(start, start + 2))) start++;
  while (start < end && LOOSE_AT_END.test(text.slice(Math.max(0, end - 2), end))) end--;
  return { start, end };
}

/** What is left of a span when the phrases and the punctuation that held them are taken out. */
export function spansWithout(text: string, span: Span, phrases: Phrase[]): Span[] {
  const cuts = phrases
    .map(spanOf)
    .filter(({ start, end }) => start < span.end && end > span.start)
    .sort((a, b) => a.start - b.start);
  const kept: Span[] = [];
  let { start } = span;
  for (const cut of cuts) {
    const brackets = /^(?:\(\)|\[\])$/.test(text.charAt(cut.start - 1) + text.charAt(cut.end))
      ? 1
      : 0;
    kept.push({ start, end: cut.start - brackets });
    // An emoji is no word, so it can stand inside a phrase: "Friday 🎂 at 5".
    for (const { 0: emoji, index } of text.slice(cut.start, cut.end).matchAll(EMOJI))
      kept.push({ start: cut.start + index, end: cut.start + index + emoji.length });
    start = cut.end + brackets;
  }
  kept.push({ start, end: span.end });
  return kept.map((each) => trimmed(text, each)).filter((each) => each.start < each.end);
}

/** The spans as one line, with words that were broken over two lines made whole. */
export const textOfSpans = (text: string, spans: Span[]): string =>
  spans
    .map(({ start, end }) => text.slice(start, end))
    .join(" ")
    .replace(unicodeGlobal`-\n(?<=\p{L}-\n)(?=\p{Ll})`, "")
    .replace(unicodeGlobal`-\n(?<=\p{L}-\n)`, "-")
    .replace(/\s{2,}|[^\S ]/g, " ")
    .replace(/\( /g, "(")
    .replace(/ \)/g, ")");
