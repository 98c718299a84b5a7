import { defineConfig } from "vitest/config";

import unitTests from "../../vitest.config.js";

export default defineConfig({
  test: {
    ...unitTests.test,
    include: ["test/phone/**/*.test.ts"],
    exclude: [],
    globalSetup: ["test/phone/buildBundles.ts", "test/runFolder.ts"],
    // Each app has a context of its own anyway, and a worker then compiles a bundle only once.
    isolate: false,
    silent: "passed-only",
  },
});
