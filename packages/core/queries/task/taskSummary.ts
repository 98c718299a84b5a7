import { eq, isNotNull, sql } from "drizzle-orm";

import { attachments } from "../../rows/attachment/attachmentTables";
import { lists } from "../../rows/list/listTables";
import { payments } from "../../rows/payment/paymentTables";
import { reminders } from "../../rows/reminder/reminderTables";
import { steps } from "../../rows/step/stepTables";
import { tasks } from "../../rows/task/taskTables";
import type { Db } from "../../store/store";
import { notEarlierProof } from "./earlierProof";
import { eventLength } from "./importedEvents";

const ofThisTask = sql`from ${attachments} where ${attachments.taskId} = ${tasks.id}`;
const ofItsPayment = sql`from ${payments} where ${payments.taskId} = ${tasks.id}`;
const ofItsSteps = sql`from ${steps} where ${steps.taskId} = ${tasks.id}`;

/** What a row shows. None of it is JSON, so Today is drawn before zod loads. */
export const summaryColumns = {
  id: tasks.id,
  title: tasks.title,
  due: tasks.due,
  status: tasks.status,
  completedAt: tasks.completedAt,
  deletedAt: tasks.deletedAt,
  requireProof: tasks.requireProof,
  repeats: isNotNull(tasks.repeatRule).mapWith(Boolean),
  eventMinutes: eventLength,
  list: { id: lists.id, name: lists.name, colorHex: lists.colorHex, isInbox: lists.isInbox },
  // "proofPhoto" sorts after "photo", so a done task shows its proof.
  thumbnailPath: sql<string | null>`(
        select coalesce(${attachments.markedThumbnailPath}, ${attachments.thumbnailPath})
        ${ofThisTask} and ${attachments.kind} <> 'voiceMemo' and ${notEarlierProof}
        order by ${attachments.kind} desc, ${attachments.position} limit 1)`,
  amount: sql<string | null>`(select ${payments.amount} ${ofItsPayment})`,
  discountEnds: sql<string | null>`(
        select json_extract(${payments.sources}, '$.amount.discountEnds') ${ofItsPayment})`,
  currency: sql<string | null>`(select ${payments.currency} ${ofItsPayment})`,
  stepCount: sql<number>`(select count(*) ${ofItsSteps})`,
  doneStepCount: sql<number>`(select count(*) ${ofItsSteps} and ${steps.isDone})`,
  hasMemo: sql`exists (select 1 ${ofThisTask} and ${attachments.kind} = 'voiceMemo')`.mapWith(
    Boolean,
  ),
  nags: sql`${tasks.due} is not null and exists (select 1 from ${reminders}
        where ${reminders.taskId} = ${tasks.id} and ${reminders.nagEveryMinutes} is not null)`.mapWith(
    Boolean,
  ),
};

/** Add `where`, `orderBy` and `limit`. */
export const selectTaskSummaries = (db: Db) =>
  db.select(summaryColumns).from(tasks).innerJoin(lists, eq(lists.id, tasks.listId));

export type TaskSummary = Awaited<ReturnType<typeof selectTaskSummaries>>[number];
