import { type Word, endsClause, isCapitalised, isLowerCase, skip, startsLine } from "../text/word";
import { isLedBy } from "./findPhrases";
import type { Phrase } from "./phrase";

const CUES = ["deadline", "issued", "past", "aside"] as const;
export type Cue = (typeof CUES)[number];

const REACH = 8;

/** The words of its sentence before a phrase, nearest first, or else of the label above it. */
export function wordsBefore({ first, core }: Phrase): Word[] {
  const hasLabelAbove =
    startsLine(first) && (first.gap.includes(":") || first.previous.ends.issued);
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

/** What the nearest telling words say about a date. Of two that end together, the longer counts. */
export function cueOf(phrase: Phrase): Cue | undefined {
  const isDeadline = isLedBy(phrase, "by");
  for (const word of wordsBefore(phrase)) {
    const [cue] = CUES.filter((each) => word.ends[each]).sort(
      (a, b) => (word.ends[a]?.start ?? 0) - (word.ends[b]?.start ?? 0),
    );
    if (cue) return isDeadline && cue !== "aside" ? "deadline" : cue;
  }
  if (isDeadline) return "deadline";
  // German and Dutch put the verb last: "am 3. Mai bezahlt".
  const { next } = phrase.last;
  const isVerbLast = !startsLine(next) && isLowerCase(next) && endsClause(next);
  return isVerbLast && (next.is.past || next.is.issued) ? "past" : undefined;
}

/** "14 August Lane", "rue du 8 Mai", "Frau Freitag", "the Sunday Times", "Friday's notes". */
export function isPartOfName(phrase: Phrase, capitalisesNouns = false): boolean {
  const { parts, first, core, last } = phrase;
  const { next } = last;
  if (parts.clock || parts.offset) return false;
  const isLed = isLedBy(phrase, "by") || isLedBy(phrase, "on");
  if (parts.calendar) {
    const followsStreet = first.previous.ends.streetBefore && first.gap === " " && !isLed;
    const leadsStreet =
      last.is.month &&
      /^[ -]$/.test(next.gap) &&
      next.is.streetAfter &&
      !isLowerCase(next) &&
      !parts.weekday &&
      (capitalisesNouns ? next.gap === "-" : endsClause(next) || !isLed);
    return Boolean((followsStreet && !parts.weekday && !/^[./-]$/.test(last.gap)) || leadsStreet);
  }
  if (/^['’]$/.test(next.gap) && next.text === "s") return !isLed;
  if (next.gap === "-" && next.digits === undefined) return true;
  if (isLed || !isCapitalised(core) || core.sentence !== core.previous.sentence) return false;
  if (core.previous.ends.honorific || (core.is.name && core === last)) return true;
  const isTitleCase = isCapitalised(core.previous) && !startsLine(core.previous);
  return (
    !capitalisesNouns &&
    next.gap === " " &&
    ((isCapitalised(next) && !isTitleCase) || (core.previous.text === "the" && core === last))
  );
}

/** Whether only "to" or a dash stands between a word and a later one. */
export const runsTo = ({ next }: Word, { first, core }: Pick<Phrase, "first" | "core">): boolean =>
  next.is.to
    ? next === first || next.is.to.last.next === first
    : next === core && /^\.? ?[-–—] ?$/.test(next.gap);

const isWeekday = ({ is }: Word) => Boolean(is.weekday || is.shortWeekday);

/** The lines with "Opening hours", "Mon–Fri" or "Mo Di Mi", and the rows of hours below them. */
export function linesOfOpeningHours(words: Word[]): Set<number> {
  const lines = new Set<number>();
  for (const word of words) {
    const other = skip(word.next, "to");
    const isRange =
      isWeekday(word) &&
      isWeekday(other) &&
      other.line === word.line &&
      (runsTo(word, { first: other, core: other }) || isWeekday(other.next));
    const isNextRow = startsLine(word) && isWeekday(word) && lines.has(word.line - 1);
    const isOpenOn =
      word.text === "open" &&
      (isWeekday(word.next) || word.next.digits || word.next.is.by || word.next.is.from);
    if (isRange || isNextRow || isOpenOn || word.is.openingHours) lines.add(word.line);
  }
  return lines;
}
