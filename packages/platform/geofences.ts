import type { Position } from "@packages/domain/place/placeSchema";

export type Geofence = Position & { id: string; radiusM: number };

/**
 * Says where the phone is, which need not be a change: the system also reports on registering, and
 * repeats itself.
 */
export type GeofenceReport = { id: string; isInside: boolean };

/** Reports reach the app through its background task, which hands them to `hearGeofence`. */
export type Geofences = {
  /** Replaces all that are watched. It takes 20 at most, and any at all only with "always" permission. */
  watch(geofences: Geofence[]): Promise<"watching" | "unavailable">;
  /** Asks for the "while using" permission if it must. It may hang where there is no signal. */
  locate(): Promise<(Position & { accuracyM: number }) | "denied" | "unavailable">;
};
