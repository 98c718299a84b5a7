import { syncedAs } from "@packages/domain/sync/mergeValues";
import { asReopened, hasHadNoTick, repeatCode } from "@packages/domain/sync/repeatCode";
import type { Synced } from "@packages/domain/sync/syncedSchema";
import type { SyncMark } from "@packages/domain/sync/syncMark";
import { fieldsOf, readValues } from "@packages/domain/sync/syncValues";
import {
  type Side,
  type SyncValues,
  type SystemItem,
  itemKey,
} from "@packages/domain/sync/systemItem";
import { type WallDate, addDays } from "@packages/domain/time/wallTime";

import type { Linked, SyncTask } from "../../rows/sync/linkRows";
import type { Link, LinkState } from "../../rows/sync/syncTables";
import { type SyncRun, isPlainlyLocked } from "./syncRun";

export type Pair = Linked & { item: SystemItem };

export const linkKey = (link: Link): string =>
  itemKey({ id: link.itemId, occurrence: link.occurrence });

/** False for a task that was deleted, or that lost the date which its event needs. */
export const isLiving = <Each extends Linked>(linked: Each): linked is Each & { task: SyncTask } =>
  linked.task !== null &&
  linked.task.status !== "deleted" &&
  (linked.link.kind === "reminders" || linked.task.due !== null);

export const isUnlinked = ({ link }: Linked): boolean => link.state === "unlinked";

/** As far as its item can hold them: an event without a whole mark is never done. */
export const valuesOf = (
  task: SyncTask,
  { kind, stamp }: Pick<Link, "kind" | "stamp">,
): SyncValues => ({
  title: task.title,
  notes: task.notes,
  due: task.due,
  isDone: task.status === "done" && (kind === "reminders" || Boolean(stamp)),
});

/** What its item's mark is to say. A done task has handed its repeat on. */
export function repeatOf(task: SyncTask, mark?: SyncMark): string {
  const code = task.status === "open" ? repeatCode(task, task.due) : "";
  return task.successorId || (mark && !hasHadNoTick(mark.repeat)) ? asReopened(code) : code;
}

export const syncedWith = ({ values }: SystemItem, zone: string): Synced =>
  syncedAs(readValues(values, zone), values, zone);

/** A link rests once its event has passed or its reminder is done, and nothing is left to do. */
function restsFrom(link: Link, today: WallDate): WallDate | null {
  const { kind, state, synced } = link;
  if (state !== "linked" && state !== "unlinked") return null;
  if (!synced) return today;
  const { due, isDone } = synced.system;
  if (fieldsOf(synced.sending).length > 0 || (kind === "reminders" && !isDone)) return null;
  if (kind === "reminders") return link.restsFrom ?? addDays(today, 1);
  return addDays(due && due.date > today ? due.date : today, 1);
}

/** The link, with what it remembers about its item and task brought up to date. */
export function refreshed(
  run: SyncRun,
  link: Link,
  item: SystemItem,
  task: Pick<SyncTask, "status" | "updatedAt" | "isUntouchedSuccessor"> | null,
): Link {
  return {
    ...link,
    itemId: item.id,
    occurrence: item.occurrence,
    stamp: item.mark?.stamp ?? null,
    itemCreatedAt: item.createdAt,
    isStray: false,
    collectionId: item.collectionId,
    collectionName: run.collections.get(item.collectionId)?.name ?? link.collectionName,
    isLocked: link.isLocked || isPlainlyLocked(run, item),
    isProvisional: task ? task.isUntouchedSuccessor && task.status === "open" : link.isProvisional,
    alertsAt: item.alertsAt.length > 0 && !item.values.isDone ? item.alertsAt : null,
    restsFrom: restsFrom(link, run.now.date),
    taskUpdatedAt: task?.updatedAt ?? null,
  };
}

/** It is a stray until `refreshed` gives it an item. */
export const newLink = (
  { kind }: SyncRun,
  taskId: string,
  origin: Side,
  synced: Synced | null,
): Link => ({
  kind,
  state: "linked",
  origin,
  taskId,
  itemId: "",
  occurrence: null,
  stamp: null,
  repeat: null,
  itemCreatedAt: null,
  isStray: true,
  collectionId: "",
  collectionName: "",
  isLocked: false,
  isProvisional: false,
  alertsAt: null,
  restsFrom: null,
  taskUpdatedAt: null,
  synced,
});

/** Keeps an item from coming in. */
export function linkWithoutTask(run: SyncRun, item: SystemItem, taskId: string, state: LinkState) {
  const origin = taskId === item.mark?.taskId ? "app" : "system";
  const link = newLink(run, taskId, origin, syncedWith(item, run.now.zone));
  return refreshed(run, { ...link, state }, item, null);
}

export const isSameLink = (a: Link, b: Link): boolean => JSON.stringify(a) === JSON.stringify(b);
