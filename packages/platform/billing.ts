export type Billing = Record<never, never>; // SLOT
