import type { Context, MiddlewareHandler } from "hono";
import { bodyLimit } from "hono/body-limit";

import { shareError } from "../lib/shareError";
import { createSlots } from "../lib/slots";
import type { ClientLimits } from "./clientLimits";

const KIB = 1024;
// Ticks and ordinary lists. One weighs no more than its connection, and others can't crowd it out.
const SMALL_BYTES = 32 * KIB;
const LARGE_BYTES_IN_ALL = 32 * KIB * KIB;

/**
 * Hono's limit opens the body as a stream, and the unread rest of a refused one then blocks its
 * connection. So it is kept for bodies of no stated length, whose connection is closed.
 */
async function readBody(c: Context, maxSize: number): Promise<string> {
  function onError(): never {
    c.header("Connection", "close");
    throw shareError("too_large");
  }
  if (!c.req.header("Content-Length")) await bodyLimit({ maxSize, onError })(c, async () => {});
  return c.req.text();
}

/** Middleware that receives a body if there is room for it. Hono keeps it for the validator. */
export function createUploadLimit(clients: ClientLimits) {
  const holdLarge = createSlots(LARGE_BYTES_IN_ALL);

  return (maxSize: number): MiddlewareHandler =>
    async (c, next) => {
      const length = Number(c.req.header("Content-Length") ?? maxSize);
      if (length > maxSize) throw shareError("too_large");
      const releaseOwn = clients.holdUpload(c, Math.max(length, SMALL_BYTES));
      const releaseShared = holdLarge("all", length > SMALL_BYTES ? length : 0);
      try {
        if (!releaseOwn) throw shareError("rate_limited", 1);
        if (!releaseShared) throw shareError("unavailable", 1);
        clients.countUploaded(c, Buffer.byteLength(await readBody(c, maxSize)));
      } finally {
        releaseOwn?.();
        releaseShared?.();
      }
      return next();
    };
}
