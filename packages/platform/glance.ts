export type Glance = Record<never, never>; // SLOT
