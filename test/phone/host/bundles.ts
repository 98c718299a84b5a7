import { readFileSync } from "node:fs";
import { Session } from "node:inspector/promises";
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

/** The source of each function and module of the bundle that runs during `action`. */
export async function codeRunBy(platform: Platform, action: () => Promise<void>): Promise<string> {
  const session = new Session();
  session.connect();
  try {
    await session.post("Profiler.enable");
    await session.post("Profiler.startPreciseCoverage", { callCount: true });
    await action();
    const { result } = await session.post("Profiler.takePreciseCoverage");
    return result
      .filter(({ url }) => url.endsWith(bundlePath(platform)))
      .flatMap(({ functions }) => functions.flatMap(({ ranges }) => ranges))
      .filter(({ count, startOffset }) => count > 0 && startOffset > 0)
      .map(({ startOffset, endOffset }) => bundleOf(platform).source.slice(startOffset, endOffset))
      .join("\n");
  } finally {
    session.disconnect();
  }
}
