import { MONDAY_TO_FRIDAY, type RepeatRule } from "@packages/domain/repeat/repeatRule";
import { addDays } from "@packages/domain/time/wallTime";

import type { Translator } from "./translator";

const A_SUNDAY = "2023-01-01";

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

/** "Every week on Mon and Thu", "Every 3 days after completion". */
export function describeRepeat(rule: RepeatRule, translator: Translator): string {
  const { t } = translator;
  const { mode, interval, unit, weekdays = [] } = rule;
  const every = t(`repeat.every.${unit}`, { count: interval });
  if (mode === "afterCompletion") return t("repeat.afterCompletion", { every });
  if (weekdays.length === 0) return every;
  if (interval === 1 && weekdays.join() === MONDAY_TO_FRIDAY.join())
    return t("repeat.everyWeekday");

  const names = namedWeekdays(translator)
    .filter(({ weekday }) => weekdays.includes(weekday))
    .map(({ name, shortName }) => (weekdays.length === 1 ? name : shortName));
  const last = names.pop();
  const days = names.length > 0 ? t("repeat.and", { first: names.join(", "), last }) : last;
  return interval === 1 ? t("repeat.everyNamed", { days }) : t("repeat.onDays", { every, days });
}
