import type { Glance } from "@packages/platform/glance";

export const devGlance: Glance = {}; // SLOT
