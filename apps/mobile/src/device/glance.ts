import type { Glance } from "@packages/platform/glance";

export const createGlance = (): Glance => ({}); // SLOT
