import { spawnSync } from "node:child_process";

import { NO_CHROMIUM, chromiumPath } from "./chromium";

if (chromiumPath) {
  process.exitCode =
    spawnSync("npx", ["playwright", "test", ...process.argv.slice(2)], { stdio: "inherit" })
      .status ?? 1;
} else {
  console.warn(`SKIPPED: the browser tests. ${NO_CHROMIUM}`);
  process.exitCode = process.env.NO_SKIPS ? 1 : 0;
}
