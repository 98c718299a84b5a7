const { withPlugins } = require("expo/config-plugins");

const withOutsideAndroid = require("./withOutsideAndroid");
const withOutsideIos = require("./withOutsideIos");
const withSharePrivacyManifest = require("./withSharePrivacyManifest");

// More than the app takes, so that it can say why in place of missing from the menu.
const OFFERED_FOR_IMAGES = 100;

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
            supportsImageWithMaxCount: OFFERED_FOR_IMAGES,
          },
        },
        android: {
          enabled: true,
          singleShareMimeTypes: ["text/plain", "image/*"],
          multipleShareMimeTypes: ["image/*"],
        },
      },
    ],
    [withOutsideIos, { appGroupId }],
    withOutsideAndroid,
  ]);
};
