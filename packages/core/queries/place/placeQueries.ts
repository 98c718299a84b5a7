import { ACTIVE_PLACES_MAX } from "@packages/domain/place/activePlaces";
import { and, desc, eq, gt, isNull, or } from "drizzle-orm";

import { findPlace } from "../../rows/place/placeRows";
import { places, watchedGeofences } from "../../rows/place/placeTables";
import { tasks } from "../../rows/task/taskTables";
import type { Db } from "../../store/store";
import { wasSkipped } from "../repeat/wasSkipped";

const RECENT_SHOWN = 5;
const RECENT_READ = 200;

/** The open tasks' places, those due soonest first. The cross join has SQLite start from places. */
const selectOpenPlaces = (db: Db) =>
  db
    .select({
      taskId: places.taskId,
      title: tasks.title,
      lat: places.lat,
      lon: places.lon,
      radiusM: places.radiusM,
    })
    .from(places)
    .crossJoin(tasks)
    .where(and(eq(tasks.id, places.taskId), eq(tasks.status, "open")))
    .orderBy(isNull(tasks.due), tasks.due, places.savedAt, places.taskId);

export const readActivePlaces = async (db: Db) =>
  (await selectOpenPlaces(db).limit(ACTIVE_PLACES_MAX)).map(({ title: _, ...place }) => place);

/** What keeps any place from reminding, as far as the database knows. */
export async function readPlacesState(db: Db) {
  const open = await selectOpenPlaces(db);
  const refused = eq(watchedGeofences.isRefused, true);
  const isRefused = open.length > 0 && (await db.$count(watchedGeofences, refused)) > 0;
  return { count: open.length, isRefused, firstWaiting: open[ACTIVE_PLACES_MAX] };
}

export type PlacesState = Awaited<ReturnType<typeof readPlacesState>>;

/** Whether a repeat came to its due date by a tick or a skip. */
export const hasMovedOn = async (db: Db, taskId: string): Promise<boolean> =>
  (await db.$count(tasks, and(eq(tasks.id, taskId), or(gt(tasks.seriesPosition, 1), wasSkipped)))) >
  0;

export async function readPlace(db: Db, taskId: string) {
  const place = await findPlace(db, taskId);
  if (!place) return null;
  const [active, [geofence]] = await Promise.all([
    readActivePlaces(db),
    db.select().from(watchedGeofences).where(eq(watchedGeofences.taskId, taskId)),
  ]);
  const isWaiting = !active.some((each) => each.taskId === taskId);
  return {
    ...place,
    isWaiting,
    isRefused: geofence?.isRefused ?? false,
    hasMovedOn: await hasMovedOn(db, taskId),
  };
}

/** The newest place of each name. */
export async function readRecentPlaces(db: Db) {
  const newest = await db.select().from(places).orderBy(desc(places.savedAt)).limit(RECENT_READ);
  return newest
    .filter((place) => place === newest.find(({ label }) => label === place.label))
    .slice(0, RECENT_SHOWN);
}
