import { eq } from "drizzle-orm";

import { refusal } from "../../lib/refusal";
import type { Db } from "../../store/store";
import { type List, lists } from "./listTables";

export const readLists = (db: Db): Promise<List[]> =>
  db.select().from(lists).orderBy(lists.sortIndex);

export async function findList(db: Db, id: string): Promise<List | null> {
  const [list] = await db.select().from(lists).where(eq(lists.id, id));
  return list ?? null;
}

export async function requireList(db: Db, id: string): Promise<List> {
  const list = await findList(db, id);
  if (!list) throw refusal("lists.gone");
  return list;
}
