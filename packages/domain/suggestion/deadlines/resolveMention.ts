import { type WallClock, type WallDate, type WallTime, daysBetween } from "../../time/wallTime";
import { FAR_DAYS, calendarOf, dateOf, yearBefore } from "../dates/calendar";
import type { Parts, Phrase } from "../dates/phrase";
import { endOfRange } from "../dates/phrase";
import { resolvePhrase, resolveTime } from "../dates/resolvePhrase";
import { has } from "../document/cues";
import type { Block } from "../document/document";
import { rowOf, walk } from "../document/neighbours";
import { wordsFrom } from "../text/word";
import type { Mention, TimeMention } from "./mentions";

// In line heights.
const TIME_GAP = 4;
const ROWS_APART = 4;
// In letters.
const NEXT_SENTENCE = 120;

function resolveDay(parts: Parts, now: WallClock, written: WallDate) {
  const { calendar } = parts;
  const date = resolvePhrase(
    calendar?.month ? { calendar } : parts,
    parts.periodEnd ? { ...now, date: written } : now,
    written,
  )?.date;
  const liesBehind = date && calendar && !calendar.year && daysBetween(written, date) > FAR_DAYS;
  return liesBehind ? yearBefore(date) : date;
}

/** The first and last day that a mention means, in a document written on `written`. */
export function resolveMention(
  { phrase, until, length, close }: Mention,
  now: WallClock,
  written: WallDate,
): { first?: WallDate; last?: WallDate } {
  if (length) {
    const offset = { steps: [length], isFromPaper: true, needsDay: false };
    const date = resolvePhrase({ offset }, now, written)?.date ?? written;
    const { year, month } = calendarOf(date);
    return { first: has(close, "monthEnd") ? dateOf(year, month + 1, 0) : date };
  }
  if (!phrase) return { first: now.date };
  const end = until?.parts ?? endOfRange(phrase.parts);
  const first = resolveDay(phrase.parts, now, written);
  const last = end && resolveDay(end, now, written);
  // The year of "1 October to 31 December 2026" is that of its start too.
  return { first: first && last && first > last ? yearBefore(first) : first, last };
}

const isWindow = ({ core, last }: Phrase) =>
  wordsFrom(core.next, last).some(({ gap, is, previous }) =>
    /[-–]/.test(gap)
      ? previous.gap !== gap && previous.next.next.gap !== gap
      : (is.to || is.and) && !is.at,
  );

/** A deadline's time counts only when it is said with the day, and is no opening hours. */
export const deadlineTime = ({ phrase }: Mention): WallTime | null =>
  phrase && !isWindow(phrase) ? resolveTime(phrase.parts) : null;

/** An appointment's time where it stands apart: in a field close by, or in the same or the next sentence. */
export function findTime(
  { sentence, phrase, end, isField }: Mention,
  timesOnPage: TimeMention[],
  next: Mention | undefined,
) {
  if (!phrase || (phrase.parts.clock && !isWindow(phrase))) return;
  const { block } = sentence;
  const column = [
    ...walk(block, "above", 1, 1),
    block,
    ...walk(block, "below", TIME_GAP, ROWS_APART),
  ];
  const [top = 0, bottom = 0] = [column[0]?.top, column.at(-1)?.bottom];
  const isLevel = (cell: Block) => cell.bottom > top && cell.top < bottom;
  const open = timesOnPage.filter(
    (time) =>
      isLevel(time.sentence.block) &&
      !has(time.sentence === sentence ? time.close : time.wide, "closure", "contact"),
  );
  const inRow = open.find(
    (time) => isField && time.isField && rowOf(block).includes(time.sentence.block),
  );
  const labelled =
    inRow ??
    open.find(
      (time) =>
        time.isField &&
        has(time.close, "time") &&
        (time.start > sentence.start || (isField && !phrase.parts.clock)),
    );
  if (phrase.parts.clock) return labelled;

  const isBeforeNextDay = (time: TimeMention) => !next || time.start < next.start;
  return (
    open.find((time) => time.sentence === sentence && isBeforeNextDay(time)) ??
    labelled ??
    open.find(
      (time) =>
        (time.isField || time.sentence.block.lines.some(({ start }) => start === time.start)) &&
        time.start > sentence.start &&
        isBeforeNextDay(time),
    ) ??
    open.find(
      (time) =>
        time.start > end &&
        time.start < end + NEXT_SENTENCE &&
        isBeforeNextDay(time) &&
        (has(time.sentence.cues, "attend", "appointment", "starts") ||
          (time.sentence.block === block &&
            (has(sentence.cues, "attend") ||
              (phrase.parts.weekday && has(time.sentence.cues, "ask"))))),
    )
  );
}
