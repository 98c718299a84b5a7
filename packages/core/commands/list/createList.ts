import { INBOX_ID, PRESET_COLORS, isPresetColor } from "@packages/domain/list/builtIns";
import { type ListDraft, listDraftSchema } from "@packages/domain/list/listSchema";
import { max } from "drizzle-orm";
import { v4 as newId } from "uuid";

import { requirePro } from "../../queries/pro/proGate";
import { lists } from "../../rows/list/listTables";
import type { Tx } from "../../store/store";

/** True when there was none, and so the database is new. */
export async function ensureInbox({ db, now }: Tx): Promise<boolean> {
  const made = await db
    .insert(lists)
    .values({
      id: INBOX_ID,
      name: "Inbox",
      colorHex: PRESET_COLORS.stone,
      sortIndex: 0,
      isInbox: true,
      createdAt: now.instant,
    })
    .onConflictDoNothing()
    .returning({ id: lists.id });
  return made.length > 0;
}

export async function createList({ db, now }: Tx, input: ListDraft): Promise<string> {
  const draft = listDraftSchema.parse(input);
  if (!isPresetColor(draft.colorHex)) await requirePro(db, "customise");
  const id = newId();
  const [last] = await db.select({ sortIndex: max(lists.sortIndex) }).from(lists);
  await db
    .insert(lists)
    .values({ ...draft, id, sortIndex: (last?.sortIndex ?? 0) + 1, createdAt: now.instant });
  return id;
}
