import { defineConfig } from "vitest/config";

import { COMMON } from "../../vitest.config.js";

export default defineConfig({
  test: {
    ...COMMON,
    include: ["test/phone/**/*.test.ts"],
    globalSetup: ["test/phone/buildBundles.ts", "test/runFolder.ts"],
    silent: "passed-only",
  },
});
