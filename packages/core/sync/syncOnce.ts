import { type SyncKind, type SystemItem, itemKey } from "@packages/domain/sync/systemItem";
import { eq } from "drizzle-orm";

import type { Core } from "../core";
import { batches } from "../store/batches";
import { canBeUndone, deleteLostTasks, removeLeftItems } from "./carryDeletions";
import { exportTasks } from "./exportTasks";
import { importItems } from "./importItems";
import { type SyncTask, readUnsentTasks, saveLinks } from "./linkRows";
import { mergePairs } from "./mergePairs";
import { type Pair, isSameLink, refreshed } from "./pairs";
import { isMarked, rejoinSeries } from "./rejoinSeries";
import { type Survey, surveySides } from "./surveySides";
import { type SyncChoice, chosenIds, searchOtherStoreAgain, updateSyncState } from "./syncChoice";
import { type SyncRun, beginRun, isLocked, isWritable } from "./syncRun";
import { type SyncProblem, syncAttempts } from "./syncTables";

const IMPORTS_AT_ONCE = 250;
const EXPORTS_AT_ONCE = 100;

async function readToExport(run: SyncRun, { pairs }: Survey): Promise<SyncTask[]> {
  if (!isWritable(run, run.choice.writeId)) return [];
  const paired = new Set(pairs.map(({ link }) => link.taskId));
  const unsent = await run.read((db) => readUnsentTasks(db, run.kind, run.now.date));
  return unsent.filter((task) => !paired.has(task.id));
}

/** How many tasks and items a sync with this choice would create. */
export async function previewSync(core: Core, kind: SyncKind, choice: SyncChoice) {
  const run = { ...(await beginRun(core, kind, choice)), state: {} };
  const survey = await surveySides(run);
  return { tasks: survey.arrivals.length, items: (await readToExport(run, survey)).length };
}

/** An item that was kept is followed through a change of id, so that it stays away. */
async function followUnlinked(run: SyncRun, pairs: Pair[]): Promise<void> {
  const moved = pairs.flatMap(({ link, item }) => {
    const next = refreshed(run, link, item, null);
    return isSameLink(next, link) ? [] : next;
  });
  if (moved.length > 0) await run.write((tx) => saveLinks(tx, moved));
}

async function removeSpares(run: SyncRun, { spares, settlesAttempts }: Survey): Promise<void> {
  for (const spare of spares)
    if ((await isLocked(run, spare)) === false) await run.tolerate(run.system.remove(spare.id));
  if (!settlesAttempts || run.hasFailed) return;
  await run.write(async ({ db }) => {
    await db.delete(syncAttempts).where(eq(syncAttempts.kind, run.kind));
  });
}

/** Pairs the items that a restored repeat lacks, and gives the arrivals that remain. */
async function sortOutArrivals(
  run: SyncRun,
  { arrivals, unpaired, attempts }: Survey,
): Promise<SystemItem[]> {
  const marked = unpaired.filter(isMarked);
  if (marked.length === 0) return arrivals;
  const rejoined = await run.write(async (tx) => {
    if (arrivals.some(isMarked)) await searchOtherStoreAgain(tx, run.kind);
    return rejoinSeries(tx, run, marked, attempts);
  });
  await mergePairs(run, rejoined);
  await removeLeftItems(
    run,
    rejoined.filter(({ link }) => link.isProvisional),
  );
  const taken = new Set(rejoined.map(({ item }) => itemKey(item)));
  return arrivals.filter((item) => !taken.has(itemKey(item)));
}

/** A recurring reminder moves on for good when it is ticked, so that tick waits for its Undo. */
const isHeldBack = ({ kind, now }: SyncRun, pair: Pair) =>
  kind === "reminders" &&
  pair.item.seriesId !== null &&
  pair.task?.status === "done" &&
  canBeUndone(pair, now.instant);

function problemOf(run: SyncRun): SyncProblem | null {
  const { choice, collections } = run;
  if (run.hasFailed) return "failed";
  const canWrite = choice.writeId === null || isWritable(run, choice.writeId);
  return canWrite && chosenIds(choice).every((id) => collections.has(id)) ? null : "missing";
}

export async function syncOnce(
  core: Core,
  kind: SyncKind,
  choice: SyncChoice,
  onProgress: (done: number, total: number) => void,
) {
  const run = await beginRun(core, kind, choice);
  const survey = await surveySides(run);
  const isUnlinked = ({ link }: Pair) => link.state === "unlinked";
  const linked = survey.pairs.filter((pair) => !isUnlinked(pair));
  await followUnlinked(run, survey.pairs.filter(isUnlinked));
  const held = core.ports.lifecycle.isForeground()
    ? linked.filter((pair) => isHeldBack(run, pair))
    : [];
  await mergePairs(
    run,
    linked.filter((pair) => !held.includes(pair)),
  );
  await deleteLostTasks(run, survey.lost);
  const isWaiting = await removeLeftItems(run, linked);
  await removeSpares(run, survey);

  const arrivals = await sortOutArrivals(run, survey);
  const unsent = await readToExport(run, survey);
  const total = arrivals.length + unsent.length;
  let done = 0;
  // Each batch goes on top of its list, so the earliest goes last.
  for (const batch of batches(arrivals, IMPORTS_AT_ONCE).reverse()) {
    onProgress(done, total);
    await run.write((tx) => importItems(tx, run, batch, core.ports.region()));
    done += batch.length;
  }
  for (const batch of batches(unsent, EXPORTS_AT_ONCE)) {
    onProgress(done, total);
    await exportTasks(run, batch, { collectionId: choice.writeId ?? "", isBlind: survey.isBlind });
    done += batch.length;
  }
  if (!run.state.hasSearched)
    await run.write((tx) => updateSyncState(tx, kind, { hasSearched: true }));
  return { problem: problemOf(run), isWaiting: isWaiting || held.length > 0 };
}
