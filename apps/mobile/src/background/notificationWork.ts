import type { OpenCore } from "@packages/core/openCore";

export function registerNotificationWork(_getCore: () => Promise<OpenCore>): void {} // SLOT
