import type { Incoming } from "@packages/platform/incoming";

import type { FakePhone } from "./fakePhone";

export const createFakeIncoming = (_phone: FakePhone): Incoming => ({}); // SLOT
