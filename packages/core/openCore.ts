import type { Ports } from "@packages/platform/ports";

import type { Core } from "./core";
import { createGlanceReconciler } from "./glance/glanceReconciler";
import { ensureInbox } from "./list/createList";
import { createMediaHolds } from "./media/mediaHolds";
import { createMediaSweep } from "./media/mediaSweep";
import { createMemoReconciler } from "./memo/memoReconciler";
import { createRegionReconciler } from "./place/regionReconciler";
import { createPurchaseReconciler } from "./pro/purchaseReconciler";
import { createReconcilerRunner } from "./reconcile/reconcilerRunner";
import { createAlertReconciler } from "./reminder/alertReconciler";
import { createShareReconciler } from "./share/shareReconciler";
import { migrate } from "./store/migrate";
import { createStore } from "./store/store";
import { createSyncReconciler } from "./sync/syncReconciler";

export type OpenCore = Awaited<ReturnType<typeof openCore>>;

/** The app without its screens. Call `runner.start()` once the first screen shows. */
export async function openCore(ports: Ports) {
  const connection = await ports.database.open();
  const store = createStore(connection, ports.clock);
  try {
    await migrate(connection);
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
    glance: createGlanceReconciler(core),
    regions: createRegionReconciler(core),
    share: createShareReconciler(core),
    sync: createSyncReconciler(core),
    purchase: createPurchaseReconciler(core),
    memos: createMemoReconciler(core),
    sweep: createMediaSweep(core),
  };
  return { ...core, reconcilers, runner: createReconcilerRunner(core, reconcilers) };
}
