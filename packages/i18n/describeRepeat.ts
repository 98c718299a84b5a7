import type { Due } from "@packages/domain/due/due";
import {
  LAST_DAY,
  MONDAY_TO_FRIDAY,
  NTH_WEEKS,
  type RepeatRule,
} from "@packages/domain/repeat/repeatRule";
import { type WallDate, addDays } from "@packages/domain/time/wallTime";

import type { Translator } from "./translator";

const A_SUNDAY = "2023-01-01";
const WEEKDAY_KEYS = ["sunday", "monday", "tuesday", "wednesday", "thursday", "friday", "saturday"];

/** The seven weekdays, in the order of the phone's region. */
export const namedWeekdays = ({ region, formats }: Translator) =>
  Array.from({ length: 7 }, (_, position) => {
    const weekday = (region.firstWeekday + position) % 7;
    const date = addDays(A_SUNDAY, weekday);
    return {
      weekday,
      name: formats.date(date, "weekday"),
      shortName: formats.date(date, "weekdayShort"),
    };
  });

const listed = (names: string[], { t }: Translator) =>
  names.length > 1
    ? t("repeat.and", { first: names.slice(0, -1).join(", "), last: names.at(-1) })
    : names.join();

/** "the 15th and the last day". */
export const describeMonthDays = (days: number[], translator: Translator) =>
  listed(
    days.map((day) =>
      day === LAST_DAY
        ? translator.t("repeat.lastDay")
        : translator.t("repeat.day", { day, count: day, ordinal: true }),
    ),
    translator,
  );

function describeDays(rule: RepeatRule, translator: Translator): string {
  const { t } = translator;
  const { mode, interval, unit, weekdays = [], nth, monthDays, dates } = rule;
  if (dates) return t("repeat.onDates", { count: dates.length });
  const every = t(`repeat.every.${unit}`, { count: interval });
  if (mode === "afterCompletion") return t("repeat.afterCompletion", { every });
  if (monthDays)
    return t("repeat.onMonthDays", { every, days: describeMonthDays(monthDays, translator) });
  if (weekdays.length === 0) return every;

  const chosen = namedWeekdays(translator).filter(({ weekday }) => weekdays.includes(weekday));
  const names = chosen.map(({ name, shortName }) => (chosen.length === 1 ? name : shortName));
  const days = listed(names, translator);
  if (nth) {
    // The ordinal takes the gender of the day after it: "il primo sabato", "la prima domenica".
    const [context] = chosen.map(({ weekday }) => WEEKDAY_KEYS[weekday]);
    const weeks = NTH_WEEKS.filter((n) => nth.includes(n)).map((n) =>
      t(`repeat.nth.${n}`, { context }),
    );
    return t("repeat.onNth", { every, nth: listed(weeks, translator), days });
  }
  if (interval > 1) return t("repeat.onDays", { every, days });
  return weekdays.join() === MONDAY_TO_FRIDAY.join()
    ? t("repeat.everyWeekday")
    : t("repeat.everyNamed", { days });
}

/** "Every week on Mon and Thu", "Twice a day until 16 Jan 2027". */
export function describeRepeat(rule: RepeatRule, translator: Translator): string {
  const { t, formats } = translator;
  const { times, until, count } = rule;
  let repeat = describeDays(rule, translator);
  if (times) {
    const isDaily = rule.unit === "day" && rule.interval === 1 && !rule.dates;
    const often = times.length === 2 ? "twice" : "more";
    repeat = isDaily
      ? t(`repeat.daily.${often}`, { times: times.length })
      : t(`repeat.onEachDay.${often}`, { repeat, times: times.length });
  }
  if (until) repeat = t("repeat.until", { repeat, day: formats.date(until, "withYear") });
  return count ? t("repeat.inAll", { repeat, count }) : repeat;
}

/** "Today, 20:00 · Tomorrow, 08:00 · 20:00". A line breaks only between dates. */
export const describeDues = (dues: Due[], today: WallDate, { formats }: Translator): string =>
  dues
    .map((due, index) =>
      due.time && due.date === dues[index - 1]?.date
        ? formats.time(due.time)
        : formats.due(due, today),
    )
    .map((text) => text.replaceAll(" ", "\u00a0"))
    .join(" · ");
