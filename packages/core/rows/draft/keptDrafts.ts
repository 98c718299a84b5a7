import { isMediaPath } from "@packages/domain/backup/manifest";
import { desc, eq, sql } from "drizzle-orm";

import { MEDIA_FOLDER } from "../../store/mediaHolds";
import type { Db, Tx } from "../../store/store";
import { drafts } from "./draftTables";
import type { KeptDraft } from "./keptDraftSchema";

export async function keepDraft({ db }: Tx, title: string, content: KeptDraft): Promise<void> {
  await db
    .insert(drafts)
    .values({ id: content.id, title, content })
    .onConflictDoUpdate({ target: drafts.id, set: { title, content } });
}

export async function forgetDraft({ db }: Tx, id: string): Promise<void> {
  await db.delete(drafts).where(eq(drafts.id, id));
}

const newestFirst = desc(sql`rowid`);

export async function findNewestDraft(db: Db) {
  const [draft] = await db.select().from(drafts).orderBy(newestFirst).limit(1);
  return draft ?? null;
}

/** For Today, which parses no JSON. */
export async function findNewestDraftTitle(db: Db) {
  const [draft] = await db
    .select({ title: drafts.title })
    .from(drafts)
    .orderBy(newestFirst)
    .limit(1);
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

/** Wherever in a draft they stand, so that no change to its shape can leave a file to the sweep. */
export async function readDraftPaths(db: Db): Promise<string[]> {
  const texts = await db.values<[string]>(
    sql`select node.value from ${drafts}, json_tree(${drafts.content}) node where node.type = 'text'`,
  );
  return texts.flat().filter(isMediaPath);
}
