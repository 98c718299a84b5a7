import { INBOX_ID, PRESET_COLORS, listNameSchema } from "@packages/domain/list/listSchema";
import { max } from "drizzle-orm";
import { v4 as newId } from "uuid";

import type { Tx } from "../store/store";
import { lists } from "./listTables";

export async function ensureInbox({ db, now }: Tx): Promise<void> {
  await db
    .insert(lists)
    .values({
      id: INBOX_ID,
      name: "Inbox",
      colorHex: PRESET_COLORS.stone,
      sortIndex: 0,
      isInbox: true,
      createdAt: now.instant,
    })
    .onConflictDoNothing();
}

export async function createList(
  { db, now }: Tx,
  draft: { name: string; colorHex: string },
): Promise<string> {
  const id = newId();
  const [last] = await db.select({ sortIndex: max(lists.sortIndex) }).from(lists);
  await db.insert(lists).values({
    id,
    name: listNameSchema.parse(draft.name),
    colorHex: draft.colorHex,
    sortIndex: (last?.sortIndex ?? 0) + 1,
    createdAt: now.instant,
  });
  return id;
}
