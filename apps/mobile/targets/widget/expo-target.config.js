const { light, dark } = require("../../src/theme/palette.json");

const APP_GROUPS = "com.apple.security.application-groups";
const color = (token) => ({ light: light[token], dark: dark[token] });

/** @type {import("@bacons/apple-targets/app.plugin").ConfigFunction} */
module.exports = (config) => ({
  type: "widget",
  name: "ShuttertickWidget",
  displayName: config.name,
  bundleIdentifier: ".widget",
  // The first version with buttons in widgets.
  deploymentTarget: "17.0",
  frameworks: ["UserNotifications"],
  entitlements: { [APP_GROUPS]: config.ios.entitlements[APP_GROUPS] },
  colors: {
    $accent: color("accent"),
    $widgetBackground: color("card"),
    accentText: color("accent"),
    amber: color("amber"),
    card: color("card"),
    danger: color("danger"),
    done: color("done"),
    ink: color("ink"),
    muted: color("muted"),
    onAmber: color("on-amber"),
  },
});
