import { isExpected } from "@packages/core/lib/refusal";
import { metresBetween } from "@packages/domain/place/distance";
import type { Position } from "@packages/domain/place/placeSchema";
import type { Geofence, GeofenceReport, Geofences } from "@packages/platform/geofences";

import type { FakePhone } from "./fakePhone";

const SYSTEM_CAP = 20;

export const HOME: Position = { lat: 52.52, lon: 13.405 };
/** 5 km north of `HOME`. */
export const OFFICE: Position = { lat: 52.565, lon: 13.405 };

export const AT_HOME = { position: HOME, isLocationOn: true, watched: [] as Geofence[] };
type State = typeof AT_HOME;

const holds = (geofence: Geofence, position: Position) =>
  metresBetween(geofence, position) <= geofence.radiusM;

/** expo-task-manager catches what a task throws, so it never reaches what caused the report. */
function logFault(error: unknown): void {
  if (!isExpected(error)) console.error(error);
}

/** As the systems do, it reports on every geofence when they are registered and when the app starts. */
export function createFakeGeofences(
  { permissions, lifecycle }: FakePhone,
  { initial = AT_HOME, onChange = (_state: State) => {} } = {},
) {
  let state = initial;
  let backgroundTask = async (_report: GeofenceReport) => {};

  const isAllowed = async () =>
    state.isLocationOn && (await permissions.status("location")) === "granted";

  function change(patch: Partial<State>): void {
    state = { ...state, ...patch };
    onChange(state);
  }

  async function report(geofences: Geofence[]): Promise<void> {
    if (!(await isAllowed())) return;
    const { position } = state;
    await Promise.all(
      geofences.map((each) =>
        backgroundTask({ id: each.id, isInside: holds(each, position) }).catch(logFault),
      ),
    );
  }

  const geofences: Geofences = {
    async watch(watched) {
      if (watched.length > SYSTEM_CAP) throw new Error("iOS watches 20 geofences at most");
      if (watched.length > 0 && !(await isAllowed())) return "unavailable";
      change({ watched });
      await report(watched);
      return "watching";
    },
    async locate() {
      if ((await permissions.status("location")) === "denied") return "denied";
      return state.isLocationOn ? { ...state.position, accuracyM: 15 } : "unavailable";
    },
  };

  return {
    ...geofences,
    watched: () => state.watched,
    defineTask(task: typeof backgroundTask) {
      backgroundTask = task;
      return report(state.watched);
    },
    repeatReports: () => report(state.watched),
    moveTo(position: Position) {
      const before = state.position;
      change({ position });
      return report(state.watched.filter((each) => holds(each, before) !== holds(each, position)));
    },
    switchLocation(isLocationOn: boolean) {
      // As on Android, the geofences are lost.
      change({ isLocationOn, watched: [] });
      lifecycle.setForeground(true);
    },
  };
}
