import type { Notifier } from "@packages/platform/notifier";

import type { FakePhone } from "./fakePhone";

export const createFakeNotifier = (_phone: FakePhone): Notifier => ({}); // SLOT
