import { type Pausable, pausableFlatMap, pausableMap } from "../../time/pausable";
import { findPhrases, isLedBy } from "../dates/findPhrases";
import { isPartOfName } from "../dates/names";
import { type Offset, type Phrase, namesDay } from "../dates/phrase";
import { mayCountTime, readLength } from "../dates/relativeDate";
import { runsTo } from "../dates/surroundings";
import { type Context, inContext } from "../document/context";
import { has, isWholly, named } from "../document/cues";
import { type Document, type Sentence, type Value, isProse, valueAt } from "../document/document";
import type { CueName } from "../languages/postWords";
import { type Read, type Word, wordsFrom } from "../text/word";

/** A day (`until` ends its range), a number of days, or neither: "at once". */
type When = Value & { phrase?: Phrase; until?: Phrase; length?: Offset; isLimit: boolean };
export type Mention = When & Context;
export type TimeMention = Value & Context & { phrase: Phrase };

const LABELS: CueName[] = [
  "due",
  "deadline",
  "terms",
  "issued",
  "date",
  "period",
  "record",
  "previous",
  "next",
  "starts",
  "ends",
  "delivery",
  "reading",
  "collects",
  "appointment",
  "attend",
  "anew",
  "cancelled",
  "pay",
  "send",
];
const PAYING: CueName[] = ["pay", "due", "terms", "amountDue"];
/** In anything longer, "Friday" without a date is an opening day. */
const SHORT_LETTER_WORDS = 120;
const LABEL_WORDS = 5;

const isShort = ({ words }: Document) => words.length <= SHORT_LETTER_WORDS;

const isRange = (start: Phrase, end: Phrase) =>
  runsTo(start.last, end) ||
  (isLedBy(start, "from") && start.last.next.is.and?.last.next === end.first);

/** "The 15th of this month", but not "of each month". */
const isInThisMonth = ({ core, last }: Phrase) =>
  last.ends.ofMonth && !wordsFrom(core, last).some(({ is }) => is.every);

function* findDays(document: Document, phrases: Phrase[]): Pausable<When[]> {
  const days: When[] = [];
  yield* pausableMap(phrases, (phrase, index) => {
    const { calendar, offset, namedDay, periodEnd } = phrase.parts;
    const isDay =
      calendar?.month ||
      ((periodEnd || isInThisMonth(phrase)) && isLedBy(phrase, "by")) ||
      (isShort(document) &&
        namesDay(phrase.parts) &&
        !offset &&
        namedDay !== "today" &&
        !phrase.first.previous.ends.unit);
    const value = isDay && valueAt(document, { start: phrase.first.start, end: phrase.last.end });
    if (!value || isPartOfName(phrase, document.language)) return;
    const before = days.at(-1);
    // "By 5 pm local time on 3 May".
    const time = index > 0 ? phrases[index - 1] : undefined;
    const followsLimit =
      time !== undefined &&
      !namesDay(time.parts) &&
      isLedBy(time, "by") &&
      value.start - time.last.end < 16 &&
      time.last.end > value.sentence.start;
    const isMoved = has(value.sentence.cues, "moved");
    if (before?.phrase && !before.until && !isMoved && isRange(before.phrase, phrase))
      Object.assign(before, { until: phrase, end: value.end });
    else
      days.push({
        phrase,
        isLimit:
          isLedBy(phrase, "by") ||
          followsLimit ||
          named(value.sentence.cues, "until").some(({ end }) => end === phrase.core.previous.end),
        start: value.start,
        end: value.end,
        sentence: value.sentence,
      });
  });
  return days;
}

/** Forms that no note would use: "Net 30", "30 j", "sous quinzaine". */
function readDays(word: Word): Read<Offset> {
  const unit = word.previous.ends.within && word.is.unit?.value;
  if (unit === "week" || unit === "fortnight") return { value: { amount: 1, unit }, last: word };
  const isNet =
    word.previous.text.startsWith("net") &&
    /^ ?$/.test(word.gap) &&
    !/^[.,]$|[%€]/.test(word.next.gap);
  if (!word.digits || word.digits > 180 || !(isNet || word.next.text === "j")) return;
  return { value: { amount: word.digits, unit: "day" }, last: isNet ? word : word.next };
}

