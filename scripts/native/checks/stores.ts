import assert from "node:assert/strict";
import { join } from "node:path";

import type { GeneratedProjects, NativeCheck } from "../generatedProjects";

const PROJECT = "ios/Shuttertick.xcodeproj/project.pbxproj";

// Apple's codes for defaults that an app group shares, and for dates of the app's own files.
const REASONS = { UserDefaults: "1C8F.1", FileTimestamp: "C617.1" };
// Each target that uses those, with the folder that its files' paths start from.
const TARGETS = { Shuttertick: "ios", "expo-sharing-extension": "ios/expo-sharing-extension" };

// Play allows these only to kinds of app that this is not, or after a review of their own.
const RESTRICTED_PERMISSIONS =
  /\.(USE_EXACT_ALARM|USE_FULL_SCREEN_INTENT|READ_MEDIA_(IMAGES|VIDEO)|MANAGE_EXTERNAL_STORAGE|QUERY_ALL_PACKAGES|FOREGROUND_SERVICE_LOCATION)"(?![^>]*"remove")/g;

type AccessedApi = { NSPrivacyAccessedAPIType: string; NSPrivacyAccessedAPITypeReasons: string[] };

/** The paths of the privacy manifests that Xcode would copy into a target. */
function manifestsOf(project: string, target: string): string[] {
  const objects = project.split(/^\t\t(?=\w{24} )/m);
  const linked = (from: string, label: string) =>
    [...from.matchAll(/\s(\w{24}) \/\* (.+?) \*\//g)]
      .filter((link) => link[2] === label)
      .flatMap(([, id]) => objects.find((object) => object.startsWith(`${id} `)) ?? []);
  return objects
    .filter((object) => object.includes(`/* ${target} */ = {\n\t\t\tisa = PBXNativeTarget`))
    .flatMap((object) => linked(object, "Resources"))
    .flatMap((phase) => linked(phase, "PrivacyInfo.xcprivacy in Resources"))
    .flatMap((member) => linked(member, "PrivacyInfo.xcprivacy"))
    .flatMap((file) => /path = "?([^";]+)/.exec(file)?.[1] ?? []);
}

function checkPrivacyManifests({ read, readPlist }: GeneratedProjects): void {
  for (const [target, folder] of Object.entries(TARGETS)) {
    const [path, ...others] = manifestsOf(read(PROJECT), target);
    assert(path && others.length === 0, `${target} must have one privacy manifest`);
    const apis = readPlist(join(folder, path)).NSPrivacyAccessedAPITypes as AccessedApi[];
    for (const [category, reason] of Object.entries(REASONS)) {
      const api = apis.find((each) => each.NSPrivacyAccessedAPIType.endsWith(category));
      assert(
        api?.NSPrivacyAccessedAPITypeReasons.includes(reason),
        `${target}'s privacy manifest lacks ${reason} for ${category}`,
      );
    }
  }
}

function checkBuildNumbers({ read, infoPlist }: GeneratedProjects): void {
  const number = String(infoPlist.CFBundleVersion);
  const version = /^(\d+)(\d\d)(\d\d)\d{3}$/.exec(number)?.slice(1).map(Number).join(".");
  assert.equal(version, infoPlist.CFBundleShortVersionString, "The build number won't rise");
  assert.match(read("android/app/build.gradle"), new RegExp(`versionCode ${number}$`, "m"));

  const embedded = read(PROJECT)
    .split("isa = XCBuildConfiguration")
    .filter((settings) => /PRODUCT_BUNDLE_IDENTIFIER = "?app\.shuttertick\./.test(settings))
    .map((settings) => /CURRENT_PROJECT_VERSION = "?(\d+)/.exec(settings)?.[1]);
  assert.deepEqual([...new Set(embedded)], [number], "An extension has another build number");
}

export const check: NativeCheck = (projects) => {
  assert.deepEqual(
    projects.infoPlist.UIBackgroundModes,
    ["fetch", "processing"],
    "Apple rejects a background mode that no feature needs, such as location for places",
  );
  assert.deepEqual(projects.manifest.match(RESTRICTED_PERMISSIONS) ?? [], []);
  checkPrivacyManifests(projects);
  checkBuildNumbers(projects);
};
