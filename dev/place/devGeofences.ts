import type { Geofences } from "@packages/platform/geofences";

export const devGeofences: Geofences = {}; // SLOT
