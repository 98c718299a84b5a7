const { AndroidConfig, withAndroidManifest } = require("expo/config-plugins");

const TRANSPORT = "com.google.android.datatransport.runtime";
const METRICS_COMPONENTS = {
  service: [
    "backends.TransportBackendDiscovery",
    "scheduling.jobscheduling.JobInfoSchedulerService",
  ],
  receiver: ["scheduling.jobscheduling.AlarmManagerSchedulerBroadcastReceiver"],
};

// ML Kit reports its use to Google. Without these it finds no backend and schedules no upload.
module.exports = (config) =>
  withAndroidManifest(config, (mod) => {
    AndroidConfig.Manifest.ensureToolsAvailable(mod.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    for (const [tag, names] of Object.entries(METRICS_COMPONENTS)) {
      const others = (application[tag] ?? []).filter(
        ({ $ }) => !$["android:name"].startsWith(TRANSPORT),
      );
      const removals = names.map((name) => ({
        $: { "android:name": `${TRANSPORT}.${name}`, "tools:node": "remove" },
      }));
      application[tag] = [...others, ...removals];
    }
    return mod;
  });
