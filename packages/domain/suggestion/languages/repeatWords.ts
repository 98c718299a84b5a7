/** Words and phrases, separated by commas, as in `language.ts`. */
type Words = string;

/** How a language says that something comes again. */
export type RepeatWords = {
  /** Each key is the interval where no number follows. Under 0, one must follow. */
  every: Partial<Record<"0" | "1" | "2", Words>>;
  /** After a weekday, this means every other one: "un lundi sur deux". */
  alternate?: Words;
  /** A whole rhythm. Each key is an interval and a unit. */
  rhythm: Record<string, Words>;
  /** A weekday in the form that means all of them, from Monday. "|" separates spellings. */
  pluralWeekday?: Words;
  /** Before a weekday, this means all of them: "los lunes". */
  habitual?: Words;
  /** Each key is a run of weekdays, and 1 is Monday. These need an "every", */
  dayGroup: Record<string, Words>;
  /** and these don't. */
  pluralDayGroup: Record<string, Words>;
  /** Beside those of `dayPart`, which also serve a single date. */
  timeOfDay: Record<"morning" | "noon" | "afternoon" | "evening" | "night", Words>;
  /** Beside those of `ordinal`. -1 is the last. */
  nth: Record<string, Words>;
  /** Each key is a day of the month. */
  monthDay?: Record<string, Words>;
  inMonth: Words;
  /** A number and `times` in one word. */
  often?: Record<string, Words>;
  times: Words;
  /** What a course is counted in. */
  sessions: Words;
  /** Between "twice" and "day". */
  per: Words;
  except: Words;
  starting: Words;
  until: Words;
  /** Before how long it goes on, */
  lasting: Words;
  /** or after that. */
  long?: Words;
  afterCompletion: Words;
  /** No rule can hold a repeat that one of these narrows. */
  irregular: Words;

  /** Around the length of a warning: "remind me" 1 week "before". */
  remind: Words;
  earlier: Words;
};
