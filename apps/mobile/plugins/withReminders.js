const {
  AndroidConfig,
  withAndroidManifest,
  withEntitlementsPlist,
  withPlugins,
} = require("expo/config-plugins");

const LIBRARY_RECEIVER = "expo.modules.notifications.service.NotificationsService";
const LIBRARY_EVENT = "expo.modules.notifications.NOTIFICATION_EVENT";

const withLocalEntitlements = (config) =>
  withEntitlementsPlist(config, (project) => {
    // expo-notifications asks for push, which local notifications don't need.
    delete project.modResults["aps-environment"];
    // Lets a reminder through a Focus and the scheduled summary.
    project.modResults["com.apple.developer.usernotifications.time-sensitive"] = true;
    return project;
  });

// Leaves restarts to our RestartReceiver. The library's would drop missed reminders before it ran.
const withoutLibraryRestart = (config) =>
  withAndroidManifest(config, (mod) => {
    AndroidConfig.Manifest.ensureToolsAvailable(mod.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.receiver = [
      ...(application.receiver ?? []).filter(({ $ }) => $["android:name"] !== LIBRARY_RECEIVER),
      {
        $: {
          "android:name": LIBRARY_RECEIVER,
          "android:exported": "false",
          "tools:node": "replace",
        },
        "intent-filter": [{ action: [{ $: { "android:name": LIBRARY_EVENT } }] }],
      },
    ];
    return mod;
  });

module.exports = (config) =>
  withPlugins(config, [
    // A file's mods run last to first, so this one sees what the library added.
    withLocalEntitlements,
    ["expo-notifications", { icon: "./assets/notification-icon.png", color: "#f59e0b" }],
    withoutLibraryRestart,
    "expo-background-task",
    [AndroidConfig.Permissions.withPermissions, ["android.permission.SCHEDULE_EXACT_ALARM"]],
  ]);
