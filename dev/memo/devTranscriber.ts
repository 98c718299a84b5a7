import type { Transcriber } from "@packages/platform/transcriber";

export const devTranscriber: Transcriber = {}; // SLOT
