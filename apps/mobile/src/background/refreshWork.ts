import type { OpenCore } from "@packages/core/openCore";

export function registerRefreshWork(_getCore: () => Promise<OpenCore>): void {} // SLOT
