import { type ReminderSet, spanOf } from "@packages/domain/reminder/reminderSet";
import type { WallTime } from "@packages/domain/time/wallTime";

import type { Translator } from "./translator";

/** `allDayTime` is given for an all-day task. */
export function describeOffset(
  minutes: number,
  allDayTime: WallTime | null,
  translator: Translator,
) {
  const { t, formats } = translator;
  if (minutes === 0)
    return allDayTime
      ? t("reminder.onTheDay", { time: formats.time(allDayTime) })
      : t("reminder.atDueTime");
  const { count, unit } = spanOf(minutes);
  return t("reminder.before", { span: t(`reminder.span.${unit}`, { count }) });
}

export function describeNag(minutes: number, { t }: Translator): string {
  const { count, unit } = spanOf(minutes);
  return t(`reminder.every.${unit}`, { count });
}

/** "3 days before, on the day". More than two warnings are only counted. */
function describeOffsets(offsets: number[], allDayTime: WallTime | null, translator: Translator) {
  const { t } = translator;
  const [first] = offsets;
  const warnings = offsets.filter(Boolean).reverse().map(spanOf);
  if (first === undefined) return t("reminder.none");
  if (offsets.length === 1) return describeOffset(first, allDayTime, translator);
  if (warnings.length > 2) return t("reminder.several", { count: offsets.length });
  const span = warnings.map(({ count, unit }) => t(`reminder.span.${unit}`, { count })).join(", ");
  const before = t("reminder.before", { span });
  return first > 0
    ? before
    : t(allDayTime ? "reminder.andOnTheDay" : "reminder.andWhenDue", { before });
}

/** "1 day before · until done". */
export function describeReminders(
  set: ReminderSet,
  allDayTime: WallTime | null,
  translator: Translator,
) {
  const { t } = translator;
  const { offsets, nagEveryMinutes } = set;
  // "Until done" already says that there is a main reminder.
  const named = nagEveryMinutes && [2, 3].includes(offsets.length) ? offsets.slice(1) : offsets;
  const when = describeOffsets(named, allDayTime, translator);
  return nagEveryMinutes ? `${when} · ${t("reminder.untilDone")}` : when;
}
