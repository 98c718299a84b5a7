import type { Recorder } from "@packages/platform/recorder";

export const createRecorder = (): Recorder => ({}); // SLOT
