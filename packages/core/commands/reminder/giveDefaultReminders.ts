import { insertReminders, readReminders } from "../../rows/reminder/reminderRows";
import { readDefaultReminders } from "../../rows/reminder/reminderSettings";
import type { Tx } from "../../store/store";

/** For a task that gets a due date. Reminders left from an earlier date come back instead. */
export async function giveDefaultReminders(tx: Tx, id: string): Promise<void> {
  if ((await readReminders(tx.db, id)).offsets.length > 0) return;
  await insertReminders(tx, [{ id, reminders: await readDefaultReminders(tx.db) }]);
}
