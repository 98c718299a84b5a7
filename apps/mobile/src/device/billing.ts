import { PRO_PRODUCT_ID } from "@packages/domain/pro/proProduct";
import type { Billing } from "@packages/platform/billing";

import { storeBilling } from "../../modules/store-billing";

const unavailable = () => "unavailable" as const;
const isUnlocked = () => storeBilling().owns(PRO_PRODUCT_ID).catch(unavailable);

export const createBilling = (): Billing => ({
  isUnlocked,
  getProduct: () =>
    storeBilling()
      .getPrice(PRO_PRODUCT_ID)
      .then((price) => ({ price }), unavailable),
  buy: () => storeBilling().purchase(PRO_PRODUCT_ID).catch(unavailable),
  restore: () =>
    storeBilling()
      .refresh()
      .then(async (isFresh) => (isFresh ? isUnlocked() : "cancelled"), unavailable),
  onChange(listener) {
    const subscription = storeBilling().addListener("onPurchasesChanged", listener);
    return () => subscription.remove();
  },
});
