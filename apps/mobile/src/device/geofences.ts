import type { Geofences } from "@packages/platform/geofences";

export const createGeofences = (): Geofences => ({}); // SLOT
