import type { Incoming } from "@packages/platform/incoming";

export const createIncoming = (): Incoming => ({}); // SLOT
