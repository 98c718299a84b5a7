export type Geofences = Record<never, never>; // SLOT
