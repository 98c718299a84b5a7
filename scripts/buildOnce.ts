import { createHash } from "node:crypto";
import { existsSync, readFileSync, rmSync, writeFileSync } from "node:fs";

import { globSync } from "tinyglobby";

const APP_SOURCES = ["{apps/mobile,packages,patches}/**", "package-lock.json"];
const NEVER_BUNDLED = [
  "**/node_modules",
  "**/dist",
  "**/*.{test.ts,kt,swift}",
  "apps/mobile/{ios,android}",
  "dev/public/recognition",
  "test/phone",
];

/** Runs `build`, unless it has already filled `folder` from the sources as they are now. */
export async function buildOnce(
  folder: string,
  moreSources: string[],
  build: () => Promise<void>,
): Promise<void> {
  const hash = createHash("sha256");
  for (const file of globSync([...APP_SOURCES, ...moreSources], { ignore: NEVER_BUNDLED }).sort())
    hash.update(file).update(readFileSync(file));
  const sources = hash.digest("hex");

  const stamp = `${folder}/sources.sha256`;
  if (existsSync(stamp) && readFileSync(stamp, "utf8") === sources) return;
  rmSync(stamp, { force: true });
  await build();
  writeFileSync(stamp, sources);
}
