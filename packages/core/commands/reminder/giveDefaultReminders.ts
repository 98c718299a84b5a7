import { inArray } from "drizzle-orm";

import { insertReminders } from "../../rows/reminder/reminderRows";
import { readDefaultReminders } from "../../rows/reminder/reminderSettings";
import { reminders } from "../../rows/reminder/reminderTables";
import { readInBatches } from "../../store/batches";
import type { Tx } from "../../store/store";

/** For tasks that get a due date. Reminders left from an earlier date come back instead. */
export async function giveDefaultReminders(tx: Tx, taskIds: string[]): Promise<void> {
  const left = await readInBatches(taskIds, (ids) =>
    tx.db.select({ id: reminders.taskId }).from(reminders).where(inArray(reminders.taskId, ids)),
  );
  const reminded = new Set(left.map(({ id }) => id));
  const defaults = await readDefaultReminders(tx.db);
  await insertReminders(
    tx,
    taskIds.flatMap((id) => (reminded.has(id) ? [] : { id, reminders: defaults })),
  );
}
