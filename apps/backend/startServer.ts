import type { Hono } from "hono";

import { once } from "node:events";
import type { Server } from "node:http";
import type { AddressInfo } from "node:net";

import { createAdaptorServer } from "@hono/node-server";

import type { Config, Limits } from "./config";
import type { ShareUsecase } from "./feature/share/shareUsecase";
import { logFailure } from "./lib/logFailure";
import { limitConnections } from "./middleware/clientLimits";

const EXPIRY_EVERY_MS = 60 * 60_000;
const MEASURE_EVERY_MS = 60_000;
// For a request's headers and body to arrive. Waiting for a change begins after that.
const RECEIVE_WITHIN_MS = 10_000;
const SHUTDOWN_GRACE_MS = 5000;
// Longer than proxies keep an idle connection, so that they never reuse one that is closing.
const KEEP_ALIVE_MS = 130_000;
// When another copy stops, all of its waiting pages arrive at once.
const BACKLOG = 4096;

/** Listens. For as long as it runs, it erases expired lists and measures what is stored. */
export async function startServer(
  app: Hono,
  shares: ShareUsecase,
  config: Pick<Config, "PORT" | "HOST"> & Limits,
  receiveWithinMs = RECEIVE_WITHIN_MS,
) {
  const server = createAdaptorServer({
    fetch: app.fetch,
    serverOptions: {
      keepAliveTimeout: KEEP_ALIVE_MS,
      requestTimeout: receiveWithinMs,
      connectionsCheckingInterval: receiveWithinMs / 10,
    },
  }) as Server;
  limitConnections(server, config);
  const measure = () => shares.measureStorage().catch((error) => logFailure("Measuring", error));
  await measure();
  await once(
    server.listen({ port: config.PORT, host: config.HOST, backlog: BACKLOG }),
    "listening",
  );

  const expire = () => shares.expire().catch((error) => logFailure("Expiry", error));
  const expiry = setInterval(expire, EXPIRY_EVERY_MS);
  const measuring = setInterval(measure, MEASURE_EVERY_MS);
  void expire();

  return {
    port: (server.address() as AddressInfo).port,
    /** Answers waiting requests at once, and gives the others a moment to finish. */
    async close() {
      const closed = once(server.close(), "close");
      shares.stopWaiting();
      const sweep = setInterval(() => server.closeIdleConnections(), 20);
      const grace = setTimeout(() => server.closeAllConnections(), SHUTDOWN_GRACE_MS);
      await closed;
      for (const timer of [expiry, measuring, sweep, grace]) clearTimeout(timer);
      await shares.close();
    },
  };
}
