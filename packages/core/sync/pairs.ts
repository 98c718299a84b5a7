import type { Synced } from "@packages/domain/sync/mergeValues";
import { fieldsOf } from "@packages/domain/sync/syncValues";
import { type Side, type SystemItem, itemKey } from "@packages/domain/sync/systemItem";
import { type WallDate, addDays } from "@packages/domain/time/wallTime";
import { v7 as newId } from "uuid";

import type { Linked, SyncTask } from "./linkRows";
import { type SyncRun, isPlainlyLocked } from "./syncRun";
import type { Link } from "./syncTables";

export type Pair = Linked & { item: SystemItem };

export const linkKey = (link: Link): string =>
  itemKey({ id: link.itemId, occurrence: link.occurrence });

/** False for a task that was deleted, or that lost the date which its event needs. */
export const isLiving = <Each extends Linked>(linked: Each): linked is Each & { task: SyncTask } =>
  linked.task !== null &&
  linked.task.status !== "deleted" &&
  (linked.link.kind === "reminders" || linked.task.due !== null);

/** A link rests once its event has passed or its reminder is done, and nothing is left to do. */
function restsFrom({ kind, state, synced }: Link, today: WallDate): WallDate | null {
  if (state !== "linked" && state !== "unlinked") return null;
  if (!synced) return today;
  const { due, isDone } = synced.system;
  if (fieldsOf(synced.sending).length > 0 || (kind === "reminders" && !isDone)) return null;
  return addDays(kind === "calendar" && due && due.date > today ? due.date : today, 1);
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
  id: newId(),
  kind,
  state: "linked",
  origin,
  taskId,
  itemId: "",
  occurrence: null,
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

export const isSameLink = (a: Link, b: Link): boolean => JSON.stringify(a) === JSON.stringify(b);
