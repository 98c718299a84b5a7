import type { Recognizer } from "@packages/platform/recognizer";

export const createRecognizer = (): Recognizer => ({
  warmUp: async () => {},
  recognize: async () => [],
}); // SLOT
