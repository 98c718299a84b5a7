import { useState } from "react";

import { readWeek } from "@packages/core/queries/review/weekQuery";
import { addDays, startOfWeek } from "@packages/domain/time/wallTime";

import { useLiveQuery } from "../../hooks/useLiveQuery";
import { useNow } from "../../hooks/useNow";
import { usePaging } from "../../hooks/usePaging";
import { useTranslator } from "../../hooks/useTranslator";

export function useWeek() {
  const { date: today, zone } = useNow();
  const [weeksBack, setWeeksBack] = useState(0);
  const { limit, showMore, restart } = usePaging();
  const first = addDays(startOfWeek(today, useTranslator().region.firstWeekday), -7 * weeksBack);
  const week = useLiveQuery(readWeek, { first, zone }, limit);
  return {
    week,
    today,
    weeksBack,
    goBack(weeks: number) {
      setWeeksBack(weeks);
      restart();
    },
    showMore: () => showMore(week?.tasks.length ?? 0),
  };
}
