import type { GeofenceReport } from "@packages/platform/geofences";
import { eq } from "drizzle-orm";

import type { Core } from "../core";
import { showTaskNotification } from "../reminder/showTaskNotification";
import type { Db } from "../store/store";
import { findTask } from "../task/taskRows";
import { findPlace } from "./placeQueries";
import { watchedRegions } from "./placeTables";

async function findAwaited(db: Db, taskId: string, isInside: boolean) {
  const task = await findTask(db, taskId);
  const place = await findPlace(db, taskId);
  const isAwaited = task?.status === "open" && place?.on === (isInside ? "arrive" : "leave");
  return isAwaited ? { task, place } : undefined;
}

/** Only a change of side is a crossing, so a region's first report and a repeated one are not. */
export async function hearGeofence(core: Core, { id, isInside }: GeofenceReport): Promise<void> {
  let awaited: Awaited<ReturnType<typeof findAwaited>>;
  const recording = core.store.write(async ({ db }) => {
    const [region] = await db.select().from(watchedRegions).where(eq(watchedRegions.id, id));
    if (!region || region.isInside === isInside) return;
    if (region.isInside !== null) awaited = await findAwaited(db, region.taskId, isInside);
    await db.update(watchedRegions).set({ isInside }).where(eq(watchedRegions.id, id));
  });

  // The reminder comes even when a full disk keeps the new side from being recorded.
  await recording.finally(async () => {
    if (!awaited) return;
    const { on, label } = awaited.place;
    await showTaskNotification(core, awaited.task, (t) => t(`place.notification.${on}`, { label }));
  });
}
