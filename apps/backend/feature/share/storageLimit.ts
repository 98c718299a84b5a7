import { shareError } from "../../lib/shareError";
import type { WriteSize } from "../../lib/writeSize";
import type { ShareRepository } from "./shareRepository";

// The last tenth is kept for ticks and other small additions, so that links in use go on working.
const SHARE_FOR_ANY_WRITE = 0.9;
const SMALL_ADDITION_BYTES = 2000;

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
