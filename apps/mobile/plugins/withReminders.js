const { AndroidConfig, withEntitlementsPlist, withPlugins } = require("expo/config-plugins");

const withLocalEntitlements = (config) =>
  withEntitlementsPlist(config, (project) => {
    // expo-notifications asks for push, which local notifications don't need.
    delete project.modResults["aps-environment"];
    // Lets a reminder through a Focus and the scheduled summary.
    project.modResults["com.apple.developer.usernotifications.time-sensitive"] = true;
    return project;
  });

module.exports = (config) =>
  withPlugins(config, [
    // A file's mods run last to first, so this one sees what the library added.
    withLocalEntitlements,
    ["expo-notifications", { icon: "./assets/notification-icon.png", color: "#f59e0b" }],
    "expo-background-task",
    [AndroidConfig.Permissions.withPermissions, ["android.permission.SCHEDULE_EXACT_ALARM"]],
  ]);
