import type { Sharing } from "@packages/platform/sharing";

export const devSharing: Sharing = {}; // SLOT
