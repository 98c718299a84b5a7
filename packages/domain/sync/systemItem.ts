import type { Due } from "../due/due";
import type { Instant } from "../time/wallTime";
import type { SyncMark } from "./syncMark";

export const SYNC_KINDS = ["calendar", "reminders"] as const;
export type SyncKind = (typeof SYNC_KINDS)[number];

export type Side = "app" | "system";

/** What is synced. An event is done only when its mark says so. */
export type SyncValues = { title: string; notes: string; due: Due | null; isDone: boolean };

/** As the system holds them: a time may be an instant, and a text may break a task's limits. */
export type ItemValues = Omit<SyncValues, "due"> & { due: Due | Instant | null };

export type ItemPatch = Partial<SyncValues & Pick<SyncMark, "repeat">>;

/** An event, one occurrence of a recurring event, or a reminder. */
export type SystemItem = {
  id: string;
  /** Tells apart the occurrences of a recurring event, which share an id. */
  occurrence: string | null;
  /** Set for anything that recurs. An occurrence that was edited alone can have an id of its own. */
  seriesId: string | null;
  collectionId: string;
  values: ItemValues;
  mark: SyncMark | null;
  /** Only for a reminder. It outlasts a change of id. */
  createdAt: Instant | null;
  /** Android gives none. */
  editedAt: Instant | null;
  completedAt: Instant | null;
  /** An event's length. */
  minutes: number | null;
  alertsAt: Instant[];
};

export type MarkedItem = SystemItem & { mark: SyncMark };

export const isMarked = (item: SystemItem): item is MarkedItem => item.mark !== null;

export const itemKey = ({ id, occurrence }: Pick<SystemItem, "id" | "occurrence">): string =>
  occurrence === null ? id : `${id}@${occurrence}`;
