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

/** "1 day before · until done". */
export function describeReminders(
  set: ReminderSet,
  allDayTime: WallTime | null,
  translator: Translator,
) {
  const { t } = translator;
  const { offsets, nagEveryMinutes } = set;
  // "Until done" already says that there is a main reminder.
  const [only, ...more] = nagEveryMinutes && offsets.length === 2 ? offsets.slice(1) : offsets;
  if (only === undefined) return t("common.none");
  const when =
    more.length > 0
      ? t("reminder.several", { count: offsets.length })
      : describeOffset(only, allDayTime, translator);
  return nagEveryMinutes ? `${when} · ${t("reminder.untilDone")}` : when;
}
