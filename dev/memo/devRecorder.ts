import type { Recorder } from "@packages/platform/recorder";

export const devRecorder: Recorder = {}; // SLOT
