import type { SyncKind } from "@packages/domain/sync/systemItem";

import { type SyncChoice, chosenIds, updateSyncState } from "../../rows/sync/syncChoice";
import type { SyncProblem } from "../../rows/sync/syncTables";
import { batches } from "../../store/batches";
import type { Core } from "../core";
import { canBeUndone, removeLeftItems } from "./carryDeletions";
import { exportTasks } from "./exportTasks";
import { importItems } from "./importItems";
import { pushEdits } from "./mergePairs";
import type { Pair } from "./pairs";
import { type Survey, surveySides } from "./surveySides";
import { type SyncRun, beginRun, isWritable } from "./syncRun";
import { takeIn } from "./takeIn";
import { removeTwins } from "./twins";

const IMPORTS_AT_ONCE = 250;
const EXPORTS_AT_ONCE = 100;

async function noteKnowsItems(run: SyncRun, knowsItems: boolean): Promise<void> {
  if (knowsItems === (run.state.knowsItems === true)) return;
  await run.write((tx) => updateSyncState(tx, run.kind, { knowsItems }));
  run.state.knowsItems = knowsItems;
}

/** An empty search may have missed an item, and what is created after it may be a twin. */
function knowsItems(run: SyncRun, { searched, listed }: Survey, hasCreated: boolean): boolean {
  if (run.hasFailed) return run.state.knowsItems === true;
  return searched?.length !== 0 || (listed.length > 0 && !hasCreated);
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
  if (survey.searched || survey.twins.folds.length > 0) await noteKnowsItems(run, false);
  await removeTwins(run, survey.twins);
  const held = core.ports.lifecycle.isForeground()
    ? survey.pairs.filter((pair) => isHeldBack(run, pair))
    : [];
  const { pulled, arrivals, unsent } = await takeIn(run, survey, held);

  const total = arrivals.length + unsent.length;
  let done = 0;
  // Each batch goes on top of its list, so the earliest goes last.
  for (const batch of batches(arrivals, IMPORTS_AT_ONCE).reverse()) {
    onProgress(done, total);
    await run.write((tx) => importItems(tx, run, batch, survey.ownItems));
    done += batch.length;
  }
  for (const batch of batches(unsent, EXPORTS_AT_ONCE)) {
    onProgress(done, total);
    await noteKnowsItems(run, false);
    await exportTasks(run, batch, choice.writeId ?? "");
    done += batch.length;
  }

  // Last, so that a repeat's rule leaves one item only when it is on another.
  for (const pair of pulled) await pushEdits(run, pair);
  const isWaiting = await removeLeftItems(run, survey.pairs);
  await noteKnowsItems(run, knowsItems(run, survey, unsent.length > 0));
  return { problem: problemOf(run), isWaiting: isWaiting || held.length > 0 };
}
