import type { Incoming } from "@packages/platform/incoming";

export const devIncoming: Incoming = {}; // SLOT
