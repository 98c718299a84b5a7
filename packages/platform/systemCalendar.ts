import type { SyncMark } from "@packages/domain/sync/syncMark";
import type { Span } from "@packages/domain/sync/syncWindow";
import type { ItemPatch, SyncKind, SyncValues, SystemItem } from "@packages/domain/sync/systemItem";

import type { Subscribe } from "./subscription";

/** A calendar, or a list of reminders. */
export type Collection = {
  id: string;
  name: string;
  account: string;
  colorHex: string;
  isWritable: boolean;
};

/** Every call rejects without the permission of its kind, and when the system fails. */
export type ItemStore = {
  /** The one that the system writes to by default comes first. */
  collections(): Promise<Collection[]>;
  /** The events that touch `span`, or every open reminder. It can be wrongly empty. */
  list(collectionIds: string[], span: Span): Promise<SystemItem[]>;
  /** The marked events that touch one of `spans`, or every reminder, done ones too. */
  search(collectionIds: string[], spans: Span[]): Promise<SystemItem[]>;
  /** Null when there is no such item. For a recurring event it gives the first occurrence. */
  find(id: string): Promise<SystemItem | null>;
  hasInvitees(id: string): Promise<boolean>;
  /** The new item has no alarm, unless it takes the alarms, location and length of an original. */
  create(
    collectionId: string,
    values: SyncValues,
    mark: SyncMark,
    originalId?: string,
  ): Promise<SystemItem>;
  /** Leaves all else as it is. Like `remove`, it would act on the whole of a recurring event. */
  update(id: string, patch: ItemPatch): Promise<SystemItem>;
  remove(id: string): Promise<void>;
};

/** The phone's calendar and, on iOS, its reminders. */
export type SystemCalendar = Record<SyncKind, ItemStore> & {
  /** Something changed in either, perhaps through the app's own write. */
  onChange: Subscribe;
};
