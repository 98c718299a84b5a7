import { mayGoUnasked } from "./deletionRule";
import { type Link, type Linked, hasTask, valuesOf } from "./link";
import { type Operation, saveIfChanged } from "./operation";
import type { Pairing } from "./pairUp";
import { type Sides, isPastEvent } from "./sides";
import { mayChange } from "./syncChoice";
import { agree } from "./syncValues";
import type { SystemItem } from "./systemItem";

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
    if (isPlain && mayGoUnasked(sides.confirmed, "itemDeleted", link, deletions.length))
      return [{ type: "deleteTask", link, task }];
    return saveIfChanged(link, { ...link, state: "itemDeleted", alertsAt: null, restsFrom: null });
  });
  return [...plans.flatMap((plan) => plan ?? []), ...carried];
}
