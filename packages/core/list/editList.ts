import { isPresetColor } from "@packages/domain/list/builtIns";
import { type ListDraft, type TaskOrder, listDraftSchema } from "@packages/domain/list/listSchema";
import { eq } from "drizzle-orm";

import { requirePro } from "../pro/proGate";
import { refusal } from "../refusal";
import { queueShareChanges } from "../share/shareOutbox";
import type { Tx } from "../store/store";
import { requireList } from "./listQueries";
import { lists } from "./listTables";

export async function editList(tx: Tx, listId: string, edit: Partial<ListDraft>): Promise<void> {
  const list = await requireList(tx.db, listId);
  const { name, colorHex } = listDraftSchema.parse({ ...list, ...edit });
  if (list.isInbox && name !== list.name) throw refusal("lists.inboxStays");
  // A colour that the list already has outlasts a refund.
  if (colorHex !== list.colorHex && !isPresetColor(colorHex)) await requirePro(tx.db, "customise");
  await tx.db.update(lists).set({ name, colorHex }).where(eq(lists.id, listId));
  if (name !== list.name) await queueShareChanges(tx, [listId]);
}

export async function setTaskOrder(tx: Tx, listId: string, taskOrder: TaskOrder): Promise<void> {
  await tx.db.update(lists).set({ taskOrder }).where(eq(lists.id, listId));
  await queueShareChanges(tx, [listId]);
}
