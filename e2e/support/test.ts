import { type BrowserContext, test as base, expect } from "@playwright/test";

import { type AppDriver, driveApp } from "./appDriver";

export { expect };

export const ENGINE = "**/engineWorker.js";

/** Text recognition takes seconds to load, and the camera starts it. Held, it never does. */
export const holdRecognition = (context: BrowserContext) => context.route(ENGINE, () => {});

type Fixtures = { app: AppDriver; expectedErrors: RegExp | null; readsPhotos: boolean };

/** Any test fails on an error in the console, or on a request that leaves the machine. */
export const test = base.extend<Fixtures>({
  expectedErrors: [null, { option: true }],
  readsPhotos: [true, { option: true }],
  async app({ page, context, expectedErrors, readsPhotos }, use) {
    if (!readsPhotos) await holdRecognition(context);
    const problems: string[] = [];
    page.on("pageerror", (error) => problems.push(error.stack ?? error.message));
    page.on("console", (message) => message.type() === "error" && problems.push(message.text()));
    context.on("request", (request) => {
      if (/^https?:\/\/(?!localhost:|127\.0\.0\.1:)/.test(request.url()))
        problems.push(`Request to ${request.url()}`);
    });
    await use(driveApp(page));
    expect(problems.filter((problem) => !expectedErrors?.test(problem))).toEqual([]);
  },
});
