import type { Db } from "../store/store";
import { type List, lists } from "./listTables";

export const readLists = (db: Db): Promise<List[]> =>
  db.select().from(lists).orderBy(lists.sortIndex);
