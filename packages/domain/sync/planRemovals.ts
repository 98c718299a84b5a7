import { mayGoUnasked } from "./deletionRule";
import { type Link, type LinkState, type Pair, hasTask, isMoving, ownerOf } from "./link";
import { syncedWith } from "./mergeValues";
import { type Operation, saveIfChanged, waitForUndo } from "./operation";
import { newItemFor } from "./planCreations";
import { type Sides, isPastEvent, isWritable, linkOf } from "./sides";
import { isAsStamped } from "./stamp";
import { mayChange } from "./syncChoice";
import { FIELDS, agree, readValues } from "./syncValues";

function isItemUnedited({ link: { synced }, item: { values, mark } }: Pair, zone: string): boolean {
  if (synced) return agree(readValues(values, synced.zone), synced.system);
  const read = readValues(values, zone);
  return mark !== null && FIELDS.every((field) => isAsStamped(mark.stamp, field, read));
}

/** A question names the item by its synced values, so the link gets some. */
function linkIn(state: LinkState, sides: Sides, pair: Pair): Link {
  const synced = pair.link.synced ?? syncedWith(pair.item.values, sides.now.zone);
  return linkOf(sides, { ...pair, link: { ...pair.link, synced } }, state);
}

/** What becomes of an item that has lost its task, or is to move. Null when that takes a yes. */
function planWithoutTask(sides: Sides, pair: Pair): Operation[] | null {
  const { link, task, item } = pair;
  const linked = linkIn("linked", sides, pair);
  const removal: Operation[] = [{ type: "removeItem", link: linked, item }];
  const isTheApps = ownerOf(linked) === "app";

  if (linked.isLocked) return saveIfChanged(link, linked);
  if (isMoving(pair)) {
    if (!isTheApps) return saveIfChanged(link, linked);
    const { writeId } = sides.choice;
    if (!writeId || !hasTask(pair)) return removal;
    if (!isWritable(sides, writeId)) return [];
    return [{ type: "moveItem", ...newItemFor(sides, pair.task, writeId), item }];
  }
  if (!mayChange(sides.choice, linked)) return [];
  if (link.state === "removing") return removal;
  // No list shows them, so whoever deletes one doesn't mean their calendar's history.
  if (link.state === "deletedInBulk" && !isTheApps && isPastEvent(sides, pair))
    return saveIfChanged(link, linkIn("ignored", sides, { ...pair, task: null }));
  const isTakenBack = !task && link.isProvisional && link.state !== "taskDeleted";
  return isTheApps && isTakenBack && isItemUnedited(pair, sides.now.zone) ? removal : null;
}

/** For tasks that were deleted in the app, and items that the user wants moved. */
export function planRemovals(sides: Sides, pairs: Pair[]): Operation[] {
  const left = pairs.filter((pair) => !hasTask(pair) || isMoving(pair));
  const plans = left.map((pair) => planWithoutTask(sides, pair));
  const deletions = left.filter((_, index) => !plans[index]);

  const carried = deletions.flatMap((pair): Operation[] => {
    const { task, item } = pair;
    const link = linkIn("taskDeleted", sides, pair);
    // Taking the date off a task may not mean that the person's own event should go.
    const isMeant = ownerOf(link) === "app" || task?.status === "deleted";
    const isPlain = isMeant && pair.link.state === "linked" && isItemUnedited(pair, sides.now.zone);
    if (!isPlain || !mayGoUnasked(sides.confirmed, "taskDeleted", link, deletions.length))
      return saveIfChanged(pair.link, link).map(() => ({ type: "askToRemove", link, item }));
    return waitForUndo(task, sides.now.instant) ?? [{ type: "removeItem", link, item }];
  });
  return [...plans.flatMap((plan) => plan ?? []), ...carried];
}
