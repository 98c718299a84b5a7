import { type Due, isLate, isOverdue } from "@packages/domain/due/due";
import { taskLink } from "@packages/domain/incoming/appLink";
import { memoize } from "@packages/domain/lib/memoize";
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
import { type FollowingDue, followingDues } from "@packages/domain/widget/followingDue";
import type { WidgetCount, WidgetEntry, WidgetRow } from "@packages/domain/widget/snapshot";
import type { Translator } from "@packages/i18n/translator";
import { eq } from "drizzle-orm";

import { findTask } from "../../rows/task/taskRows";
import { tasks } from "../../rows/task/taskTables";
import type { Db, Store } from "../../store/store";
import { type TaskSummary, summaryColumns } from "../task/taskSummary";
import { countToDo, selectDated } from "../today/todayQuery";

// A surface shows five at most. The others move up when those are ticked.
const ROWS = 10;
const DAYS_AHEAD = 7;
// iOS draws a widget's whole timeline in advance, within 30 MB.
const MAX_ENTRIES = 48;

const COLUMNS = {
  id: tasks.id,
  title: tasks.title,
  due: tasks.due,
  status: tasks.status,
  requireProof: tasks.requireProof,
  eventMinutes: summaryColumns.eventMinutes,
  repeats: summaryColumns.repeats,
};
type ShownTask = Pick<TaskSummary, keyof typeof COLUMNS>;

const TEXTS_KEPT = 500;

// Each change asks for hundreds of these, nearly all as before.
const keptTexts = memoize(
  ({ t }: Translator) => ({
    complete: memoize((title) => t("task.complete", { title }), TEXTS_KEPT),
    toDo: memoize((count: number) => t("today.toDo", { count }), TEXTS_KEPT),
  }),
  1,
);

const midnightAfter = (date: WallDate) => wallToMillis({ date: addDays(date, 1), time: "00:00" });

function rowOf(
  task: ShownTask,
  due: Due,
  today: WallDate,
  translator: Translator,
): Omit<WidgetRow, "isLate"> {
  const target = { taskId: task.id, occurrence: occurrenceOf(due) };
  const short = shorten(task.title);
  const title = short === task.title ? short : `${short}…`;
  return {
    ...target,
    title,
    detail: translator.formats.due(due, today, "short"),
    isCounted: due.date <= today,
    link: taskLink("task", task.id, target.occurrence),
    proofLink: task.requireProof ? taskLink("proof", task.id, target.occurrence) : null,
    tickLabel: keptTexts(translator).complete(title),
    notificationPrefix: notificationIdPrefix(target),
  };
}

type Worded = { task: ShownTask; row: ReturnType<typeof rowOf>; following: FollowingDue[] };

/** A task's row, and the one that a surface shows once that is ticked. Together they count once. */
function rowsAt(at: number, { task, row, following }: Worded, translator: Translator): WidgetRow[] {
  const now = wallFromMillis(at);
  const own = { ...row, isLate: isLate(task, now) };
  const due = row.isCounted && following.findLast(({ startsAt }) => startsAt <= at)?.due;
  if (!due) return [own];
  return [
    { ...own, isCounted: false },
    { ...rowOf(task, due, now.date, translator), isLate: isOverdue(due, now) },
  ];
}

const hasDoneTasks = async (db: Db) =>
  (await db.select({ id: tasks.id }).from(tasks).where(eq(tasks.status, "done")).limit(1)).length >
  0;

const countOf = (count: number, hasDoneAny: boolean, translator: Translator): WidgetCount => ({
  figure: String(count),
  summary:
    count > 0
      ? keptTexts(translator).toDo(count)
      : translator.t(hasDoneAny ? "widgets.allDone" : "widgets.nothingDue"),
});

const minutesAfter = (due: Due | null, minutes: number): number[] =>
  due?.time ? [wallToMillis({ date: due.date, time: due.time }) + minutes * MINUTE_MS] : [];

