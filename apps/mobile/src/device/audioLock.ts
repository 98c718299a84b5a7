import { createReadWriteLock } from "@packages/core/lib/readWriteLock";

/** On iOS the player switches the app's one audio session off as it ends, even under a recording. */
export const audioLock = createReadWriteLock();
