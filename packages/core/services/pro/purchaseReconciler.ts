import type { Core } from "../core";
import type { Reconciler } from "../reconcile/reconcilerRunner";
import { verifyPro } from "./purchase";

/** Picks up what happened outside the Pro sheet: an approval, a refund, a reinstall. */
export const createPurchaseReconciler = (core: Core): Reconciler => ({
  ignores: "all",
  listen: (wake) => core.ports.billing.onChange(wake),
  run: async () => void (await verifyPro(core)),
});
