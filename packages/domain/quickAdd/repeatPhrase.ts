import { MONDAY_TO_FRIDAY, type RepeatRule, repeatRuleSchema } from "../repeat/repeatRule";
import type { CalendarUnit, WallTime } from "../time/wallTime";

/** `rest` is the text without the phrase. */
export type RepeatPhrase = { rule: RepeatRule; rest: string; time?: WallTime; dayOfMonth?: number };

const WEEKDAYS = [
  "sun(?:day)?|sonntag",
  "mon(?:day|tag)?",
  "tue(?:s|sday)?|dienstag",
  "wed(?:nesday)?|mittwoch",
  "thu(?:rs?|rsday)?|donnerstag",
  "fri(?:day)?|freitag",
  "sat(?:urday)?|samstag|sonnabend",
];
const GERMAN_SHORT_DAYS = ["so", "mo", "di", "mi", "do", "fr", "sa"];
// From two upwards.
const COUNTS = [
  "two|other|second|zwei(?:te[ns]?)?",
  "three|drei",
  "four|vier",
  "five|fünf",
  "six|sechs",
  "seven|sieben",
  "eight|acht",
  "nine|neun",
  "ten|zehn",
  "eleven|elf",
  "twelve|zwölf",
];

type Period = { unit: CalendarUnit; times?: number; weekdays?: number[]; time?: WallTime };
const PERIODS: [nouns: string, adverbs: string, Period][] = [
  ["days?|tage?", "daily|täglich", { unit: "day" }],
  ["weeks?|wochen?", "weekly|wöchentlich", { unit: "week" }],
  ["fortnight", "fortnightly|zweiwöchentlich", { unit: "week", times: 2 }],
  ["months?|monate?", "monthly|monatlich", { unit: "month" }],
  ["quarter(?! (?:of an )?hour)|quartal", "quarterly|vierteljährlich", { unit: "month", times: 3 }],
  ["years?|jahre?", "yearly|annually|jährlich", { unit: "year" }],
  [
    "weekday|workday|werktag|wochentag",
    "weekdays|werktags|wochentags",
    { unit: "week", weekdays: MONDAY_TO_FRIDAY },
  ],
  ["morning|morgen", "mornings", { unit: "day", time: "08:00" }],
  ["evening|night|abend", "evenings|nightly", { unit: "day", time: "19:00" }],
];

const END = "(?![a-zß-ÿ\\d’'-])";
const listOf = (item: string) => `${item}(?:(?:, ?|,? (?:and|und) | ?[&/+] ?)${item}){0,6}`;
// "So" and "do" are English words too, so these need a German start before them.
const SHORT_DAY = `(?<=(?:jeden?|alle|lich) .{0,40})(?:${GERMAN_SHORT_DAYS.join("|")})`;
const DAY = `(?:(?:${WEEKDAYS.join("|")})s?|${SHORT_DAY})${END}\\.?`;
const PLURAL_DAY = `(?:(?:sun|mon|tues|wednes|thurs|fri|satur)days|(?:sonn|mon|diens|donners|frei|sams)tags|mittwochs)${END}`;
const COUNT = `\\d{1,4}(?:nd|\\.)?|${COUNTS.join("|")}`;

const EVERY = `(?:every|each|alle(?= (?:${COUNT}) )|jede[ns]?) (?:(?<count>${COUNT}) )?`;
const NOUN = `(?<noun>${PERIODS.map(([nouns]) => nouns).join("|")})${END}`;
// "Weekly" is an adjective too, so it counts only where no noun follows. German inflects its adjectives.
const ADVERB = `(?<adverb>${PERIODS.map(([, adverbs]) => adverbs).join("|")})${END}`;
const ENGLISH_ADVERB_END = /^(?:[,.!]|$| (?:at|on|from|starting|after|\d))/i;

const PHRASE = new RegExp(
  `(?:^|,? )(?:${EVERY}(?:${NOUN}|(?<days>${listOf(DAY)}))|(?:on |immer )?(?:${ADVERB}|(?<plurals>${listOf(PLURAL_DAY)})))` +
    `(?: (?:on|am) (?<onDays>${listOf(DAY)})| (?:on the|am) (?<dayOfMonth>0?[1-9]|[12]\\d|3[01])(?:st|nd|rd|th|\\.)(?= |$))?` +
    `(?<after>,? (?:after (?:completion|(?:it['’]s |it is )?done)|nach (?:der )?erledigung)${END})?` +
    "(?: (?:starting(?: on)?|from|ab(?: dem)?)(?= (?:\\d|to(?:day|morrow)|next|heute|morgen|nächst)))?",
  "gi",
);
// Rhythms that a rule can't hold. No repeat is better than a wrong one.
const UNSUPPORTED =
  /\b(?:of (?:the|each|every) month|im Monat|(?:des|jeden) Monats|except|außer|until|bis(?! \S+ ?Uhr)|twice|(?:\d|three|four) times|(?:\d-?|zwei|drei|vier)mal|[2-9]x)\b/i;

const isWord = (pattern: string, word = "") => new RegExp(`^(?:${pattern})$`, "i").test(word);

const readCount = (word: string | undefined) =>
  word ? Number(word.match(/\d+/) ?? COUNTS.findIndex((pattern) => isWord(pattern, word)) + 2) : 1;

const readWeekdays = (list: string) =>
  WEEKDAYS.flatMap((pattern, weekday) =>
    list
      .split(/[^a-z]+/i)
      .some((word) => isWord(`(?:${pattern})s?|${GERMAN_SHORT_DAYS[weekday]}`, word))
      ? weekday
      : [],
  );

/** Finds "every Monday", "alle 3 Tage" and their kind in one typed line. */
export function findRepeatPhrase(typed: string): RepeatPhrase | null {
  const text = typed.normalize("NFC").replace(/\s+/g, " ").trim();
  if (UNSUPPORTED.test(text)) return null;
  for (const match of text.matchAll(PHRASE)) {
    const { count, noun, adverb, days, plurals, onDays, dayOfMonth, after } = match.groups ?? {};
    const tail = text.slice(match.index + match[0].length);
    if (adverb && /ly$/i.test(match[0]) && !ENGLISH_ADVERB_END.test(tail)) continue;

    const period = PERIODS.find(([nouns, adverbs]) =>
      isWord(`${nouns}|${adverbs}`, noun ?? adverb),
    );
    const { unit, times = 1, weekdays, time }: Period = period?.[2] ?? { unit: "week" };
    const named = onDays ?? days ?? plurals;
    const { data: rule } = repeatRuleSchema.safeParse({
      mode: after ? "afterCompletion" : "fixed",
      interval: readCount(count) * times,
      unit,
      weekdays: named ? readWeekdays(named) : weekdays,
    });
    if (!rule || (named && !rule.weekdays)) return null;
    // In any but a monthly repeat, "on the 3rd" is the start of a date, and stays for the date's reader.
    const isMonthly = unit === "month";
    const kept = dayOfMonth && !isMonthly ? match[0].match(/ (?:on the|am) \S+/i) : "";
    const rest = `${text.slice(0, match.index)}${kept}${tail}`.replace(/^[\s,:]+/, "");
    return {
      rule,
      rest,
      time,
      dayOfMonth: isMonthly && dayOfMonth ? Number(dayOfMonth) : undefined,
    };
  }
  return null;
}
