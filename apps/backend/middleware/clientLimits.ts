import type { Context } from "hono";

import type { Server } from "node:http";

import { DAY_MS, MINUTE_MS } from "@packages/domain/time/wallTime";

import { DEFAULT_RATE_LIMIT, type Limits } from "../config";
import { shareError } from "../lib/shareError";
import { createSlots } from "../lib/slots";
import { createTokenBuckets } from "../lib/tokenBuckets";
import type { WriteSize } from "../lib/writeSize";
import { createClientAddress } from "./clientAddress";

const MIB = 1024 * 1024;
const CONNECTIONS_IN_ALL = 20_000;

/** What one address may use. Raising the one setting raises all of it. */
function allowanceOf({ RATE_LIMIT_PER_MINUTE: writes }: Limits) {
  const scale = Math.max(1, writes / DEFAULT_RATE_LIMIT);
  return {
    aMinute: {
      reads: writes * 10,
      writes,
      newLists: Math.ceil(writes / 5),
      uploadedBytes: 5 * MIB * scale,
      // Every change rewrites its whole list, even a tick.
      rewrittenBytes: 150 * MIB * scale,
    },
    aDay: { addedBytes: 4 * MIB * scale },
    atOnce: { connections: 600 * scale, waits: 200 * scale, uploadBytes: 4 * MIB * scale },
  };
}

export type ClientLimits = ReturnType<typeof createClientLimits>;

/** Past the allowance of a request's sender, `hold…` gives null and the rest throw `rate_limited`. */
export function createClientLimits(limits: Limits) {
  const { ofRequest } = createClientAddress(limits.TRUSTED_PROXIES);
  const { aMinute, aDay, atOnce } = allowanceOf(limits);

  function rateLimit(capacity: number, periodMs: number) {
    const take = createTokenBuckets(capacity, periodMs);
    return (c: Context, count = 1): void => {
      if (count <= 0) return;
      // The app sends nothing for a link while it waits, not even a revoke, so a minute is the most.
      const waitMs = Math.min(take(ofRequest(c), count), MINUTE_MS);
      if (waitMs > 0) throw shareError("rate_limited", Math.ceil(waitMs / 1000));
    };
  }
  const countNewList = rateLimit(aMinute.newLists, MINUTE_MS);
  const countRewritten = rateLimit(aMinute.rewrittenBytes, MINUTE_MS);
  const countAdded = rateLimit(aDay.addedBytes, DAY_MS);
  const waits = createSlots(atOnce.waits);
  const uploads = createSlots(atOnce.uploadBytes);

  return {
    countReads: rateLimit(aMinute.reads, MINUTE_MS),
    countWrite: rateLimit(aMinute.writes, MINUTE_MS),
    countUploaded: rateLimit(aMinute.uploadedBytes, MINUTE_MS),
    senderOf: (c: Context) => ({
      admit({ isNewList, bytes, addedBytes }: WriteSize): void {
        if (isNewList) countNewList(c);
        countRewritten(c, bytes);
        countAdded(c, addedBytes);
      },
    }),
    holdWait: (c: Context) => waits(ofRequest(c)),
    holdUpload: (c: Context, bytes: number) => uploads(ofRequest(c), bytes),
  };
}

/** Closes a connection that is one too many, for its address or in all. */
export function limitConnections(server: Server, limits: Limits): void {
  const { ofConnection } = createClientAddress(limits.TRUSTED_PROXIES);
  const hold = createSlots(allowanceOf(limits).atOnce.connections);
  server.maxConnections = CONNECTIONS_IN_ALL;
  server.on("connection", (socket) => {
    const address = ofConnection(socket);
    if (address === null) return;
    const release = hold(address);
    if (release) socket.once("close", release);
    else socket.destroy();
  });
}
