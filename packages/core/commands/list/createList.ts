import { INBOX_ID, PRESET_COLORS, isPresetColor } from "@packages/domain/list/builtIns";
import { type ListDraft, listDraftSchema } from "@packages/domain/list/listSchema";
import { v4 as newId } from "uuid";

import { findListNamed, freeListName } from "../../queries/list/listNames";
import { requirePro } from "../../queries/pro/proGate";
import { readLists } from "../../rows/list/listRows";
import { lists } from "../../rows/list/listTables";
import { findShareOfList } from "../../rows/share/shareRows";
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

/** A name that is taken gets a number, so that a list which the app makes by itself never fails. */
export async function createList({ db, now }: Tx, input: ListDraft): Promise<string> {
  const draft = listDraftSchema.parse(input);
  if (!isPresetColor(draft.colorHex)) await requirePro(db, "customise");
  const id = newId();
  const others = await readLists(db);
  const name = freeListName(others, draft.name);
  const sortIndex = (others.at(-1)?.sortIndex ?? 0) + 1;
  await db.insert(lists).values({ ...draft, id, name, sortIndex, createdAt: now.instant });
  return id;
}

/** For tasks that the app files by itself, whose titles must never be published unasked. */
export async function ensurePrivateList(tx: Tx, draft: ListDraft): Promise<string> {
  const named = findListNamed(await readLists(tx.db), draft.name);
  return named && !(await findShareOfList(tx.db, named.id)) ? named.id : createList(tx, draft);
}
