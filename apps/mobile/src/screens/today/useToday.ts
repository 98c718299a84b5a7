import { useMemo } from "react";

import { readToday, tasksOf } from "@packages/core/queries/today/todayQuery";
import type { Db } from "@packages/core/store/store";

import { useLiveQuery } from "../../hooks/useLiveQuery";
import { useNow } from "../../hooks/useNow";
import { usePaging } from "../../hooks/usePaging";
import { useTranslator } from "../../hooks/useTranslator";
import { todayItems } from "./todayItems";

export function useToday() {
  const { t, formats } = useTranslator();
  const now = useNow();
  const { limit, showMore } = usePaging();
  const today = useLiveQuery(readToday, now.date, limit, now.time);
  const date = formats.date(now.date, "long");

  return {
    now,
    items: useMemo(() => today && todayItems(today, now.date), [today, now.date]),
    hasTasks: today !== undefined && tasksOf(today).length > 0,
    readAll: async (db: Db, most: number) => tasksOf(await readToday(db, now.date, most, now.time)),
    subtitle: today?.toDoCount ? `${date} · ${t("today.toDo", { count: today.toDoCount })}` : date,
    showMore: () => showMore(today?.hasMore ? limit : 0),
  };
}
