import { metresBetween } from "@packages/domain/place/distance";
import type { Geofence } from "@packages/platform/geofences";
import { and, inArray, isNull, notInArray } from "drizzle-orm";

import type { Core } from "../core";
import type { Reconciler } from "../reconcile/reconcilerRunner";
import type { Db, Tx } from "../store/store";
import { tasks } from "../task/taskTables";
import { locatePhone } from "./locatePhone";
import { readActivePlaces } from "./placeQueries";
import { places, watchedRegions } from "./placeTables";

// The system still counts a phone as inside for some way past a region's edge.
const EDGE_M = 200;

type Region = Geofence & { taskId: string };

const idsOf = (regions: { id: string }[]) => regions.map((region) => region.id).sort();

/** A place that is moved or resized is a new region, so nothing known of the old one applies. */
const readWantedRegions = async (db: Db): Promise<Region[]> =>
  (await readActivePlaces(db)).map((place) => ({
    ...place,
    id: [place.taskId, place.lat, place.lon, place.radiusM].join("_"),
  }));

async function keepOnly({ db }: Tx, regions: Region[]): Promise<void> {
  await db.delete(watchedRegions).where(notInArray(watchedRegions.id, idsOf(regions)));
  if (regions.length > 0) await db.insert(watchedRegions).values(regions).onConflictDoNothing();
}

/** Android may give no first report for a far region, and the arrival would then be taken for it. */
async function noteFarRegions(core: Core, regions: Region[]): Promise<void> {
  const here = await locatePhone(core);
  if (typeof here === "string") return;
  const far = regions.filter(
    (region) => metresBetween(here, region) > region.radiusM + here.accuracyM + EDGE_M,
  );
  await core.store.write(({ db }) =>
    db
      .update(watchedRegions)
      .set({ isInside: false })
      .where(and(inArray(watchedRegions.id, idsOf(far)), isNull(watchedRegions.isInside))),
  );
}

export function createRegionReconciler(core: Core): Reconciler {
  const { ports, store } = core;
  let registered: string | undefined;

  return {
    tables: [places, tasks],
    // Android drops its regions when location is switched off, so each return registers them anew.
    listen: () =>
      ports.lifecycle.onForegroundChange((isForeground) => {
        if (isForeground) registered = undefined;
      }),
    async run() {
      const active = await store.read(readWantedRegions);
      const isAllowed =
        active.length > 0 && (await ports.permissions.status("location")) === "granted";
      const wanted = isAllowed ? active : [];
      const known = idsOf(await store.read((db) => db.select().from(watchedRegions)));
      const key = idsOf(wanted).join();

      // The rows come first, because the system reports as soon as it is given a region.
      if (known.join() !== key) await store.write((tx) => keepOnly(tx, wanted));
      else if (registered === key) return;

      const isRefused = (await ports.geofences.watch(wanted)) === "unavailable";
      registered = key;
      if (wanted.length === 0) return;
      const rows = await store.write(({ db }) =>
        db.update(watchedRegions).set({ isRefused }).returning(),
      );
      const isAnyUnknown = rows.some((row) => row.isInside === null);
      if (isAnyUnknown && ports.lifecycle.isForeground()) await noteFarRegions(core, wanted);
    },
  };
}
