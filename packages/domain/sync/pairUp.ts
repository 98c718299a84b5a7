import { instanceOf } from "../repeat/instanceIds";
import { giveWay } from "../time/giveWay";
import { findDuplicates } from "./duplicates";
import { findAgain } from "./findAgain";
import { type Linked, type Pair, hasTask, knowsItem, linkKey } from "./link";
import { type Sides, isInReach } from "./sides";
import { isChosen } from "./syncChoice";
import { writeOf } from "./syncMark";
import { readValues } from "./syncValues";
import { type MarkedItem, type SystemItem, itemKey } from "./systemItem";

const isOwn = ({ link }: Linked) => link.origin === "app";
const ownTaskIds = (links: Linked[]) =>
  links.flatMap((each) => (isOwn(each) && hasTask(each) ? each.task.id : []));

/** An instance that Undo took back, and a second tick made again, takes over the first one's link. */
function handOverLinks({ links, unsent }: Sides) {
  const left = links.filter((each) => isOwn(each) && !hasTask(each)).map(({ link }) => link);
  if (left.length === 0) return { links, replaced: [] };
  const usable = left.filter(
    ({ itemId, state }) => itemId && !["ignored", "unlinked"].includes(state),
  );
  const byInstance = new Map(usable.map((link) => [instanceOf(link.taskId), link]));
  const linkedIds = new Set(links.map(({ link }) => link.taskId));
  const handedOver = unsent.flatMap((task): Linked | [] => {
    const link = !linkedIds.has(task.id) && byInstance.get(instanceOf(task.id));
    return link ? { task, link: { ...link, taskId: task.id, state: "searching" } } : [];
  });

  const all = [...links, ...handedOver];
  const instances = new Set(ownTaskIds(all).map(instanceOf));
  const replaced = left.filter((link) => instances.has(instanceOf(link.taskId)));
  return { links: all.filter(({ link }) => !replaced.includes(link)), replaced };
}

/** Takes the links' items out of `free`. Gives the pairs, and the links that are left. */
function takeItems(
  links: Linked[],
  free: Map<string, SystemItem>,
  itemOf: (each: Linked) => SystemItem | undefined,
) {
  const pairs: Pair[] = [];
  const others = links.filter((each) => {
    const { link, task } = each;
    const item = itemOf(each);
    if (!item) return true;
    free.delete(itemKey(item));
    // What was synced with one item says nothing about its duplicate.
    const isAnother = link.stamp && item.mark?.stamp && link.stamp !== item.mark.stamp;
    pairs.push({ link: isAnother ? { ...link, synced: null, repeat: null } : link, task, item });
    return false;
  });
  return [pairs, others] as const;
}

/** The app's own open tasks come back however far ahead they are. */
function comesIn(sides: Sides, item: SystemItem, isTheApps: boolean): boolean {
  const { kind, choice, now } = sides;
  if (!isTheApps) return choice.readIds.includes(item.collectionId) && isInReach(sides, item);
  const { due, isDone } = readValues(item.values, now.zone);
  const isPast = kind === "calendar" && due !== null && due.date < now.date;
  // A done reminder that still holds a rule was ticked outside the app, and its repeat goes on.
  const isOver = isPast || (isDone && !item.mark?.repeat);
  return isChosen(choice, item.collectionId) && !isOver;
}

/** Works out which task and item belong together: by id, and then by other clues. */
export async function pairUp(sides: Sides) {
  await giveWay();
  const { links, replaced } = handOverLinks(sides);
  const { duplicated, copies } = findDuplicates(sides, new Set(ownTaskIds(links)));
  await giveWay();
  const free = new Map(sides.items);
  for (const { kept } of duplicated) free.set(itemKey(kept), kept);
  for (const item of [...duplicated.flatMap((each) => each.duplicates), ...copies])
    free.delete(itemKey(item));
  // Last, so that a clue finds the original first.
  for (const copy of copies) free.set(itemKey(copy), copy);

  const [byId, unfound] = takeItems(links, free, ({ link }) =>
    knowsItem(link) ? free.get(linkKey(link)) : undefined,
  );
  const sought = unfound.map(({ link }) => link);
  const found = findAgain(sought, [...free.values()], sides.now.zone);
  const [byClue, unpaired] = takeItems(unfound, free, ({ link }) => found.get(link));
  const pairs = [...byId, ...byClue];

  // A person's copy of the app's item is like any other of theirs.
  const copied = new Set<SystemItem>(copies);
  const writes = new Set(
    pairs.flatMap((pair) => (isOwn(pair) && pair.item.mark) || []).map(writeOf),
  );
  const isTheApps = (item: SystemItem): item is MarkedItem =>
    item.mark !== null && !copied.has(item) && !writes.has(writeOf(item.mark));
  const pairedIds = new Set(byClue.map(({ link }) => link.taskId));
  return {
    pairs,
    /** The collections in which an item still has the id that its link knows. */
    withSameIds: new Set(byId.map(({ item }) => item.collectionId)),
    /** Links whose item was not found. */
    unpaired,
    /** Links of an instance that now lives on as another task. */
    replaced,
    duplicated,
    /** Items that the app wrote and that have no task, whether or not they are still to do. */
    appItems: [...free.values()].filter(isTheApps),
    /** Items that are to get a task. */
    newItems: [...free.values()].filter((item) => comesIn(sides, item, isTheApps(item))),
    /** Tasks that are to get an item. */
    newTasks: sides.unsent.filter(({ id }) => !pairedIds.has(id)),
  };
}

export type Pairing = Awaited<ReturnType<typeof pairUp>>;
