import type { Instant } from "../time/wallTime";
import { type Link, type SyncTask, isSameLink } from "./link";
import type { Merged } from "./mergeValues";
import type { SyncMark } from "./syncMark";
import type { ItemPatch, SyncValues, SystemItem } from "./systemItem";

/** What a repeat's instance takes from its item when it has only just been made. */
export type Schedule = Pick<SyncTask, "due" | "updatedAt"> &
  Partial<Pick<SyncTask, "repeatRule" | "repeatSlot">>;

export type NewItem = {
  link: Link;
  task: SyncTask;
  collectionId: string;
  values: SyncValues;
  mark: SyncMark;
};

type Details = {
  saveLink: { link: Link };
  /** Task and item have nothing more to do with each other. */
  endLink: { link: Link };
  /** The item is gone, and the task stays without one. */
  unlinkTask: { link: Link };

  createTask: {
    /** Its `taskId` is empty, unless the app's own task comes back under its old id. */
    link: Link;
    item: SystemItem;
    values: SyncValues;
    schedule?: Schedule;
    /** The task starts out done. */
    completes?: boolean;
    /** For its item in the other store. */
    otherLink?: Link;
  };
  editTask: { link: Link; task: SyncTask; item: SystemItem; eventMinutes: number | null } & Omit<
    Merged,
    "synced"
  >;
  deleteTask: { link: Link; task: SyncTask };
  /** Gives an item to the instance of a repeat that its mark names. */
  linkInstance: { link: Link; task: SyncTask; schedule?: Schedule };
  /** Makes the instance that comes `steps` after `task`, for an item that exists already. */
  continueRepeat: {
    link: Link;
    task: SyncTask;
    steps: number;
    schedule: Schedule;
    completes: boolean;
  };

  createItem: NewItem;
  /** The new item takes what was added to `item`, such as an alarm, and then replaces it. */
  moveItem: NewItem & { item: SystemItem };
  updateItem: { link: Link; task: SyncTask; item: SystemItem; values: ItemPatch };
  removeItem: { link: Link; item: SystemItem };
  askToRemove: { link: Link; item: SystemItem };
  /** `item` takes `values`, and then the duplicates go. */
  removeDuplicates: { item: SystemItem; values: ItemPatch; duplicates: SystemItem[] };

  /** Another run is to follow once Undo has passed. */
  syncLater: unknown;
  /** The tasks change, so the rest can be planned only once they are read again. */
  planAgain: unknown;
};

export type OperationType = keyof Details;
export type Operation<Type extends OperationType = OperationType> = {
  [Each in Type]: { type: Each } & Details[Each];
}[Type];

export const saveIfChanged = (before: Link, link: Link): Operation[] =>
  isSameLink(before, link) ? [] : [{ type: "saveLink", link }];

export const countOf = (operations: Operation[], type: OperationType): number =>
  operations.filter((operation) => operation.type === type).length;

/** The existing items that an operation changes, deletes or offers to delete. */
export function itemsTouchedBy(operation: Operation): SystemItem[] {
  switch (operation.type) {
    case "updateItem":
    case "moveItem":
    case "removeItem":
    case "askToRemove":
      return [operation.item];
    case "removeDuplicates":
      return [operation.item, ...operation.duplicates];
    default:
      return [];
  }
}

/** What is done to an item can't be undone, so it waits a little longer than Undo is offered. */
export const UNDO_MS = 6000;

export const waitForUndo = (task: SyncTask | null, now: Instant): Operation[] | null =>
  task && Math.abs(now - task.updatedAt) < UNDO_MS ? [{ type: "syncLater" }] : null;
