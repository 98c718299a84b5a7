import type { DueKind } from "@packages/domain/reminder/reminderSet";
import { eq } from "drizzle-orm";

import { insertReminders, readReminders } from "../../rows/reminder/reminderRows";
import {
  readAllDefaultReminders,
  readDefaultReminders,
} from "../../rows/reminder/reminderSettings";
import { reminders } from "../../rows/reminder/reminderTables";
import { readInBatches } from "../../store/batches";
import { isAmong } from "../../store/isAmong";
import type { Tx } from "../../store/store";

/** For tasks that get a due date. Reminders left from an earlier date come back instead. */
export async function giveDefaultReminders(tx: Tx, taskIds: string[]): Promise<void> {
  const left = await readInBatches(taskIds, (ids) =>
    tx.db.select({ id: reminders.taskId }).from(reminders).where(isAmong(reminders.taskId, ids)),
  );
  const reminded = new Set(left.map(({ id }) => id));
  const defaults = await readDefaultReminders(tx.db);
  await insertReminders(
    tx,
    taskIds.flatMap((id) => (reminded.has(id) ? [] : { id, reminders: defaults })),
  );
}

/** For a task that turns out to be a document. Reminders that the person chose stay. */
export async function giveDocumentReminders(tx: Tx, id: string, kind: DueKind): Promise<void> {
  const { defaults, documentDefaults } = await readAllDefaultReminders(tx.db);
  if (JSON.stringify(await readReminders(tx.db, id)) !== JSON.stringify(defaults)) return;
  await tx.db.delete(reminders).where(eq(reminders.taskId, id));
  await insertReminders(tx, [{ id, reminders: documentDefaults[kind] }]);
}
