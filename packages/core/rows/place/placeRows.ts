import type { Place } from "@packages/domain/place/placeSchema";
import { eq } from "drizzle-orm";

import { batches } from "../../store/batches";
import type { Db, Tx } from "../../store/store";
import { places } from "./placeTables";

export async function findPlace(db: Db, taskId: string) {
  const [place] = await db.select().from(places).where(eq(places.taskId, taskId));
  return place ?? null;
}

/** A place that was read from another task keeps the time at which it was saved. */
export async function insertPlaces(
  { db, now }: Tx,
  owners: { id: string; place: Place | null }[],
): Promise<void> {
  const rows = owners.flatMap(({ id, place }) =>
    place ? { savedAt: now.instant, ...place, taskId: id } : [],
  );
  for (const batch of batches(rows)) await db.insert(places).values(batch);
}
