import { eq, getTableColumns, inArray, notExists } from "drizzle-orm";

import { readInBatches } from "../../store/batches";
import { insertRows } from "../../store/insertRows";
import { neighbouringIds } from "../../store/neighbouringIds";
import type { Reaction, Tx } from "../../store/store";
import { type AttachmentTexts, attachmentTexts, attachments } from "./attachmentTables";

type TextsOfFile = Partial<AttachmentTexts> & { filePath: string };

const { id, filePath, ...textColumns } = getTableColumns(attachmentTexts);

export { textColumns };

const TEXT_NAMES = Object.keys(textColumns) as (keyof AttachmentTexts)[];
const valuesOf = (texts: TextsOfFile) => TEXT_NAMES.map((name) => texts[name] ?? null);
const keyOf = (texts: TextsOfFile) => JSON.stringify([texts.filePath, valuesOf(texts)]);

/** Gives each the id of the row that has the same file and texts, which is added if there is none. */
export async function withTextsIds<Owner extends TextsOfFile>(
  { db, changed }: Tx,
  owners: Owner[],
) {
  const stored = await readInBatches(
    owners.map((owner) => owner.filePath),
    (paths) => db.select().from(attachmentTexts).where(inArray(filePath, paths)),
  );
  const ids = new Map(stored.map((row) => [keyOf(row), row.id]));
  const newId = neighbouringIds();
  const added: (typeof attachmentTexts.$inferInsert)[] = [];

  function idFor(owner: Owner): string | null {
    if (valuesOf(owner).every((value) => value === null)) return null;
    const key = keyOf(owner);
    const textsId = ids.get(key) ?? newId();
    if (!ids.has(key)) added.push({ ...owner, id: textsId });
    ids.set(key, textsId);
    return textsId;
  }

  const linked = owners.map((owner) => ({ ...owner, textsId: idFor(owner) }));
  await insertRows(db, attachmentTexts, added);
  for (const row of added) changed.addedTexts.add(row.id);
  return linked;
}

/** Texts go in the same transaction as their last attachment, so that no backup holds erased words. */
export const eraseUnusedTexts: Reaction = async ({ db, changed }) => {
  if (!changed.mayHaveUnusedTexts) return;
  const users = db
    .select({ id: attachments.textsId })
    .from(attachments)
    .where(eq(attachments.textsId, id));
  // As a query of its own, this reads the two indexes and none of the long rows.
  const unused = db.select({ id }).from(attachmentTexts).where(notExists(users));
  await db.delete(attachmentTexts).where(inArray(id, unused));
};
