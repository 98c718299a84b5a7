const { readFileSync, readdirSync, writeFileSync } = require("node:fs");
const { join } = require("node:path");

const {
  CodeGenerator,
  IOSConfig,
  withAppDelegate,
  withFinalizedMod,
  withPlugins,
  withXcodeProject,
} = require("expo/config-plugins");

const APP_ONLY = "targets/app";
const GROUP = "Outside";

// apple-targets shares files between the app and a target, but adds none to the app alone.
const withAppOnlyFiles = (config) =>
  withXcodeProject(config, (mod) => {
    const { addBuildSourceFileToGroup, addResourceFileToGroup, ensureGroupRecursively } =
      IOSConfig.XcodeUtils;
    const project = mod.modResults;
    const file = (name) => ({ project, groupName: GROUP, filepath: `../${APP_ONLY}/${name}` });
    ensureGroupRecursively(project, GROUP);
    for (const name of readdirSync(join(mod.modRequest.projectRoot, APP_ONLY))) {
      if (name.endsWith(".swift")) addBuildSourceFileToGroup(file(name));
      if (!name.endsWith(".lproj")) continue;
      // A group takes a file name only once, so each language gets its own.
      const groupName = `${GROUP}/${name}`;
      ensureGroupRecursively(project, groupName);
      addResourceFileToGroup({
        ...file(`${name}/AppShortcuts.strings`),
        groupName,
        isBuildFile: true,
      });
    }
    return mod;
  });

const withHubAtLaunch = (config) =>
  withAppDelegate(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: "    WidgetHub.start()",
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      tag: "widgets",
      comment: "//",
    }).contents;
    return mod;
  });

// The share menu would otherwise list "expo-sharing-extension".
const withShareMenuName = (config) =>
  withFinalizedMod(config, [
    "ios",
    (mod) => {
      const path = join(mod.modRequest.platformProjectRoot, "expo-sharing-extension/Info.plist");
      const name = /(?<=CFBundleDisplayName<\/key>\s*<string>)[^<]*/;
      writeFileSync(path, readFileSync(path, "utf8").replace(name, config.name));
      return mod;
    },
  ]);

module.exports = (config, { appGroupId }) => {
  config.ios.infoPlist = { ...config.ios.infoPlist, NSSupportsLiveActivities: true };
  config.ios.entitlements = {
    ...config.ios.entitlements,
    "com.apple.security.application-groups": [appGroupId],
  };
  return withPlugins(config, [
    withAppOnlyFiles,
    withHubAtLaunch,
    withShareMenuName,
    "@bacons/apple-targets",
  ]);
};
