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
  const lines: Line[] = [];
  let from = 0;
  words.forEach((last, index) => {
    if (!startsLine(last.next)) return;
    const first = words[from] ?? last;
    const start = first.start - (first.gap.length - first.gap.lastIndexOf("\n") - 1);
    const end = last.end + last.next.gap.indexOf("\n");
    const inLine = words.slice(from, index + 1);
    lines.push({ start, end, text: text.slice(start, end), words: inLine, first, last });
    from = index + 1;
  });
  return lines;
}

export function pageOf(text: string, words: Word[], isChat: boolean): Page {
  return { text, words, lines: linesOf(text, words), kind: isChat ? "chat" : "note" };
}
