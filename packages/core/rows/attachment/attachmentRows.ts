import type { AttachmentDraft, AttachmentKind } from "@packages/domain/attachment/attachmentSchema";
import { groupBy } from "@packages/domain/lib/groupBy";
import { type SQL, and, eq, getTableColumns, inArray, sql } from "drizzle-orm";

import { readInBatches } from "../../store/batches";
import { insertRows } from "../../store/insertRows";
import { isAmong } from "../../store/isAmong";
import { neighbouringIds } from "../../store/neighbouringIds";
import type { Db, Tx } from "../../store/store";
import { type Attachment, attachmentTexts, attachments } from "./attachmentTables";
import { textColumns, withTextsIds } from "./attachmentTextRows";

export const textsOfAttachment = eq(attachmentTexts.id, attachments.textsId);

/** Attachments with their texts. Add `where`. */
export const selectAttachments = (db: Db) =>
  db
    .select({ ...getTableColumns(attachments), ...textColumns })
    .from(attachments)
    .leftJoin(attachmentTexts, textsOfAttachment);

export async function readAttachmentsByTask(
  db: Db,
  taskIds: string[],
): Promise<Map<string, Attachment[]>> {
  const rows = await selectAttachments(db)
    .where(isAmong(attachments.taskId, taskIds))
    .orderBy(attachments.position, attachments.createdAt);
  return groupBy(rows, (attachment) => attachment.taskId);
}

export const readAttachments = async (db: Db, taskId: string): Promise<Attachment[]> =>
  (await readAttachmentsByTask(db, [taskId])).get(taskId) ?? [];

export async function findAttachment(db: Db, id: string): Promise<Attachment | null> {
  const [attachment] = await selectAttachments(db).where(eq(attachments.id, id));
  return attachment ?? null;
}

/**
 * Each row gets a new id, so another task's attachment can be passed to share its files and texts.
 * Pages keep the order in which they are given.
 */
export async function insertAttachments(
  tx: Tx,
  drafts: (AttachmentDraft & { taskId: string })[],
): Promise<string[]> {
  const newId = neighbouringIds();
  const rows = await withTextsIds(
    tx,
    drafts.map((draft, index) => ({
      createdAt: tx.now.instant,
      ...draft,
      id: newId(),
      position: draft.kind === "photo" ? index : 0,
    })),
  );
  await insertRows(tx.db, attachments, rows);
  for (const { taskId } of rows) tx.changed.taskTexts.add(taskId);
  return rows.map((row) => row.id);
}

/** `heirs` says which task gets the attachments of which. Their long texts are shared unread. */
export async function copyAttachments(
  tx: Tx,
  heirs: Map<string, string>,
  kinds: AttachmentKind[],
): Promise<void> {
  const newId = neighbouringIds();
  const originals = await readInBatches([...heirs.keys()], (ids) =>
    tx.db
      .select()
      .from(attachments)
      .where(and(isAmong(attachments.taskId, ids), inArray(attachments.kind, kinds)))
      .orderBy(sql`rowid`),
  );
  const rows = originals.map((row) => ({
    ...row,
    id: newId(),
    taskId: heirs.get(row.taskId) as string,
  }));
  await insertRows(tx.db, attachments, rows);
  for (const { taskId } of rows) tx.changed.taskTexts.add(taskId);
}

/** Others that shared its texts keep them as they were. */
export async function updateAttachment(tx: Tx, edited: Attachment): Promise<void> {
  for (const row of await withTextsIds(tx, [edited]))
    await tx.db.update(attachments).set(row).where(eq(attachments.id, row.id));
  tx.changed.taskTexts.add(edited.taskId);
  tx.changed.mayHaveUnusedTexts = true;
}

/** Gives the ids of the tasks that they were on. */
export async function deleteAttachments(tx: Tx, matching: SQL | undefined): Promise<string[]> {
  const rows = await tx.db
    .delete(attachments)
    .where(matching)
    .returning({ taskId: attachments.taskId });
  for (const { taskId } of rows) {
    tx.changed.taskTexts.add(taskId);
    tx.changed.mayHaveUnusedTexts = true;
  }
  return rows.map((row) => row.taskId);
}
