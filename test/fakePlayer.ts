import type { Player } from "@packages/platform/player";

import type { FakePhone } from "./fakePhone";

export const createFakePlayer = (_phone: FakePhone): Player => ({}); // SLOT
