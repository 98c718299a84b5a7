import { MINUTE_MS } from "@packages/domain/time/wallTime";
import { LRUCache } from "lru-cache";

import { shareError } from "../feature/share/shareError";

/** A token bucket for each client. The function takes a token, or throws `rate_limited`. */
export function createRateLimit(perMinute: number): (client: string) => void {
  const buckets = new LRUCache<string, { tokens: number; at: number }>({
    maxSize: 100_000,
    sizeCalculation: () => 1,
  });

  return (client) => {
    const at = performance.now();
    const last = buckets.get(client) ?? { tokens: perMinute, at };
    const tokens = Math.min(perMinute, last.tokens + ((at - last.at) * perMinute) / MINUTE_MS);
    if (tokens < 1) throw shareError("rate_limited", Math.ceil(((1 - tokens) * 60) / perMinute));
    buckets.set(client, { tokens: tokens - 1, at });
  };
}
