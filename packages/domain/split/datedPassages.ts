import { findMentions } from "../suggestion/deadlines/mentions";
import { type ResolvedDate, resolveDates } from "../suggestion/deadlines/resolveDates";
import { has } from "../suggestion/document/cues";
import type { Block, Document } from "../suggestion/document/document";
import { isSmallPrint } from "../suggestion/document/zones";
import type { Span } from "../suggestion/text/word";
import type { Pausable } from "../time/pausable";
import { type WallDate, addToDate, daysBetween } from "../time/wallTime";

/** A paragraph or a cell, or as much of it as is about one of its dates. */
export type Passage = Span & { block: Block; date: ResolvedDate };

const YEAR_DAYS = 366;

/** Holidays are due when they start, and only a time to pay or to reply in when it ends. */
function asOneDay(date: ResolvedDate): ResolvedDate {
  const { isRange, action, close, wide, due, rangeDays } = date;
  if (!isRange) return date;
  const isTimeToAct = has(wide, "pay", "send") && !has(close, "we");
  const back = action === "attend" || isTimeToAct ? 0 : rangeDays;
  return { ...date, due: { date: addToDate(due.date, -back, "day"), time: null } };
}

function* datesAhead(document: Document, ownDate: WallDate | null): Pausable<ResolvedDate[]> {
  const today = document.now.date;
  const { mentions, times } = yield* findMentions(document);
  const days = mentions.filter(({ phrase }) => phrase?.parts.calendar);
  const background = { written: ownDate ?? today, heading: [], amounts: [], isSettled: false };
  return (yield* resolveDates(document, days, times, background))
    .map(asOneDay)
    .filter(({ due }) => due.date >= today && daysBetween(today, due.date) <= YEAR_DAYS)
    .filter(({ due, change }) => due.date !== ownDate && change !== "old")
    .filter(({ sentence }) => !isSmallPrint(sentence.block));
}

/** Where the words about `date` begin: with its sentence, its clause, or else its line. */
function startAfter(earlier: ResolvedDate, { sentence, start }: ResolvedDate): number | undefined {
  if (sentence !== earlier.sentence) return sentence.start;
  const isBetween = (each: Span) => each.start >= earlier.end && each.start <= start;
  const words = sentence.words.filter(isBetween);
  return (
    words.find(({ gap }) => /[,;] /.test(gap)) ??
    words.find(({ previous }) => previous.is.and) ??
    sentence.block.lines.find(isBetween)
  )?.start;
}

/** Every day ahead that a letter names, whether or not it asks for anything. */
export function* findDatedPassages(
  document: Document,
  ownDate: WallDate | null,
): Pausable<Passage[]> {
  const passages: Passage[] = [];
  for (const date of yield* datesAhead(document, ownDate)) {
    const { block } = date.sentence;
    const earlier = passages.at(-1);
    const isFirst = earlier?.block !== block;
    const start = isFirst ? block.start : startAfter(earlier.date, date);
    if (start === undefined) continue;
    if (!isFirst) earlier.end = start;
    passages.push({ block, date, start, end: block.end });
  }
  return passages;
}
