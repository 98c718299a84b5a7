import assert from "node:assert/strict";
import { basename } from "node:path";

import { TRANSLATED } from "@packages/domain/text/languages";
import { globSync } from "tinyglobby";

import type { GeneratedProjects } from "../generatedProjects";

const ENTITLEMENTS = [
  "ios/Shuttertick/Shuttertick.entitlements",
  "ios/expo-sharing-extension/expo-sharing-extension.entitlements",
  "ios/.targets/ShuttertickWidget/generated.entitlements",
  "ios/.targets/ShuttertickWatch/generated.entitlements",
];
const EMBEDDED = [
  "ShuttertickWidget.appex in Embed Foundation Extensions",
  "expo-sharing-extension.appex in Embed Foundation Extensions",
  "ShuttertickWatch.app in Embed Watch Content",
];
// Texts that the system shows with no snapshot at hand.
const SHOWN_TEXT =
  /(?:Text\(|Label\(|[dD]isplayName\(|description\(|Resource = |[dD]ialog: |shortTitle: )"([^"\\]+)"/g;

export function checkIosSurfaces({ root, read, readPlist, infoPlist }: GeneratedProjects): void {
  const project = read("ios/Shuttertick.xcodeproj/project.pbxproj");
  const filesIn = (folder: string) => globSync(`targets/${folder}/*.swift`, { cwd: root });
  const swift = filesIn("**").map(read).join("\n");

  for (const product of EMBEDDED) assert(project.includes(product), `iOS lacks ${product}`);
  const members = [
    ...filesIn("app").map((path) => `${basename(path)} in Sources`),
    ...filesIn("**/_shared").map((path) => `_shared/${basename(path)}`),
  ];
  for (const member of members) assert(project.includes(member), `The app lacks ${member}`);
  assert.match(read("ios/Shuttertick/AppDelegate.swift"), /WidgetHub\.start\(\)/);

  const appGroup = /appGroup = "(.+)"/.exec(swift)?.[1];
  for (const path of ENTITLEMENTS) {
    const groups = readPlist(path)["com.apple.security.application-groups"];
    assert.deepEqual(groups, [appGroup], `${path} and WidgetStore.swift name different app groups`);
    assert(project.includes(path.slice("ios/".length)), `No target is signed with ${path}`);
  }
  assert.equal(infoPlist.ExpoShareIntoAppGroupId, appGroup);
  assert.equal(infoPlist.NSSupportsLiveActivities, true);
  assert.match(JSON.stringify(infoPlist.CFBundleURLTypes), /"shuttertick"/);
  assert.match(read("targets/widget/Info.plist"), /com\.apple\.widgetkit-extension/);

  const share = readPlist("ios/expo-sharing-extension/Info.plist");
  assert.equal(share.CFBundleDisplayName, "Shuttertick");
  for (const kind of ["Text", "WebURL", "Image"])
    assert.match(JSON.stringify(share), new RegExp(`ActivationSupports${kind}`));

  const { strings } = JSON.parse(read("targets/_shared/Localizable.xcstrings"));
  for (const language of TRANSLATED) {
    for (const [, text = ""] of swift.matchAll(SHOWN_TEXT))
      assert(strings[text]?.localizations[language], `"${text}" has no text in ${language}`);
    assert(project.includes(`${language}.lproj/AppShortcuts.strings`), `Siri lacks ${language}`);
  }
  assert.equal(
    project.match(/AppShortcuts\.strings in Resources \*\/,/g)?.length,
    TRANSLATED.length,
  );

  for (const target of ["widget", "watch"]) {
    for (const [, name] of filesIn(target)
      .map(read)
      .join()
      .matchAll(/Color\("(\w+)"\)/g))
      read(`targets/${target}/Assets.xcassets/${name}.colorset/Contents.json`);
  }
}
