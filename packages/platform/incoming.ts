export type Incoming = Record<never, never>; // SLOT
