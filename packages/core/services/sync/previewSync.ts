import { countOf } from "@packages/domain/sync/operation";
import type { SyncChoice } from "@packages/domain/sync/syncChoice";
import type { SyncKind } from "@packages/domain/sync/systemItem";

import type { Core } from "../core";
import { readSides } from "./readSides";
import { catchTasksUp } from "./syncOnce";
import { type SyncRun, beginRun } from "./syncRun";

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
  const sides = await readSides(core, kind, choice, true);
  const { applied, plan } = await rehearse(core, beginRun(core, kind, choice), (trial) =>
    catchTasksUp(trial, sides),
  );
  return {
    tasks: countOf([...applied, ...plan], "createTask"),
    items: countOf(plan, "createItem"),
  };
}
