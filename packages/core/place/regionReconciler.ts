import type { Core } from "../core";
import type { Reconciler } from "../reconcile/reconcilerRunner";

export const createRegionReconciler = (_core: Core): Reconciler => ({
  tables: [],
  run: async () => {},
}); // SLOT
