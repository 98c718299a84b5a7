import { syncedAs } from "@packages/domain/sync/mergeValues";
import { dueIn } from "@packages/domain/sync/syncValues";
import type { SystemItem } from "@packages/domain/sync/systemItem";
import type { Due } from "@packages/domain/task/due";
import { eq } from "drizzle-orm";

import { readIsRepeating, readSeries } from "../repeat/seriesIds";
import type { Tx } from "../store/store";
import { completeTask } from "../task/completeTask";
import { requireTask, updateTask } from "../task/taskRows";
import { readLinksBy, saveLinks, valuesOf } from "./linkRows";
import { type Pair, newLink, refreshed } from "./pairs";
import type { SyncRun } from "./syncRun";
import { syncLinks } from "./syncTables";

/** The instance that stands for the one with this mark: that of its day, or else the newest. */
async function findInstance(tx: Tx, mark: string, due: Due): Promise<string | null> {
  const series = await readSeries(tx.db, mark);
  if (series.some(({ id }) => id === mark)) return null;
  const sameDay = series.findLast((task) => task.due?.date === due.date);
  if (sameDay) return sameDay.id;
  const last = series.findLast((task) => task.repeatRule);
  if (last?.status !== "open" || !last.due || last.due.date > due.date) return null;
  if ((await tx.db.$count(syncLinks, eq(syncLinks.taskId, last.id))) === 0) return last.id;
  // It has an item of its own, so the later one shows that it was done.
  await completeTask(tx, last.id, { source: "sync" });
  return (await requireTask(tx.db, last.id)).successorId;
}

/**
 * A restore sets a repeat back, while the items of its later instances remain. Those are paired
 * with the series again, where they would otherwise come in as tasks beside it.
 */
export async function rejoinSeries(tx: Tx, run: SyncRun, items: SystemItem[]): Promise<Pair[]> {
  const { zone } = run.now;
  const isRepeating = await readIsRepeating(tx.db);
  const earliestFirst = items
    .flatMap((item) => {
      const due = dueIn(item.values.due, zone);
      const { mark } = item;
      if (!due || !mark || !isRepeating(mark)) return [];
      const isOver = run.kind === "calendar" ? due.date < run.now.date : item.values.isDone;
      return isOver ? [] : { item, mark, due };
    })
    .sort((a, b) => a.due.date.localeCompare(b.due.date));

  const pairs: Pair[] = [];
  for (const { item, mark, due } of earliestFirst) {
    const id = await findInstance(tx, mark, due);
    if (!id || (await readLinksBy(tx.db, run.kind, "taskId", [id])).length > 0) continue;
    // As in a postponement the slot stays, and with it the rhythm.
    await updateTask(tx, await requireTask(tx.db, id), { due });
    const task = await requireTask(tx.db, id);
    // Whatever else differs was edited after the backup, and so counts as the item's change.
    const values = { ...valuesOf(task, run.kind), isDone: false };
    const synced = syncedAs(values, values, zone);
    const link = refreshed(run, newLink(run, id, "app", synced), item, task);
    await saveLinks(tx, [link]);
    pairs.push({ link, task, item });
  }
  return pairs;
}
