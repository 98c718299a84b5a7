import type { Due } from "../../due/due";
import { type Page, hasTag } from "../text/page";
import { type Word, startsLine, wordsFrom } from "../text/word";
import { CASUAL_AFTERNOON } from "./clockTime";
import { findPhrases } from "./findPhrases";
import { type Judged, judgePhrases } from "./judgePhrases";
import { withoutLookalikes } from "./lookalikes";
import { type Clock, type DateContext, type Phrase, namesDay } from "./phrase";
import { resolveTime } from "./resolvePhrase";
import { runsTo, wordsBefore } from "./surroundings";

/** A date, and the phrases that say it: a card gives the day and the time in two places. */
export type FoundDate = { due: Due; phrases: Phrase[]; isProposed: boolean };

const LATE_EVENING = 8;
const LINES_APART = 3;
/** On anything longer, a time without a day is a stamp or a timetable. */
const LINES_FOR_TIME_ALONE = 4;

const sharesSentence = (a: Phrase, b: Phrase) =>
  a.last.sentence === b.first.sentence ||
  a.first.sentence === b.last.sentence ||
  a.core.line === b.core.line;

/** "Time: 9:45", or a time that has its line to itself. */
const isTimeField = (time: Phrase) =>
  (startsLine(time.first) && (startsLine(time.last.next) || !/\n./.test(time.first.gap))) ||
  wordsBefore(time).some((word) => word.ends.timeLabel);

/** A time without any day is a task's when it stands in its line, or is said to be: "at 14:00". */
function meansToday({ first, core, last }: Phrase, { kind, lines }: Page): boolean {
  const isRange = wordsFrom(core.next, last).some(({ gap, is }) => is.to || /[-–]/.test(gap));
  const isOfTask =
    core.line === lines[0]?.first.line ||
    (!isRange && (first !== core || startsLine(first) || Boolean(lines[0]?.first.is.boilerplate)));
  return kind === "chat" || (lines.length <= LINES_FOR_TIME_ALONE && isOfTask);
}

/** The day that a time without one belongs to: in its sentence, or else a few lines away. */
function dayOf(time: Phrase, neighbours: (Judged | undefined)[]): Judged | undefined {
  const days = neighbours.flatMap((each) => (each && namesDay(each.phrase.parts) ? each : []));
  return (
    days.find(({ phrase }) => sharesSentence(phrase, time)) ??
    days.find(
      ({ phrase }) =>
        Math.abs(phrase.core.line - time.core.line) <= LINES_APART && isTimeField(time),
    )
  );
}

/** "Dinner at 7" is in the evening. */
export function leanToEvening(words: Word[], times: { clock?: Clock }[]): void {
  if (!hasTag({ words }, "evening")) return;
  for (const { clock } of times)
    if (clock?.afternoonUpTo === CASUAL_AFTERNOON) clock.afternoonUpTo = LATE_EVENING;
}

/** The dates worth offering: those of something to do first, and each kind from the earliest. */
export function findDates(page: Page, context: DateContext): FoundDate[] {
  const phrases = withoutLookalikes(findPhrases(page.words, context), page, context);
  leanToEvening(
    page.words,
    phrases.map(({ parts }) => parts),
  );
  const judged = judgePhrases(page, phrases, context);
  const hasDay = judged.some(({ phrase }) => namesDay(phrase.parts));

  const dates = new Map<Judged | undefined, FoundDate>();
  for (const each of judged) {
    const { phrase, due, verdict } = each;
    if (
      due &&
      verdict !== "none" &&
      (namesDay(phrase.parts) || (!hasDay && meansToday(phrase, page)))
    )
      dates.set(each, { due, phrases: [phrase], isProposed: verdict === "due" });
  }
  judged.forEach(({ phrase, verdict }, index) => {
    const before = judged[index - 1];
    if (namesDay(phrase.parts)) {
      if (before && runsTo(before.phrase.last, phrase)) dates.get(before)?.phrases.push(phrase);
      return;
    }
    // "Doors 19:00, start 20:00".
    const followsDoors =
      before?.phrase.first.previous.ends.notBefore && !namesDay(before.phrase.parts);
    const day = dayOf(phrase, [followsDoors ? judged[index - 2] : before, judged[index + 1]]);
    const date = dates.get(day);
    if (!date || (date.due.time && !followsDoors) || verdict === "none") return;
    date.due = { ...date.due, time: resolveTime({ ...day?.phrase.parts, ...phrase.parts }) };
    date.phrases.push(phrase);
  });

  // Of two mentions of a day, the one with a time says more.
  return Array.from(dates.values(), (date) => ({
    date,
    rank: `${date.isProposed ? 0 : 1} ${date.due.date} ${date.due.time ?? "24"}`,
  }))
    .sort((a, b) => Number(a.rank > b.rank) - Number(a.rank < b.rank))
    .map(({ date }) => date);
}
