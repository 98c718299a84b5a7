import { desc, eq, sql } from "drizzle-orm";

import { MEDIA_FOLDER } from "../../store/mediaHolds";
import type { Db, Tx } from "../../store/store";
import { type KeptDraft, drafts } from "./draftTables";

export async function keepDraft({ db }: Tx, title: string, content: KeptDraft): Promise<void> {
  await db
    .insert(drafts)
    .values({ id: content.id, title, content })
    .onConflictDoUpdate({ target: drafts.id, set: { title, content } });
}

export async function forgetDraft({ db }: Tx, id: string): Promise<void> {
  await db.delete(drafts).where(eq(drafts.id, id));
}

export async function findNewestDraft(db: Db) {
  const [draft] = await db.select().from(drafts).orderBy(desc(sql`rowid`)).limit(1);
  return draft ?? null;
}

/**
 * Where an image from another app lies until its draft is opened, and makes a photo of it. It still
 * has its metadata, and without an extension it gets into no backup.
 */
export const waitingImagePath = ({ id }: KeptDraft): string => `${MEDIA_FOLDER}/${id}`;

export async function readWaitingImagePaths(db: Db): Promise<string[]> {
  const rows = await db.select().from(drafts);
  return rows.flatMap(({ content }) => (content.photo ? [] : waitingImagePath(content)));
}

export async function readDraftPaths(db: Db): Promise<string[]> {
  return (await db.select().from(drafts))
    .flatMap(({ content: { photo, memo } }) => [
      photo?.filePath,
      photo?.thumbnailPath,
      memo?.filePath,
    ])
    .filter((path) => path !== undefined);
}
