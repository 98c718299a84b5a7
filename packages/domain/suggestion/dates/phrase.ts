import type { WallClock } from "../../time/wallTime";
import type { Language, Unit } from "../languages/language";
import type { Word } from "../text/word";

/** `lastDay` is the "6" of "4 to 6 October". */
export type CalendarDate = {
  day: number | "last";
  month?: number;
  year?: number;
  lastDay?: number;
};
export type Offset = { amount: number; unit: Unit };
export type Clock = {
  hour: number;
  /** Negative in "ten to three". */
  minutes: number;
  meridiem?: string;
  /** An hour up to this one means the afternoon, unless the words say otherwise. */
  afternoonUpTo: number;
};

/** What a phrase says. Each part comes at most once, in any order. */
export type Parts = {
  calendar?: CalendarDate;
  namedDay?: string;
  /** 1 is Monday. */
  weekday?: { day: number; which?: string };
  week?: number;
  periodEnd?: string;
  offset?: { steps: Offset[]; isFromPaper: boolean; needsDay: boolean };
  clock?: Clock;
  dayPart?: string;
};

/** A doubtful part, such as "sat" or "1/2", counts only beside another part. */
export type Part = { parts: Parts; last: Word; isDoubtful?: boolean } | undefined;

/** A run of words that says when. `first` includes the words that lead up to `core`: "by the". */
export type Phrase = { parts: Parts; first: Word; core: Word; last: Word };

export type DateContext = { now: WallClock; language: Language; isMonthFirst: boolean };

/** Which kinds of words led up to a part, and what the phrase has said so far. */
export type PartContext = DateContext & {
  lead: { by?: boolean; on?: boolean; at?: boolean; from?: boolean; filler?: boolean };
  said: Parts;
};

/** The "6 October" of "4 to 6 October". */
export const endOfRange = ({ calendar }: Parts): Parts | undefined =>
  calendar?.lastDay ? { calendar: { ...calendar, day: calendar.lastDay } } : undefined;

export const namesDay = ({
  calendar,
  namedDay,
  weekday,
  week,
  periodEnd,
  offset,
}: Parts): boolean =>
  Boolean(calendar || namedDay || weekday || week || periodEnd || (offset && !offset.needsDay));
