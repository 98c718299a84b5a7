import { desc, eq, sql } from "drizzle-orm";

import type { Db, Tx } from "../store/store";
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

export async function readDraftPaths(db: Db): Promise<string[]> {
  return (await db.select().from(drafts))
    .flatMap(({ content: { photo, memo } }) => [
      photo?.filePath,
      photo?.thumbnailPath,
      memo?.filePath,
    ])
    .filter((path) => path !== undefined);
}
