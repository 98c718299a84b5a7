export type Organizer = Record<never, never>; // SLOT
