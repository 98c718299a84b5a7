const BACKOFF_MAX_MS = 30_000;
const RETRY_AFTER_MAX_MS = 60 * 60_000;

/** Doubles with each failure in a row. `jitter`, from 0 to 1, keeps phones from retrying together. */
export function retryDelay(failures: number, retryAfterMs: number, jitter: number): number {
  const backoff = Math.min(500 * 2 ** failures, BACKOFF_MAX_MS);
  return Math.max(backoff / 2, Math.min(retryAfterMs, RETRY_AFTER_MAX_MS)) + (backoff / 2) * jitter;
}
