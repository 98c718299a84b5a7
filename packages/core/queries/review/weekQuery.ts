import { daysOfWeek } from "@packages/domain/time/monthWeeks";
import { instantOf, momentAt } from "@packages/domain/time/timeZone";
import { type WallDate, addDays } from "@packages/domain/time/wallTime";
import { type SQL, and, desc, eq, gte, lt, sql } from "drizzle-orm";

import { attachments } from "../../rows/attachment/attachmentTables";
import { tasks } from "../../rows/task/taskTables";
import type { Db } from "../../store/store";
import { notEarlierProof } from "../task/earlierProof";
import { type TaskSummary, selectTaskSummaries } from "../task/taskSummary";

/** Seven days from `first`, as the clocks of `zone` count them. */
export type WeekSpan = { first: WallDate; zone: string };
export type DoneTask = Pick<TaskSummary, "id" | "title" | "thumbnailPath"> & { date: WallDate };
export type Week = WeekSpan & {
  days: { date: WallDate; count: number }[];
  count: number;
  proofCount: number;
  /** In the order in which they were done. */
  tasks: DoneTask[];
};

const doneWithin = ({ first, zone }: WeekSpan, days: number) =>
  and(
    eq(tasks.status, "done"),
    gte(tasks.completedAt, instantOf({ date: first, time: "00:00" }, zone)),
    lt(tasks.completedAt, instantOf({ date: addDays(first, days), time: "00:00" }, zone)),
  );

const has = (kind: "photo" | "proofPhoto") =>
  sql`exists (select 1 from ${attachments} where ${and(eq(attachments.taskId, tasks.id), eq(attachments.kind, kind), notEarlierProof)})`;

const countOf = (condition?: SQL) => sql<number>`count(*) filter (where ${condition})`;

const inOrderDone = (done: TaskSummary[], zone: string): DoneTask[] =>
  done
    .sort((a, b) => Number(a.completedAt) - Number(b.completedAt))
    .map(({ id, title, thumbnailPath, completedAt }) => ({
      id,
      title,
      thumbnailPath,
      date: momentAt(Number(completedAt), zone).date,
    }));

export async function readWeek(db: Db, span: WeekSpan, limit: number): Promise<Week> {
  const dates = daysOfWeek(span.first);
  const columns: Record<WallDate | "proof", SQL<number>> = {
    proof: countOf(has("proofPhoto")),
    ...Object.fromEntries(
      dates.map((first) => [first, countOf(doneWithin({ ...span, first }, 1))]),
    ),
  };
  const [[counts], done] = await Promise.all([
    db.select(columns).from(tasks).where(doneWithin(span, 7)),
    selectTaskSummaries(db).where(doneWithin(span, 7)).orderBy(tasks.completedAt).limit(limit),
  ]);
  const days = dates.map((date) => ({ date, count: counts?.[date] ?? 0 }));
  return {
    ...span,
    days,
    count: days.reduce((sum, day) => sum + day.count, 0),
    proofCount: counts?.proof ?? 0,
    tasks: inOrderDone(done, span.zone),
  };
}

/** What the week's picture has room for: proofs before other photos, and those before plain tasks. */
export async function readWeekHighlights(
  db: Db,
  span: WeekSpan,
  limit: number,
): Promise<DoneTask[]> {
  const chosen = await selectTaskSummaries(db)
    .where(doneWithin(span, 7))
    .orderBy(desc(has("proofPhoto")), desc(has("photo")), tasks.completedAt)
    .limit(limit);
  return inOrderDone(chosen, span.zone);
}
