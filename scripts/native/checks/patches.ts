import assert from "node:assert/strict";
import { existsSync, readFileSync } from "node:fs";

import { globSync } from "tinyglobby";

import type { NativeCheck } from "../generatedProjects";

const PATCHED_NATIVELY = /^\+\+\+ b\/node_modules\/([^/]+)\/(android|ios)\//gm;

export const check: NativeCheck = ({ read }) => {
  const paths = globSync("patches/*.patch");
  assert.deepEqual(
    globSync("patches/*.md").sort(),
    paths.map((path) => path.replace(/\+\d.*/, ".md")).sort(),
    "Each patch needs a note beside it: why, the upstream report, and when it can go",
  );

  // Expo links a module's prebuilt binary where there is one, and a patch then does nothing.
  const { autolinking } = JSON.parse(read("package.json")).expo;
  const patches = paths.map((path) => readFileSync(path, "utf8"));
  for (const [, name, platform = ""] of patches.join("\n").matchAll(PATCHED_NATIVELY)) {
    const prebuilt = platform === "ios" ? "prebuilds" : "local-maven-repo";
    assert(
      !existsSync(`node_modules/${name}/${prebuilt}`) ||
        autolinking[platform]?.buildFromSource?.includes(name),
      `${name} is patched, so package.json must list it in expo.autolinking.${platform}.buildFromSource`,
    );
  }
};
