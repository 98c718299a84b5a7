import type { Moment } from "../time/timeZone";
import { type WallDate, addDays } from "../time/wallTime";
import type { Confirmed } from "./deletionRule";
import type { Link, LinkState, Linked, Pair, SyncTask } from "./link";
import type { SyncChoice } from "./syncChoice";
import { dueIn, isEmpty } from "./syncValues";
import { isInWindow } from "./syncWindow";
import type { SyncKind, SystemItem } from "./systemItem";

/** What was read from the calendar or from Reminders. */
export type SystemSide = {
  kind: SyncKind;
  choice: SyncChoice;
  now: Moment;
  /** False in the background, where timers stand still. */
  canWait: boolean;
  collections: Map<string, { name: string; isWritable: boolean }>;
  /** The chosen collections' events of the coming weeks, or open reminders. It can be wrongly empty. */
  listed: SystemItem[];
  /** What a search of the past, the far future and the done found, or null when none was needed. */
  searched: SystemItem[] | null;
  /** The answer for each linked id that neither had. */
  lookedUp: Map<string, SystemItem | null>;
  /** All of the above, by `itemKey`. */
  items: Map<string, SystemItem>;
  /** The ids known to have invitees. Each takes a call, so only those that a plan touches are asked about. */
  invitations: Set<string>;
};

/** What was read from the database. */
export type AppSide = {
  links: Linked[];
  /** The app's own open tasks that have no item yet. */
  unsent: SyncTask[];
  /** The instances, oldest first, of each series that the mark of an item without a link names. */
  series: Map<string, SyncTask[]>;
  /** The sorts of deletion that the user has said yes to. */
  confirmed: Confirmed;
};

export type Sides = SystemSide & AppSide;

export const isWritable = ({ collections }: SystemSide, id: string): boolean =>
  collections.get(id)?.isWritable === true;

/** The app never edits or deletes such an item. */
export const isLocked = (sides: SystemSide, item: SystemItem): boolean =>
  item.seriesId !== null || !isWritable(sides, item.collectionId) || sides.invitations.has(item.id);

export const isInReach = ({ kind, now }: SystemSide, { values }: SystemItem): boolean =>
  kind === "reminders" ? !values.isDone : isInWindow(dueIn(values.due, now.zone), now.date);

export function isPastEvent({ kind, now }: Sides, { link, task }: Linked): boolean {
  const due = link.synced?.system.due ?? task?.due;
  return kind === "calendar" && (due?.date ?? now.date) < now.date;
}

/** A link rests once its event has passed or its reminder is done, and nothing is left to do. */
function restsFrom(link: Link, state: LinkState, today: WallDate): WallDate | null {
  const { kind, synced } = link;
  if (state !== "linked" && state !== "ignored") return null;
  if (!synced) return today;
  const { due, isDone } = synced.system;
  if (!isEmpty(synced.sending) || (kind === "reminders" && !isDone)) return null;
  if (kind === "reminders") return link.restsFrom ?? addDays(today, 1);
  return addDays(due && due.date > today ? due.date : today, 1);
}

/** The pair's link in this state, with what it remembers of its item and task brought up to date. */
export const linkOf = (sides: SystemSide, { link, item, task }: Pair, state: LinkState): Link => ({
  ...link,
  state,
  origin: item.mark?.taskId === link.taskId ? "app" : link.origin,
  itemId: item.id,
  occurrence: item.occurrence,
  stamp: item.mark?.stamp ?? null,
  itemCreatedAt: item.createdAt,
  collectionId: item.collectionId,
  collectionName: sides.collections.get(item.collectionId)?.name ?? link.collectionName,
  isLocked: link.isLocked || isLocked(sides, item),
  isProvisional: task ? task.isUntouchedSuccessor && task.status === "open" : link.isProvisional,
  alertsAt: item.alertsAt.length > 0 && !item.values.isDone ? item.alertsAt : null,
  restsFrom: restsFrom(link, state, sides.now.date),
  taskUpdatedAt: task?.updatedAt ?? null,
});
