import { groupNeighbours } from "../../lib/groupNeighbours";
import type { Tag } from "../languages/language";
import { type Span, type Word, isLowerCase, startsLine } from "./word";

/** A line that has words. */
export type Line = Span & { text: string; words: Word[]; first: Word; last: Word };

/** A tidied text, read in one language. */
export type Page = {
  text: string;
  words: Word[];
  lines: Line[];
  /** Cards, labels and lists count as notes. */
  kind: "note" | "chat";
};

export const hasTag = ({ words }: { words: Word[] }, tag: Tag): boolean =>
  words.some((word) => word.isTagged && word.is[tag]);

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
  return groupNeighbours(words, (_, word) => !startsLine(word)).map((inLine) => {
    const first = inLine[0];
    const last = inLine.at(-1) ?? first;
    const start = first.start - (first.gap.length - first.gap.lastIndexOf("\n") - 1);
    const end = last.end + last.next.gap.indexOf("\n");
    return { start, end, text: text.slice(start, end), words: inLine, first, last };
  });
}

export function pageOf(text: string, words: Word[], isChat: boolean): Page {
  return { text, words, lines: linesOf(text, words), kind: isChat ? "chat" : "note" };
}
