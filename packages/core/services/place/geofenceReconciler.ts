import { metresBetween } from "@packages/domain/place/distance";
import type { Geofence } from "@packages/platform/geofences";
import { and, inArray, isNull, notInArray } from "drizzle-orm";

import { readActivePlaces } from "../../queries/place/placeQueries";
import { watchedGeofences } from "../../rows/place/placeTables";
import type { Db, Tx } from "../../store/store";
import type { Core } from "../core";
import type { Reconciler } from "../reconcile/reconcilerRunner";
import { locatePhone } from "./locatePhone";

// The system still counts a phone as inside for some way past a geofence's edge.
const EDGE_M = 200;

type TaskGeofence = Geofence & { taskId: string };

const idsOf = (geofences: { id: string }[]) => geofences.map((geofence) => geofence.id).sort();

/** A place that is moved or resized is a new geofence, so nothing known of the old one applies. */
const readWantedGeofences = async (db: Db): Promise<TaskGeofence[]> =>
  (await readActivePlaces(db)).map((place) => ({
    ...place,
    id: [place.taskId, place.lat, place.lon, place.radiusM].join("_"),
  }));

async function keepOnly({ db }: Tx, geofences: TaskGeofence[]): Promise<void> {
  await db.delete(watchedGeofences).where(notInArray(watchedGeofences.id, idsOf(geofences)));
  if (geofences.length > 0)
    await db.insert(watchedGeofences).values(geofences).onConflictDoNothing();
}

/**
 * Records the phone as outside the far geofences. Android may give no first report for one, and the
 * arrival would then pass for that report and not remind.
 */
async function noteFarGeofences(core: Core, geofences: TaskGeofence[]): Promise<void> {
  const here = await locatePhone(core);
  if (typeof here === "string") return;
  const far = geofences.filter(
    (geofence) => metresBetween(here, geofence) > geofence.radiusM + here.accuracyM + EDGE_M,
  );
  await core.store.write(({ db }) =>
    db
      .update(watchedGeofences)
      .set({ isInside: false })
      .where(and(inArray(watchedGeofences.id, idsOf(far)), isNull(watchedGeofences.isInside))),
  );
}

export function createGeofenceReconciler(core: Core): Reconciler {
  const { ports, store } = core;
  let registered: string | undefined;

  return {
    ignores: [watchedGeofences],
    // Android drops its geofences when location is switched off, so each return registers them anew.
    listen: () =>
      ports.lifecycle.onForegroundChange((isForeground) => {
        if (isForeground) registered = undefined;
      }),
    async run() {
      const active = await store.read(readWantedGeofences);
      const isAllowed =
        active.length > 0 && (await ports.permissions.status("location")) === "granted";
      const wanted = isAllowed ? active : [];
      const known = idsOf(await store.read((db) => db.select().from(watchedGeofences)));
      const key = idsOf(wanted).join();

      // The rows come first, because the system reports as soon as it is given a geofence.
      if (known.join() !== key) await store.write((tx) => keepOnly(tx, wanted));
      else if (registered === key) return;

      const isRefused = (await ports.geofences.watch(wanted)) === "unavailable";
      registered = key;
      if (wanted.length === 0) return;
      const rows = await store.write(({ db }) =>
        db.update(watchedGeofences).set({ isRefused }).returning(),
      );
      const isAnyUnknown = rows.some((row) => row.isInside === null);
      if (isAnyUnknown && ports.lifecycle.isForeground()) await noteFarGeofences(core, wanted);
    },
  };
}
