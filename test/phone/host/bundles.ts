import { readFileSync } from "node:fs";
import vm from "node:vm";

import { type Platform, bundlePath } from "../../../scripts/native/phoneBundles";

type Bundle = { source: string; script: vm.Script };

const loaded: Partial<Record<Platform, Bundle>> = {};

function load(filename: string): Bundle {
  const source = readFileSync(filename, "utf8");
  return { source, script: new vm.Script(source, { filename }) };
}

export function bundleOf(platform: Platform): Bundle {
  loaded[platform] ??= load(bundlePath(platform));
  return loaded[platform];
}
