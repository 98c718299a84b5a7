import { groupBy } from "@packages/domain/lib/groupBy";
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
const isSame = (a: TextsOfFile, b: TextsOfFile) =>
  TEXT_NAMES.every(
    (name) =>
      a[name] === b[name] || JSON.stringify(a[name] ?? null) === JSON.stringify(b[name] ?? null),
  );

/** Gives each the id of the row that has the same file and texts, which is added if there is none. */
export async function withTextsIds<Owner extends TextsOfFile>(
  { db, changed }: Tx,
  owners: Owner[],
) {
  const stored = await readInBatches(
    owners.map((owner) => owner.filePath),
    (paths) => db.select().from(attachmentTexts).where(inArray(filePath, paths)),
  );
  const byFile: Map<string, (TextsOfFile & { id: string })[]> = groupBy(
    stored,
    (row) => row.filePath,
  );
  const newId = neighbouringIds();
  const added: (typeof attachmentTexts.$inferInsert)[] = [];

  function idFor(owner: Owner): string | null {
    if (valuesOf(owner).every((value) => value === null)) return null;
    const ofFile = byFile.get(owner.filePath) ?? [];
    const same = ofFile.find((row) => isSame(row, owner));
    if (same) return same.id;
    const row = { ...owner, id: newId() };
    added.push(row);
    byFile.set(owner.filePath, [...ofFile, row]);
    return row.id;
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
