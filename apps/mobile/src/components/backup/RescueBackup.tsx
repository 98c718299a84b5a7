import type { Ports } from "@packages/platform/ports";

export const RescueBackup = (_props: { ports: Ports }) => null; // SLOT
