import { allDay } from "@packages/domain/due/due";
import { PENDING_MAX } from "@packages/domain/reminder/planAlerts";
import type { RemindedTask } from "@packages/domain/reminder/taskAlerts";
import type { Occurrence } from "@packages/domain/repeat/occurrences";
import { type Instant, type WallDate, addDays } from "@packages/domain/time/wallTime";
import { type SQL, and, eq, gt, gte, isNotNull, lt, notInArray, or } from "drizzle-orm";

import { reminders, snoozes } from "../../rows/reminder/reminderTables";
import { snoozeColumns, snoozeOfTask } from "../../rows/reminder/snoozeRows";
import { selectTasksWithSystemAlerts } from "../../rows/sync/systemAlerts";
import { repeatingColumns } from "../../rows/task/taskRows";
import { type Task, tasks } from "../../rows/task/taskTables";
import { asOneColumn } from "../../store/asOneColumn";
import type { Db } from "../../store/store";

export type TaskToRemind = RemindedTask & Pick<Task, "id" | "title" | "requireProof">;

const isOpen = eq(tasks.status, "open");
const reminderOfTask = eq(reminders.taskId, tasks.id);

const selectRemindedDues = (db: Db, condition?: SQL) =>
  db
    .select({ due: tasks.due })
    .from(tasks)
    .innerJoin(reminders, reminderOfTask)
    .where(and(isOpen, condition))
    .orderBy(tasks.due)
    .limit(1);

export const hasReminders = async (db: Db): Promise<boolean> =>
  (await selectRemindedDues(db, isNotNull(tasks.due))).length > 0;

/** The day by which there are more due-time reminders than notification slots, if there is one. */
async function findFullDay(db: Db, today: WallDate): Promise<WallDate | undefined> {
  const isComing = and(
    gte(tasks.due, allDay(addDays(today, 1))),
    eq(reminders.offsetMinutes, 0),
    notInArray(tasks.id, selectTasksWithSystemAlerts(db)),
  );
  const [row] = await selectRemindedDues(db, isComing).offset(PENDING_MAX);
  return row?.due?.date;
}

type ReminderRow = Omit<TaskToRemind, "reminders" | "snooze"> & {
  offset: number | null;
  nagEveryMinutes: number | null;
  until: Instant | null;
  occurrence: Occurrence | null;
};

const PACKED = asOneColumn<ReminderRow>({
  ...repeatingColumns,
  ...snoozeColumns,
  id: tasks.id,
  title: tasks.title,
  requireProof: tasks.requireProof,
  offset: reminders.offsetMinutes,
  nagEveryMinutes: reminders.nagEveryMinutes,
});

const taskOf = (row: ReminderRow): TaskToRemind => ({
  ...row,
  snooze: row.until === null ? null : { until: row.until, occurrence: row.occurrence },
  reminders: { offsets: [], nagEveryMinutes: row.nagEveryMinutes },
});

/** The open tasks that can have a part in the plan. Thousands of others are never read. */
export async function readTasksToRemind(db: Db, today: WallDate): Promise<TaskToRemind[]> {
  const fullDay = await findFullDay(db, today);
  const { due, repeatRule } = tasks;
  const isNotPast = or(gte(due, allDay(addDays(today, -1))), isNotNull(repeatRule));
  const mayFit = fullDay
    ? or(lt(due, allDay(addDays(fullDay, 1))), gt(reminders.offsetMinutes, 0))
    : undefined;
  const query = db
    .select({ row: PACKED.column })
    .from(tasks)
    .leftJoin(reminders, reminderOfTask)
    .leftJoin(snoozes, snoozeOfTask)
    .where(
      and(
        isOpen,
        or(
          isNotNull(snoozes.until),
          isNotNull(reminders.nagEveryMinutes),
          and(isNotNull(reminders.id), isNotPast, mayFit),
        ),
      ),
    )
    .orderBy(due, tasks.id, reminders.offsetMinutes);

  const found = new Map<string, TaskToRemind>();
  for (const row of await PACKED.read(query)) {
    const task = found.get(row.id) ?? taskOf(row);
    if (row.offset !== null) task.reminders.offsets.push(row.offset);
    found.set(row.id, task);
  }
  return [...found.values()];
}
