import type { Clock, Offset, PartContext, Parts } from "../dates/phrase";
import type { Tag } from "../languages/language";
import { type Read, type Word, endsClause, longestOf } from "../text/word";

/** "At 8", "in the evening" or both. `end` is the "6" of "from 8 to 6". */
export type TimeOfDay = { clock?: Clock; dayPart?: string; end?: Clock };

/** What a repeat's words say. Each part comes at most once, in any order. */
export type Said = {
  period?: Offset;
  /** The "twice" of "twice a day". */
  perPeriod?: number;
  /** 1 is Monday. */
  weekdays?: number[];
  except?: number[];
  nth?: number[];
  monthDays?: number[];
  isInMonth?: boolean;
  times?: TimeOfDay[];
  dayPart?: string;
  dates?: Parts[];
  start?: Parts;
  until?: Parts;
  length?: Offset;
  /** "3 times", which can be in all or in each period. */
  often?: number;
  count?: number;
  isAfterCompletion?: boolean;
  /** Something that no rule can hold. */
  isIrregular?: boolean;
};

/**
 * A "repeat" part makes the line a repeat. A "sure" one belongs to that wherever it stands, and a
 * "doubtful" one only beside another part.
 */
export type RepeatPart = { said: Said; last: Word; kind: "repeat" | "sure" | "doubtful" };
export type PartReader = (word: Word, context: PartContext) => RepeatPart | undefined;

const PART_STARTS = [
  "and",
  "at",
  "by",
  "on",
  "of",
  "from",
  "every",
  "rhythm",
  "inMonth",
  "except",
  "starting",
  "until",
  "lasting",
] as const;

/** Whether a number ends here, and doesn't count or rank a thing: "the 2nd floor". */
export const isClosed = (last: Word): boolean =>
  endsClause(last) || last.next.digits !== undefined || Boolean(longestOf(last.next, PART_STARTS));

const LIST_MAX = 31;
const LEADS_MAX = 3;

/** Tries here, and then past each word of these kinds. */
export function readPast<Found>(
  first: Word,
  leads: readonly Tag[],
  read: (word: Word) => Found | undefined,
): Found | undefined {
  let word: Word | undefined = first;
  for (let count = 0; word && count <= LEADS_MAX; count++) {
    const found = read(word);
    if (found) return found;
    word = longestOf(word, leads)?.next;
  }
}

const LIST_LEADS = ["and", "on", "at", "every", "habitual", "filler"] as const;

/** "A, B and on C". */
export function readList<Item>(
  first: Word,
  read: (word: Word, before?: Read<Item>) => Read<Item>,
): Read<Item[]> {
  const value: Item[] = [];
  let last: Word | undefined;
  for (let item = read(first); item && value.length < LIST_MAX;) {
    const before = item;
    value.push(item.value);
    last = item.last;
    item = readPast(last.next, LIST_LEADS, (word) => read(word, before));
  }
  return last && { value, last };
}
