const { withPlugins } = require("expo/config-plugins");

module.exports = (config) =>
  withPlugins(config, [
    [
      "expo-location",
      {
        locationWhenInUsePermission:
          "Shuttertick uses your position to set a place for a reminder. It stays on this phone.",
        locationAlwaysAndWhenInUsePermission:
          "Shuttertick reminds you when you arrive or leave, also while the app is closed. Your position stays on this phone.",
        locationAlwaysPermission: false,
        // Never shown, but the App Store rejects a build without it, as the library links CoreMotion.
        motionUsagePermission: "Shuttertick reads no motion or fitness data.",
        // Watching regions needs no background mode, and Apple rejects an app that declares it idly.
        isIosBackgroundLocationEnabled: false,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: false,
      },
    ],
  ]);
