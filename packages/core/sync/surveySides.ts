import { findAgain } from "@packages/domain/sync/findAgain";
import { type SystemItem, itemKey } from "@packages/domain/sync/systemItem";

import { gatherSides } from "./gatherSides";
import type { Linked } from "./linkRows";
import { type Pair, linkKey } from "./pairs";
import { sortOutCopies } from "./spareCopies";
import { type SyncRun, isInReach } from "./syncRun";

/** A link whose item is gone. It is not certain when the item may only be out of sight. */
export type Lost = Linked & { isCertain: boolean };

const isToImport = (run: SyncRun, item: SystemItem) =>
  (run.choice.readIds.includes(item.collectionId) || item.mark !== null) && isInReach(run, item);

/** Works out what belongs together, what is gone and what is new. It changes nothing. */
export async function surveySides(run: SyncRun) {
  const sides = await gatherSides(run);
  const { listed, lookedUp, attempts, isBlind } = sides;
  const { links, spares, undecided } = sortOutCopies(sides);
  const free = new Map(sides.items);
  for (const copy of [...spares, ...undecided]) free.delete(itemKey(copy));

  const pairs: Pair[] = [];
  /** Pairs those for which there is an item, and gives the others. */
  const pairUp = (candidates: Linked[], itemOf: (each: Linked) => SystemItem | undefined) =>
    candidates.filter((each) => {
      const item = itemOf(each);
      if (item && free.delete(itemKey(item))) pairs.push({ ...each, item });
      return !item;
    });
  const strays = pairUp(links, ({ link }) => (link.isStray ? undefined : free.get(linkKey(link))));
  const strayLinks = strays.map(({ link }) => link);
  const found = findAgain(strayLinks, [...free.values()], run.now.zone);
  const alone = pairUp(strays, ({ link }) => found.get(link));

  const answered = new Set(listed.map((item) => item.collectionId));
  const lost = alone.flatMap(({ link, task }): Lost[] => {
    if (link.isStray || !lookedUp.has(link.itemId)) return [];
    const hasAnswered = answered.has(link.collectionId);
    // An occurrence has no id to look up. Its series is still there, so it may just have moved far.
    if (lookedUp.get(link.itemId)) return hasAnswered ? [{ link, task, isCertain: false }] : [];
    return [{ link, task, isCertain: hasAnswered }];
  });

  const unpaired = [...free.values()];
  const arrivals = listed.filter((item) => free.delete(itemKey(item)) && isToImport(run, item));
  const settlesAttempts = attempts.length > 0 && !isBlind && undecided.length === 0;
  return { pairs, lost, unpaired, arrivals, spares, attempts, settlesAttempts, isBlind };
}

export type Survey = Awaited<ReturnType<typeof surveySides>>;
