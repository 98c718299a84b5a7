import { defineConfig } from "@playwright/test";

import { E2E_PORT } from "./e2e/support/port";
import { PHONE, launchOptions } from "./scripts/browser/chromium";

export default defineConfig({
  testDir: "e2e",
  globalSetup: "./e2e/support/serveApp.ts",
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: "75%",
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: "list",
  use: {
    ...PHONE,
    baseURL: `http://localhost:${E2E_PORT}`,
    launchOptions: launchOptions(),
    actionTimeout: 30_000,
    screenshot: "only-on-failure",
  },
});
