const { join } = require("node:path");

const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

module.exports = function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  // The cache holds code with this setting written in, and would hand it to a build with another.
  config.cacheVersion += process.env.EXPO_PUBLIC_SHARE_SERVER ?? "";
  // A module then runs when it is first used, so Today doesn't wait for the other screens' code.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return withNativeWind(config, {
    input: join(__dirname, "global.css"),
    configPath: join(projectRoot, "tailwind.config.cjs"),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
};
