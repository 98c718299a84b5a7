import { defineConfig } from "@playwright/test";

import { E2E_PORT } from "./e2e/support/port";
import { PHONE, launchOptions } from "./scripts/browser/chromium";

export default defineConfig({
  testDir: "e2e",
  globalSetup: "./e2e/support/serveApp.ts",
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: "75%",
  // Only a test that fails waits this long, unless a slow machine is reading a photo.
  timeout: 360_000,
  expect: { timeout: 60_000 },
  reporter: "list",
  use: {
    ...PHONE,
    baseURL: `http://localhost:${E2E_PORT}`,
    launchOptions: launchOptions(),
    actionTimeout: 60_000,
    reducedMotion: "reduce",
    screenshot: "only-on-failure",
  },
});
