import { Hono } from "hono";

import { once } from "node:events";

import { serve } from "@hono/node-server";
import { serveStatic } from "@hono/node-server/serve-static";

import { prepareRecognition } from "../../dev/recognition/prepareRecognition";
import { startShareServer } from "../../dev/share/startShareServer";
import { buildOnce } from "../buildOnce";
import { runExpo } from "../runExpo";

const BUILD = "dev/dist";

/** Serves a production build of the dev entry, and builds it first if a source has changed. */
export async function serveWebBuild(port: number) {
  await buildOnce(BUILD, ["{dev,test}/**"], async () => {
    await prepareRecognition();
    await runExpo("dev", ["export", "--platform", "web"]);
  });
  const shareServer = await startShareServer(port);
  const server = serve({
    fetch: new Hono().use(serveStatic({ root: BUILD })).fetch,
    port,
    hostname: "127.0.0.1",
  });
  await once(server, "listening");
  return {
    url: `http://localhost:${port}`,
    async close() {
      server.close();
      await shareServer.close();
    },
  };
}
