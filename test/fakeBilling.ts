import type { Billing } from "@packages/platform/billing";

import type { FakePhone } from "./fakePhone";

export const createFakeBilling = (_phone: FakePhone): Billing => ({}); // SLOT
