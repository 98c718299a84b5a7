import type { Sharing } from "@packages/platform/sharing";

import type { FakePhone } from "./fakePhone";

export const createFakeSharing = (_phone: FakePhone): Sharing => ({}); // SLOT
