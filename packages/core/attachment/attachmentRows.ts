import type { AttachmentDraft } from "@packages/domain/attachment/attachmentSchema";
import { eq } from "drizzle-orm";

import { readDraftPaths } from "../draft/keptDrafts";
import { recordings } from "../memo/memoTables";
import { indexNewAttachments } from "../search/searchIndex";
import { batches } from "../store/batches";
import { neighbouringIds } from "../store/neighbouringIds";
import type { Db, Tx } from "../store/store";
import { type Attachment, attachments } from "./attachmentTables";

/** Each row gets a new id, so another task's attachment can be passed to share its files. */
export async function insertAttachments(
  tx: Tx,
  drafts: (AttachmentDraft & { taskId: string })[],
): Promise<string[]> {
  const newId = neighbouringIds();
  const rows = drafts.map((draft) => ({ createdAt: tx.now.instant, ...draft, id: newId() }));
  for (const batch of batches(rows)) await tx.db.insert(attachments).values(batch);
  await indexNewAttachments(tx, rows);
  return rows.map((row) => row.id);
}

export const readAttachments = (db: Db, taskId: string): Promise<Attachment[]> =>
  db
    .select()
    .from(attachments)
    .where(eq(attachments.taskId, taskId))
    .orderBy(attachments.createdAt);

export async function findAttachment(db: Db, id: string): Promise<Attachment | null> {
  const [attachment] = await db.select().from(attachments).where(eq(attachments.id, id));
  return attachment ?? null;
}

/** Every media file that a row refers to, deleted tasks, drafts and unsaved recordings included. */
export async function readMediaPaths(db: Db): Promise<Set<string>> {
  const { filePath, thumbnailPath, markedPath, markedThumbnailPath } = attachments;
  const rows = await db
    .select({ filePath, thumbnailPath, markedPath, markedThumbnailPath })
    .from(attachments);
  const unsaved = await db.select({ filePath: recordings.filePath }).from(recordings);
  const paths = [...rows, ...unsaved].flatMap((row) =>
    Object.values(row).filter((path) => path !== null),
  );
  return new Set(paths.concat(await readDraftPaths(db)));
}
