import type { Language } from "../languages/language";
import {
  type Word,
  endsClause,
  isCapitalised,
  isLowerCase,
  isSurname,
  startsLine,
} from "../text/word";
import { isLedBy } from "./findPhrases";
import type { Phrase } from "./phrase";

const QUOTED_WORDS = 6;

const isLed = (phrase: Phrase) => isLedBy(phrase, "by") || isLedBy(phrase, "on");

/** "14 August Lane" and "rue du 8 Mai". */
function isStreet(phrase: Phrase, { capitalisesNouns }: Language): boolean {
  const { first, last } = phrase;
  const { next } = last;
  if (phrase.parts.weekday || (/^[./-]$/.test(last.gap) && !last.is.month)) return false;
  if (first.previous.ends.streetBefore && first.gap === " " && !isLed(phrase))
    return !(first.previous.is.homonym && isLowerCase(last));
  if (!last.is.month || !next.is.streetAfter || isLowerCase(next)) return false;
  return capitalisesNouns
    ? next.gap === "-"
    : next.gap === " " && (endsClause(next) || !isLed(phrase));
}

/** Among the nearest few words of the line. */
function findGap(start: Word, toward: "previous" | "next", pattern: RegExp): string | undefined {
  for (let word = start, count = 0; count < QUOTED_WORDS; word = word[toward], count++) {
    if (word.gap === " ") continue;
    if (pattern.test(word.gap)) return word.gap;
    if (startsLine(word)) return;
  }
}

/** The title of a book or a film, in quotes. */
function isQuoted({ core, last }: Phrase): boolean {
  const opening = findGap(core, "previous", /\s["“„«»'‘] ?$/);
  const closing = opening && findGap(last.next, "next", /^ ?["”“»«'’][\s.,]/);
  return Boolean(closing && !(opening.includes("\n") && closing.includes("\n")));
}

/** "The 9/11 memorial" and "a 16:10 monitor". */
function describesNoun({ parts, core, last }: Phrase): boolean {
  const { gap, is } = last.next;
  const isNoun = gap === " " && !(is.joiner || is.common || is.verb);
  return (
    Boolean(core.previous.is.article) &&
    core.gap === " " &&
    isNoun &&
    !last.is.month &&
    Object.keys(parts).length === 1
  );
}

/** "Frau Freitag", "the Sunday Times", "Sunday lunch" and "la rivista Oggi". */
function isProperName(
  { parts, core, last }: Phrase,
  { capitalisesNouns, hasEnglishHabits }: Language,
): boolean {
  const { previous } = core;
  const { next } = last;
  const isOneWord = core === last;
  if (!isCapitalised(core) || core.sentence !== previous.sentence) return false;
  if (isSurname(core) || (core.is.name && isOneWord)) return true;
  const followsNoun = isLowerCase(previous) && core.gap === " " && previous.previous.is.joiner;
  if (parts.namedDay && isOneWord && followsNoun && !hasEnglishHabits) return true;
  if (capitalisesNouns || next.is.joiner) return false;

  const followsCapital = isCapitalised(previous) && !startsLine(previous);
  if (followsCapital && previous.is.article) return true;
  if (next.gap !== " " || next.digits !== undefined) return false;
  if (!isLowerCase(next)) return !followsCapital && isCapitalised(next) && !next.is.honorific;
  return (
    !(next.is.verb || next.is.deadline || next.is.common || next.is.by) &&
    (followsCapital || Boolean(previous.is.verb))
  );
}

/** Whether a phrase is part of what something is called, and so says nothing about when. */
export function isPartOfName(phrase: Phrase, language: Language): boolean {
  const { parts, first, last } = phrase;
  const { next } = last;
  if (isQuoted(phrase) || (describesNoun(phrase) && !isLed(phrase))) return true;
  if (parts.clock) return false;
  // "Around the World in 80 Days".
  if (parts.offset)
    return (
      !language.capitalisesNouns &&
      isCapitalised(last) &&
      (isCapitalised(first.previous) || Boolean(last.is.later)) &&
      Boolean(last.is.unit || last.is.later) &&
      !startsLine(first)
    );
  if (parts.calendar) return isStreet(phrase, language);
  if (next.gap === "-" && next.digits === undefined) return true;
  const isPossessive = /^['’]$/.test(next.gap) && next.text === "s";
  return !isLed(phrase) && (isPossessive || isProperName(phrase, language));
}
