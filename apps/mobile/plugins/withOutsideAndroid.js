const { join } = require("node:path");

const {
  AndroidConfig,
  CodeGenerator,
  XML,
  withAndroidManifest,
  withDangerousMod,
  withMainActivity,
  withPlugins,
} = require("expo/config-plugins");

const SHORTCUTS_KEY = "android.app.shortcuts";
const SHORTCUTS = [
  { link: "capture", label: "widget_snap", icon: "widget_camera_button" },
  { link: "new", label: "widget_new_task", icon: "widget_add_button" },
];

// Written here, since a shortcut names its package and a resource can't take a placeholder.
const withShortcutsFile = (config) =>
  withDangerousMod(config, [
    "android",
    async (mod) => {
      const shortcut = SHORTCUTS.map(({ link, label, icon }) => ({
        $: {
          "android:shortcutId": link,
          "android:shortcutShortLabel": `@string/${label}`,
          "android:icon": `@drawable/${icon}`,
        },
        intent: {
          $: {
            "android:action": "android.intent.action.VIEW",
            "android:data": `${config.scheme}://${link}`,
            "android:targetPackage": config.android.package,
            "android:targetClass": "app.shuttertick.glance.ShortcutActivity",
          },
        },
      }));
      const $ = { "xmlns:android": "http://schemas.android.com/apk/res/android" };
      await XML.writeXMLAsync({
        path: join(mod.modRequest.platformProjectRoot, "app/src/main/res/xml/shortcuts.xml"),
        xml: { shortcuts: { $, shortcut } },
      });
      return mod;
    },
  ]);

const withShortcutsListed = (config) =>
  withAndroidManifest(config, (mod) => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults);
    activity["meta-data"] = [
      ...(activity["meta-data"] ?? []).filter(({ $ }) => $["android:name"] !== SHORTCUTS_KEY),
      { $: { "android:name": SHORTCUTS_KEY, "android:resource": "@xml/shortcuts" } },
    ];
    return mod;
  });

const INCOMING = "app.shuttertick.glance.IncomingIntents";
const ACTIVITY_ADDITIONS = [
  {
    tag: "launch-intent",
    anchor: /super\.onCreate\(/,
    offset: 0,
    newSrc: `    intent = ${INCOMING}.atLaunch(intent, savedInstanceState)`,
  },
  {
    tag: "new-intent",
    anchor: /class MainActivity/,
    offset: 1,
    newSrc: `  override fun onNewIntent(intent: android.content.Intent) {
    super.onNewIntent(${INCOMING}.withSubject(intent))
  }`,
  },
];

const withIncomingIntents = (config) =>
  withMainActivity(config, (mod) => {
    for (const addition of ACTIVITY_ADDITIONS) {
      const merge = { ...addition, src: mod.modResults.contents, comment: "//" };
      mod.modResults.contents = CodeGenerator.mergeContents(merge).contents;
    }
    return mod;
  });

module.exports = (config) =>
  withPlugins(config, [withShortcutsFile, withShortcutsListed, withIncomingIntents]);
