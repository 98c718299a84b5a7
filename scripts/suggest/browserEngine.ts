import { Hono } from "hono";

import { chromium } from "@playwright/test";

import { ENGINE_PATH } from "../../dev/recognition/engineFiles";
import { prepareRecognition } from "../../dev/recognition/prepareRecognition";
import type { readPhotoFile } from "../../dev/recognition/readPhotoFile";
import { NO_CHROMIUM, chromiumPath, launchOptions } from "../browser/chromium";
import { serveFolder } from "../browser/serveFolder";

export type BrowserEngine = Awaited<ReturnType<typeof openBrowserEngine>>;

/** The dev build's text recognition, on an empty page in Chromium. */
export async function openBrowserEngine() {
  if (!chromiumPath) throw new Error(NO_CHROMIUM);
  await prepareRecognition();
  const browser = await chromium.launch(launchOptions());
  const emptyPage = new Hono().get("/", (c) => c.html(""));
  const server = await serveFolder("dev/public", 0, emptyPage);
  const page = await browser.newPage();
  await page.goto(server.url);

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
