import type { Player } from "@packages/platform/player";

/** Node has no speaker. Only screens play sound, and the browser tests cover them. */
export const createFakePlayer = (): Player => ({ play: async () => "unplayable" });
