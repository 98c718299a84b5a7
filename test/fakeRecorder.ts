import type { Recorder } from "@packages/platform/recorder";

import type { FakePhone } from "./fakePhone";

export const createFakeRecorder = (_phone: FakePhone): Recorder => ({}); // SLOT
