import { seriesOf, stepsBetween } from "@packages/domain/repeat/instanceIds";
import { groupBy } from "@packages/domain/sync/groupBy";
import { syncedAs } from "@packages/domain/sync/mergeValues";
import { hasHadNoTick, readRepeatCode } from "@packages/domain/sync/repeatCode";
import { dueIn } from "@packages/domain/sync/syncValues";
import type { MarkedItem, SystemItem } from "@packages/domain/sync/systemItem";

import { completeTask, continueSeries } from "../../commands/task/completeTask";
import { readRepeatSeries, readSeries } from "../../queries/repeat/seriesIds";
import { saveLinks } from "../../rows/sync/linkRows";
import { searchOtherStoreAgain } from "../../rows/sync/syncChoice";
import { requireTask, updateTasks } from "../../rows/task/taskRows";
import type { Tx } from "../../store/store";
import { importItems } from "./importItems";
import { type Pair, isLiving, linkWithoutTask, newLink, refreshed } from "./pairs";
import type { Survey } from "./surveySides";
import type { SyncRun } from "./syncRun";

type Rejoining = {
  tx: Tx;
  run: SyncRun;
  /** The item of each task that has one. */
  itemOf: Map<string, SystemItem>;
  result: { pairs: Pair[]; arrivals: Set<SystemItem>; imported: number };
};

/** A task that was only just made takes all from its item: values, rule and rhythm. */
async function pairWith(
  { tx, run, itemOf, result }: Rejoining,
  id: string,
  item: MarkedItem,
  isNew: boolean,
) {
  const { zone } = run.now;
  const due = dueIn(item.values.due, zone);
  if (isNew)
    await updateTasks(tx, [await requireTask(tx.db, id)], {
      due,
      updatedAt: item.editedAt ?? tx.now.instant,
      ...readRepeatCode(item.mark.repeat, due),
    });
  const task = await requireTask(tx.db, id);
  const made = { title: task.title, notes: task.notes, due, isDone: false };
  const synced = isNew ? syncedAs(made, made, zone) : null;
  const link = refreshed(run, newLink(run, id, "app", synced), item, task);
  await saveLinks(tx, [link]);
  itemOf.set(id, item);
  result.pairs.push({ link, task, item });
}

/** A later instance shows that this one was done, unless its item says that it was reopened. */
async function leaveBehind({ tx, itemOf }: Rejoining, id: string): Promise<void> {
  const mark = itemOf.get(id)?.mark;
  if (!mark?.stamp || hasHadNoTick(mark.repeat)) await completeTask(tx, id, { source: "sync" });
}

/** Makes the instance that comes `steps` after this one. */
async function skipAhead(tx: Tx, id: string, steps: number): Promise<string | undefined> {
  const task = await requireTask(tx.db, id);
  const successorId = await continueSeries(tx, task, { at: tx.now.instant, steps });
  if (successorId) await updateTasks(tx, [task], { successorId, updatedAt: task.updatedAt });
  return successorId;
}

async function rejoin(rejoining: Rejoining, item: MarkedItem): Promise<void> {
  const { tx, run, itemOf, result } = rejoining;
  const { taskId } = item.mark;
  const isToDo = result.arrivals.delete(item);
  const series = await readSeries(tx.db, seriesOf(taskId));
  const living = series.filter(({ status }) => status !== "deleted");
  const stepsFrom = ({ id }: { id: string }) => stepsBetween(id, taskId);

  const same = living.findLast((task) => stepsFrom(task) === 0 && !itemOf.has(task.id));
  if (same) return pairWith(rejoining, same.id, item, same.isUntouchedSuccessor);

  const isNewest = living.every((task) => stepsFrom(task) > 0);
  const last = isNewest ? living.findLast(({ repeatRule }) => repeatRule) : undefined;
  const nextId = last?.status === "open" && (await skipAhead(tx, last.id, stepsFrom(last)));
  if (nextId) {
    await leaveBehind(rejoining, last.id);
    return pairWith(rejoining, nextId, item, true);
  }

  if (!isToDo) return;
  if (isNewest && series.at(-1)?.status === "deleted")
    return saveLinks(tx, [linkWithoutTask(run, item, taskId, "taskDeleted")]);
  await importItems(tx, run, [item], new Set([item]));
  result.imported += 1;
  await pairWith(rejoining, taskId, item, isNewest);
  if (!isNewest) await leaveBehind(rejoining, taskId);
}

/**
 * A restore or a reinstall sets a repeat back, while the items of its later instances remain.
 * They join their series, where they would otherwise come in as tasks beside it.
 */
export async function rejoinSeries(run: SyncRun, survey: Survey): Promise<Rejoining["result"]> {
  const result = { pairs: [], arrivals: new Set(survey.arrivals), imported: 0 };
  // What is done was dealt with after the last search.
  const marked = [...survey.ownItems].filter(({ values }) => survey.searched || !values.isDone);
  if (marked.length === 0) return result;

  const itemOf = new Map(survey.pairs.filter(isLiving).map(({ task, item }) => [task.id, item]));
  await run.write(async (tx) => {
    const known = await readRepeatSeries(tx.db);
    for (const [series, items] of groupBy(marked, ({ mark }) => seriesOf(mark.taskId))) {
      if (!known.has(series) && !items.some(({ mark }) => mark.repeat)) continue;
      const oldestFirst = items.sort((a, b) => stepsBetween(b.mark.taskId, a.mark.taskId));
      const waiting = (await readSeries(tx.db, series)).filter(({ id }) => !itemOf.has(id));
      // A daily repeat leaves hundreds that are over, which are not worth a query each.
      const matters = (item: MarkedItem) =>
        result.arrivals.has(item) ||
        item === oldestFirst.at(-1) ||
        waiting.some(({ id }) => stepsBetween(id, item.mark.taskId) === 0);
      for (const item of oldestFirst.filter(matters))
        await rejoin({ tx, run, itemOf, result }, item);
    }
    if (result.pairs.length > 0) await searchOtherStoreAgain(tx, run.kind);
  });
  return result;
}
