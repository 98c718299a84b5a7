import { syncedAs } from "@packages/domain/sync/mergeValues";
import { and, eq, inArray } from "drizzle-orm";

import { type SyncTask, saveLinks, taskIdsOf, valuesOf } from "./linkRows";
import { newLink, refreshed } from "./pairs";
import type { SyncRun } from "./syncRun";
import { type Link, syncAttempts, syncLinks } from "./syncTables";

type Target = { collectionId: string; isBlind: boolean };

/** Notes the attempt first, so that a crash before the link is saved leads to no second copy. */
export async function exportTasks(run: SyncRun, tasks: SyncTask[], target: Target): Promise<void> {
  const { kind, system } = run;
  const { zone } = run.now;
  const attempts = tasks.map((task) => {
    const values = valuesOf(task, kind);
    return { kind, taskId: task.id, synced: syncedAs(values, values, zone) };
  });
  await run.write(async ({ db }) => {
    await db.insert(syncAttempts).values(attempts).onConflictDoNothing();
  });

  const links: Link[] = [];
  for (const task of tasks) {
    const values = valuesOf(task, kind);
    const item = await run.tolerate(system.create(target.collectionId, values, task.id));
    if (!item) continue;
    const link = newLink(run, task.id, "app", syncedAs(values, item.values, zone));
    links.push(refreshed(run, link, item, task));
  }

  const taskIds = taskIdsOf(links);
  await run.write(async (tx) => {
    // The new links replace any strays.
    for (const table of target.isBlind ? [syncLinks] : [syncLinks, syncAttempts])
      await tx.db.delete(table).where(and(eq(table.kind, kind), inArray(table.taskId, taskIds)));
    await saveLinks(tx, links);
  });
}
