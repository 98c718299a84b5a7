import { isPresetColor } from "@packages/domain/list/builtIns";
import { type ListDraft, type TaskOrder, listDraftSchema } from "@packages/domain/list/listSchema";
import { eq } from "drizzle-orm";

import { refusal } from "../../lib/refusal";
import { findListNamed } from "../../queries/list/listNames";
import { requirePro } from "../../queries/pro/proGate";
import { readLists, requireList } from "../../rows/list/listRows";
import { lists } from "../../rows/list/listTables";
import type { Tx } from "../../store/store";

export async function editList(tx: Tx, listId: string, edit: Partial<ListDraft>): Promise<void> {
  const list = await requireList(tx.db, listId);
  const { name, colorHex } = listDraftSchema.parse({ ...list, ...edit });
  if (list.isInbox && name !== list.name) throw refusal("lists.inboxStays");
  const others = (await readLists(tx.db)).filter(({ id }) => id !== listId);
  if (name !== list.name && findListNamed(others, name)) throw refusal("lists.nameTaken");
  // After a refund, a list may keep the custom colour that it has.
  if (colorHex !== list.colorHex && !isPresetColor(colorHex)) await requirePro(tx.db, "customise");
  await tx.db.update(lists).set({ name, colorHex }).where(eq(lists.id, listId));
  if (name !== list.name) tx.changed.lists.add(listId);
}

export async function setTaskOrder(tx: Tx, listId: string, taskOrder: TaskOrder): Promise<void> {
  await tx.db.update(lists).set({ taskOrder }).where(eq(lists.id, listId));
  tx.changed.lists.add(listId);
}
