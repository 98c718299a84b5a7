import { type Due, isOverdue } from "../due/due";
import { DAY_MINUTES, UNIT_MINUTES } from "../reminder/reminderSet";
import { addMinutes } from "../time/wallTime";
import { CASUAL_AFTERNOON } from "./dates/clockTime";
import type { FoundDate } from "./dates/findDates";
import { type Parts, type Phrase, namesDay } from "./dates/phrase";
import type { ReadingContext } from "./dates/readingContext";
import { readLength } from "./dates/relativeDate";
import { resolvePhrase, resolveTime, usualTimeOf } from "./dates/resolvePhrase";
import { readText } from "./readText";
import type { Repeat } from "./repeats/resolveRepeat";
import { SEARCHED_CHARACTERS, tidyLine, tidyMessage } from "./text/tidyText";
import { type Word, endsClause, numberOf, skip } from "./text/word";
import { spansWithout, textOfSpans } from "./titles/withoutDate";

type TypedTask = {
  title: string;
  due: Due | null;
  repeat?: Repeat;
  /** "Remind me 1 week before": how long before, and in which words. */
  warning?: { minutes: number; words: string };
  hasUnclearRepeat?: boolean;
};

const MINUTES: Partial<Record<string, number>> = {
  ...UNIT_MINUTES,
  fortnight: 14 * DAY_MINUTES,
  month: 30 * DAY_MINUTES,
};

function readWarning(first: Word): (Phrase & { minutes: number }) | undefined {
  const core = skip(first, "remind");
  const { unit } = skip(core, "article").is;
  const length =
    readLength(core) ?? (unit && { value: { amount: 1, unit: unit.value }, last: unit.last });
  const earlier = length?.last.next.is.earlier?.last;
  // German and Dutch put the verb last.
  const last = core === first ? earlier?.next.is.remind?.last : earlier;
  const minutes = length && length.value.amount * (MINUTES[length.value.unit] ?? 0);
  // In "remind me 2 days before Christmas" the words are the date.
  if (!last || !minutes || (core !== first && !endsClause(last))) return;
  return { parts: {}, first: first.previous.is.and ? first.previous : first, core, last, minutes };
}

/** What is typed is meant from now on: "tonight" has an hour, and "today 7:30" has not passed. */
function asTyped(
  { due, phrases }: FoundDate,
  [opening]: Word[],
  { now, day }: ReadingContext,
): Due {
  const parts: Parts = Object.assign({}, ...phrases.map((phrase) => phrase.parts));
  const { clock, dayPart } = parts;
  // "Sunday school 10am" keeps its name, and is on that day.
  const weekday = opening?.is.notADate && !namesDay(parts) && !day && numberOf(opening, "weekday");
  if (weekday) return resolvePhrase({ ...parts, weekday: { day: weekday.value } }, now) ?? due;
  if (dayPart && !due.time) {
    const named = phrases[0]?.last.is.timeOfDay?.value;
    const usual = { date: due.date, time: usualTimeOf(named === "noon" ? named : dayPart) };
    const nextHour = addMinutes({ ...now, time: `${now.time.slice(0, 2)}:00` }, 60);
    return isOverdue(usual, now) ? nextHour : usual;
  }
  if (!clock || dayPart || clock.meridiem || phrases.some(({ last }) => last.ends.zone)) return due;
  const isToday = namesDay(parts)
    ? due.date === now.date && clock.afternoonUpTo > 0
    : !day && clock.afternoonUpTo >= CASUAL_AFTERNOON;
  const [said, later] = [due.time, resolveTime({ clock, dayPart: "evening" })];
  return isToday && said && later && said < now.time && later >= now.time
    ? { date: now.date, time: later }
    : due;
}

/** The comma of "Call Gran on Sunday, take flowers" stays. */
function without(line: string, phrases: Phrase[]): string {
  const spans = spansWithout(line, { start: 0, end: line.length }, phrases).map((span, index) =>
    index > 0 && line.endsWith(", ", span.start) ? { ...span, start: span.start - 2 } : span,
  );
  return textOfSpans(line, spans).replaceAll(" , ", ", ");
}

function readLine(line: string, context: ReadingContext) {
  const { page, dates, repeat, hasUnclearRepeat } = readText(
    line.slice(0, SEARCHED_CHARACTERS),
    context,
    { isTyped: true },
  );
  const date = dates.find(({ isProposed }) => isProposed);
  const title = date && without(line, date.phrases);
  const task: TypedTask | undefined = title
    ? { title, due: asTyped(date, page.words, context), ...(repeat && { repeat }) }
    : undefined;
  return { task, words: page.words, hasUnclearRepeat };
}

/** One typed line, split into its date, its repeat, its warning and the rest, which is never cut. */
export function readTypedTask(text: string, context: ReadingContext): TypedTask {
  const line = tidyMessage(text);
  const { task, words, hasUnclearRepeat } = readLine(line, context);
  const [warning] = words.some(({ is }) => is.remind)
    ? words.flatMap((word) => readWarning(word) ?? [])
    : [];
  const warned = warning && readLine(without(line, [warning]), context).task;
  if (warned) {
    const words = line.slice(warning.first.start, warning.last.end);
    return { ...warned, warning: { minutes: warning.minutes, words } };
  }
  const title = line === tidyLine(text) ? text : line;
  return task ?? { title, due: null, ...(hasUnclearRepeat && { hasUnclearRepeat }) };
}
