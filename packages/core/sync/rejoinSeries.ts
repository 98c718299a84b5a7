import { instanceOf, seriesOf, stepsBetween } from "@packages/domain/repeat/instanceIds";
import { syncedAs } from "@packages/domain/sync/mergeValues";
import { readValues } from "@packages/domain/sync/syncValues";
import type { SystemItem } from "@packages/domain/sync/systemItem";

import { readIsRepeating, readSeries } from "../repeat/seriesIds";
import type { Tx } from "../store/store";
import { completeTask } from "../task/completeTask";
import { UNEDITED, requireTask, updateTasks } from "../task/taskRows";
import { readLinksBy, saveLinks, valuesOf } from "./linkRows";
import { type Pair, newLink, refreshed } from "./pairs";
import { isUnedited } from "./spareCopies";
import type { SyncRun } from "./syncRun";
import type { Attempt, Link } from "./syncTables";

type Marked = SystemItem & { mark: string };

export const isMarked = (item: SystemItem): item is Marked => item.mark !== null;

function isOver({ kind, now }: SyncRun, item: SystemItem): boolean {
  const { due, isDone } = readValues(item.values, now.zone);
  return kind === "calendar" && due ? due.date < now.date : isDone;
}

/** The item's values count, unless the task was edited after it. A tick counts from either side. */
async function pairWith(tx: Tx, run: SyncRun, id: string, item: Marked): Promise<Pair | null> {
  if ((await readLinksBy(tx.db, run.kind, "taskId", [id])).length > 0) return null;
  const { zone } = run.now;
  const theirs = readValues(item.values, zone);
  const found = await requireTask(tx.db, id);
  const isNewer = !found.isUntouchedSuccessor && found.updatedAt > (item.editedAt ?? 0);
  // As in a postponement the slot stays, and with it the rhythm.
  if (!isNewer && theirs.due && found.due && theirs.due.date >= found.due.date)
    await updateTasks(tx, [found], { due: theirs.due, ...UNEDITED });
  const task = await requireTask(tx.db, id);
  const older = { ...(isNewer ? theirs : valuesOf(task, run.kind)), isDone: false };
  const link = newLink(run, id, "app", syncedAs(older, older, zone));
  return { link: refreshed(run, link, item, task), task, item };
}

/** A link without a task keeps the item from coming in. */
function withoutTask(run: SyncRun, item: Marked, patch: Partial<Link>): Pair {
  const { zone } = run.now;
  const synced = syncedAs(readValues(item.values, zone), item.values, zone);
  const link = { ...newLink(run, item.mark, "app", synced), taskId: null, ...patch };
  return { link: refreshed(run, link, item, null), task: null, item };
}

async function rejoin(
  tx: Tx,
  run: SyncRun,
  item: Marked,
  attempts: Attempt[],
): Promise<Pair | null> {
  const series = await readSeries(tx.db, item.mark);
  const same = series.findLast(({ id }) => instanceOf(id) === instanceOf(item.mark));
  if (same) return pairWith(tx, run, same.id, item);

  const last = series.findLast((task) => task.repeatRule);
  if (last?.status !== "open") return null;
  const steps = stepsBetween(last.id, item.mark);
  // The series has skipped this one. An event stays when it is done; an open reminder is to do.
  if (steps < 0)
    return run.kind === "calendar" ? withoutTask(run, item, { state: "unlinked" }) : null;
  // This phone wrote it without a record, and then Undo took its task back.
  const isAsTried = ({ taskId, synced }: Attempt) =>
    taskId === item.mark && isUnedited(item, synced);
  if (run.state.hasSearched && attempts.some(isAsTried))
    return withoutTask(run, item, { isProvisional: true });
  // A later instance shows that this one was done.
  await completeTask(tx, last.id, { source: "sync", steps });
  const { successorId } = await requireTask(tx.db, last.id);
  const isReached = successorId && instanceOf(successorId) === instanceOf(item.mark);
  return isReached ? pairWith(tx, run, successorId, item) : null;
}

/**
 * A restore sets a repeat back, while the items of its later instances remain. Those are paired
 * with the series again, where they would otherwise come in as tasks beside it.
 */
export async function rejoinSeries(
  tx: Tx,
  run: SyncRun,
  items: Marked[],
  attempts: Attempt[],
): Promise<Pair[]> {
  const isRepeating = await readIsRepeating(tx.db);
  const repeats = items.filter(({ mark }) => isRepeating(mark));
  const pairs: Pair[] = [];
  for (const series of new Set(repeats.map(({ mark }) => seriesOf(mark)))) {
    const oldestFirst = repeats
      .filter(({ mark }) => seriesOf(mark) === series)
      .sort((a, b) => stepsBetween(b.mark, a.mark));
    // A daily repeat leaves hundreds that are over, which are not worth a query each.
    const known = new Set((await readSeries(tx.db, series)).map(({ id }) => instanceOf(id)));
    const newest = oldestFirst.at(-1);
    for (const item of oldestFirst) {
      if (isOver(run, item) && item !== newest && !known.has(instanceOf(item.mark))) continue;
      const pair = await rejoin(tx, run, item, attempts);
      if (!pair) continue;
      await saveLinks(tx, [pair.link]);
      pairs.push(pair);
    }
  }
  return pairs;
}
