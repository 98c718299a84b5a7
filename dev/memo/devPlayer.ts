import type { Player } from "@packages/platform/player";

export const devPlayer: Player = {}; // SLOT
