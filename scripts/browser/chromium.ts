import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";

import type { BrowserContextOptions, LaunchOptions } from "@playwright/test";

// The headless shell draws no browser window, which saves a second or two in each test.
const NAMES = ["chromium-headless-shell", "chromium", "chromium-browser", "google-chrome"];

export const chromiumPath: string | undefined =
  process.env.CHROMIUM_PATH ??
  (process.env.PATH ?? "")
    .split(delimiter)
    .flatMap((folder) => NAMES.map((name) => join(folder, name)))
    .find(existsSync);

export const NO_CHROMIUM = "Chromium was not found. Put it on the PATH or set CHROMIUM_PATH.";

export const launchOptions = (...args: string[]): LaunchOptions => ({
  executablePath: chromiumPath,
  args: [
    "--disable-gpu",
    "--use-fake-device-for-media-stream",
    "--use-fake-ui-for-media-stream",
    ...args,
  ],
});

export const PHONE = {
  viewport: { width: 390, height: 844 },
  locale: "en-GB",
  timezoneId: "Europe/Berlin",
} satisfies BrowserContextOptions;
