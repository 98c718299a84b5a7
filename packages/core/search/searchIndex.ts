import { foldText } from "@packages/domain/search/foldText";
import { eq, sql } from "drizzle-orm";
import type { SQLiteUpdateSetSource } from "drizzle-orm/sqlite-core";

import { attachments } from "../attachment/attachmentTables";
import { batches } from "../store/batches";
import type { Tx } from "../store/store";
import { searchEntries } from "./searchTables";

type TaskText = { id: string; title: string; notes?: string };
type AttachmentText = { ocrText?: string | null; transcript?: string | null };

// No search word holds a line break, so none is found across two texts.
const foldAttached = ({ ocrText, transcript }: AttachmentText) =>
  foldText(`${ocrText ?? transcript ?? ""}\n`);

async function saveEntries(
  { db }: Tx,
  entries: (typeof searchEntries.$inferInsert)[],
  set: SQLiteUpdateSetSource<typeof searchEntries>,
): Promise<void> {
  for (const batch of batches(entries))
    await db
      .insert(searchEntries)
      .values(batch)
      .onConflictDoUpdate({ target: searchEntries.taskId, set });
}

export const indexTasks = (tx: Tx, rows: TaskText[]) =>
  saveEntries(
    tx,
    rows.map(({ id, title, notes = "" }) => ({ taskId: id, own: foldText(`${title}\n${notes}`) })),
    { own: sql`excluded.own` },
  );

export const indexNewAttachments = (tx: Tx, rows: (AttachmentText & { taskId: string })[]) =>
  saveEntries(
    tx,
    rows.map((row) => ({ taskId: row.taskId, attached: foldAttached(row) })),
    { attached: sql`attached || excluded.attached` },
  );

/** Call it when one of a task's attachments was changed or removed. */
export async function reindexAttachments({ db }: Tx, taskId: string): Promise<void> {
  const texts = await db
    .select({ ocrText: attachments.ocrText, transcript: attachments.transcript })
    .from(attachments)
    .where(eq(attachments.taskId, taskId));
  await db
    .update(searchEntries)
    .set({ attached: texts.map(foldAttached).join("") })
    .where(eq(searchEntries.taskId, taskId));
}
