const { withPlugins } = require("expo/config-plugins");

const { FILE_MIME_TYPES, withFileTypes } = require("./withFileTypes");
const withOutsideAndroid = require("./withOutsideAndroid");
const withOutsideIos = require("./withOutsideIos");
const withSharePrivacyManifest = require("./withSharePrivacyManifest");

// More than the app takes, so that it can say why in place of missing from the menu.
const OFFERED_FOR_ITEMS = 100;

module.exports = (config) => {
  const appGroupId = `group.${config.ios.bundleIdentifier}`;
  return withPlugins(config, [
    // A file's mods run last to first, so this one sees the library's target.
    withSharePrivacyManifest,
    [
      "expo-sharing",
      {
        ios: {
          enabled: true,
          appGroupId,
          extensionBundleIdentifier: `${config.ios.bundleIdentifier}.share`,
          activationRule: {
            supportsText: true,
            supportsWebUrlWithMaxCount: 1,
            supportsImageWithMaxCount: OFFERED_FOR_ITEMS,
            supportsFileWithMaxCount: OFFERED_FOR_ITEMS,
          },
        },
        android: {
          enabled: true,
          singleShareMimeTypes: ["text/plain", "image/*", ...FILE_MIME_TYPES],
          multipleShareMimeTypes: ["image/*", ...FILE_MIME_TYPES],
        },
      },
    ],
    withFileTypes,
    [withOutsideIos, { appGroupId }],
    withOutsideAndroid,
  ]);
};
