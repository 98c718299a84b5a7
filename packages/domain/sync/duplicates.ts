import { groupBy } from "../lib/groupBy";
import { instanceOf } from "../repeat/instanceIds";
import { isMoving, knowsItem, linkKey, newLink } from "./link";
import { syncedWith } from "./mergeValues";
import type { Operation } from "./operation";
import { type Sides, isLocked, linkOf } from "./sides";
import { isAsStamped } from "./stamp";
import { isChosen, mayChange } from "./syncChoice";
import { writeOf } from "./syncMark";
import { FIELDS, agreeOn, isEmpty, pick, readValues } from "./syncValues";
import { type MarkedItem, type SyncValues, isMarked, itemKey } from "./systemItem";

/** An item that the app wrote more than once. `kept` is given as it will be once it has taken `edits`. */
export type Duplicated = { kept: MarkedItem; edits: Partial<SyncValues>; duplicates: MarkedItem[] };

/** What was edited in the duplicate counts, unless the other's value is a different and newer one. */
function withEditsOf(kept: MarkedItem, duplicate: MarkedItem, zone: string): MarkedItem {
  const { stamp } = duplicate.mark;
  const [ours, theirs] = [readValues(kept.values, zone), readValues(duplicate.values, zone)];
  const isNewer = (duplicate.editedAt ?? 0) > (kept.editedAt ?? 0);
  const fields = FIELDS.filter(
    (field) => !isAsStamped(stamp, field, theirs) && (isNewer || isAsStamped(stamp, field, ours)),
  );
  return { ...kept, values: { ...kept.values, ...pick(theirs, fields) } };
}

function merge(newest: MarkedItem, duplicates: MarkedItem[], zone: string): Duplicated {
  const kept = duplicates.reduce((sum, duplicate) => withEditsOf(sum, duplicate, zone), newest);
  const [before, after] = [readValues(newest.values, zone), readValues(kept.values, zone)];
  const edited = FIELDS.filter((field) => !agreeOn(field, before, after));
  return { kept, edits: pick(after, edited), duplicates };
}

/**
 * Sorts out the items that name the same instance of a task. With the same stamp, all but one are
 * `copies` that a person made, and are theirs. With different stamps, the app wrote one because it
 * couldn't see the other, and the newest is kept, so that two phones would keep the same one.
 */
export function findDuplicates(sides: Sides, taskIds: Set<string>) {
  const { zone } = sides.now;
  const marking = sides.links.filter(({ link }) => link.stamp !== null && knowsItem(link));
  const origins = new Map(marking.map(({ link }) => [linkKey(link), link.origin]));
  const isLinked = (item: MarkedItem) => origins.has(itemKey(item));
  const items = [...sides.items.values()]
    .filter(isMarked)
    .filter((item) => origins.get(itemKey(item)) !== "system");

  const likeness = ({ mark, values }: MarkedItem) =>
    FIELDS.filter((field) => isAsStamped(mark.stamp, field, readValues(values, zone))).length;
  const signsOfOriginal = [isLinked, ({ values }: MarkedItem) => values.isDone, likeness];
  const originalFirst = (a: MarkedItem, b: MarkedItem) =>
    signsOfOriginal.map((sign) => Number(sign(b)) - Number(sign(a))).find(Boolean) ?? 0;
  // Only a stamp proves a duplicate, so an item without one passes for a copy of any other.
  const stamped = items.filter(({ mark }) => mark.stamp);
  const marks = new Map([...items, ...stamped].map(({ mark }) => [instanceOf(mark.taskId), mark]));
  const likelyWrite = ({ mark }: MarkedItem) =>
    writeOf((!mark.stamp && marks.get(instanceOf(mark.taskId))) || mark);
  const writes = [...groupBy(items, likelyWrite).values()];
  const originals = writes
    .map((alike) => alike.sort(originalFirst)[0])
    .filter((item) => item.mark.stamp)
    .filter((item) => isLinked(item) || isChosen(sides.choice, item.collectionId));

  const instances = groupBy(originals, ({ mark }) => instanceOf(mark.taskId));
  const duplicated = [...instances.values()].flatMap((alike) => {
    const [newest, ...older] = alike.sort((a, b) => (writeOf(a.mark) < writeOf(b.mark) ? 1 : -1));
    const { taskId } = newest.mark;
    // An instance that is back from Recently deleted lives beside the one that replaced it.
    const duplicates = older.filter(
      ({ mark }) => mark.taskId === taskId || !(taskIds.has(mark.taskId) && taskIds.has(taskId)),
    );
    return duplicates.length > 0 ? merge(newest, duplicates, zone) : [];
  });
  return { duplicated, copies: writes.flatMap((alike) => alike.slice(1)) };
}

/** A duplicate that can't be removed, or whose edits can't be saved, stays without a task. */
export function planDuplicates(sides: Sides, all: Duplicated[]): Operation[] {
  const { kind, choice, now } = sides;
  // A move that was cut short has written the new item, and has yet to delete the old one.
  const moving = new Set(sides.links.filter(isMoving).map(({ link }) => linkKey(link)));
  const wasMoved = (item: MarkedItem) => moving.has(itemKey(item));
  const isFixed = (item: MarkedItem) =>
    isLocked(sides, item) || !(wasMoved(item) || mayChange(choice, { ...item, origin: "app" }));
  function ignore(item: MarkedItem): Operation {
    const link = newLink(kind, writeOf(item.mark), "system", syncedWith(item.values, now.zone));
    return { type: "saveLink", link: linkOf(sides, { link, item, task: null }, "ignored") };
  }

  return all.flatMap(({ kept, edits, duplicates }): Operation[] => {
    if (duplicates.some(isFixed) || (!isEmpty(edits) && isFixed(kept)))
      return duplicates.map(ignore);
    // Anywhere else it may be all that another phone sees, which would take this for a deletion.
    const goes = (item: MarkedItem) =>
      wasMoved(item) || [kept.collectionId, choice.writeId].includes(item.collectionId);
    return [
      { type: "removeDuplicates", item: kept, values: edits, duplicates: duplicates.filter(goes) },
      ...duplicates.filter((item) => !goes(item)).map(ignore),
    ];
  });
}
