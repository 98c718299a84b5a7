import assert from "node:assert/strict";

import { globSync } from "tinyglobby";

import { buildOnce } from "../buildOnce";
import { runExpo } from "../runExpo";

export const PLATFORMS = ["ios", "android"] as const;
export type Platform = (typeof PLATFORMS)[number];

const BUILD = "apps/mobile/dist";
const SETTINGS = { EXPO_PUBLIC_SHARE_SERVER: "https://share.example" };

/** Bundles the production entry into the JavaScript that a release hands to Hermes's compiler. */
export const buildPhoneBundles = () =>
  buildOnce(BUILD, ["scripts/native/phoneBundles.ts"], () =>
    runExpo("apps/mobile", ["export", "--source-maps", "--no-bytecode", "--no-minify"], {
      env: SETTINGS,
    }),
  );

/** Its source map is beside it, with ".map" added. */
export function bundlePath(platform: Platform): string {
  const [path] = globSync(`${BUILD}/_expo/static/js/${platform}/*.js`);
  assert(path, `There is no ${platform} bundle`);
  return path;
}
