import { type ReminderSet, addsCustomValue } from "@packages/domain/reminder/reminderSet";
import { eq } from "drizzle-orm";

import { requirePro } from "../../queries/pro/proGate";
import { insertReminders, readReminders } from "../../rows/reminder/reminderRows";
import { reminders } from "../../rows/reminder/reminderTables";
import type { Db, Tx } from "../../store/store";

/** Adding a custom value needs Pro. Keeping or removing one that is already `held` does not. */
export async function requireProForCustom(db: Db, wanted: ReminderSet[], held: ReminderSet) {
  if (wanted.some((set) => addsCustomValue(set, held))) await requirePro(db, "customise");
}

export async function replaceReminders(tx: Tx, id: string, next: ReminderSet): Promise<void> {
  await requireProForCustom(tx.db, [next], await readReminders(tx.db, id));
  await tx.db.delete(reminders).where(eq(reminders.taskId, id));
  await insertReminders(tx, [{ id, reminders: next }]);
}
