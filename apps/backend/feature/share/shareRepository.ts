import type { SharedList } from "@packages/domain/share/sharedList";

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
  /** Leaves a tombstone of each. */
  eraseUntouchedSince(cutoff: Date): Promise<void>;
  /** Reports the writes of every copy. Null means that some may have been missed. */
  onChange(listener: (shareId: string | null) => void): void;
  close(): Promise<void>;
};
