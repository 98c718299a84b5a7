import { type Word, endsClause, isLowerCase, startsLine } from "../text/word";
import { isLedBy } from "./findPhrases";
import type { Phrase } from "./phrase";

const CUES = ["deadline", "issued", "past", "replaced", "aside"] as const;
export type Cue = (typeof CUES)[number];

const REACH = 8;

/** The words of its sentence before a phrase, nearest first, or else of the label above it. */
export function wordsBefore({ first, core }: Phrase): Word[] {
  const hasLabelAbove =
    startsLine(first) &&
    (first.gap.includes(":") ||
      first.previous.ends.dateLabel ||
      longestCueEndingOn(first.previous));
  const { sentence } = hasLabelAbove ? first.previous : first;
  const words: Word[] = [];
  for (
    let word = core.previous;
    word.text && word.sentence >= sentence && words.length < REACH;
    word = word.previous
  )
    words.push(word);
  return words;
}

function longestCueEndingOn({ ends }: Word): Cue | undefined {
  if (!(ends.deadline || ends.issued || ends.past || ends.replaced || ends.aside)) return;
  const startOf = (cue: Cue) => ends[cue]?.start ?? Infinity;
  return CUES.reduce((longest, cue) => (startOf(cue) < startOf(longest) ? cue : longest));
}

/** What the nearest words that have a meaning say about a date. */
export function cueOf(phrase: Phrase): Cue | undefined {
  const isDeadline = isLedBy(phrase, "by");
  const nearest = wordsBefore(phrase).find(longestCueEndingOn);
  const cue = nearest && longestCueEndingOn(nearest);
  if (cue && (cue !== "replaced" || nearest.end >= phrase.first.previous.end))
    return isDeadline && cue !== "aside" ? "deadline" : cue;
  if (isDeadline) return "deadline";
  // German and Dutch put the verb last: "am 3. Mai bezahlt", "am 3. Mai fällig".
  const { next } = phrase.last;
  const isPast = next.is.past || next.is.issued;
  if (isPast && !startsLine(next) && isLowerCase(next) && endsClause(next)) return "past";
  for (
    let word = next, count = 0;
    word.sentence === phrase.last.sentence && count < REACH;
    word = word.next, count++
  )
    if (word.is.deadline) return "deadline";
}

/** Whether only "to" or a dash stands between a word and a later one. */
export const runsTo = ({ next }: Word, { first, core }: Pick<Phrase, "first" | "core">): boolean =>
  next.is.to
    ? next === first || next.is.to.last.next === first
    : next === core && next.gap !== " " && /^\.? ?[-–—] ?$/.test(next.gap);
