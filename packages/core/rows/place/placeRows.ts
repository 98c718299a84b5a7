import type { Place } from "@packages/domain/place/placeSchema";

import { batches } from "../../store/batches";
import { isAmong } from "../../store/isAmong";
import type { Db, Tx } from "../../store/store";
import { places } from "./placeTables";

export async function readPlacesByTask(db: Db, taskIds: string[]) {
  const rows = await db.select().from(places).where(isAmong(places.taskId, taskIds));
  return new Map(rows.map((place) => [place.taskId, place]));
}

export const findPlace = async (db: Db, taskId: string) =>
  (await readPlacesByTask(db, [taskId])).get(taskId) ?? null;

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
