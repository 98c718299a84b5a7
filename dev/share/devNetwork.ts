import type { Network } from "@packages/platform/network";

export const devNetwork: Network = {}; // SLOT
