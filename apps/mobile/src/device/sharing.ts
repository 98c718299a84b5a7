import type { Sharing } from "@packages/platform/sharing";

export const createSharing = (): Sharing => ({}); // SLOT
