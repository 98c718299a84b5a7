const { dark } = require("../../src/theme/palette.json");

const APP_GROUPS = "com.apple.security.application-groups";

/** @type {import("@bacons/apple-targets/app.plugin").ConfigFunction} */
module.exports = (config) => ({
  type: "watch",
  name: "ShuttertickWatch",
  displayName: config.name,
  bundleIdentifier: ".watch",
  deploymentTarget: "10.0",
  icon: "../../assets/icon.png",
  frameworks: ["WatchConnectivity"],
  entitlements: { [APP_GROUPS]: config.ios.entitlements[APP_GROUPS] },
  colors: { $accent: dark.accent, danger: dark.danger, muted: dark.muted },
});
