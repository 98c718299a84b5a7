import type { OpenCore } from "@packages/core/openCore";

export function registerGlanceWork(_getCore: () => Promise<OpenCore>): void {} // SLOT
