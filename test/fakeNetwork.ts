import type { Network } from "@packages/platform/network";

import type { FakePhone } from "./fakePhone";

export const createFakeNetwork = (_phone: FakePhone): Network => ({}); // SLOT
