import { eq } from "drizzle-orm";

import type { Db, Tx } from "../../store/store";
import { places } from "./placeTables";

export async function findPlace(db: Db, taskId: string) {
  const [place] = await db.select().from(places).where(eq(places.taskId, taskId));
  return place ?? null;
}

/** A repeat's successor inherits the place, also after a refund. */
export async function copyPlace({ db }: Tx, fromTaskId: string, toTaskId: string): Promise<void> {
  const place = await findPlace(db, fromTaskId);
  if (place) await db.insert(places).values({ ...place, taskId: toTaskId });
}
