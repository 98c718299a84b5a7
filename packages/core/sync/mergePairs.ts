import { type Merged, afterSending, mergeValues } from "@packages/domain/sync/mergeValues";
import { fieldsOf, pick } from "@packages/domain/sync/syncValues";
import type { SystemItem } from "@packages/domain/sync/systemItem";

import { batches } from "../store/batches";
import type { Tx } from "../store/store";
import { completeTask, reopenTask } from "../task/completeTask";
import { editTask } from "../task/editTask";
import { UNEDITED, updateTasks } from "../task/taskRows";
import { type SyncTask, readSyncTasks, saveLinks, valuesOf } from "./linkRows";
import { type Pair, isLiving, isSameLink, refreshed } from "./pairs";
import { type SyncRun, isLocked, isWritable } from "./syncRun";

type LivingPair = Pair & { task: SyncTask };

// Screens wait for a transaction, and each edited task takes several statements.
const PAIRS_AT_ONCE = 10;

function plan(run: SyncRun, { link, task, item }: LivingPair) {
  const merged = mergeValues({
    synced: link.synced,
    app: { values: valuesOf(task, run.kind), editedAt: task.updatedAt },
    system: item,
    origin: link.origin,
    zone: run.now.zone,
  });
  const next = refreshed(run, { ...link, state: "linked", synced: merged.synced }, item, task);
  return { merged, next, eventMinutes: link.origin === "system" ? item.minutes : null };
}

function needsWork(run: SyncRun, pair: LivingPair): boolean {
  const { merged, next, eventMinutes } = plan(run, pair);
  return (
    fieldsOf({ ...merged.toApp, ...merged.synced.sending }).length > 0 ||
    eventMinutes !== pair.task.eventMinutes ||
    !isSameLink(next, pair.link)
  );
}

async function takeEdits(tx: Tx, task: SyncTask, item: SystemItem, merged: Merged): Promise<void> {
  const { isDone, ...edit } = merged.toApp;
  if (merged.isZoneShift) await updateTasks(tx, [task], { due: edit.due, ...UNEDITED });
  else if (fieldsOf(edit).length > 0) await editTask(tx, task.id, edit, "sync");
  if (isDone)
    await completeTask(tx, task.id, { source: "sync", at: item.completedAt ?? undefined });
  if (isDone === false) await reopenTask(tx, task.id, "sync");
}

/** Merges with the tasks as they are now, since one may have been edited while the system was read. */
async function pull(tx: Tx, run: SyncRun, pairs: LivingPair[]): Promise<LivingPair[]> {
  const ids = pairs.map(({ task }) => task.id);
  const current = await readSyncTasks(tx.db, ids);
  const pulled: LivingPair[] = [];
  for (const stale of pairs) {
    const pair = { ...stale, task: current.get(stale.task.id) ?? null };
    if (!isLiving(pair)) continue;
    const { task, item } = pair;
    const { merged, next, eventMinutes } = plan(run, pair);
    if (eventMinutes !== task.eventMinutes)
      await updateTasks(tx, [task], { eventMinutes, ...UNEDITED });
    await takeEdits(tx, task, item, merged);
    pulled.push({ ...pair, link: next });
  }
  const edited = await readSyncTasks(tx.db, ids);
  const merged = pulled.map(({ link, item, task: before }) => {
    const task = edited.get(before.id) ?? before;
    return { task, item, link: refreshed(run, link, item, task) };
  });
  const links = merged.map(({ link }) => link);
  await saveLinks(tx, links);
  return merged;
}

/** An edit that a locked item can't take stays in the app. A recurring reminder can be ticked. */
async function push(run: SyncRun, { link, task, item }: LivingPair): Promise<void> {
  const { synced } = link;
  if (!synced || fieldsOf(synced.sending).length === 0) return;
  const locked = await isLocked(run, item);
  if (locked === undefined) return;
  const allowed = fieldsOf(synced.sending).filter(
    (field) => !locked || (field === "isDone" && isWritable(run, item.collectionId)),
  );
  const sent = pick(synced.app, allowed);
  const saved = allowed.length > 0 ? await run.tolerate(run.system.update(item.id, sent)) : item;
  if (!saved) return;
  const next = { ...link, isLocked: locked, synced: afterSending(synced, sent, saved.values) };
  await run.write((tx) => saveLinks(tx, [refreshed(run, next, saved, task)]));
}

/** Carries edits both ways. */
export async function mergePairs(run: SyncRun, pairs: Pair[]): Promise<void> {
  const changed = pairs.filter(isLiving).filter((pair) => needsWork(run, pair));
  for (const batch of batches(changed, PAIRS_AT_ONCE))
    for (const pair of await run.write((tx) => pull(tx, run, batch))) await push(run, pair);
}
