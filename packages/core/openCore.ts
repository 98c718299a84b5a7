import type { Ports } from "@packages/platform/ports";

import { ensureInbox } from "./commands/list/createList";
import { eraseUnusedTexts } from "./rows/attachment/attachmentTextRows";
import type { Core } from "./services/core";
import { createMemoReconciler } from "./services/memo/memoReconciler";
import { createGeofenceReconciler } from "./services/place/geofenceReconciler";
import { createPurchaseReconciler } from "./services/pro/purchaseReconciler";
import { createReconcilerRunner } from "./services/reconcile/reconcilerRunner";
import { createAlertReconciler } from "./services/reminder/alertReconciler";
import { fillSearchIndex, updateSearchIndex } from "./services/search/searchIndex";
import { updateOutbox } from "./services/share/shareOutbox";
import { createShareReconciler } from "./services/share/shareReconciler";
import { createMediaSweep } from "./services/sweep/mediaSweep";
import { createSyncReconciler } from "./services/sync/syncReconciler";
import { createWidgetReconciler } from "./services/widget/widgetReconciler";
import { createMediaHolds } from "./store/mediaHolds";
import { migrate } from "./store/migrate";
import { createStore } from "./store/store";

export type OpenCore = Awaited<ReturnType<typeof openCore>>;

/** The app without its screens. Call `runner.start()` once the first screen shows. */
export async function openCore(ports: Ports) {
  const connection = await ports.database.open();
  const store = createStore(connection, ports.clock, [
    eraseUnusedTexts,
    updateSearchIndex,
    updateOutbox,
  ]);
  try {
    await migrate(connection, fillSearchIndex);
    // In KiB. The default of 2 MB is less than each search reads after a few years of use.
    await connection.query("pragma cache_size = -32000");
    await store.write(ensureInbox);
  } catch (error) {
    await store.close();
    throw error;
  }

  const core: Core = { ports, store, media: createMediaHolds() };
  const reconcilers = {
    alerts: createAlertReconciler(core),
    widgets: createWidgetReconciler(core),
    geofences: createGeofenceReconciler(core),
    share: createShareReconciler(core),
    sync: createSyncReconciler(core),
    purchase: createPurchaseReconciler(core),
    memos: createMemoReconciler(core),
    sweep: createMediaSweep(core),
  };
  return { ...core, reconcilers, runner: createReconcilerRunner(core, reconcilers) };
}
