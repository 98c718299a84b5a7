import { Hono } from "hono";

import { once } from "node:events";
import type { AddressInfo } from "node:net";

import { serve } from "@hono/node-server";
import { serveStatic } from "@hono/node-server/serve-static";

/** Serves `routes` and then the files in `root`, to this machine only. Port 0 is any free one. */
export async function serveFolder(root: string, port: number, routes = new Hono()) {
  const { fetch } = routes.use(serveStatic({ root }));
  const server = serve({ fetch, port, hostname: "127.0.0.1" });
  await once(server, "listening");
  return {
    url: `http://localhost:${(server.address() as AddressInfo).port}`,
    close: () => void server.close(),
  };
}
