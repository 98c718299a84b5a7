import { groupBy } from "@packages/domain/lib/groupBy";
import { NO_REMINDERS, type ReminderSet } from "@packages/domain/reminder/reminderSet";

import { insertRows } from "../../store/insertRows";
import { isAmong } from "../../store/isAmong";
import { neighbouringIds } from "../../store/neighbouringIds";
import type { Db, Tx } from "../../store/store";
import { reminders } from "./reminderTables";

export async function readRemindersByTask(db: Db, taskIds: string[]) {
  const { taskId, offsetMinutes, nagEveryMinutes } = reminders;
  const rows = await db
    .select({ taskId, offsetMinutes, nagEveryMinutes })
    .from(reminders)
    .where(isAmong(taskId, taskIds))
    .orderBy(offsetMinutes);
  const sets = new Map<string, ReminderSet>();
  for (const [id, own] of groupBy(rows, (row) => row.taskId))
    sets.set(id, {
      offsets: own.map((row) => row.offsetMinutes),
      nagEveryMinutes: own[0].nagEveryMinutes,
    });
  return sets;
}

export const readReminders = async (db: Db, taskId: string): Promise<ReminderSet> =>
  (await readRemindersByTask(db, [taskId])).get(taskId) ?? NO_REMINDERS;

/** A row for each offset. The main reminder's row holds the nag. */
export async function insertReminders(
  { db }: Tx,
  owners: { id: string; reminders: ReminderSet }[],
): Promise<void> {
  const newId = neighbouringIds();
  const rows = owners.flatMap(({ id, reminders: { offsets, nagEveryMinutes } }) =>
    offsets.map((offsetMinutes) => ({
      id: newId(),
      taskId: id,
      offsetMinutes,
      nagEveryMinutes: offsetMinutes === 0 ? nagEveryMinutes : null,
    })),
  );
  await insertRows(db, reminders, rows);
}
