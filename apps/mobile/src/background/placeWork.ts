import type { OpenCore } from "@packages/core/openCore";
import { hearGeofence } from "@packages/core/services/place/hearGeofence";
import { GeofencingEventType, GeofencingRegionState, type LocationRegion } from "expo-location";
import { defineTask } from "expo-task-manager";

import { GEOFENCE_TASK } from "../device/geofences";

type GeofenceEvent = { eventType: GeofencingEventType; region: Required<LocationRegion> };

export function registerPlaceWork(getCore: () => Promise<OpenCore>): void {
  defineTask<GeofenceEvent>(GEOFENCE_TASK, async ({ data, error }) => {
    // On iOS, expo-location passes "position unknown" on as an exit.
    if (error || data.region.state === GeofencingRegionState.Unknown) return;
    await hearGeofence(await getCore(), {
      id: data.region.identifier,
      isInside: data.eventType === GeofencingEventType.Enter,
    });
  });
}
