import { foldText } from "@packages/domain/search/foldText";
import { eq, inArray, sql } from "drizzle-orm";
import type { SQLiteUpdateSetSource } from "drizzle-orm/sqlite-core";

import { attachments } from "../../rows/attachment/attachmentTables";
import { searchEntries } from "../../rows/search/searchTables";
import { tasks } from "../../rows/task/taskTables";
import { batches } from "../../store/batches";
import type { Reaction, Tx } from "../../store/store";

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

async function indexTaskTexts(tx: Tx, taskIds: string[]): Promise<void> {
  const rows = await tx.db
    .select({ taskId: tasks.id, title: tasks.title, notes: tasks.notes })
    .from(tasks)
    .where(inArray(tasks.id, taskIds));
  const entries = rows.map(({ taskId, title, notes }) => ({
    taskId,
    own: foldText(`${title}\n${notes}`),
  }));
  await saveEntries(tx, entries, { own: sql`excluded.own` });
}

async function indexAttachedTexts(tx: Tx, taskIds: string[]): Promise<void> {
  // No search word holds a line break, so none is found across two texts.
  const text = sql<
    string | null
  >`group_concat(coalesce(${attachments.ocrText}, ${attachments.transcript}), char(10))`;
  const rows = await tx.db
    .select({ taskId: tasks.id, text })
    .from(tasks)
    .leftJoin(attachments, eq(attachments.taskId, tasks.id))
    .where(inArray(tasks.id, taskIds))
    .groupBy(tasks.id);
  const entries = rows.map(({ taskId, text }) => ({ taskId, attached: foldText(text ?? "") }));
  await saveEntries(tx, entries, { attached: sql`excluded.attached` });
}

export const updateSearchIndex: Reaction = async (tx) => {
  for (const ids of batches([...tx.changed.taskTexts])) await indexTaskTexts(tx, ids);
  for (const ids of batches([...tx.changed.attachedTexts])) await indexAttachedTexts(tx, ids);
};
