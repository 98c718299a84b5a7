import { isPlaceResting } from "@packages/domain/place/activePlaces";
import type { GeofenceReport } from "@packages/platform/geofences";
import { eq } from "drizzle-orm";

import { hasMovedOn } from "../../queries/place/placeQueries";
import { findPlace } from "../../rows/place/placeRows";
import { watchedGeofences } from "../../rows/place/placeTables";
import { findTask } from "../../rows/task/taskRows";
import type { Tx } from "../../store/store";
import type { Core } from "../core";
import { showTaskNotification } from "../reminder/showTaskNotification";

async function findAwaited({ db, now }: Tx, taskId: string, isInside: boolean) {
  const task = await findTask(db, taskId);
  const place = await findPlace(db, taskId);
  const isAwaited = task?.status === "open" && place?.on === (isInside ? "arrive" : "leave");
  if (!isAwaited || isPlaceResting(await hasMovedOn(db, taskId), task, now)) return;
  return { task, place };
}

/**
 * Reminds only when the phone goes from outside to inside or back: never on a first or a repeated
 * report.
 */
export async function hearGeofence(core: Core, { id, isInside }: GeofenceReport): Promise<void> {
  let awaited: Awaited<ReturnType<typeof findAwaited>>;
  const recording = core.store.write(async (tx) => {
    const { db } = tx;
    const [geofence] = await db.select().from(watchedGeofences).where(eq(watchedGeofences.id, id));
    if (!geofence || geofence.isInside === isInside) return;
    if (geofence.isInside !== null) awaited = await findAwaited(tx, geofence.taskId, isInside);
    await db.update(watchedGeofences).set({ isInside }).where(eq(watchedGeofences.id, id));
  });

  // The reminder comes even when a full disk keeps the new side from being recorded.
  await recording.finally(async () => {
    if (!awaited) return;
    const { on, label } = awaited.place;
    await showTaskNotification(core, awaited.task, (t) => t(`place.notification.${on}`, { label }));
  });
}
