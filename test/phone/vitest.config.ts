import { defineConfig } from "vitest/config";

import { COMMON } from "../../vitest.config.js";

export default defineConfig({
  test: {
    ...COMMON,
    include: ["test/phone/**/*.test.ts"],
    globalSetup: ["test/phone/buildBundles.ts", "test/runFolder.ts"],
    // An app lives for a second or two, which is too short for V8's optimiser to pay off.
    execArgv: ["--no-opt", "--min-semi-space-size=64", "--max-semi-space-size=64"],
    silent: "passed-only",
  },
});
