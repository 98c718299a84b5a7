import { type Place, placeSchema } from "@packages/domain/place/placeSchema";
import { eq } from "drizzle-orm";

import { requirePro } from "../pro/proGate";
import type { Tx } from "../store/store";
import { requireTask, updateTask } from "../task/taskRows";
import { findPlace } from "./placeQueries";
import { places } from "./placeTables";

export async function setPlace(tx: Tx, taskId: string, input: Place): Promise<void> {
  await requirePro(tx.db, "places");
  const place = { ...placeSchema.parse(input), savedAt: tx.now.instant };
  await updateTask(tx, await requireTask(tx.db, taskId), {});
  await tx.db
    .insert(places)
    .values({ ...place, taskId })
    .onConflictDoUpdate({ target: places.taskId, set: place });
}

export async function removePlace(tx: Tx, taskId: string): Promise<void> {
  await updateTask(tx, await requireTask(tx.db, taskId), {});
  await tx.db.delete(places).where(eq(places.taskId, taskId));
}

/** A repeat's successor inherits the place, also after a refund. */
export async function copyPlace({ db }: Tx, fromTaskId: string, toTaskId: string): Promise<void> {
  const place = await findPlace(db, fromTaskId);
  if (place) await db.insert(places).values({ ...place, taskId: toTaskId });
}
