import { instanceOf } from "@packages/domain/repeat/instanceIds";
import { type Fold, foldTwins } from "@packages/domain/sync/foldTwins";
import { fieldsOf } from "@packages/domain/sync/syncValues";
import { type SystemItem, isMarked, itemKey } from "@packages/domain/sync/systemItem";
import { v7 as newId } from "uuid";

import { dropLinks, saveLinks } from "../../rows/sync/linkRows";
import { chosenIds } from "../../rows/sync/syncChoice";
import type { Sides } from "./gatherSides";
import { isLiving, linkKey, linkWithoutTask } from "./pairs";
import { type SyncRun, isLocked } from "./syncRun";

/** Both sides as they will be once twins are folded. A person's `copies` come last. */
export function sortOutTwins({ now, choice }: SyncRun, sides: Sides) {
  const marked = [...sides.items.values()].filter(isMarked);
  const stamped = sides.links.flatMap(({ link }) =>
    link.stamp !== null && !link.isStray ? link : [],
  );
  const origins = new Map(stamped.map((link) => [linkKey(link), link.origin]));
  const own = sides.links.filter(({ link }) => link.origin === "app");
  const living = new Set(own.filter(isLiving).map(({ task }) => task.id));
  const { folds, copies } = foldTwins(
    marked.filter((item) => origins.get(itemKey(item)) !== "system"),
    {
      hasTask: ({ mark }) => living.has(mark.taskId),
      isLinked: (item) => origins.has(itemKey(item)),
      isChosen: (item) => chosenIds(choice).includes(item.collectionId),
    },
    now.zone,
  );

  const items = new Map(sides.items);
  for (const { kept } of folds) items.set(itemKey(kept), kept);
  for (const item of [...folds.flatMap(({ spares }) => spares), ...copies])
    items.delete(itemKey(item));
  for (const copy of copies) items.set(itemKey(copy), copy);

  // An instance's one item belongs to its living task, not to one that Undo took back.
  const instances = new Set([...living].map(instanceOf));
  const replaced = own
    .map(({ link }) => link)
    .filter(({ taskId }) => !living.has(taskId) && instances.has(instanceOf(taskId)));
  const links = sides.links.filter(({ link }) => !replaced.includes(link));
  return { items, links, folds, replaced, copies: new Set<SystemItem>(copies) };
}

function leaveWithoutTask(run: SyncRun, spares: SystemItem[]): Promise<void> {
  const links = spares.map((item) => linkWithoutTask(run, item, newId(), "unlinked"));
  return run.write((tx) => saveLinks(tx, links));
}

/** A spare goes only once the kept item has its edits. What is locked stays, without a task. */
async function removeSpares(run: SyncRun, { kept, edits, spares }: Fold): Promise<void> {
  const hasEdits = fieldsOf(edits).length > 0;
  const touched = hasEdits ? [kept, ...spares] : spares;
  const locks = await Promise.all(touched.map((item) => isLocked(run, item)));
  if (locks.includes(undefined)) return;
  if (locks.includes(true)) return leaveWithoutTask(run, spares);
  if (hasEdits && !(await run.tolerate(run.system.update(kept.id, edits)))) return;
  for (const spare of spares) {
    // Another phone that wrote it, and can't see the kept one, would take this for a deletion.
    const mayBeAnothers = ![kept.collectionId, run.choice.writeId].includes(spare.collectionId);
    if (mayBeAnothers) await leaveWithoutTask(run, [spare]);
    else await run.tolerate(run.system.remove(spare.id));
  }
}

export async function removeTwins(
  run: SyncRun,
  { folds, replaced }: ReturnType<typeof sortOutTwins>,
) {
  if (replaced.length > 0) await run.write((tx) => dropLinks(tx, run.kind, replaced));
  for (const fold of folds) await removeSpares(run, fold);
}
