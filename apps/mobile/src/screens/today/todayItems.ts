import type { TaskSummary } from "@packages/core/queries/task/taskSummary";
import type { Today } from "@packages/core/queries/today/todayQuery";
import type { WallDate } from "@packages/domain/time/wallTime";

type Day = "overdue" | "today" | "tomorrow";

export type TodayItem = { key: string } & (
  | { kind: "nothingDue"; isAlone: boolean }
  | { kind: "day"; day: Day }
  | { kind: "list"; list: TaskSummary["list"] }
  | { kind: "task"; task: TaskSummary; isUnderItsDay: boolean }
  | { kind: "more"; list: TaskSummary["list"]; count: number }
);

function dayOf({ due }: TaskSummary, today: WallDate): Day {
  if (due?.date === today) return "today";
  return due && due.date < today ? "overdue" : "tomorrow";
}

/** Today as one flat run of headings and rows, which is what a virtualised list draws. */
export function todayItems({ dated, previews }: Today, today: WallDate): TodayItem[] {
  const items: TodayItem[] =
    dated.length === 0
      ? [{ key: "nothingDue", kind: "nothingDue", isAlone: previews.length === 0 }]
      : [];
  let heading: Day | undefined;
  for (const task of dated) {
    const day = dayOf(task, today);
    if (day !== heading) items.push({ key: day, kind: "day", day });
    heading = day;
    items.push({ key: task.id, kind: "task", task, isUnderItsDay: day !== "overdue" });
  }
  for (const { list, tasks, moreCount } of previews) {
    items.push({ key: list.id, kind: "list", list });
    for (const task of tasks)
      items.push({ key: task.id, kind: "task", task, isUnderItsDay: false });
    if (moreCount > 0) items.push({ key: `more ${list.id}`, kind: "more", list, count: moreCount });
  }
  return items;
}
