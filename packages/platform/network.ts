export type Network = Record<never, never>; // SLOT
