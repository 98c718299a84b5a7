import type { Transcriber } from "@packages/platform/transcriber";

import type { FakePhone } from "./fakePhone";

export const createFakeTranscriber = (_phone: FakePhone): Transcriber => ({}); // SLOT
