import { defaultExclude, defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    include: ["{apps,packages,dev,scripts,test}/**/*.test.ts"],
    exclude: [...defaultExclude, "test/phone/**"],
    globalSetup: ["test/runFolder.ts"],
    setupFiles: ["test/seedProperties.ts"],
    testTimeout: 120_000,
    hookTimeout: 60_000,
  },
});
