const { CodeGenerator, withAppDelegate, withPlugins } = require("expo/config-plugins");

// Expo starts JavaScript when a scene connects, and a launch for a place, a widget's tick or the
// periodic task has none. In an ordinary launch the scene comes first, and this does nothing.
const START_WITHOUT_SCENE = `    DispatchQueue.main.asyncAfter(deadline: .now() + .milliseconds(400)) {
      factory.rootViewFactory.initializeReactHost(
        launchOptions: launchOptions,
        bundleConfiguration: factory.bundleConfiguration,
        devMenuConfiguration: RCTDevMenuConfiguration.default())
    }`;

const withBackgroundStart = (config) =>
  withAppDelegate(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: START_WITHOUT_SCENE,
      anchor: /return super\.application\(application, didFinishLaunchingWithOptions/,
      offset: 0,
      tag: "background-start",
      comment: "//",
    }).contents;
    return mod;
  });

/** An app that is built with Xcode 27 doesn't launch unless it has scenes. */
module.exports = (config) =>
  withPlugins(config, [
    ["expo-build-properties", { ios: { enableSceneSupport: true } }],
    withBackgroundStart,
  ]);
