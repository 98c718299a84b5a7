import type { Organizer } from "@packages/platform/organizer";

import type { FakePhone } from "./fakePhone";

export const createFakeOrganizer = (_phone: FakePhone): Organizer => ({}); // SLOT
