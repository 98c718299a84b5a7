import type { Player } from "@packages/platform/player";

import type { FakePhone } from "./fakePhone";

/** Node has no speaker. Only screens play sound, and the browser tests cover them. */
export const createFakePlayer = (_phone: FakePhone): Player => ({ play: async () => "unplayable" });
