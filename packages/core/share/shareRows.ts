import { eq } from "drizzle-orm";

import type { Db, Tx } from "../store/store";
import { type Share, shares } from "./shareTables";

export const readShares = (db: Db): Promise<Share[]> => db.select().from(shares);

export async function findShare(db: Db, id: string): Promise<Share | null> {
  const [share] = await db.select().from(shares).where(eq(shares.id, id));
  return share ?? null;
}

export async function updateShare({ db }: Tx, id: string, patch: Partial<Share>): Promise<void> {
  await db.update(shares).set(patch).where(eq(shares.id, id));
}
