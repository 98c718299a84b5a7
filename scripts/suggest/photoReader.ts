import { Hono } from "hono";

import { once } from "node:events";
import { readFile } from "node:fs/promises";
import type { AddressInfo } from "node:net";

import { serve } from "@hono/node-server";
import { serveStatic } from "@hono/node-server/serve-static";
import type { RecognizedLine } from "@packages/domain/attachment/recognizedLine";
import { chromium } from "@playwright/test";

import { ENGINE_PATH } from "../../dev/recognition/engineFiles";
import { prepareRecognition } from "../../dev/recognition/prepareRecognition";
import type { readPhotoFile } from "../../dev/recognition/readPhotoFile";
import { NO_CHROMIUM, chromiumPath, launchOptions } from "../browser/chromium";

export type PhotoReader = Awaited<ReturnType<typeof openPhotoReader>>;

/** The dev build's text recognition, on an empty page in Chromium. */
export async function openPhotoReader() {
  if (!chromiumPath) throw new Error(NO_CHROMIUM);
  await prepareRecognition();
  const browser = await chromium.launch(launchOptions());
  const site = new Hono().get("/", (c) => c.html("")).use(serveStatic({ root: "dev/public" }));
  const server = serve({ fetch: site.fetch, port: 0, hostname: "127.0.0.1" });
  await once(server, "listening");
  const page = await browser.newPage();
  await page.goto(`http://127.0.0.1:${(server.address() as AddressInfo).port}`);

  return {
    async read(path: string, locale: string): Promise<RecognizedLine[]> {
      const lines = await page.evaluate(
        async (job): ReturnType<typeof readPhotoFile> =>
          (await import(job.script)).readPhotoFile(job.source, job.locale),
        {
          script: `${ENGINE_PATH}/readPhotoFile.js`,
          source: `data:;base64,${await readFile(path, "base64")}`,
          locale,
        },
      );
      if (lines === "notAnImage") throw new Error(`${path} is not an image`);
      return lines;
    },
    async close() {
      await browser.close();
      server.close();
    },
  };
}
