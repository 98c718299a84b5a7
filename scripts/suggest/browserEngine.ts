import { Hono } from "hono";

import { once } from "node:events";
import type { AddressInfo } from "node:net";

import { serve } from "@hono/node-server";
import { serveStatic } from "@hono/node-server/serve-static";
import { chromium } from "@playwright/test";

import { ENGINE_PATH } from "../../dev/recognition/engineFiles";
import { prepareRecognition } from "../../dev/recognition/prepareRecognition";
import type { readPhotoFile } from "../../dev/recognition/readPhotoFile";
import { NO_CHROMIUM, chromiumPath, launchOptions } from "../browser/chromium";

export type BrowserEngine = Awaited<ReturnType<typeof openBrowserEngine>>;

/** The dev build's text recognition, on an empty page in Chromium. */
export async function openBrowserEngine() {
  if (!chromiumPath) throw new Error(NO_CHROMIUM);
  await prepareRecognition();
  const browser = await chromium.launch(launchOptions());
  const site = new Hono().get("/", (c) => c.html("")).use(serveStatic({ root: "dev/public" }));
  const server = serve({ fetch: site.fetch, port: 0, hostname: "127.0.0.1" });
  await once(server, "listening");
  const page = await browser.newPage();
  await page.goto(`http://127.0.0.1:${(server.address() as AddressInfo).port}`);

  return {
    read: (picture: Buffer, locale: string) =>
      page.evaluate(
        async (job): ReturnType<typeof readPhotoFile> =>
          (await import(job.script)).readPhotoFile(job.source, job.locale),
        {
          script: `${ENGINE_PATH}/readPhotoFile.js`,
          source: `data:;base64,${picture.toString("base64")}`,
          locale,
        },
      ),
    async close() {
      await browser.close();
      server.close();
    },
  };
}
