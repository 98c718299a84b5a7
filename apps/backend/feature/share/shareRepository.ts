import type { SharedList } from "@packages/domain/share/sharedList";
import type { WallDate } from "@packages/domain/time/wallTime";

export type StoredList = {
  secretHash: string;
  /** Null in a tombstone. */
  list: SharedList | null;
  revision: string;
  touchedAt: Date;
};

/** Each method throws `unavailable` while the storage is away. */
export type ShareRepository = {
  /** Sees every write that any copy had finished when this was called. */
  find(shareId: string): Promise<StoredList | null>;
  /** Writes only if the stored revision is still `expected`, which is null for a new list. */
  replace(shareId: string, expected: string | null, next: StoredList): Promise<boolean>;
  /** Notes that the server ran on this date, and gives the number of dates on which it has. */
  countServiceDay(date: WallDate): Promise<number>;
  /** Leaves a tombstone of each list last written before both that time and that service day. */
  eraseUntouchedSince(time: Date, serviceDay: number): Promise<void>;
  /** The `storedBytes` of all lists and tombstones together. */
  totalBytes(): Promise<number>;
  /** Reports the writes of every copy. Null means that some may have been missed. */
  onChange(listener: (shareId: string | null) => void): void;
  close(): Promise<void>;
};
