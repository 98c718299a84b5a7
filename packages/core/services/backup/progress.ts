import { giveWay } from "@packages/domain/time/giveWay";

/** Called with how much is done, from 0 to 1. The work waits for it, and stops when it throws. */
export type OnProgress = (fraction: number) => void | Promise<void>;

export const totalSize = (files: { size: number }[]): number =>
  files.reduce((sum, file) => sum + file.size, 0);

/** Gives a function to call with each part of `total` that has been done. It gives way. */
export function trackProgress(total: number, onProgress?: OnProgress) {
  let done = 0;
  return async (amount: number): Promise<void> => {
    done += amount;
    await giveWay();
    await onProgress?.(done < total ? done / total : 1);
  };
}
