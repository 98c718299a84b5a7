import type { Glance } from "@packages/platform/glance";

import type { FakePhone } from "./fakePhone";

export const createFakeGlance = (_phone: FakePhone): Glance => ({}); // SLOT
