import type { OpenCore } from "@packages/core/openCore";

export function registerPlaceWork(_getCore: () => Promise<OpenCore>): void {} // SLOT
