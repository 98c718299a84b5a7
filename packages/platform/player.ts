export type Player = Record<never, never>; // SLOT
