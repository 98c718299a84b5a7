import type { GeofenceReport } from "@packages/platform/geofences";
import { eq } from "drizzle-orm";

import type { Core } from "../core";
import { showTaskNotification } from "../reminder/showTaskNotification";
import type { Tx } from "../store/store";
import { findTask } from "../task/taskRows";
import { findPlace } from "./placeQueries";
import { watchedRegions } from "./placeTables";

/** Only a change of side is a crossing, so a region's first report and a repeated one are not. */
async function recordSide({ db }: Tx, { id, isInside }: GeofenceReport) {
  const [region] = await db.select().from(watchedRegions).where(eq(watchedRegions.id, id));
  if (!region || region.isInside === isInside) return null;
  await db.update(watchedRegions).set({ isInside }).where(eq(watchedRegions.id, id));
  if (region.isInside === null) return null;

  const task = await findTask(db, region.taskId);
  const place = await findPlace(db, region.taskId);
  const isAwaited = task?.status === "open" && place?.on === (isInside ? "arrive" : "leave");
  return isAwaited ? { task, place } : null;
}

export async function hearGeofence(core: Core, report: GeofenceReport): Promise<void> {
  const crossing = await core.store.write((tx) => recordSide(tx, report));
  if (!crossing) return;
  const { on, label } = crossing.place;
  await showTaskNotification(core, crossing.task, (t) => t(`place.notification.${on}`, { label }));
}
