import type { GlanceCount, GlanceEntry, GlanceRow } from "@packages/domain/glance/snapshot";
import { taskLink } from "@packages/domain/incoming/appLink";
import { notificationIdPrefix } from "@packages/domain/reminder/notificationId";
import { shorten } from "@packages/domain/suggestion/titles/shorten";
import { type Due, isLate } from "@packages/domain/task/due";
import {
  MINUTE_MS,
  type WallClock,
  addDays,
  wallFromMillis,
  wallToMillis,
} from "@packages/domain/time/wallTime";

import type { Wording } from "../settings/wording";
import type { Store } from "../store/store";
import type { TaskSummary } from "../task/taskSummary";
import { readDated } from "../today/todayQuery";

// A surface shows five at most. The others move up when those are ticked.
const ROWS = 10;
const DAYS_AHEAD = 7;
// iOS draws a widget's whole timeline in advance, within 30 MB.
const MAX_ENTRIES = 48;

const midnightAfter = (date: string) => wallToMillis({ date: addDays(date, 1), time: "00:00" });

function rowOf(task: TaskSummary, due: Due, now: WallClock, { t, formats }: Wording): GlanceRow {
  const target = { taskId: task.id, occurrence: due.date };
  const short = shorten(task.title);
  const title = short === task.title ? short : `${short}…`;
  return {
    ...target,
    title,
    detail: formats.due(due, now.date, "short"),
    isLate: isLate(task, now),
    isCounted: due.date <= now.date,
    link: taskLink("task", task.id, due.date),
    proofLink: task.requireProof ? taskLink("proof", task.id, due.date) : null,
    tickLabel: t("task.complete", { title }),
    notificationPrefix: notificationIdPrefix(target),
  };
}

const countOf = (count: number, { t }: Wording): GlanceCount => ({
  figure: String(count),
  summary: count > 0 ? t("today.toDo", { count }) : t("glance.allDone"),
});

/** When a task turns late, or an event ends and leaves Today. */
const changesAt = ({ due, eventMinutes }: TaskSummary): number =>
  due?.time
    ? wallToMillis({ date: due.date, time: due.time }) + (eventMinutes ?? 1) * MINUTE_MS
    : 0;

/** An entry with a message in place of tasks. */
export const noticeEntry = (startsAt: number, emptyText: string): GlanceEntry => ({
  startsAt,
  dayEndsAt: startsAt,
  rows: [],
  counts: [{ figure: "–", summary: "" }],
  emptyText,
});

/** Today as it is now, and as it will be at each later change if nothing is edited. */
export async function readEntries(store: Store, from: WallClock, wording: Wording) {
  const { t } = wording;
  const entries: GlanceEntry[] = [];
  const end = midnightAfter(addDays(from.date, DAYS_AHEAD));
  let startsAt = wallToMillis(from);

  while (startsAt < end && entries.length < MAX_ENTRIES) {
    const now = wallFromMillis(startsAt);
    // A read each, so that a tap never waits for the whole week. Its write brings another run.
    const { dated, hasMoreDated, toDoCount } = await store.read((db) =>
      readDated(db, now.date, ROWS, now.time),
    );
    const rows = dated.flatMap((task) => (task.due ? rowOf(task, task.due, now, wording) : []));
    const length = rows.filter((row) => row.isCounted).length + 1;
    const dayEndsAt = midnightAfter(now.date);
    entries.push({
      // The first also holds after a flight westward, and doesn't change from minute to minute.
      startsAt: entries.length === 0 ? 0 : startsAt,
      dayEndsAt,
      rows,
      counts: Array.from({ length }, (_, ticks) => countOf(toDoCount - ticks, wording)),
      emptyText: t(hasMoreDated ? "glance.outdated" : "today.emptyTitle"),
    });
    startsAt = Math.min(dayEndsAt, ...dated.map(changesAt).filter((at) => at > startsAt));
  }
  return [...entries, noticeEntry(startsAt, t("glance.outdated"))];
}
