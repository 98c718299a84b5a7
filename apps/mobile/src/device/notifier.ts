import type { Notifier } from "@packages/platform/notifier";

export const createNotifier = (): Notifier => ({}); // SLOT
