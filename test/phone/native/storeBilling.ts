import { PRO_PRODUCT_ID } from "@packages/domain/pro/proProduct";

import { NativeError } from "../host/bridge";
import { expoModule } from "../host/define";

async function fromStore<Answer>(ask: () => Promise<Answer | "unavailable">, productId: string) {
  const answer = productId === PRO_PRODUCT_ID ? await ask() : "unavailable";
  if (answer === "unavailable") throw new NativeError("ERR_UNEXPECTED", "The store gave no answer");
  return answer;
}

export default expoModule("StoreBilling", ({ billing, platform }, app) => {
  billing.onChange(() => app.emit("StoreBilling", "onPurchasesChanged"));
  return {
    getPrice: async (id: string) => (await fromStore(billing.getProduct, id)).price,
    purchase: (id: string) => fromStore(billing.buy, id),
    owns: (id: string) => fromStore(billing.isUnlocked, id),
    // Play has nothing to fetch, and no sign-in to cancel.
    refresh: async () =>
      platform === "android" || (await fromStore(billing.restore, PRO_PRODUCT_ID)) !== "cancelled",
  };
});