function findLengths(sentence: Sentence): When[] {
  const lengths: When[] = [];
  sentence.words.forEach((word) => {
    const isCount =
      word.digits !== undefined || (word.isTagged && (word.is.number || word.is.unit));
    if (!isCount || word.start < (lengths.at(-1)?.end ?? 0)) return;
    const length = ((word.isTagged || mayCountTime(word)) && readLength(word)) || readDays(word);
    if (
      !length ||
      length.last.end > sentence.end ||
      ["minute", "hour", "year"].includes(length.value.unit)
    )
      return;
    const within = word.previous.ends.within;
    lengths.push({
      start: (within ?? word).start,
      end: length.last.end,
      sentence,
      length: length.value,
      isLimit: Boolean(within),
    });
  });
  return lengths;
}

const canBeCore = ({ digits, text, is }: Word) =>
  digits === undefined
    ? is.month ||
      is.weekday ||
      is.shortWeekday ||
      is.ordinal ||
      is.partOfMonth ||
      is.periodEnd ||
      is.namedHour
    : text.length <= 4;

/** The words of a long letter on which a date can start: a number or a name, or what leads up to it. */
function possibleStarts(words: Word[]): Word[] {
  const starts = new Set<Word>();
  const leadsToStart = ({ is }: Word) =>
    (is.by ?? is.on ?? is.at ?? is.from ?? is.filler ?? is.which ?? is.number ?? is.of) &&
    Object.values(is).some(({ last }) => starts.has(last.next));
  for (let at = words.length - 1; at >= 0; at--) {
    const word = words[at] as Word;
    if (!word.isTagged && word.digits === undefined) continue;
    if (canBeCore(word) || (starts.size > 0 && leadsToStart(word))) starts.add(word);
  }
  return [...starts].reverse();
}

/** "07.50" could be a price, but not in a field for the time. */
function findTimeCells({ blocks }: Document): Phrase[] {
  const cells = blocks.filter(
    ({ text }) => text.length <= 5 && /^(?:[01]?\d|2[0-3])\.[0-5]\d$/.test(text),
  );
  return cells.flatMap(({ words: [first, last], above, before }) => {
    const isLabelled = [above, before].some((label) => label && isWholly(label, "time"));
    if (!first || !last || !isLabelled) return [];
    const clock = { hour: Number(first.text), minutes: Number(last.text), afternoonUpTo: 0 };
    return { parts: { clock }, first, core: first, last };
  });
}

/** "Within 14 days" and "at once". */
function findUndated(sentence: Sentence): When[] {
  const { cues, block } = sentence;
  const found = findLengths(sentence).filter(
    ({ isLimit }) => isLimit || !isProse(sentence.words) || has(cues, ...PAYING, "fromDocument"),
  );
  // A reminder that names no day wants its money now.
  cues.forEach(({ name, start, end }) => {
    if (name === "atOnce" || (name === "reminder" && block.zone === "heading"))
      found.push({ start, end, sentence, isLimit: false });
  });
  return found;
}

/** Everything that says when, in the order of the text, and apart from it the times without a day. */
export function* findMentions(
  document: Document,
): Pausable<{ mentions: Mention[]; times: TimeMention[] }> {
  const phrases = yield* pausableFlatMap(document.blocks, ({ words }) =>
    findPhrases(isShort(document) ? words : possibleStarts(words), document),
  );
  const undated = yield* pausableFlatMap(document.sentences, findUndated);
  const days = yield* findDays(document, phrases);
  const all = days.concat(undated).sort((a, b) => a.start - b.start);
  const times = phrases.concat(findTimeCells(document)).flatMap((phrase) => {
    const value =
      !namesDay(phrase.parts) &&
      valueAt(document, { start: phrase.first.start, end: phrase.last.end });
    return value ? { phrase, ...value } : [];
  });
  const mentions = (yield* inContext<When>(all, LABELS)).filter(
    ({ phrase, length, close, sentence }) =>
      phrase ||
      length ||
      has(close, ...PAYING) ||
      (sentence.block.zone === "heading" && has(close, "reminder")),
  );
  for (const mention of mentions)
    mention.isLimit ||=
      mention.label.length <= LABEL_WORDS && mention.label.some(({ is }) => is.by);
  return { mentions, times: yield* inContext(times, ["time", "closure"]) };
}
