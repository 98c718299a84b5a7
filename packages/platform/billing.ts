import type { Subscribe } from "./subscription";

/** `price` is the store's own text, in the buyer's currency. */
export type Product = { price: string };

/** `pending` waits for someone else, such as a parent. `failed` is a payment that was declined. */
export type BuyOutcome = "purchased" | "pending" | "cancelled" | "failed" | "unavailable";

/** The app store, for the one product. `unavailable` is no answer at all, and any call may hang. */
export type Billing = {
  getProduct(): Promise<Product | "unavailable">;
  buy(): Promise<BuyOutcome>;
  /** Like `isUnlocked`, but it asks the store's server, which may have the person sign in. */
  restore(): Promise<boolean | "cancelled" | "unavailable">;
  /** From the copy of the purchases that the store keeps on the phone. */
  isUnlocked(): Promise<boolean | "unavailable">;
  /** A purchase was completed or refunded outside a call to `buy`. */
  onChange: Subscribe;
};
