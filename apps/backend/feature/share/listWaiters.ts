import type { ShareRepository } from "./shareRepository";

/** Requests that wait for a list to change. Each is a callback here, and holds no connection. */
export function createListWaiters(repository: ShareRepository) {
  const waiters = new Map<string, Set<() => void>>();
  let isStopping = false;

  function wake(shareId: string | null): void {
    for (const id of shareId === null ? waiters.keys() : [shareId])
      for (const waiter of waiters.get(id) ?? []) waiter();
  }
  repository.onChange(wake);

  return {
    /** Looks now, after each change and when the time is up, until `look` finds something. */
    async until<Found>(
      shareId: string,
      { milliseconds, signal }: { milliseconds: number; signal: AbortSignal },
      look: () => Promise<Found | null>,
    ): Promise<Found | null> {
      let isOver = signal.aborted;
      let resume = () => {};
      const waiter = () => resume();
      const end = () => {
        isOver = true;
        resume();
      };
      const timer = setTimeout(end, milliseconds);
      signal.addEventListener("abort", end);
      const ofList = (waiters.get(shareId) ?? new Set()).add(waiter);
      waiters.set(shareId, ofList);

      try {
        for (;;) {
          // Set before looking, so that a change during the look is not missed.
          const woken = new Promise<void>((resolve) => {
            resume = resolve;
          });
          const found = await look();
          if (found || isOver || isStopping) return found;
          await woken;
        }
      } finally {
        clearTimeout(timer);
        ofList.delete(waiter);
        if (ofList.size === 0) waiters.delete(shareId);
      }
    },

    stop(): void {
      isStopping = true;
      wake(null);
    },
  };
}
