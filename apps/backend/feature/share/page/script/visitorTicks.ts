/** A tick made in this browser. `done` is false once it has been taken back. */
export type VisitorTick = { tickId: string; itemId: string; done: boolean; isSent: boolean };

export type TickStorage = { read(): string | null; write(text: string): void };

// crypto.randomUUID is missing on plain HTTP and on older phones.
export const newTickId = (): string =>
  "xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx".replace(/x/g, () => {
    const [byte = 0] = crypto.getRandomValues(new Uint8Array(1));
    return (byte % 16).toString(16);
  });

// Checked by hand, since zod would weigh more than the whole page.
function parseTicks(text: string): VisitorTick[] {
  try {
    return Object.entries<Record<string, unknown>>(JSON.parse(text)).flatMap(
      ([tickId, { itemId, done, isSent }]) =>
        typeof itemId === "string" ? { tickId, itemId, done: !!done, isSent: !!isSent } : [],
    );
  } catch {
    return [];
  }
}

/**
 * The ticks are in storage, which other tabs and the next visit share, and in memory for a browser
 * that refuses storage.
 */
export function createVisitorTicks(storage: TickStorage) {
  let text = "{}";
  let hasStorage = true;

  function tryStorage(use: () => void): void {
    try {
      if (hasStorage) use();
    } catch {
      hasStorage = false;
    }
  }

  /** Oldest first. */
  function all(): VisitorTick[] {
    tryStorage(() => {
      text = storage.read() ?? "{}";
    });
    return parseTicks(text);
  }

  function update(change: (ticks: VisitorTick[]) => VisitorTick[]): void {
    const byId = change(all()).map(({ tickId, ...tick }) => [tickId, tick]);
    const next = JSON.stringify(Object.fromEntries(byId));
    if (next !== text) tryStorage(() => storage.write(next));
    text = next;
  }

  return { all, update };
}
