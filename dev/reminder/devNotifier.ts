import type { Notifier } from "@packages/platform/notifier";

export const devNotifier: Notifier = {}; // SLOT
