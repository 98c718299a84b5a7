import type { MiddlewareHandler } from "hono";
import { bodyLimit } from "hono/body-limit";

import { shareError } from "../feature/share/shareError";

/**
 * Hono's limit opens the body as a stream, and the unread rest of a refused one then blocks its
 * connection. So it is kept for bodies of no stated length, whose connection is closed.
 */
export function bodyAtMost(maxSize: number): MiddlewareHandler {
  const limitStream = bodyLimit({
    maxSize,
    onError(c) {
      c.header("Connection", "close");
      throw shareError("too_large");
    },
  });
  return (c, next) => {
    const length = c.req.header("Content-Length");
    if (Number(length) > maxSize) throw shareError("too_large");
    return length ? next() : limitStream(c, next);
  };
}
