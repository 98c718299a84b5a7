import { type Due, isLate } from "@packages/domain/due/due";
import { taskLink } from "@packages/domain/incoming/appLink";
import { notificationIdPrefix } from "@packages/domain/reminder/notificationId";
import { occurrenceOf } from "@packages/domain/repeat/occurrences";
import { shorten } from "@packages/domain/text/shorten";
import {
  MINUTE_MS,
  type WallClock,
  type WallDate,
  addDays,
  wallFromMillis,
  wallToMillis,
} from "@packages/domain/time/wallTime";
import type { WidgetCount, WidgetEntry, WidgetRow } from "@packages/domain/widget/snapshot";
import type { Translator } from "@packages/i18n/translator";
import { eq } from "drizzle-orm";

import { tasks } from "../../rows/task/taskTables";
import type { Db, Store } from "../../store/store";
import type { TaskSummary } from "../task/taskSummary";
import { readDated } from "../today/todayQuery";

// A surface shows five at most. The others move up when those are ticked.
const ROWS = 10;
const DAYS_AHEAD = 7;
// iOS draws a widget's whole timeline in advance, within 30 MB.
const MAX_ENTRIES = 48;

const midnightAfter = (date: WallDate) => wallToMillis({ date: addDays(date, 1), time: "00:00" });

function rowOf(
  task: TaskSummary,
  due: Due,
  today: WallDate,
  { t, formats }: Translator,
): Omit<WidgetRow, "isLate"> {
  const target = { taskId: task.id, occurrence: occurrenceOf(due) };
  const short = shorten(task.title);
  const title = short === task.title ? short : `${short}…`;
  return {
    ...target,
    title,
    detail: formats.due(due, today, "short"),
    isCounted: due.date <= today,
    link: taskLink("task", task.id, target.occurrence),
    proofLink: task.requireProof ? taskLink("proof", task.id, target.occurrence) : null,
    tickLabel: t("task.complete", { title }),
    notificationPrefix: notificationIdPrefix(target),
  };
}

const hasDoneTasks = async (db: Db) =>
  (await db.select({ id: tasks.id }).from(tasks).where(eq(tasks.status, "done")).limit(1)).length >
  0;

const countOf = (count: number, hasDoneAny: boolean, { t }: Translator): WidgetCount => ({
  figure: String(count),
  summary:
    count > 0
      ? t("today.toDo", { count })
      : t(hasDoneAny ? "widgets.allDone" : "widgets.nothingDue"),
});

const minutesAfter = (due: Due | null, minutes: number): number[] =>
  due?.time ? [wallToMillis({ date: due.date, time: due.time }) + minutes * MINUTE_MS] : [];

const turnsLateAt = ({ due, eventMinutes }: TaskSummary) =>
  eventMinutes === null ? minutesAfter(due, 1) : [];
const leavesAt = ({ due, eventMinutes }: TaskSummary) =>
  eventMinutes === null ? [] : minutesAfter(due, eventMinutes);

/** An entry with a message in place of tasks. */
export const noticeEntry = (startsAt: number, emptyText: string): WidgetEntry => ({
  startsAt,
  dayEndsAt: startsAt,
  rows: [],
  counts: [{ figure: "–", summary: "" }],
  emptyText,
});

/** The entries for as long as Today holds the same tasks: until midnight, or an event's end. */
async function readStretch(store: Store, from: number, translator: Translator) {
  const { date, time } = wallFromMillis(from);
  // Each stretch has its own read, so that a tap's write need not wait for the whole week to be
  // read. If a write does come between two reads, it wakes the reconciler again.
  const { dated, hasMoreDated, toDoCount } = await store.read((db) =>
    readDated(db, date, ROWS, time),
  );
  const hasDoneAny = toDoCount === 0 && (await store.read(hasDoneTasks));
  const dayEndsAt = midnightAfter(date);
  const until = Math.min(dayEndsAt, ...dated.flatMap(leavesAt).filter((at) => at > from));
  const lateTimes = dated.flatMap(turnsLateAt).filter((at) => at > from && at < until);

  const worded = dated.flatMap((task) =>
    task.due ? { task, row: rowOf(task, task.due, date, translator) } : [],
  );
  const length = worded.filter(({ row }) => row.isCounted).length + 1;
  const counts = Array.from({ length }, (_, ticks) =>
    countOf(toDoCount - ticks, ticks > 0 || hasDoneAny, translator),
  );
  const emptyText = translator.t(hasMoreDated ? "widgets.outdated" : "today.emptyTitle");
  const entries = [...new Set([from, ...lateTimes])].map((startsAt): WidgetEntry => {
    const now = wallFromMillis(startsAt);
    const rows = worded.map(({ task, row }) => ({ ...row, isLate: isLate(task, now) }));
    return { startsAt, dayEndsAt, rows, counts, emptyText };
  });
  return { entries, until };
}

/** Today as it is now, and as it will be at each later change if nothing is edited. */
export async function readEntries(store: Store, now: WallClock, translator: Translator) {
  const entries: WidgetEntry[] = [];
  const end = midnightAfter(addDays(now.date, DAYS_AHEAD));
  let from = wallToMillis(now);
  while (from < end && entries.length < MAX_ENTRIES - ROWS) {
    const stretch = await readStretch(store, from, translator);
    entries.push(...stretch.entries);
    from = stretch.until;
  }
  entries.push(noticeEntry(from, translator.t("widgets.outdated")));
  // The first entry starts at 0, not now: it then still applies when a flight sets the clock back,
  // and the snapshot doesn't change from minute to minute.
  return entries.map((entry, index) => (index === 0 ? { ...entry, startsAt: 0 } : entry));
}
