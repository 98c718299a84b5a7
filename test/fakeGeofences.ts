import type { Geofences } from "@packages/platform/geofences";

import type { FakePhone } from "./fakePhone";

export const createFakeGeofences = (_phone: FakePhone): Geofences => ({}); // SLOT
