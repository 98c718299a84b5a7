import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { readdirSync } from "node:fs";
import { createRequire } from "node:module";
import { join, resolve } from "node:path";

import { globSync } from "tinyglobby";

import type { NativeCheck } from "../generatedProjects";
import { declaredInTypeScript, definedNatively, parseNative } from "../nativeSources";

const APP = "apps/mobile";
const SOURCES = { apple: "ios/**/*.swift", android: "android/**/*.kt" };
const AUTOLINKING = createRequire(resolve(APP, "package.json")).resolve("expo/bin/autolinking");

type Linked = {
  packageName: string;
  modules?: { class: string }[];
  projects?: { modules: { classifier: string }[] }[];
};

/** The classes that Expo's autolinking would register, by module folder. */
function linkedClasses(root: string, platform: string): Map<string, string[]> {
  const args = [AUTOLINKING, "resolve", "--platform", platform, "--json"];
  const linked: Linked[] = JSON.parse(
    execFileSync(process.execPath, args, { cwd: root, encoding: "utf8" }),
  ).modules;
  return new Map(
    linked.map(({ packageName, modules = [], projects = [] }) => [
      packageName,
      [
        ...modules.map((module) => module.class),
        ...projects.flatMap((project) => project.modules.map((module) => module.classifier)),
      ],
    ]),
  );
}

export const check: NativeCheck = ({ root, read }) => {
  const ignore = [`${APP}/{ios,android}/**`, "**/node_modules/**"];
  for (const path of globSync(`${APP}/**/*.{swift,kt}`, { ignore })) parseNative(path);

  for (const [platform, pattern] of Object.entries(SOURCES)) {
    const linked = linkedClasses(root, platform);
    for (const name of readdirSync(join(APP, "modules"))) {
      const sources = globSync(`${APP}/modules/${name}/${pattern}`);
      const { platforms } = JSON.parse(read(`modules/${name}/expo-module.config.json`));
      if (sources.length === 0 && !platforms.includes(platform)) continue;

      const defined = definedNatively(sources);
      const wanted = {
        ...declaredInTypeScript(join(APP, "modules", name, "index.ts")),
        classes: linked.get(name) ?? [],
      };
      assert(wanted.classes.length > 0, `${name} is not linked on ${platform}`);
      assert(
        wanted.names.length > 0 && wanted.functions.length + wanted.events.length > 0,
        `${name}/index.ts must require its module by name, with a type that lists its methods`,
      );
      for (const kind of ["classes", "names", "functions", "events"] as const) {
        const missing = wanted[kind].filter((each) => !defined[kind].includes(each));
        assert.deepEqual(missing, [], `${name} on ${platform} lacks these ${kind}: ${missing}`);
      }
    }
  }
};
