import type { Due } from "../../due/due";
import { memoize } from "../../lib/memoize";
import { isMonthFirstIn } from "../../suggestion/dates/readingContext";
import { LANGUAGES } from "../../suggestion/languages/languages";
import { entriesOf, foldWord } from "../../suggestion/languages/lexicon";
import { DAY_MS, type Instant, MINUTE_MS, wallFromMillis, wallToMillis } from "../../time/wallTime";
import type { ImportContext } from "../entry/entry";
import { existingDue } from "../entry/existingDue";

/** A date with its year. Where it names its offset from UTC, it is an instant too. */
export type FullDate = { written: Due; instant?: Instant };

const MONTHS = new Map(
  LANGUAGES.flatMap(({ words }) =>
    entriesOf(words.month).flatMap((names, index) =>
      names.map((name) => [name, index + 1] as const),
    ),
  ),
);

const YEAR_FIRST = /^(\d{4})(?:[-/.](\d\d?)[-/.](\d\d?)|(\d\d)(\d\d))(?!\d)(.*)$/;
const YEAR_LAST = /^(?:[a-z]+[., ]+)?(\d\d?)([-/.]) ?(\d\d?)\2 ?(\d{4}|\d\d)(?![\d:])(.*)$/;
const DAY_THEN_NAME =
  /^(?:[a-z]+[., ]+)?(\d\d?)(?:st|nd|rd|th|er)?[-/. ]*(?:de |of )?([a-z]+)(?:[-/., ]*(?:de )?(\d{4})|[-/](\d\d)|\.? (\d\d)$)(.*)$/;
const NAME_THEN_DAY = /^(?:[a-z]+[., ]+)?([a-z]+)[-/. ]+(\d\d?)(?:st|nd|rd|th)?[-/, ]+(\d{4})(.*)$/;
const CLOCK =
  /^(?:t|,? (?:at |um |@ ?)?)(\d\d?)(?:[:.h]?(\d\d))?(?::?\d\d(?:[.,]\d+)?)? ?(?:([ap])\.?m\.?|uhr)? ?(z|utc|gmt)?(?:([+-])(\d\d?):?(\d\d)?)?$/;
/** What a spreadsheet writes when a date's cell has lost its format: the days since 1900. */
const SERIAL = /^[3-6]\d{4}(?:[.,]\d+)?$/;
const SERIAL_OF_1970 = 25_569;

const fullYear = (year: string) => Number(year) + (year.length === 2 ? 2000 : 0);

function splitDate(text: string, isMonthFirst: boolean): [unknown[], string?] | undefined {
  let m = YEAR_FIRST.exec(text);
  if (m) return [[m[1], m[2] ?? m[4], m[3] ?? m[5]], m[6]];
  m = YEAR_LAST.exec(text);
  if (m) return [[fullYear(`${m[4]}`), ...(isMonthFirst ? [m[1], m[3]] : [m[3], m[1]])], m[5]];
  m = DAY_THEN_NAME.exec(text);
  if (m) return [[fullYear(`${m[3] ?? m[4] ?? m[5]}`), MONTHS.get(`${m[2]}`), m[1]], m[6]];
  m = NAME_THEN_DAY.exec(text);
  if (m) return [[m[3], MONTHS.get(`${m[1]}`), m[2]], m[4]];
}

function readFullDate(text: string, isMonthFirst: boolean): FullDate | undefined {
  if (SERIAL.test(text)) {
    const days = Number(text.replace(",", ".")) - SERIAL_OF_1970;
    const { date, time } = wallFromMillis(days * DAY_MS + MINUTE_MS / 2);
    return { written: { date, time: Number.isInteger(days) ? null : time } };
  }
  const [parts = [], rest] = splitDate(text, isMonthFirst) ?? [];
  const clock = rest ? CLOCK.exec(rest) : [];
  if (!clock) return;

  const [, hour, minute = 0, meridiem, utc, sign, offsetHours = 0, offsetMinutes = 0] = clock;
  const hours = meridiem ? (Number(hour) % 12) + (meridiem === "p" ? 12 : 0) : hour;
  const written = existingDue((hour ? [...parts, hours, minute] : parts).map(Number));
  if (!written?.time || !(utc || sign)) return written && { written };
  const offset = (Number(offsetHours) * 60 + Number(offsetMinutes)) * (sign === "-" ? -1 : 1);
  return {
    written,
    instant: wallToMillis({ ...written, time: written.time }) - offset * MINUTE_MS,
  };
}

const tidy = (cell: string) => foldWord(cell.slice(0, 100)).replace(/\s+/g, " ");

/**
 * Reads a column's dates, in the past too. One date such as 25/03/2027 shows the order of all. With
 * none, `ambiguousDate` is one that could be read either way.
 */
export function createFullDateReader(cells: string[], context: ImportContext) {
  const numeric = [...new Set(cells)].flatMap((cell) => {
    const m = YEAR_LAST.exec(tidy(cell));
    return m ? { cell, first: Number(m[1]), mark: m[2], second: Number(m[3]) } : [];
  });
  const telling =
    numeric.find(({ first, second }) => first > 12 !== second > 12) ??
    numeric.find(({ mark }) => mark === ".");
  const isMonthFirst = telling
    ? telling.second > 12
    : (context.isMonthFirst ?? isMonthFirstIn(context.locale));

  return {
    readFull: memoize(
      (cell) => readFullDate(tidy(cell), isMonthFirst) ?? readFullDate(tidy(cell), !isMonthFirst),
    ),
    ambiguousDate: telling
      ? undefined
      : numeric.find(({ first, second }) => first !== second)?.cell,
  };
}
