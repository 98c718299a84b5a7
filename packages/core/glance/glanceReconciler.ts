import type { Core } from "../core";
import { purchases } from "../pro/proTables";
import type { Reconciler } from "../reconcile/reconcilerRunner";
import { showTaskNotification } from "../reminder/showTaskNotification";
import { settings } from "../settings/settingTables";
import { tasks } from "../task/taskTables";
import { applyInbox } from "./applyInbox";
import { readSnapshots } from "./readSnapshots";

/** Applies the inbox, then publishes the snapshot that takes those actions out of it. */
export function createGlanceReconciler(core: Core): Reconciler {
  const { ports, store } = core;
  return {
    tables: [tasks, settings, purchases],
    listen: ports.glance.onAction,
    async run() {
      const inbox = await ports.glance.inbox();
      const ids = Object.keys(inbox);
      if (ids.length > 0) {
        for (const task of await store.write((tx) => applyInbox(tx, inbox, ports.region().tag)))
          await showTaskNotification(core, task, (t) => t("proof.needed"));
      }
      await ports.glance.publish(await readSnapshots(core, ids));
    },
  };
}
