import { defaultExclude, defineConfig } from "vitest/config";

export const COMMON = {
  setupFiles: ["test/seedProperties.ts"],
  // Each test makes a phone of its own, so a worker can keep its modules from one file to the next.
  isolate: false,
  restoreMocks: true,
  expect: { poll: { timeout: 60_000, interval: 10 } },
  testTimeout: 120_000,
  hookTimeout: 60_000,
};

// These replace modules with `vi.mock`, which takes a fresh worker.
const ADAPTER_TESTS = "apps/mobile/src/device/**/*.test.ts";

export default defineConfig({
  test: {
    globalSetup: ["test/runFolder.ts"],
    projects: [
      {
        test: {
          ...COMMON,
          name: "unit",
          include: ["{apps,packages,dev,scripts,test}/**/*.test.ts"],
          exclude: [...defaultExclude, "test/phone/**", ADAPTER_TESTS],
        },
      },
      { test: { ...COMMON, name: "adapters", include: [ADAPTER_TESTS], isolate: true } },
    ],
  },
});
