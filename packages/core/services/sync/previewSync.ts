import type { SyncKind } from "@packages/domain/sync/systemItem";

import type { SyncChoice } from "../../rows/sync/syncChoice";
import type { Core } from "../core";
import { surveySides } from "./surveySides";
import { type SyncRun, beginRun } from "./syncRun";
import { takeIn } from "./takeIn";

/** Does the work in one transaction, and rolls that back. */
function rehearse<Result>({ store }: Core, run: SyncRun, work: (run: SyncRun) => Promise<Result>) {
  return new Promise<Result>((resolve, reject) => {
    store
      .write(async (tx) => {
        resolve(
          await work({ ...run, read: (query) => query(tx.db), write: (command) => command(tx) }),
        );
        throw new Error("A rehearsal leaves nothing behind");
      })
      .catch(reject);
  });
}

/** How many tasks and items a sync with this choice would create. A repeat that moves on is not new. */
export async function previewSync(core: Core, kind: SyncKind, choice: SyncChoice) {
  const run = { ...(await beginRun(core, kind, choice)), state: {} };
  const survey = await surveySides(run);
  const { imported, arrivals, unsent } = await rehearse(core, run, (trial) =>
    takeIn(trial, survey),
  );
  return { tasks: imported + arrivals.length, items: unsent.length };
}
