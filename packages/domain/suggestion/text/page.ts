import type { Language, Tag } from "../languages/language";
import { mendNearMisses } from "./nearMisses";
import { tagWords } from "./tagWords";
import { type Span, type Word, isLowerCase, startsLine } from "./word";

/** A line that has words. */
export type Line = Span & { text: string; words: Word[]; first: Word; last: Word };

/** A tidied text, read in one language. */
export type Page = {
  text: string;
  words: Word[];
  lines: Line[];
  /** Bills, notices and long receipts count as letters; cards, labels and lists as notes. */
  kind: "note" | "letter" | "chat";
  salutation: Line | undefined;
};

const LETTER_LINES = 8;
const SALUTATION_WORDS = 9;

export const hasTag = ({ words }: { words: Word[] }, tag: Tag): boolean =>
  words.some((word) => word.is[tag]);

export const isWholly = (line: Line, tag: Tag): boolean => line.first.is[tag]?.last === line.last;

/** "Subject:" and its like. */
export function hasSubjectLabel({ first }: Line): boolean {
  const next = first.is.subjectLabel?.last.next;
  if (!next) return false;
  return (
    /^\.? ?:|^\. /.test(next.gap) ||
    (first.line > 0 && first.text.length > 4 && !isLowerCase(first) && !isLowerCase(next))
  );
}

function linesOf(text: string, words: Word[]): Line[] {
  return words.filter(startsLine).map((first) => {
    const inLine = [first];
    let last = first;
    while (!startsLine(last.next)) {
      last = last.next;
      inLine.push(last);
    }
    const start = first.start - (first.gap.length - first.gap.lastIndexOf("\n") - 1);
    const end = last.end + last.next.gap.indexOf("\n");
    return { start, end, text: text.slice(start, end), words: inLine, first, last };
  });
}

function findSalutation(lines: Line[]): Line | undefined {
  const short = lines.filter(({ words }) => words.length <= SALUTATION_WORDS);
  // An address can start like a salutation ("Madame Verdurier"), but has no comma.
  return (
    short.find(
      ({ first: { is }, text }) =>
        (is.salutation || is.greeting) && !is.closing && /[,:]$/.test(text),
    ) ?? short.find(({ first: { is } }) => is.salutation && !is.honorific && !is.closing)
  );
}

export function readPage(
  text: string,
  words: Word[],
  language: Language | undefined,
  isChat: boolean,
): Page {
  if (language) mendNearMisses(words, language);
  tagWords(words, language);
  const lines = linesOf(text, words);
  const salutation = findSalutation(lines.slice(0, -1));
  const signsOfLetter = [
    salutation,
    lines.length >= LETTER_LINES,
    lines.length >= LETTER_LINES && words.some(({ text }) => /^(?:20\d\d|\d{5})$/.test(text)),
    lines.length > 3 && lines.some(({ first }) => first.is.closing),
    lines.some(hasSubjectLabel),
    salutation && salutation !== lines[0],
  ].filter(Boolean);
  const isFriendly = salutation === lines[0] && lines.length < LETTER_LINES;
  const isList = lines.filter(({ start, first }) => start < first.start).length > lines.length / 2;
  const kind = isChat
    ? "chat"
    : signsOfLetter.length >= 2 && !isFriendly && !isList
      ? "letter"
      : "note";
  return { text, words, lines, kind, salutation };
}
