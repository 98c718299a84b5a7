import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { join } from "node:path";

import { TRANSLATED } from "@packages/domain/text/languages";
import plist from "plist";

export type GeneratedProjects = ReturnType<typeof openGeneratedProjects>;

/** Throws when the generated projects lack something. Each file in `checks/` exports one as `check`. */
export type NativeCheck = (projects: GeneratedProjects) => void | Promise<void>;

/** `root` is a copy of the app with `ios/` and `android/` generated in it. */
export function openGeneratedProjects(root: string) {
  const read = (path: string) => readFileSync(join(root, path), "utf8");
  const readPlist = (path: string) => plist.parse(read(path)) as Record<string, unknown>;
  const infoPlist = readPlist("ios/Shuttertick/Info.plist");
  const manifest = read("android/app/src/main/AndroidManifest.xml");
  const permissionTag = (name: string) =>
    manifest.match(new RegExp(`<uses-permission[^>]*\\.${name}"[^>]*>`))?.[0];

  return {
    root,
    read,
    readPlist,
    infoPlist,
    manifest,
    requirePermission(name: string): void {
      assert(
        permissionTag(name)?.includes("remove") === false,
        `Android lacks the permission ${name}`,
      );
    },
    forbidPermission(name: string): void {
      assert(
        permissionTag(name)?.includes('tools:node="remove"'),
        `Android doesn't block the permission ${name}`,
      );
    },
    /** The reason that iOS shows: in our own words, not a library's, and in every language. */
    requireUsageText(key: string): void {
      assert.match(String(infoPlist[key]), /^Shuttertick /, `iOS lacks our text for ${key}`);
      for (const language of TRANSLATED)
        assert(
          read(`ios/Shuttertick/Supporting/${language}.lproj/InfoPlist.strings`).includes(key),
          `${key} has no text in ${language}`,
        );
    },
  };
}

export function requireIntentFilter(manifest: string, parts: string[]): void {
  const filters = manifest.match(/<intent-filter.*?<\/intent-filter>/gs) ?? [];
  const isThere = filters.some((filter) => parts.every((part) => filter.includes(part)));
  assert(isThere, `Android lacks an intent filter with ${parts.join(", ")}`);
}
