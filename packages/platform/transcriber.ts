export type Transcriber = Record<never, never>; // SLOT
