import { isMediaPath } from "@packages/domain/backup/manifest";
import { desc, eq, sql } from "drizzle-orm";

import type { Db, Tx } from "../../store/store";
import { draftPages, drafts } from "./draftTables";
import type { KeptDraft } from "./keptDraftSchema";
import { isWaitingImage } from "./waitingImage";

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

async function readPagePaths(db: Db): Promise<string[]> {
  const { filePath, thumbnailPath, originalPath } = draftPages;
  const rows = await db.select({ filePath, thumbnailPath, originalPath }).from(draftPages);
  return rows.flatMap((row) => Object.values(row).filter((path) => path !== null));
}

export const readWaitingImagePaths = async (db: Db): Promise<string[]> =>
  (await readPagePaths(db)).filter(isWaitingImage);

/** Wherever in a draft they stand, so that no change to its shape can leave a file to the sweep. */
export async function readDraftPaths(db: Db): Promise<string[]> {
  const texts = await db.values<[string]>(
    sql`select node.value from ${drafts}, json_tree(${drafts.content}) node where node.type = 'text'`,
  );
  const ofPages = (await readPagePaths(db)).filter((path) => !isWaitingImage(path));
  return [...texts.flat().filter(isMediaPath), ...ofPages];
}
