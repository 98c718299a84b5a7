import { findAgain } from "@packages/domain/sync/findAgain";
import { writeOf } from "@packages/domain/sync/syncMark";
import { readValues } from "@packages/domain/sync/syncValues";
import { type MarkedItem, type SystemItem, itemKey } from "@packages/domain/sync/systemItem";

import type { Linked } from "../../rows/sync/linkRows";
import { chosenIds } from "../../rows/sync/syncChoice";
import { type Sides, gatherSides } from "./gatherSides";
import { type Pair, isLiving, isUnlinked, linkKey } from "./pairs";
import { type SyncRun, isInReach } from "./syncRun";
import { sortOutTwins } from "./twins";

/** A link whose item was not found. */
export type Lost = Linked & {
  /** False when the item may only be out of sight, or have another id. */
  isCertain: boolean;
  /** Something new has come in that may be the item, changed past recognition. */
  mayBeRenamed: boolean;
};

function pairOf(linked: Linked, item: SystemItem): Pair {
  let { link } = linked;
  // What was synced with one item says nothing about its twin.
  if (link.stamp && item.mark?.stamp && link.stamp !== item.mark.stamp)
    link = { ...link, synced: null, repeat: null };
  // The task was kept when its item seemed gone, as while an account is loaded anew.
  if (link.isStray && isUnlinked(linked) && isLiving(linked)) link = { ...link, state: "linked" };
  return { link, task: linked.task, item };
}

/** Pairs by id, and then by other clues. The paired items are taken out of `free`. */
function pairUp(links: Linked[], free: Map<string, SystemItem>, zone: string) {
  function take(candidates: Linked[], itemOf: (each: Linked) => SystemItem | undefined) {
    const pairs: Pair[] = [];
    const others = candidates.filter((each) => {
      const item = itemOf(each);
      if (item && free.delete(itemKey(item))) pairs.push(pairOf(each, item));
      return !item;
    });
    return [pairs, others] as const;
  }
  const [byId, strays] = take(links, ({ link }) =>
    link.isStray ? undefined : free.get(linkKey(link)),
  );
  const strayLinks = strays.map(({ link }) => link);
  const found = findAgain(strayLinks, [...free.values()], zone);
  const [byClue, alone] = take(strays, ({ link }) => found.get(link));
  return { byId, byClue, alone };
}

function judgeAlone(
  run: SyncRun,
  { listed, lookedUp }: Sides,
  { byId, alone }: ReturnType<typeof pairUp>,
  arrivals: SystemItem[],
): Lost[] {
  if (alone.length === 0) return [];
  // By name, because a backup's links may hold another phone's ids.
  const nameOf = (item: SystemItem) => run.collections.get(item.collectionId)?.name;
  const answered = new Set(listed.map(nameOf));
  const withSameIds = new Set(byId.map(({ item }) => item.collectionId));

  return alone.flatMap(({ link, task }) => {
    const hasAnswered = answered.has(link.collectionName);
    // The app's own stray is written anew. An occurrence is looked up as its series, which may go on.
    const isMissed = link.isStray
      ? hasAnswered && link.origin === "system" && link.state !== "unlinked"
      : lookedUp.has(link.itemId) && (hasAnswered || !lookedUp.get(link.itemId));
    if (!isMissed) return [];
    const idsHold = !link.isStray && withSameIds.has(link.collectionId);
    const couldBeIt = (item: SystemItem) =>
      nameOf(item) === link.collectionName && item.createdAt === link.itemCreatedAt && !item.mark;
    return {
      link,
      task,
      isCertain: idsHold && hasAnswered && !lookedUp.get(link.itemId),
      mayBeRenamed: !idsHold && link.origin === "system" && arrivals.some(couldBeIt),
    };
  });
}

/** The app's own open tasks come back however far ahead they are. */
function comesIn(run: SyncRun, item: SystemItem, isOwn: boolean): boolean {
  const { kind, choice, now } = run;
  if (!isOwn) return choice.readIds.includes(item.collectionId) && isInReach(run, item);
  const { due, isDone } = readValues(item.values, now.zone);
  const isPast = kind === "calendar" && due !== null && due.date < now.date;
  // A done reminder that still holds a rule was ticked outside the app, and its repeat goes on.
  const isOver = isPast || (isDone && !item.mark?.repeat);
  return chosenIds(choice).includes(item.collectionId) && !isOver;
}

/** Works out what belongs together, what is gone and what is new. It changes nothing. */
export async function surveySides(run: SyncRun) {
  const sides = await gatherSides(run);
  const { listed, searched } = sides;
  const twins = sortOutTwins(run, sides);
  const { items: free, links, copies } = twins;
  const paired = pairUp(links, free, run.now.zone);
  const pairs = [...paired.byId, ...paired.byClue];

  // A person's copy of the app's item is like any other of theirs.
  const own = pairs.flatMap(({ link, item }) => (link.origin === "app" && item.mark) || []);
  const writes = new Set(own.map(writeOf));
  const isOwn = (item: SystemItem): item is MarkedItem =>
    item.mark !== null && !copies.has(item) && !writes.has(writeOf(item.mark));
  const unpaired = [...free.values()];
  const arrivals = unpaired.filter((item) => comesIn(run, item, isOwn(item)));
  const lost = judgeAlone(run, sides, paired, arrivals);
  return {
    pairs,
    lost,
    arrivals,
    ownItems: new Set(unpaired.filter(isOwn)),
    twins,
    listed,
    searched,
  };
}

export type Survey = Awaited<ReturnType<typeof surveySides>>;
