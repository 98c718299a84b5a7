import type { Billing } from "@packages/platform/billing";

export const createBilling = (): Billing => ({}); // SLOT
