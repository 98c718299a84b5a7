import type { ContactWords } from "./contactWords";
import type { PostWords } from "./postWords";
import type { RepeatWords } from "./repeatWords";
import type { SpreadsheetWords } from "./spreadsheetWords";

/**
 * Words and phrases, separated by commas. Letter case, accents and punctuation don't matter.
 * "*rechnung" stands for every word that ends so.
 */
type Words = string;
/** Words in counting order, from one. "|" separates the spellings of one entry. */
type Counted = string;

type DayPart = "morning" | "afternoon" | "evening" | "night";
export type Unit = "minute" | "hour" | "day" | "workday" | "week" | "fortnight" | "month" | "year";

type Vocabulary = RepeatWords & {
  month: Counted;
  /** From Monday. */
  weekday: Counted;
  shortWeekday: Counted;
  number: Counted;
  ordinal: Counted;
  ordinalEnding: Words;
  namedDay: Record<"yesterday" | "today" | "tomorrow" | "dayAfterTomorrow" | "weekend", Words>;
  /** Each key counts from this week. */
  week: Record<"-1" | "0" | "1" | "2", Words>;
  periodEnd: Record<"week" | "month" | "nextMonth" | "year", Words>;
  partOfMonth: Record<"1" | "15" | "last", Words>;
  /** Each key is a rule of `holidays.ts`. */
  holiday: Record<string, Words>;
  /** Beside a weekday. "coming" is the first after today; "next" is the one in next week. */
  which: Partial<Record<"this" | "coming" | "next" | "last", Words>>;
  unit: Partial<Record<Unit, Words>>;
  /** Each key is a number of minutes. */
  duration: Record<string, Words>;
  in: Words;
  within: Words;
  later: Words;
  after: Words;
  before: Words;

  dayPart: Record<DayPart, Words>;
  /** Straight after a day, or in one word with it: "Friday night", "Samstagabend". */
  joinedDayPart?: Partial<Record<DayPart, Words>>;
  meridiem?: Record<"am" | "pm", Words>;
  namedHour: Record<"12" | "24", Words>;
  /** Each key is a time zone. */
  zone: Record<string, Words>;
  oClock: Words;
  /** Each key is the minutes that the words add to the hour after them: "halb drei". */
  beforeHour?: Record<string, Words>;
  /** The same, to the hour before them: "ocho y media". */
  afterHour?: Record<string, Words>;
  /** "Ten past three" and "ten to three". */
  minutesFirst?: Record<"1" | "-1", Words>;
  /** "Tres y diez" and "tres menos diez". */
  minutesLast?: Record<"1" | "-1", Words>;

  /** These lead up to a date or time, and leave the title with it. */
  by: Words;
  on: Words;
  at: Words;
  from: Words;
  filler: Words;
  /** These follow one, and leave with it too. */
  tail: Words;
  of: Words;
  ofMonth: Record<"this" | "next", Words>;
  to: Words;
  and: Words;

  /** Near a date, these say that it is of something to do, */
  deadline: Words;
  /** the day on which the paper was written, */
  issued: Words;
  /** something that has happened, */
  past: Words;
  /** a date that no longer holds, */
  replaced: Words;
  /** or mere information. */
  aside: Words;
  /** The first day on which something can be done, which gives way to the last. */
  notBefore: Words;
  /** These ask the reader not to do something: "please don't". */
  doNot: Words;
  /** So do these where they open a clause, or stand beside a date after one of `please`. */
  not: Words;
  please: Words;
  /** Beside one of these, a "not" forbids nothing: "don't forget", */
  stillAsked: Words;
  /** nor does it after one of these. */
  if: Words;
  openingHours: Words;
  /** These mean opening hours only straight before a day or time. */
  open: Words;
  timeLabel: Words;
  /** With one of these, "at 7" is in the evening. */
  evening: Words;
  /** These say nothing without their date, so they are no part of a title. */
  dateLabel: Words;
  /** A number after one of these is no date, */
  reference: Words;
  /** nor is a number before one of these. */
  measure: Words;
  /** Near one of these, "4.2.28" is a version. */
  software: Words;
  notADate: Words;
  /** Days and months that are also first names. */
  name?: Words;
  /** Months and short weekdays that are everyday words too. */
  homonym?: Words;

  salutation: Words;
  greeting: Words;
  closing: Words;
  subjectLabel: Words;
  /** What letters are about. */
  subject: Words;
  honorific: Words;
  addressee: Words;
  organisation: Words;
  streetBefore: Words;
  streetAfter?: Words;
  /** Headings and screen furniture that say nothing about the task. */
  boilerplate: Words;
  /** How a dictated task starts. */
  request: Words;
  /** A sentence can't end with one of these, so it goes on in the next line. */
  joiner: Words;
  article: Words;
  /** What people write down to do. */
  verb: Words;
  /** Further everyday words, by which the language is told from the others. */
  common: Words;
};

export type Tag = keyof Vocabulary;

export type Language = {
  code: string;
  /** A twelve-hour clock, "March 3" as well as "3 March", and "the 3rd" for a day alone. */
  hasEnglishHabits?: boolean;
  /** "14.1." and "am 14." are dates. */
  hasOrdinalDot?: boolean;
  capitalisesNouns?: boolean;
  words: Vocabulary;
  post: PostWords;
  contact: ContactWords;
  spreadsheet: SpreadsheetWords;
  bring: {
    /** Each finds the things in a request such as "Please bring your card and this letter". */
    requests: RegExp[];
    /** What joins the last two of them. "|" separates the words. */
    and: string;
    startOfThing: RegExp;
  };
};
