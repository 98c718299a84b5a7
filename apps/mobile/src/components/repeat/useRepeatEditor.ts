import { useState } from "react";

import { type Due, allDay } from "@packages/domain/due/due";
import { type Repeating, slotAfterEdit } from "@packages/domain/repeat/occurrences";
import { type RepeatRule, repeatRuleSchema } from "@packages/domain/repeat/repeatRule";
import { firstDue } from "@packages/domain/repeat/seriesDates";
import { type WallClock, type WallTime, weekdayOf } from "@packages/domain/time/wallTime";
import { dequal } from "dequal";

import { useUnsavedSheet } from "../../state/sheets";
import { readCount } from "../common/CountField";

const WEEKLY: RepeatRule = { mode: "fixed", interval: 1, unit: "week" };

export type RepeatEditor = ReturnType<typeof useRepeatEditor>;

export function useRepeatEditor(task: Repeating, now: WallClock) {
  const start = task.repeatSlot ?? task.due ?? allDay(now.date);
  const timesBefore = task.repeatRule?.times ?? (start.time ? [start.time] : []);
  const initial = { ...(task.repeatRule ?? WEEKLY), times: timesBefore };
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

  /** A due date stays where it is, unless its time or its date has been taken out of the rule. */
  function dueFor(edited: RepeatRule): Due {
    const first = { date: start.date, time: times[0] ?? null };
    if (!task.due) return firstDue(edited, first, now);
    if (dates && !dates.includes(start.date)) return firstDue(edited, first);
    if (dequal(times, timesBefore) || (start.time && times.includes(start.time))) return task.due;
    const { date } = task.due;
    return {
      date,
      time: times.find((time) => date !== now.date || time >= now.time) ?? first.time,
    };
  }
  const due = rule && dueFor(rule);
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
