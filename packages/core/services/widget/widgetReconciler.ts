import { applyInbox } from "../../commands/widget/applyInbox";
import type { Core } from "../core";
import type { Reconciler } from "../reconcile/reconcilerRunner";
import { showTaskNotification } from "../reminder/showTaskNotification";
import { readSnapshots } from "./readSnapshots";

/** Applies the inbox, then publishes the snapshot that takes those actions out of it. */
export function createWidgetReconciler(core: Core): Reconciler {
  const { ports, store } = core;
  return {
    listen: ports.widgets.onAction,
    async run() {
      const inbox = await ports.widgets.inbox();
      const ids = Object.keys(inbox);
      if (ids.length > 0) {
        for (const task of await store.write((tx) => applyInbox(tx, inbox, ports.region().tag)))
          await showTaskNotification(core, task, (t) => t("proof.needed"));
      }
      await ports.widgets.publish(await readSnapshots(core, ids));
    },
  };
}
