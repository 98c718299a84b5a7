import { Hono } from "hono";

import { createHash } from "node:crypto";
import { once } from "node:events";
import { existsSync, readFileSync, writeFileSync } from "node:fs";

import { serve } from "@hono/node-server";
import { serveStatic } from "@hono/node-server/serve-static";
import { globSync } from "tinyglobby";

import { prepareRecognition } from "../../dev/recognition/prepareRecognition";
import { startShareServer } from "../../dev/share/startShareServer";
import { runExpo } from "../runExpo";

const BUILD = "dev/dist";
const STAMP = `${BUILD}/sources.sha256`;

function hashSources(): string {
  const hash = createHash("sha256");
  const ignore = [
    "**/node_modules",
    "**/dist",
    "**/*.test.ts",
    "dev/public/recognition",
    "apps/mobile/{ios,android}",
  ];
  for (const file of globSync(["{apps/mobile,packages,dev,test,patches}/**", "package-lock.json"], {
    ignore,
  }).sort()) {
    hash.update(file).update(readFileSync(file));
  }
  return hash.digest("hex");
}

/** Serves a production build of the dev entry, and builds it first if a source has changed. */
export async function serveWebBuild(port: number) {
  const sources = hashSources();
  if (!existsSync(STAMP) || readFileSync(STAMP, "utf8") !== sources) {
    await prepareRecognition();
    await runExpo("dev", ["export", "--platform", "web"]);
    writeFileSync(STAMP, sources);
  }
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
