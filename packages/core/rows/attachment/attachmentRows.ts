import type { AttachmentDraft } from "@packages/domain/attachment/attachmentSchema";
import { eq } from "drizzle-orm";

import { batches } from "../../store/batches";
import { neighbouringIds } from "../../store/neighbouringIds";
import type { Db, Tx } from "../../store/store";
import { type Attachment, attachments } from "./attachmentTables";

/** Each row gets a new id, so another task's attachment can be passed to share its files. */
export async function insertAttachments(
  tx: Tx,
  drafts: (AttachmentDraft & { taskId: string })[],
): Promise<string[]> {
  const newId = neighbouringIds();
  const rows = drafts.map((draft) => ({ createdAt: tx.now.instant, ...draft, id: newId() }));
  for (const batch of batches(rows)) await tx.db.insert(attachments).values(batch);
  for (const { taskId } of rows) tx.changed.attachedTexts.add(taskId);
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
