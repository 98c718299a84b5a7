import { type Merged, afterSending, mergeValues } from "@packages/domain/sync/mergeValues";
import { fieldsOf, pick } from "@packages/domain/sync/syncValues";
import type { SystemItem } from "@packages/domain/sync/systemItem";

import { completeTask, reopenTask } from "../../commands/task/completeTask";
import { editTask } from "../../commands/task/editTask";
import { type SyncTask, backdateTasks, readSyncTasks, saveLinks } from "../../rows/sync/linkRows";
import { UNEDITED, updateTasks } from "../../rows/task/taskRows";
import { batches } from "../../store/batches";
import type { Tx } from "../../store/store";
import { type Pair, isLiving, isSameLink, refreshed, repeatOf, valuesOf } from "./pairs";
import { type SyncRun, isLocked, isWritable } from "./syncRun";

type LivingPair = Pair & { task: SyncTask };

// Screens wait for a transaction, and each edited task takes several statements.
const PAIRS_AT_ONCE = 10;

const wantedRepeat = ({ link, task, item }: LivingPair) =>
  link.origin === "app" && item.mark?.stamp && !link.isLocked ? repeatOf(task, item.mark) : null;

/** What the item's mark is to say of the repeat, if that is news. */
function repeatPatch(pair: LivingPair) {
  const repeat = wantedRepeat(pair);
  const isNews =
    repeat !== null && repeat !== pair.link.repeat && repeat !== pair.item.mark?.repeat;
  return isNews ? { repeat } : null;
}

function plan(run: SyncRun, pair: LivingPair) {
  const { link, task, item } = pair;
  const values = valuesOf(task, { kind: run.kind, stamp: item.mark?.stamp ?? null });
  const merged = mergeValues({
    synced: link.synced,
    app: { values, editedAt: task.updatedAt },
    system: item,
    origin: link.origin,
    zone: run.now.zone,
  });
  const repeat = repeatPatch(pair) ? null : wantedRepeat(pair);
  const next = refreshed(
    run,
    { ...link, state: "linked", synced: merged.synced, repeat },
    item,
    task,
  );
  return { merged, next, eventMinutes: link.origin === "system" ? item.minutes : null };
}

function needsWork(run: SyncRun, pair: LivingPair): boolean {
  const { merged, next, eventMinutes } = plan(run, pair);
  return (
    fieldsOf({ ...merged.toApp, ...merged.synced.sending }).length > 0 ||
    eventMinutes !== pair.task.eventMinutes ||
    repeatPatch(pair) !== null ||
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
  if (item.editedAt && !merged.isZoneShift && fieldsOf(merged.toApp).length > 0)
    await backdateTasks(tx, [{ ...task, updatedAt: Math.max(item.editedAt, task.updatedAt + 1) }]);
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

/** Carries the system's edits to the tasks. Gives the pairs that may have some to push. */
export async function pullEdits(run: SyncRun, pairs: Pair[]): Promise<LivingPair[]> {
  const changed = pairs.filter(isLiving).filter((pair) => needsWork(run, pair));
  // Reopening a repeat erases its next instance, unless that has taken an edit first.
  changed.sort((a, b) => Number(a.task.status === "done") - Number(b.task.status === "done"));
  const pulled: LivingPair[] = [];
  for (const batch of batches(changed, PAIRS_AT_ONCE))
    pulled.push(...(await run.write((tx) => pull(tx, run, batch))));
  return pulled;
}

/** An edit that a locked item can't take stays in the app. A recurring reminder can be ticked. */
export async function pushEdits(run: SyncRun, pair: LivingPair): Promise<void> {
  const { link, task, item } = pair;
  const { synced } = link;
  const inMark = repeatPatch(pair);
  if (!synced || (fieldsOf(synced.sending).length === 0 && !inMark)) return;
  const locked = await isLocked(run, item);
  if (locked === undefined) return;
  const takesTick = run.kind === "reminders" && isWritable(run, item.collectionId);
  const allowed = fieldsOf(synced.sending).filter(
    (field) => !locked || (field === "isDone" && takesTick),
  );
  const sent = { ...pick(synced.app, allowed), ...(!locked && inMark) };
  const isEmpty = Object.keys(sent).length === 0;
  const saved = isEmpty ? item : await run.tolerate(run.system.update(item.id, sent));
  if (!saved) return;
  const next = {
    ...link,
    ...inMark,
    isLocked: locked,
    synced: afterSending(synced, sent, saved.values),
  };
  await run.write((tx) => saveLinks(tx, [refreshed(run, next, saved, task)]));
}
