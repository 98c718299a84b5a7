import { sortDeletions } from "@packages/domain/sync/deletionRule";
import { isAsStamped } from "@packages/domain/sync/stamp";
import { FIELDS, agree, readValues } from "@packages/domain/sync/syncValues";
import type { Instant } from "@packages/domain/time/wallTime";

import { deleteTasks } from "../../commands/task/deleteTasks";
import { type Linked, dropLinks, keepTasksAlone, saveLinks } from "../../rows/sync/linkRows";
import type { Link } from "../../rows/sync/syncTables";
import {
  type Pair,
  isLiving,
  isSameLink,
  isUnlinked,
  refreshed,
  syncedWith,
  valuesOf,
} from "./pairs";
import type { Lost } from "./surveySides";
import { type SyncRun, isLocked } from "./syncRun";

/** An item can't be brought back whole, so it stays for a little longer than Undo is offered. */
export const UNDO_MS = 6000;

const linksOf = (all: Linked[]) => all.map(({ link }) => link);

function fateOf({ kind, now }: SyncRun, lost: Lost) {
  const { link, task, isCertain, mayBeRenamed } = lost;
  const lastDue = link.synced?.system.due ?? task?.due;
  // Accounts drop old events from the phone, which is nobody's deletion.
  if (kind === "calendar" && lastDue && lastDue.date < now.date) return "rest";
  if (!isLiving(lost)) return isCertain ? "drop" : "wait";
  // Clearing completed reminders must not empty the Archive.
  const isHistory = task?.status === "done" && link.state === "linked" && !mayBeRenamed;
  if (isHistory || isUnlinked(lost)) return isCertain ? "keep" : "wait";
  return "delete";
}

const asStray = (link: Link): Link => ({
  ...link,
  state: link.state === "unlinked" ? "unlinked" : "linked",
  isStray: true,
});

/** For items that were deleted in the system. */
export async function deleteLostTasks(run: SyncRun, lost: Lost[]): Promise<void> {
  const withFate = (fate: ReturnType<typeof fateOf>) =>
    lost.filter((each) => fateOf(run, each) === fate);
  const deletions = withFate("delete")
    .filter(isLiving)
    .map(({ link, task, isCertain }) => {
      const isAsSynced = link.synced !== null && agree(valuesOf(task, link), link.synced.app);
      return { link, task, isPlain: isCertain && isAsSynced && link.state === "linked" };
    });
  const { carried, asking } = sortDeletions(deletions, run.state.mayDeleteTasks === true);
  const changed = (all: Linked[], change: (link: Link) => Link) =>
    linksOf(all).flatMap((link) => (isSameLink(change(link), link) ? [] : change(link)));
  const noted = [
    ...changed(asking, (link) => ({
      ...link,
      state: "itemDeleted",
      alertsAt: null,
      restsFrom: null,
    })),
    ...changed(withFate("wait"), asStray),
    ...changed(withFate("rest"), (link) =>
      asStray({ ...link, restsFrom: run.now.date, taskUpdatedAt: null }),
    ),
  ];
  const dropped = linksOf([...carried, ...withFate("drop")]);
  const kept = linksOf(withFate("keep"));
  if (noted.length + dropped.length + kept.length === 0) return;

  const doomed = carried.map(({ task }) => task);
  await run.write(async (tx) => {
    await deleteTasks(tx, doomed, "sync");
    await dropLinks(tx, run.kind, dropped);
    await keepTasksAlone(tx, kept);
    await saveLinks(tx, noted);
  });
}

function isUnedited({ link: { synced }, item: { values, mark } }: Pair, zone: string): boolean {
  if (synced) return agree(readValues(values, synced.zone), synced.system);
  const read = readValues(values, zone);
  return mark !== null && FIELDS.every((field) => isAsStamped(mark.stamp, field, read));
}

export const canBeUndone = ({ task }: Linked, now: Instant) =>
  task !== null && Math.abs(now - task.updatedAt) < UNDO_MS;

/** For tasks that were deleted in the app. True when some must wait for their Undo to pass. */
export async function removeLeftItems(run: SyncRun, pairs: Pair[]): Promise<boolean> {
  const changed: Link[] = [];
  function note({ link, item, task }: Pair, patch: Partial<Link>): void {
    const synced = link.synced ?? syncedWith(item, run.now.zone);
    const next = refreshed(run, { ...link, ...patch, synced }, item, task);
    if (!isSameLink(next, link)) changed.push(next);
  }

  const approved: Pair[] = [];
  const deletions: (Pair & { isPlain: boolean })[] = [];
  for (const pair of pairs.filter((each) => !isLiving(each) && !isUnlinked(each))) {
    const { link, item, task } = pair;
    const locked = link.isLocked || (await isLocked(run, item));
    if (locked === undefined) continue;
    // Taking the date off a task may not mean that the person's own event should go.
    const isMeant = link.origin === "app" || !task || task.status === "deleted";
    const isAsLeft = link.state === "linked" && isUnedited(pair, run.now.zone);
    const isPlain = isMeant && isAsLeft && !link.isStray;
    if (locked) note(pair, { state: "linked", isLocked: true });
    else if (link.state === "removing" || (!task && link.isProvisional && isAsLeft))
      approved.push(pair);
    else deletions.push({ ...pair, isPlain });
  }

  const { carried, asking } = sortDeletions(deletions, run.state.mayDeleteItems === true);
  for (const pair of asking) note(pair, { state: "taskDeleted" });
  const final = carried.filter((pair) => !canBeUndone(pair, run.now.instant));
  for (const pair of final) note(pair, { state: "removing" });
  if (changed.length > 0) await run.write((tx) => saveLinks(tx, changed));

  for (const { link, item } of [...approved, ...final]) {
    const isRemoved = await run.tolerate(run.system.remove(item.id).then(() => true));
    if (isRemoved) await run.write((tx) => dropLinks(tx, run.kind, [link]));
  }
  return final.length < carried.length;
}
