import type { Tx } from "../store/store";
import { insertReminders, readReminders } from "./reminderRows";
import { readDefaultReminders } from "./reminderSettings";

/** For a task that gets a due date. Reminders left from an earlier date come back instead. */
export async function giveDefaultReminders(tx: Tx, id: string): Promise<void> {
  if ((await readReminders(tx.db, id)).offsets.length > 0) return;
  await insertReminders(tx, [{ id, reminders: await readDefaultReminders(tx.db) }]);
}
