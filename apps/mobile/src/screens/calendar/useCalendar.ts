import { useMemo } from "react";

import { type Calendar, readCalendar } from "@packages/core/queries/calendar/calendarQuery";
import type { TaskSummary } from "@packages/core/queries/task/taskSummary";
import { startOfMonth } from "@packages/domain/time/monthWeeks";
import { type WallDate, addToDate } from "@packages/domain/time/wallTime";

import { useLatestCallback } from "../../hooks/useLatestCallback";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { useNow } from "../../hooks/useNow";
import { usePaging } from "../../hooks/usePaging";
import { useCalendarDay } from "../../state/calendarDay";

export type DayItem = { kind: "task" | "coming"; task: TaskSummary };

const dayItems = ({ tasks, coming }: Calendar): DayItem[] => [
  ...tasks.map((task) => ({ kind: "task" as const, task })),
  ...coming.map((task) => ({ kind: "coming" as const, task })),
];

export function useCalendar() {
  const now = useNow();
  // With no choice the calendar follows today, also past midnight.
  const date = useCalendarDay().day ?? now.date;
  const { limit, showMore, restart } = usePaging();
  const calendar = useLiveQuery(readCalendar, date, now.date, limit);

  // The same functions on every render, so that the month is drawn once, when its answer arrives.
  const choose = useLatestCallback((next: WallDate) => {
    useCalendarDay.setState({ day: next === now.date ? undefined : next });
    restart();
  });
  const turn = useLatestCallback((months: number) => {
    const first = addToDate(startOfMonth(date), months, "month");
    choose(first === startOfMonth(now.date) ? now.date : first);
  });

  return {
    now,
    calendar,
    items: useMemo(() => calendar && dayItems(calendar), [calendar]),
    choose,
    turn,
    showMore: useLatestCallback(() => showMore(calendar?.tasks.length ?? 0)),
  };
}
