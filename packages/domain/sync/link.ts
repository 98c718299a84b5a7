import type { Repeating } from "../repeat/occurrences";
import { syncedPart } from "../task/privateNotes";
import type { TaskStatus } from "../task/taskSchema";
import { type Instant, type WallDate, addDays } from "../time/wallTime";
import type { Synced } from "./syncedSchema";
import { type Side, type SyncKind, type SyncValues, type SystemItem, itemKey } from "./systemItem";

export type LinkState =
  /** Task and item follow each other. */
  | "linked"
  /** The item's id is unknown, or from a backup. If no item is found, the app's task gets a new one. */
  | "searching"
  /** The item is gone, and the user is asked about the task. */
  | "itemDeleted"
  /** The task is gone, and the user is asked about the item. */
  | "taskDeleted"
  /** The task went with its whole list or many others, so the next sync must ask. */
  | "deletedInBulk"
  /** The item is to be deleted. */
  | "removing"
  /** The item is to be deleted from a collection that is no longer chosen, and written anew. */
  | "moving"
  /** The item was kept without a task, and is not imported again. */
  | "ignored"
  /** The task was kept without an item, and is not written again. If the item returns, they link. */
  | "unlinked";

/** Ties a task to its item in the calendar or in Reminders. */
export type Link = {
  kind: SyncKind;
  state: LinkState;
  /** Where it was made. "both" when the user had entered it on each side. */
  origin: Side | "both";
  taskId: string;
  itemId: string;
  occurrence: string | null;
  /** From the item's mark. */
  stamp: string | null;
  /** What this phone last had the mark say, so that two phones don't overwrite it in turn. */
  repeat: string | null;
  itemCreatedAt: Instant | null;
  collectionId: string;
  collectionName: string;
  /** The item recurs, has invitees or is read-only. */
  isLocked: boolean;
  /** The task is a repeat's next instance, which Undo takes back without anyone deleting it. */
  isProvisional: boolean;
  alertsAt: Instant[] | null;
  /** From this day on the link is read only when its item is listed or its task is edited. */
  restsFrom: WallDate | null;
  taskUpdatedAt: Instant | null;
  synced: Synced | null;
};

export type SyncTask = Repeating & {
  id: string;
  listId: string;
  title: string;
  notes: string;
  status: TaskStatus;
  updatedAt: Instant;
  eventMinutes: number | null;
  isUntouchedSuccessor: boolean;
};

/** The task is null once it has been erased. */
export type Linked = { link: Link; task: SyncTask | null };
export type Pair = Linked & { item: SystemItem };

export const STATES_WITHOUT_ITEM: LinkState[] = ["searching", "itemDeleted", "unlinked"];

/** Otherwise the id in the link is only one of the clues by which its item may be found. */
export const knowsItem = ({ state }: Pick<Link, "state">): boolean =>
  !STATES_WITHOUT_ITEM.includes(state);

export const linkKey = (link: Link): string =>
  itemKey({ id: link.itemId, occurrence: link.occurrence });

/** False for a task that was deleted, or that lost the date which its event needs. */
export const hasTask = <Each extends Linked>(linked: Each): linked is Each & { task: SyncTask } =>
  linked.task !== null &&
  linked.task.status !== "deleted" &&
  (linked.link.kind === "reminders" || linked.task.due !== null);

/** Only an open task would be written anew, so any other's item stays where it is. */
export const isMoving = ({ link, task }: Linked): boolean =>
  link.state === "moving" && task?.status === "open";

export type Owner = "app" | "user";

/** An item is the app's only while it bears the app's mark. */
export const ownerOf = ({ origin, stamp }: Link): Owner =>
  origin === "app" && stamp !== null ? "app" : "user";

/** As far as its item can hold them: an event without a whole mark is never done. */
export const valuesOf = (task: SyncTask, kind: SyncKind, stamp?: string | null): SyncValues => ({
  title: task.title,
  notes: syncedPart(task.notes),
  due: task.due,
  isDone: task.status === "done" && (kind === "reminders" || Boolean(stamp)),
});

export const newLink = (
  kind: SyncKind,
  taskId: string,
  origin: Link["origin"],
  synced: Synced | null = null,
): Link => ({
  kind,
  state: "searching",
  origin,
  taskId,
  itemId: "",
  occurrence: null,
  stamp: null,
  repeat: null,
  itemCreatedAt: null,
  collectionId: "",
  collectionName: "",
  isLocked: false,
  isProvisional: false,
  alertsAt: null,
  restsFrom: null,
  taskUpdatedAt: null,
  synced,
});

/** An event is looked out for until its day has passed. */
export function asUnlinked(link: Link, today: WallDate): Link {
  const due = link.kind === "calendar" && link.synced?.system.due;
  const restsFrom = due ? addDays(due.date, 1) : today;
  return { ...link, state: "unlinked", restsFrom, taskUpdatedAt: null, alertsAt: null };
}

export const isSameLink = (a: Link, b: Link): boolean =>
  (Object.keys(a) as (keyof Link)[]).every(
    (key) => a[key] === b[key] || JSON.stringify(a[key]) === JSON.stringify(b[key]),
  );
