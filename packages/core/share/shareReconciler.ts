import type { Core } from "../core";
import type { Reconciler } from "../reconcile/reconcilerRunner";

export const createShareReconciler = (_core: Core): Reconciler => ({
  tables: [],
  run: async () => {},
}); // SLOT
