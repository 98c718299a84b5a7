import type { ReminderSet } from "@packages/domain/reminder/reminderSet";
import { eq } from "drizzle-orm";

import { insertRows } from "../../store/insertRows";
import { neighbouringIds } from "../../store/neighbouringIds";
import type { Db, Tx } from "../../store/store";
import { reminders } from "./reminderTables";

export async function readReminders(db: Db, taskId: string): Promise<ReminderSet> {
  const rows = await db
    .select()
    .from(reminders)
    .where(eq(reminders.taskId, taskId))
    .orderBy(reminders.offsetMinutes);
  return {
    offsets: rows.map((row) => row.offsetMinutes),
    nagEveryMinutes: rows[0]?.nagEveryMinutes ?? null,
  };
}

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
