import { expoModule, turboModule } from "../host/define";

const absent = () => null;
const neverCalled = () => ({});

export default [
  // Libraries look for these, and do without.
  ...["ExpoAppMetrics", "ExpoGo", "ExpoObserve", "ExpoUpdates", "NativeModulesProxy"].map((name) =>
    expoModule(name, absent),
  ),
  ...[
    "BlobModule",
    "EXDevLauncher",
    "FrameRateLogger",
    "NativePerformanceCxx",
    "NativeUnimoduleProxy",
    "RNEdgeToEdge",
    "UIManager",
  ].map((name) => turboModule(name, absent)),

  // Libraries insist on these as they load, for features that the app doesn't use.
  ...[
    "ExpoApplication",
    "ExpoCalendar",
    "ExpoFontUtils",
    "ExpoNotificationChannelGroupManager",
    "ExpoPushTokenManager",
    "ExpoTopicSubscriptionModule",
  ].map((name) => expoModule(name, neverCalled)),
  ...["ImageLoader", "RNSVGRenderableModule", "RNSVGSvgViewModule"].map((name) =>
    turboModule(name, neverCalled),
  ),
  expoModule("NotificationsServerRegistrationModule", () => ({
    getRegistrationInfoAsync: async () => null,
  })),
];
