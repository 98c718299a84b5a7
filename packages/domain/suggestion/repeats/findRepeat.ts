import type { WallDate } from "../../time/wallTime";
import { leanToEvening } from "../dates/findDates";
import type { DateContext, PartContext, Phrase } from "../dates/phrase";
import { type Word, isLowerCase, longestOf, skip, wordsFrom } from "../text/word";
import { readDaysOfMonth, readExcept, readWeekdays } from "./days";
import { readCount, readDates, readDuration, readStart, readUntil } from "./ends";
import type { PartReader, RepeatPart, Said } from "./repeatPart";
import { type Repeat, resolveRepeat } from "./resolveRepeat";
import { readAdverb, readEvery, readFrequency } from "./rhythm";
import { readTimes } from "./times";

type FoundPart = RepeatPart & { first: Word; core: Word };

const readFixedWords: PartReader = ({ is: { afterCompletion, inMonth } }) =>
  afterCompletion
    ? { said: { isAfterCompletion: true }, last: afterCompletion.last, kind: "sure" }
    : inMonth && { said: { isInMonth: true }, last: inMonth.last, kind: "doubtful" };

const READERS = [
  readFixedWords,
  readAdverb,
  readFrequency,
  readEvery,
  readExcept,
  readUntil,
  readStart,
  readCount,
  readDuration,
  readWeekdays,
  readDaysOfMonth,
  readTimes,
];
const LEADS = ["by", "on", "at", "from", "filler", "of", "habitual", "starting"] as const;
const MAX_LEADS = 3;
/** A repeat is looked for in a line or a short note, and not in pages of text. */
const MAX_WORDS = 80;

function readPart(first: Word, date: DateContext): FoundPart | undefined {
  const lead: PartContext["lead"] = { at: first.gap.includes("@") };
  const context = { ...date, lead, said: {} };
  // The "A" of "vitamina A" and the "on" of "put the heating on every day" belong to the title.
  const isInitial = /^[A-Z]$/.test(first.raw) && first.gap === " ";
  let core = first;
  for (let count = 0; count <= MAX_LEADS && !isInitial; count++) {
    if (
      core !== first &&
      first.is.on &&
      !first.is.of &&
      (core.is.rhythm || core.is.every?.value === "1")
    )
      return;
    for (const read of READERS) {
      const part = read(core, context);
      if (part) return { ...part, first, core };
    }
    const last = longestOf(core, LEADS);
    if (!last || /[,;:!?]/.test(last.next.gap)) break;
    const { by, on, at, from, habitual, starting } = core.is;
    lead.at = at?.last === last;
    lead.by ||= Boolean(by);
    lead.on ||= Boolean(on || habitual);
    lead.from ||= Boolean(from || starting);
    core = last.next;
  }
  const dates = readDates(first, context);
  return dates && { ...dates, first, core: first };
}

function findParts(words: Word[], context: DateContext): FoundPart[] {
  const parts: FoundPart[] = [];
  let readUpTo = 0;
  for (const word of words) {
    if (word.start < readUpTo || (word.digits === undefined && !word.isTagged)) continue;
    const part = word.is.notADate ? undefined : readPart(word, context);
    if (part) parts.push(part);
    readUpTo = (part ?? word.is.notADate)?.last.end ?? 0;
  }
  return parts;
}

/** A doubtful part counts straight after another, and days also straight before one. */
function withoutStrays(parts: FoundPart[]): FoundPart[] {
  const kept: FoundPart[] = [];
  parts.forEach((part, index) => {
    const next = parts[index + 1];
    const follows = kept.at(-1)?.last.next === part.first;
    const isDays =
      part.said.monthDays ||
      part.said.isInMonth ||
      part.said.often ||
      (part.said.weekdays && !next?.said.weekdays);
    const leads =
      isDays && next?.first === part.last.next && (next.kind !== "doubtful" || next.said.isInMonth);
    if (part.kind !== "doubtful" || follows || leads) kept.push(part);
  });
  return kept;
}

/** Nothing when a part comes twice, as in "Mon at 6 and Thu at 7". */
function merged(parts: FoundPart[]): Said | undefined {
  const all: Record<string, unknown> = {};
  for (const { said } of parts)
    for (const [key, value] of Object.entries(said)) {
      if (!value) continue;
      if (key in all && JSON.stringify(all[key]) !== JSON.stringify(value)) return;
      all[key] = value;
    }
  return all;
}

/** "Mon Wed Fri", "morning and night" and "3 and 10 May" repeat without saying so. */
function isImplied(parts: FoundPart[]): boolean {
  const { weekdays = [], times = [], dates = [] } = merged(parts) ?? {};
  if (dates.length > 0) return dates.length > 1 && dates.every(({ calendar }) => calendar?.month);
  if (weekdays.length > 0) return weekdays.length > 1 && times.length > 0;
  return times.length > 1 && times.every(({ dayPart }) => dayPart);
}

/** A word left over that changes what the repeat means: "except holidays", "until further notice". */
function narrows(word: Word, used: Set<Word>): boolean {
  const { is, previous, next } = word;
  if (is.irregular && !previous.ends.lasting) return true;
  if (used.has(word)) return false;
  if (is.week || (is.and && used.has(previous) && next.digits && !used.has(next))) return true;
  const isSmallWord = is.joiner || is.filler || is.common;
  if (is.except && (!isSmallWord || used.has(previous))) return true;
  if (is.until && !isSmallWord && used.has(previous)) return true;
  // "Every Saturday in March", "Monday or Tuesday" and "the day before every holiday".
  const { in: within, from, until } = previous.ends;
  if (is.month && (within || from || until) && (!is.homonym || !isLowerCase(word) || !next.text))
    return true;
  if (
    is.joiner &&
    !is.and &&
    used.has(previous) &&
    used.has(next) &&
    (next.is.weekday || next.digits)
  )
    return true;
  return Boolean(is.unit && next !== skip(skip(next, "before"), "after") && used.has(next.next));
}

type FoundRepeat = Repeat & { phrases: Phrase[] };

/**
 * The repeat that these words ask for, or "unclear" for one that no rule can hold. Only in a typed
 * line does it do without a word such as "every": on paper, "Mon–Fri 9am" are opening hours.
 */
export function findRepeat(
  words: Word[],
  context: DateContext & { day?: WallDate; isTyped: boolean },
): FoundRepeat | "unclear" | undefined {
  if (words.length > MAX_WORDS) return;
  const found = findParts(words, context);
  const parts = withoutStrays(found);
  const isSaid = parts.some(({ kind }) => kind === "repeat");
  if (!isSaid && !(context.isTyped && isImplied(parts))) return;

  const said = merged(parts);
  const used = new Set(parts.flatMap(({ first, last }) => wordsFrom(first, last)));
  if (!said || words.some((word) => narrows(word, used))) return "unclear";
  // "Tuesday and Thursday at 6" is just those two.
  if (!isSaid && said.weekdays?.length === 2 && !said.until && !said.length)
    said.count ??= 2 * (said.times?.length ?? 1);
  if (said.times?.length === 1) {
    // "Morning run every day at 6".
    said.dayPart ??= found.find((part) => part.said.dayPart)?.said.dayPart;
    leanToEvening(words, said.times);
  }
  const repeat = resolveRepeat(said, context.now, context.day);
  const phrases = parts.map(({ first, core, last }) => ({
    parts: {},
    first: first.previous.is.and && used.has(first.previous.previous) ? first.previous : first,
    core,
    last,
  }));
  return repeat ? { ...repeat, phrases } : "unclear";
}
