import type { Ports } from "@packages/platform/ports";

import type { Core } from "./services/core";
import { createMemoReconciler } from "./services/memo/memoReconciler";
import { openStore } from "./services/openStore";
import { createGeofenceReconciler } from "./services/place/geofenceReconciler";
import { createPurchaseReconciler } from "./services/pro/purchaseReconciler";
import { createReadingReconciler } from "./services/reading/readingReconciler";
import { createReconcilerRunner, watchReads } from "./services/reconcile/reconcilerRunner";
import { createAlertReconciler } from "./services/reminder/alertReconciler";
import { createShareReconciler } from "./services/share/shareReconciler";
import { createMediaSweep } from "./services/sweep/mediaSweep";
import { createSyncReconciler } from "./services/sync/syncReconciler";
import { createWidgetReconciler } from "./services/widget/widgetReconciler";
import { createMediaHolds } from "./store/mediaHolds";

export type OpenCore = Awaited<ReturnType<typeof openCore>>;

/** The app without its screens. Call `runner.start()` once the first screen shows. */
export async function openCore(ports: Ports) {
  const store = await openStore(ports, await ports.database.open());
  const core: Core = { ports, store, media: createMediaHolds() };
  const reconcilers = {
    alerts: watchReads(core, createAlertReconciler),
    widgets: watchReads(core, createWidgetReconciler),
    geofences: watchReads(core, createGeofenceReconciler),
    share: watchReads(core, createShareReconciler),
    sync: watchReads(core, createSyncReconciler),
    purchase: watchReads(core, createPurchaseReconciler),
    memos: watchReads(core, createMemoReconciler),
    readings: watchReads(core, createReadingReconciler),
    sweep: watchReads(core, createMediaSweep),
  };
  return { ...core, reconcilers, runner: createReconcilerRunner(core, reconcilers) };
}
