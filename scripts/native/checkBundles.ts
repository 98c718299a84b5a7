import assert from "node:assert/strict";
import { readFileSync, statSync } from "node:fs";

import { globSync } from "tinyglobby";

import { runExpo } from "../runExpo";

/** Bundles the production entry for Hermes, and reads in the source maps what went in. */
export async function checkBundles(): Promise<void> {
  // Hermes's compiler ships for x64 only on Linux.
  const bytecode = process.platform === "linux" && process.arch !== "x64" ? ["--no-bytecode"] : [];
  for (const platform of ["ios", "android"]) {
    await runExpo("apps/mobile", ["export", "--platform", platform, "--source-maps", ...bytecode]);
    const [map] = globSync(`apps/mobile/dist/_expo/static/js/${platform}/*.map`);
    assert(map, `The ${platform} bundle has no source map`);

    const sources: string[] = JSON.parse(readFileSync(map, "utf8")).sources;
    const ours = sources.filter((source) => !source.includes("node_modules/"));
    assert(
      ours.some((source) => source.endsWith("device/devicePorts.ts")),
      `The ${platform} bundle lacks the real ports`,
    );
    assert.deepEqual(
      ours.filter((source) => /(^|\/)(dev|test|e2e)\/|\.test\./.test(source)),
      [],
      `The ${platform} bundle holds development files`,
    );

    const megabytes = (statSync(map.replace(/\.map$/, "")).size / 1e6).toFixed(1);
    console.log(
      `ok  ${platform} bundle: ${megabytes} MB, ${ours.length} files of ours, none from dev/ or test/`,
    );
  }
}
