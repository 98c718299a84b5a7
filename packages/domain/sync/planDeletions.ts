import {
  type Link,
  type LinkState,
  type Linked,
  type Pair,
  UNASKED_MAX,
  hasTask,
  isMoving,
  ownerOf,
  valuesOf,
} from "./link";
import { syncedWith } from "./mergeValues";
import { type Operation, saveIfChanged, waitForUndo } from "./operation";
import type { Pairing } from "./pairUp";
import { type Question, type Sides, linkOf } from "./sides";
import { isAsStamped } from "./stamp";
import { mayChange } from "./syncChoice";
import { FIELDS, agree, readValues } from "./syncValues";
import type { SystemItem } from "./systemItem";

/** A yes counts for its direction, and either for the app's items or for the user's own. */
const mayGoUnasked = (sides: Sides, question: Question, link: Link, atOnce: number) =>
  sides.confirmed[question][ownerOf(link)] && atOnce <= UNASKED_MAX;

function isPastEvent({ kind, now }: Sides, { link, task }: Linked): boolean {
  const due = link.synced?.system.due ?? task?.due;
  return kind === "calendar" && (due?.date ?? now.date) < now.date;
}

const wasDoneReminder = ({ kind, synced }: Link) =>
  kind === "reminders" && synced?.system.isDone === true;

type Missing = Linked & {
  /** False when the item may only be out of sight, or have another id. */
  isCertain: boolean;
  /** Something new has come in that may be the item, changed past recognition. */
  mayBeRenamed: boolean;
};

/** The links whose item was looked for, and is not there. */
function findMissing(sides: Sides, { unpaired, withSameIds, newItems }: Pairing): Missing[] {
  if (unpaired.length === 0) return [];
  const { collections, listed, lookedUp } = sides;
  // By name, because a backup's links may hold another phone's ids.
  const nameOf = (item: SystemItem) => collections.get(item.collectionId)?.name;
  const answered = new Set(listed.map(nameOf));

  function isMissing(link: Link): boolean {
    const hasAnswered = answered.has(link.collectionName);
    if (link.state === "unlinked") return false;
    if (link.state === "itemDeleted" || link.state === "moving") return true;
    if (link.state === "searching")
      return link.origin === "system" && (hasAnswered || wasDoneReminder(link));
    // An occurrence is looked up as its series, which may go on without it.
    return lookedUp.has(link.itemId) && (hasAnswered || !lookedUp.get(link.itemId));
  }

  return unpaired
    .filter(({ link }) => isMissing(link))
    .map(({ link, task }) => {
      const idsHold = link.state !== "searching" && withSameIds.has(link.collectionId);
      const couldBeIt = (item: SystemItem) =>
        nameOf(item) === link.collectionName && item.createdAt === link.itemCreatedAt && !item.mark;
      return {
        link,
        task,
        isCertain: idsHold && answered.has(link.collectionName) && !lookedUp.get(link.itemId),
        mayBeRenamed: !idsHold && link.origin === "system" && newItems.some(couldBeIt),
      };
    });
}

/** What becomes of a link whose item is missing. Null when its task may have to go too. */
function planWithoutItem(sides: Sides, missing: Missing): Operation[] | null {
  const { link, task, isCertain, mayBeRenamed } = missing;
  const ended: Operation[] = [{ type: "endLink", link }];
  const searching: Link = { ...link, state: link.state === "ignored" ? "unlinked" : "searching" };
  const keepLooking = saveIfChanged(link, searching);

  // Accounts drop old events from the phone, which is nobody's deletion.
  if (isPastEvent(sides, missing))
    return saveIfChanged(link, { ...searching, restsFrom: sides.now.date, taskUpdatedAt: null });
  if (!hasTask(missing)) return isCertain ? ended : keepLooking;
  if (link.state === "ignored") return isCertain ? [{ type: "unlinkTask", link }] : keepLooking;
  // Tidying a calendar that the app no longer writes to says nothing about the tasks.
  if (link.origin !== "system" && (link.state === "moving" || !mayChange(sides.choice, link)))
    return keepLooking;
  if (link.state === "itemDeleted" || mayBeRenamed) return null;

  // Clearing done reminders doesn't empty the Archive, and a task that is reopened gets a new one.
  if (task?.status !== "done") return wasDoneReminder(link) ? ended : null;
  if (!isCertain) return keepLooking;
  return sides.kind === "reminders" ? ended : [{ type: "unlinkTask", link }];
}

/** For items that were deleted in the system. */
export function planMissingItems(sides: Sides, pairing: Pairing): Operation[] {
  const missing = findMissing(sides, pairing);
  const plans = missing.map((each) => planWithoutItem(sides, each));
  const deletions = missing.filter((_, index) => !plans[index]).filter(hasTask);

  const carried = deletions.flatMap(({ link, task, isCertain }): Operation[] => {
    const isUnedited = link.synced && agree(valuesOf(task, link.kind, link.stamp), link.synced.app);
    const isPlain = isCertain && isUnedited && link.state === "linked";
    if (isPlain && mayGoUnasked(sides, "itemDeleted", link, deletions.length))
      return [{ type: "deleteTask", link, task }];
    return saveIfChanged(link, { ...link, state: "itemDeleted", alertsAt: null, restsFrom: null });
  });
  return [...plans.flatMap((plan) => plan ?? []), ...carried];
}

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
  if (isMoving(pair))
    return isTheApps ? [...removal, { type: "syncLater" }] : saveIfChanged(link, linked);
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
    if (!isPlain || !mayGoUnasked(sides, "taskDeleted", link, deletions.length))
      return saveIfChanged(pair.link, link).map(() => ({ type: "askToRemove", link, item }));
    return waitForUndo(task, sides.now.instant) ?? [{ type: "removeItem", link, item }];
  });
  return [...plans.flatMap((plan) => plan ?? []), ...carried];
}
