import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

/** Ctrl-C skips a test's own clean-up, so each run has a temporary folder that ends with it. */
export function setup(): void {
  const folder = mkdtempSync(join(tmpdir(), "shuttertick-tests-"));
  process.env.TMPDIR = folder;
  process.once("exit", () => rmSync(folder, { recursive: true, force: true, maxRetries: 3 }));
}
