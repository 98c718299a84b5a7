import { type WallDate, addDays } from "../../time/wallTime";
import { type Word, endsClause, numberOf, skip, wordsFrom } from "../text/word";
import { calendarOf, dateOf, weekdayFrom } from "./calendar";
import { fullYear } from "./numericDate";
import type { Part, PartContext } from "./phrase";

/** The Sunday after the paschal full moon, by a formula that holds from 1900 to 2099. */
function easterIn(year: number): WallDate {
  const moon = (19 * (year % 19) + 24) % 30;
  return weekdayFrom(dateOf(year, 3, 22 + moon - (moon >= 28 ? 1 : 0)), 7);
}

/** A rule is "12-25", "11-22 weekday 4" (the first Thursday from then) or "easter -2" (in days). */
function dateByRule(rule: string, year: number): WallDate {
  const [start = "", days, weekday] = rule.split(" ");
  if (start === "easter") return addDays(easterIn(year), Number(days));
  const [month = 1, day = 1] = start.split("-").map(Number);
  return weekday
    ? weekdayFrom(dateOf(year, month, day), Number(weekday))
    : dateOf(year, month, day);
}

/** In the year that follows the words, or else the next time that it comes. */
function partByRule(rule: string, last: Word, today: WallDate): Part {
  const year = last.next.text.length === 4 ? fullYear(last.next, today) : undefined;
  const thisYear = calendarOf(today).year;
  const date = dateByRule(rule, year ?? thisYear + (dateByRule(rule, thisYear) < today ? 1 : 0));
  return { parts: { calendar: calendarOf(date) }, last: year ? last.next : last };
}

/** "Before Christmas" and "St Patrick's Day", but neither "Christmas cards" nor "gifts for Christmas". */
export function readHoliday(first: Word, { lead, said, now, language }: PartContext): Part {
  const { holiday } = skip(first, "which").is;
  if (!holiday || first.is.which?.value === "last") return;
  const { value, last } = holiday;
  const isLed = lead.by || lead.on || first.is.which || said.offset;
  const isFullName = wordsFrom(first, last).length >= 3;
  const { is, digits } = last.next;
  const isClosed = endsClause(last) || digits || is.joiner || is.verb || is.at;
  const describesNoun = !isClosed && (lead.on || !isLed) && !language.capitalisesNouns;
  return (isLed || isFullName) && !describesNoun ? partByRule(value, last, now.date) : undefined;
}

/** "The first Monday in July". */
export function readNthWeekday(word: Word, { now }: PartContext): Part {
  const nth = numberOf(word, "ordinal");
  const weekday = nth && numberOf(nth.last.next, "weekday");
  const month = weekday && numberOf(weekday.last.next.next, "month");
  if (!month || nth.value > 4) return;
  return partByRule(
    `${month.value}-${nth.value * 7 - 6} weekday ${weekday.value}`,
    month.last,
    now.date,
  );
}
