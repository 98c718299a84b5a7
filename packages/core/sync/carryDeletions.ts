import { sortDeletions } from "@packages/domain/sync/deletionRule";
import { agree } from "@packages/domain/sync/syncValues";
import type { Instant } from "@packages/domain/time/wallTime";

import { deleteTasks } from "../task/deleteTasks";
import { type Linked, dropLinks, keepTasksAlone, saveLinks, valuesOf } from "./linkRows";
import { type Pair, isLiving, isSameLink, refreshed } from "./pairs";
import { isUnedited } from "./spareCopies";
import type { Lost } from "./surveySides";
import { type SyncRun, isLocked } from "./syncRun";
import type { Link } from "./syncTables";

/** An item can't be brought back whole, so it stays for a little longer than Undo is offered. */
export const UNDO_MS = 6000;

const linksOf = (all: Linked[]) => all.map(({ link }) => link);

function fateOf({ kind, now }: SyncRun, lost: Lost) {
  const { link, task } = lost;
  const lastDue = link.synced?.system.due ?? task?.due;
  // Accounts drop old events from the phone, which is nobody's deletion.
  if (kind === "calendar" && lastDue && lastDue.date < now.date) return "stray";
  if (!isLiving(lost)) return "drop";
  // Clearing completed reminders must not empty the Archive.
  return task?.status === "done" || link.state === "unlinked" ? "keep" : "delete";
}

/** For items that were deleted in the system. */
export async function deleteLostTasks(run: SyncRun, lost: Lost[]): Promise<void> {
  const withFate = (fate: ReturnType<typeof fateOf>) =>
    lost.filter((each) => fateOf(run, each) === fate);
  const deletions = withFate("delete")
    .filter(isLiving)
    .map(({ link, task, isCertain }) => {
      const isAsSynced = link.synced !== null && agree(valuesOf(task, run.kind), link.synced.app);
      return { link, task, isPlain: isCertain && isAsSynced && link.state === "linked" };
    });
  const { carried, asking } = sortDeletions(deletions, run.state.mayDeleteTasks === true);
  const unasked = linksOf(asking).filter((link) => link.state !== "itemDeleted");
  if (lost.length === asking.length && unasked.length === 0) return;

  const asked = { state: "itemDeleted", alertsAt: null, restsFrom: null } as const;
  const stray = (link: Link): Link => ({
    ...link,
    state: link.state === "unlinked" ? "unlinked" : "linked",
    isStray: true,
    restsFrom: run.now.date,
    taskUpdatedAt: null,
  });
  const doomed = carried.map(({ task }) => task);
  await run.write(async (tx) => {
    await deleteTasks(tx, doomed, "sync");
    await dropLinks(tx, linksOf([...carried, ...withFate("drop")]));
    await keepTasksAlone(tx, linksOf(withFate("keep")));
    await saveLinks(tx, [
      ...unasked.map((link) => ({ ...link, ...asked })),
      ...linksOf(withFate("stray")).map(stray),
    ]);
  });
}

export const canBeUndone = ({ task }: Linked, now: Instant) =>
  task !== null && Math.abs(now - task.updatedAt) < UNDO_MS;

/** For tasks that were deleted in the app. True when some must wait for their Undo to pass. */
export async function removeLeftItems(run: SyncRun, pairs: Pair[]): Promise<boolean> {
  const changed: Link[] = [];
  function note({ link, item, task }: Pair, patch: Partial<Link>): void {
    const next = refreshed(run, { ...link, ...patch }, item, task);
    if (!isSameLink(next, link)) changed.push(next);
  }

  const approved: Pair[] = [];
  const deletions: (Pair & { isPlain: boolean })[] = [];
  for (const pair of pairs.filter((each) => !isLiving(each))) {
    const { link, item, task } = pair;
    const locked = link.isLocked || (await isLocked(run, item));
    if (locked === undefined) continue;
    // Taking the date off a task may not mean that the person's own event should go.
    const isMeant = link.origin === "app" || !task || task.status === "deleted";
    const isPlain =
      isMeant && link.state === "linked" && !link.isStray && isUnedited(item, link.synced);
    if (locked) note(pair, { state: "linked", isLocked: true });
    else if (link.state === "removing" || (!task && link.isProvisional && isPlain))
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
    if (isRemoved) await run.write((tx) => dropLinks(tx, [link]));
  }
  return final.length < carried.length;
}
