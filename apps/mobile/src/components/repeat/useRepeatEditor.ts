import { useState } from "react";

import { describeFailure } from "@packages/core/lib/refusal";
import { allDay } from "@packages/domain/due/due";
import {
  type Repeating,
  nextOccurrences,
  successorSlot,
} from "@packages/domain/repeat/occurrences";
import { type RepeatRule, repeatRuleSchema } from "@packages/domain/repeat/repeatRule";
import { firstSeriesDate, slotFor } from "@packages/domain/repeat/seriesDates";
import { type WallDate, weekdayOf } from "@packages/domain/time/wallTime";
import { dequal } from "dequal";

import { useTranslator } from "../../hooks/useTranslator";
import { readCount } from "../common/CountField";

const WEEKLY: RepeatRule = { mode: "fixed", interval: 1, unit: "week" };
const DATES_SHOWN = 4;
const NO_BREAK_SPACE = "\u00a0";

export function useRepeatEditor(task: Repeating, today: WallDate) {
  const { t, formats } = useTranslator();
  const [draft, setDraft] = useState(task.repeatRule ?? WEEKLY);
  const [intervalText, setIntervalText] = useState(String(draft.interval));
  const { data: rule, error } = repeatRuleSchema.safeParse({
    ...draft,
    interval: readCount(intervalText),
  });
  const slot = dequal(rule, task.repeatRule) ? task.repeatSlot : null;
  const weekdays = draft.weekdays ?? [weekdayOf((slot ?? task.due)?.date ?? today)];
  const change = (patch: Partial<RepeatRule>) => setDraft({ ...draft, ...patch });

  function describeDates(repeatRule: RepeatRule): string {
    const due = task.due ?? allDay(firstSeriesDate(repeatRule, today));
    const repeatSlot = slot ?? slotFor(repeatRule, due, task.repeatSlot);
    const series = { due, repeatRule, repeatSlot, successorId: null };
    if (repeatRule.mode === "afterCompletion") {
      const next = successorSlot(series, today);
      return t("repeat.ifDoneToday", { when: next && formats.due(next, today) });
    }
    const dates = [due, ...nextOccurrences(series, DATES_SHOWN - 1)].map(({ date }) =>
      formats.day(date, today).replaceAll(" ", NO_BREAK_SPACE),
    );
    return t("repeat.dates", { dates: dates.join(" · ") });
  }

  return {
    draft,
    rule,
    weekdays,
    intervalText,
    setIntervalText,
    change,
    error: error && describeFailure(error, t),
    dates: rule && describeDates(rule),
    toggleWeekday(weekday: number) {
      const others = weekdays.filter((each) => each !== weekday);
      if (others.length > 0)
        change({ weekdays: weekdays.includes(weekday) ? others : [...others, weekday] });
    },
  };
}
