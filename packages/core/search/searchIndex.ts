import { foldText } from "@packages/domain/search/foldText";
import { sql } from "drizzle-orm";

import { batches } from "../store/batches";
import type { Tx } from "../store/store";
import { searchEntries } from "./searchTables";

type TaskText = { id: string; title: string; notes?: string };
type AttachmentText = {
  id: string;
  taskId: string;
  ocrText?: string | null;
  transcript?: string | null;
};

async function saveEntries(
  { db }: Tx,
  entries: (typeof searchEntries.$inferInsert)[],
): Promise<void> {
  for (const batch of batches(entries)) {
    await db
      .insert(searchEntries)
      .values(batch)
      .onConflictDoUpdate({ target: searchEntries.id, set: { folded: sql`excluded.folded` } });
  }
}

export const indexTasks = (tx: Tx, rows: TaskText[]) =>
  saveEntries(
    tx,
    rows.map(({ id, title, notes = "" }) => ({
      id,
      taskId: id,
      folded: foldText(`${title}\n${notes}`),
    })),
  );

export const indexAttachments = (tx: Tx, rows: AttachmentText[]) =>
  saveEntries(
    tx,
    rows.map(({ id, taskId, ocrText, transcript }) => ({
      id,
      taskId,
      attachmentId: id,
      folded: foldText(ocrText ?? transcript ?? ""),
    })),
  );
