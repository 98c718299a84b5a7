import type { Recognizer } from "@packages/platform/recognizer";

export const devRecognizer: Recognizer = { warmUp: async () => {}, recognize: async () => [] }; // SLOT
