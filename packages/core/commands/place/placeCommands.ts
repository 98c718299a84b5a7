import { type Place, placeSchema } from "@packages/domain/place/placeSchema";
import { eq } from "drizzle-orm";

import { requirePro } from "../../queries/pro/proGate";
import { places } from "../../rows/place/placeTables";
import { touchTask } from "../../rows/task/taskRows";
import type { Tx } from "../../store/store";

export async function setPlace(tx: Tx, taskId: string, input: Place): Promise<void> {
  await requirePro(tx.db, "places");
  const place = { ...placeSchema.parse(input), savedAt: tx.now.instant };
  await touchTask(tx, taskId);
  await tx.db
    .insert(places)
    .values({ ...place, taskId })
    .onConflictDoUpdate({ target: places.taskId, set: place });
}

export async function removePlace(tx: Tx, taskId: string): Promise<void> {
  await touchTask(tx, taskId);
  await tx.db.delete(places).where(eq(places.taskId, taskId));
}
