export type Notifier = Record<never, never>; // SLOT
