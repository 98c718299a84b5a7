import type { Network } from "@packages/platform/network";

export const createNetwork = (): Network => ({}); // SLOT
