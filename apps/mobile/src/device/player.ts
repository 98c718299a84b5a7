import type { Player } from "@packages/platform/player";

export const createPlayer = (): Player => ({}); // SLOT
