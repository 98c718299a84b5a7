import { readUnsentTasks, saveLinks } from "../../rows/sync/linkRows";
import { deleteLostTasks } from "./carryDeletions";
import { pullEdits } from "./mergePairs";
import { type Pair, isSameLink, isUnlinked, refreshed } from "./pairs";
import { rejoinSeries } from "./rejoinSeries";
import type { Survey } from "./surveySides";
import { type SyncRun, isWritable } from "./syncRun";

/** An item that was kept is followed through a change of id, so that it stays away. */
async function followUnlinked(run: SyncRun, pairs: Pair[]): Promise<void> {
  const moved = pairs.filter(isUnlinked).flatMap(({ link, item }) => {
    const next = refreshed(run, link, item, null);
    return isSameLink(next, link) ? [] : next;
  });
  if (moved.length > 0) await run.write((tx) => saveLinks(tx, moved));
}

/**
 * Brings the tasks up to date with their items, and gives what is then left to create on each side.
 * It writes nothing to the system, so the count before a first sync can rehearse it.
 */
export async function takeIn(run: SyncRun, survey: Survey, held: Pair[] = []) {
  await deleteLostTasks(run, survey.lost);
  await followUnlinked(run, survey.pairs);
  const linked = survey.pairs.filter((pair) => !isUnlinked(pair) && !held.includes(pair));
  const pulled = await pullEdits(run, linked);
  const { pairs, arrivals, imported } = await rejoinSeries(run, survey);
  pulled.push(...(await pullEdits(run, pairs)));
  const unsent = isWritable(run, run.choice.writeId)
    ? await run.read((db) => readUnsentTasks(db, run.kind, run.now.date))
    : [];
  const paired = new Set(survey.pairs.map(({ link }) => link.taskId));
  return {
    pulled,
    imported,
    arrivals: [...arrivals],
    unsent: unsent.filter(({ id }) => !paired.has(id)),
  };
}
