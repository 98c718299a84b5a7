import { type Word, wordsFrom } from "../text/word";
import type { Phrase } from "./phrase";

/** In words, on each side of a date. */
const REACH = 14;

/** The words of its sentence before or after a word, nearest first. */
function wordsBeside(from: Word, side: "previous" | "next"): Word[] {
  const words: Word[] = [];
  for (
    let word = from[side];
    word.text && word.sentence === from.sentence && words.length < REACH;
    word = word[side]
  )
    words.push(word);
  return words;
}

const opensClause = ({ gap, sentence, previous }: Word) =>
  sentence > previous.sentence || /[,:(]| [-–—]/.test(gap) || Boolean(previous.is.and);

/** "Please do not call before 25 March": the date ends a wait, and nothing is due by it. */
export function endsProhibition(phrase: Phrase): boolean {
  const { first, core, last } = phrase;
  const isUpTo = wordsFrom(first, core).some(({ is }) => is.by && (is.before || is.to));
  if (!isUpTo) return false;
  const before = wordsBeside(core, "previous");
  const clause = before.slice(0, before.findIndex(opensClause) + 1 || REACH);
  const isBesideNot = first.previous.is.not || (last.next.is.not && !opensClause(last.next));
  const forbids =
    clause.some((word) => word.ends.doNot || (word.is.not && opensClause(word))) ||
    (Boolean(isBesideNot) && before.some(({ is }) => is.please));
  return (
    forbids &&
    !clause.some(({ is }) => is.stillAsked || is.if) &&
    !wordsBeside(last, "next").some(({ is }) => is.stillAsked)
  );
}
