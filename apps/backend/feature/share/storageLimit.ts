import { ROW_BYTES } from "@infra/drizzle/schema/sharedLists";

import type { ListState } from "./listWriter";
import { shareError } from "./shareError";
import type { ShareRepository } from "./shareRepository";

/** `bytes` is the whole list after the write, and `addedBytes` is negative when it shrinks. */
export type WriteSize = { isNewList: boolean; bytes: number; addedBytes: number };

// The last tenth is kept for ticks and other small additions, so that links in use go on working.
const SHARE_FOR_ANY_WRITE = 0.9;
const SMALL_ADDITION_BYTES = 2000;

export const storedBytes = ({ list }: ListState): number =>
  ROW_BYTES + (list ? Buffer.byteLength(JSON.stringify(list)) : 0);

export function sizeOfWrite(before: ListState | null, after: ListState): WriteSize {
  const bytes = storedBytes(after);
  return { isNewList: !before, bytes, addedBytes: bytes - (before ? storedBytes(before) : 0) };
}

/** The limit on all that is stored. Between two measurements, a copy knows only its own writes. */
export function createStorageLimit(repository: ShareRepository, limitMb: number) {
  const limit = limitMb * 1_000_000;
  let used = 0;
  let refusals = 0;

  return {
    async measure(): Promise<void> {
      if (refusals > 0) console.error(`STORAGE_LIMIT_MB left no room for ${refusals} write(s)`);
      refusals = 0;
      used = await repository.totalBytes();
    },
    requireRoom({ isNewList, addedBytes }: WriteSize): void {
      const isSmall = !isNewList && addedBytes <= SMALL_ADDITION_BYTES;
      const room = limit * (isSmall ? 1 : SHARE_FOR_ANY_WRITE) - used;
      if (addedBytes <= Math.max(room, 0)) return;
      refusals += 1;
      throw shareError("unavailable", 60);
    },
    add({ addedBytes }: WriteSize): void {
      used += addedBytes;
    },
  };
}
