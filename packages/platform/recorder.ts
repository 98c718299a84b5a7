export type Recorder = Record<never, never>; // SLOT
