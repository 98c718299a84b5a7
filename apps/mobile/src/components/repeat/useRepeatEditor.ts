import { useState } from "react";

import { dueForRule, seriesStart, timesOfDay } from "@packages/domain/repeat/dueForRule";
import { type Repeating, slotAfterEdit } from "@packages/domain/repeat/occurrences";
import { type RepeatRule, repeatRuleSchema } from "@packages/domain/repeat/repeatRule";
import { type WallClock, type WallTime, weekdayOf } from "@packages/domain/time/wallTime";
import { dequal } from "dequal";

import { useUnsavedSheet } from "../../state/sheets";
import { readCount } from "../common/CountField";

const WEEKLY: RepeatRule = { mode: "fixed", interval: 1, unit: "week" };

export type RepeatEditor = ReturnType<typeof useRepeatEditor>;

export function useRepeatEditor(task: Repeating, now: WallClock) {
  const start = seriesStart(task, now);
  const initial = { ...(task.repeatRule ?? WEEKLY), times: timesOfDay(task) };
  const [draft, setDraft] = useState(initial);
  const [intervalText, setIntervalText] = useState(String(draft.interval));
  const [countText, setCountText] = useState(draft.count ? String(draft.count) : null);
  const change = (patch: Partial<typeof draft>) => setDraft((before) => ({ ...before, ...patch }));
  const count = countText === null ? undefined : readCount(countText);
  const interval = readCount(intervalText);
  useUnsavedSheet(!dequal({ ...draft, interval, count }, { ...initial, count: initial.count }));

  const { times, dates } = draft;
  const { data: rule, error } = repeatRuleSchema.safeParse(
    dates
      ? { ...WEEKLY, dates, times }
      : {
          ...draft,
          interval,
          count,
        },
  );

  const due = rule && dueForRule(task, rule, times, now);
  const weekdays = draft.weekdays ?? [weekdayOf(start.date)];

  return {
    draft,
    start,
    weekdays,
    intervalText,
    countText,
    setIntervalText,
    setCountText,
    change,
    isInvalid: (field: keyof RepeatRule) => error?.issues.some(({ path }) => path[0] === field),
    /** The task as it would be. Undefined while a field is invalid. */
    series: rule &&
      due && {
        due,
        repeatRule: rule,
        repeatSlot: slotAfterEdit(task, rule, due),
        successorId: null,
      },
    addTime: (time: WallTime) =>
      change({ times: draft.mode === "fixed" ? [...new Set([...times, time])].sort() : [time] }),
    toggleWeekday(weekday: number) {
      const others = weekdays.filter((each) => each !== weekday);
      if (others.length > 0)
        change({ weekdays: weekdays.includes(weekday) ? others : [...others, weekday] });
    },
  };
}
