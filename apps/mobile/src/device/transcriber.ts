import type { Transcriber } from "@packages/platform/transcriber";

export const createTranscriber = (): Transcriber => ({}); // SLOT
