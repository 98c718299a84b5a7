import type { Clock } from "@packages/platform/clock";

/** Stops waiting after a while. The work goes on, so what it does with a late answer still counts. */
export const withTimeout = <Answer>(
  clock: Clock,
  milliseconds: number,
  work: () => Promise<Answer>,
) =>
  new Promise<Answer | "timeout">((resolve, reject) => {
    const cancel = clock.after(milliseconds, () => resolve("timeout"));
    work().then(resolve, reject).finally(cancel);
  });
