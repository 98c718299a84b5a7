import assert from "node:assert/strict";
import { readFileSync, statSync } from "node:fs";

import { beyondHermes } from "./beyondHermes";
import { compileBundle } from "./compileBundle";
import { PLATFORMS, buildPhoneBundles, bundlePath } from "./phoneBundles";

type SourceMap = { sources: string[]; sourcesContent: (string | null)[] };

const MEGABYTES_MAX = 8.5;
const PLURAL_RULES = "intl-pluralrules/polyfill.js";

// Each has been read: it looks before it calls, or the app doesn't use that part.
const HARMLESS = [
  "zip.js/lib/core/streams/aes-crypto-stream.js",
  "zip.js/lib/core/util/opfs-temp-stream.js",
  "zip.js/lib/core/util/sync-access-handle-temp-stream.js",
  "drizzle-orm/cache/core/cache.js",
  "drizzle-orm/sqlite-core/columns/blob.js",
  // No text uses its formats for lists and relative times.
  "i18next/dist/esm/i18next.js",
  PLURAL_RULES,
  "uuid/dist/v4.js",
];

const usesBeyondHermes = ({ sources, sourcesContent }: SourceMap): string[] =>
  sources.flatMap((source, index) =>
    HARMLESS.some((path) => source.endsWith(path))
      ? []
      : beyondHermes(sourcesContent[index] ?? "").map((name) => `${source}: ${name}`),
  );

/** Bundles the production entry for Hermes, and reads in the source maps what went in. */
export async function checkBundles(): Promise<void> {
  await buildPhoneBundles();
  for (const platform of PLATFORMS) {
    const bundle = bundlePath(platform);
    const sourceMap: SourceMap = JSON.parse(readFileSync(`${bundle}.map`, "utf8"));
    const ours = sourceMap.sources.filter((source) => !source.includes("node_modules/"));
    assert(
      ours.some((source) => source.endsWith("device/devicePorts.ts")),
      `The ${platform} bundle lacks the real ports`,
    );
    assert.deepEqual(
      ours.filter((source) => /(^|\/)(dev|test|e2e)\/|\.test\./.test(source)),
      [],
      `The ${platform} bundle holds development files`,
    );
    assert(
      sourceMap.sources.some((source) => source.endsWith(PLURAL_RULES)),
      `The ${platform} bundle lacks plural rules`,
    );
    const missing = usesBeyondHermes(sourceMap);
    assert(missing.length === 0, `A phone lacks what these use:\n${missing.join("\n")}`);

    const bytecode = await compileBundle(bundle);
    const megabytes = bytecode ? statSync(bytecode).size / 1e6 : 0;
    const size = bytecode ? `${megabytes.toFixed(2)} of ${MEGABYTES_MAX} MB` : "not compiled";
    assert(megabytes < MEGABYTES_MAX, `The ${platform} bundle is too large: ${size}`);
    console.log(
      `ok  ${platform} bundle: ${size}, ${ours.length} files of ours, none from dev/ or test/`,
    );
  }
}
