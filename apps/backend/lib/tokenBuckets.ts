import { LRUCache } from "lru-cache";

/**
 * A bucket of `capacity` tokens for each key, which refills over `periodMs`. The function takes
 * tokens and gives 0, or takes none and gives the milliseconds until there are enough.
 */
export function createTokenBuckets(capacity: number, periodMs: number) {
  const buckets = new LRUCache<string, { tokens: number; at: number }>({
    maxSize: 100_000,
    sizeCalculation: () => 1,
  });

  return (key: string, count: number): number => {
    const at = performance.now();
    const last = buckets.get(key) ?? { tokens: capacity, at };
    const held = Math.min(capacity, last.tokens + ((at - last.at) * capacity) / periodMs);
    const tokens = held - count;
    if (tokens < 0) return (-tokens * periodMs) / capacity;
    buckets.set(key, { tokens, at });
    return 0;
  };
}