const turnsLateAt = ({ due, eventMinutes }: ShownTask) =>
  eventMinutes === null ? minutesAfter(due, 1) : [];
const leavesAt = ({ due, eventMinutes }: ShownTask) =>
  eventMinutes === null ? [] : minutesAfter(due, eventMinutes);

/** An entry with a message in place of tasks. */
export const noticeEntry = (startsAt: number, emptyText: string): WidgetEntry => ({
  startsAt,
  dayEndsAt: startsAt,
  rows: [],
  counts: [{ figure: "–", summary: "" }],
  emptyText,
});

type ReadFollowing = (taskId: string) => Promise<FollowingDue[]>;

/** The entries for as long as Today holds the same tasks: until midnight, or an event's end. */
async function readStretch(
  store: Store,
  from: number,
  translator: Translator,
  readFollowing: ReadFollowing,
) {
  const { date, time } = wallFromMillis(from);
  // Each stretch has its own read, so that a tap's write need not wait for the whole week to be
  // read. If a write does come between two reads, it wakes the reconciler again.
  const [found, toDoCount] = await store.read((db) =>
    Promise.all([
      selectDated(db.select(COLUMNS).from(tasks).$dynamic(), date, time).limit(ROWS + 1),
      countToDo(db, date, time),
    ]),
  );
  const dated = found.slice(0, ROWS);
  const hasDoneAny = toDoCount === 0 && (await store.read(hasDoneTasks));
  const dayEndsAt = midnightAfter(date);
  const until = Math.min(dayEndsAt, ...dated.flatMap(leavesAt).filter((at) => at > from));

  const worded: Worded[] = [];
  for (const task of dated) {
    const following = task.repeats ? await readFollowing(task.id) : [];
    if (task.due) worded.push({ task, following, row: rowOf(task, task.due, date, translator) });
  }
  const changes = worded
    .flatMap(({ task, following }) => [
      ...turnsLateAt(task),
      ...following.map((each) => each.startsAt),
    ])
    .filter((at) => at > from && at < until)
    .sort((a, b) => a - b);
  const length = worded.filter(({ row }) => row.isCounted).length + 1;
  const counts = Array.from({ length }, (_, ticks) =>
    countOf(toDoCount - ticks, ticks > 0 || hasDoneAny, translator),
  );
  const emptyText = translator.t(found.length > ROWS ? "widgets.outdated" : "today.emptyTitle");
  const entries = [...new Set([from, ...changes])].map((startsAt): WidgetEntry => {
    const rows = worded
      .flatMap((each) => rowsAt(startsAt, each, translator))
      .sort((a, b) => (a.occurrence < b.occurrence ? -1 : Number(a.occurrence > b.occurrence)));
    return { startsAt, dayEndsAt, rows, counts, emptyText };
  });
  return { entries, until };
}

/** Today as it is now, and as it will be at each later change if nothing is edited. */
export async function readEntries(store: Store, now: WallClock, translator: Translator) {
  const entries: WidgetEntry[] = [];
  const lastDay = addDays(now.date, DAYS_AHEAD);
  const readFollowing = memoize(async (taskId: string) => {
    const task = await store.read((db) => findTask(db, taskId));
    return task ? followingDues(task, now.date, lastDay) : [];
  });
  let from = wallToMillis(now);
  while (from < midnightAfter(lastDay) && entries.length < MAX_ENTRIES - 1) {
    const stretch = await readStretch(store, from, translator, readFollowing);
    entries.push(...stretch.entries);
    from = stretch.until;
  }
  const [firstLeftOut] = entries.splice(MAX_ENTRIES - 1);
  entries.push(noticeEntry(firstLeftOut?.startsAt ?? from, translator.t("widgets.outdated")));
  // The first entry starts at 0, not now: it then still applies when a flight sets the clock back,
  // and the snapshot doesn't change from minute to minute.
  return entries.map((entry, index) => (index === 0 ? { ...entry, startsAt: 0 } : entry));
}
