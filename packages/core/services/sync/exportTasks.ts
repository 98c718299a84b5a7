import { syncedAs } from "@packages/domain/sync/mergeValues";
import { stampOf } from "@packages/domain/sync/stamp";

import { type SyncTask, saveLinks } from "../../rows/sync/linkRows";
import type { Link } from "../../rows/sync/syncTables";
import { newLink, refreshed, repeatOf } from "./pairs";
import type { SyncRun } from "./syncRun";

/** Each link is saved first as a stray, which after a crash finds the item that was created. */
export async function exportTasks(run: SyncRun, tasks: SyncTask[], collectionId: string) {
  const { zone, instant } = run.now;
  const plans = tasks.map((task) => {
    const { id: taskId, title, notes, due } = task;
    const values = { title, notes, due, isDone: false };
    const stamp = stampOf(values, instant);
    const repeat = repeatOf(task);
    const link = newLink(run, taskId, "app", syncedAs(values, values, zone));
    return {
      task,
      values,
      mark: { taskId, stamp, repeat, isDone: false },
      stray: { ...link, stamp, repeat, isProvisional: task.isUntouchedSuccessor },
    };
  });
  const strays = plans.map(({ stray }) => stray);
  await run.write((tx) => saveLinks(tx, strays));

  const links: Link[] = [];
  for (const { task, values, mark, stray } of plans) {
    const item = await run.tolerate(run.system.create(collectionId, values, mark));
    if (!item) continue;
    const synced = syncedAs(values, item.values, zone);
    links.push(refreshed(run, { ...stray, synced }, item, task));
  }
  await run.write((tx) => saveLinks(tx, links));
}
