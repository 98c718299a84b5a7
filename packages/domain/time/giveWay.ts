import { unstable_LowPriority, unstable_scheduleCallback } from "scheduler";

const TURN_MS = 8;

let resumedAt = Number.NEGATIVE_INFINITY;

/**
 * Long work awaits this between its steps. Once the work has had its turn, taps and drawing go first.
 * It uses React's scheduler, since a timer on a phone waits for a frame, and stands still in the background.
 */
export async function giveWay(): Promise<void> {
  if (performance.now() - resumedAt < TURN_MS) return;
  await new Promise<void>((resume) =>
    unstable_scheduleCallback(unstable_LowPriority, () => resume()),
  );
  resumedAt = performance.now();
}
