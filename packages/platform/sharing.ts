export type Sharing = Record<never, never>; // SLOT
