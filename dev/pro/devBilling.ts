import type { Billing } from "@packages/platform/billing";

export const devBilling: Billing = {}; // SLOT
