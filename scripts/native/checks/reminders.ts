import assert from "node:assert/strict";

import type { NativeCheck } from "../generatedProjects";
import { parseNative } from "../nativeSources";

const SCHEDULER =
  "node_modules/expo-notifications/android/src/main/java/expo/modules/notifications/service/delegates/ExpoSchedulingDelegate.kt";

export const check: NativeCheck = (projects) => {
  projects.requirePermission("SCHEDULE_EXACT_ALARM");
  assert.match(
    projects.manifest,
    /default_notification_icon/,
    "Android lacks our notification icon",
  );
  assert.match(
    parseNative(SCHEDULER).text(),
    /missedTasks/,
    "Android would drop reminders that fall due while the phone is off",
  );

  const entitlements = projects.readPlist("ios/Shuttertick/Shuttertick.entitlements");
  assert(!("aps-environment" in entitlements), "iOS asks for push, which the app doesn't use");
  assert(
    entitlements["com.apple.developer.usernotifications.time-sensitive"],
    "iOS would hold reminders back during a Focus",
  );
  const { UIBackgroundModes, BGTaskSchedulerPermittedIdentifiers } = projects.infoPlist;
  assert.match(String(UIBackgroundModes), /processing/, "iOS can't refresh in the background");
  assert.match(String(BGTaskSchedulerPermittedIdentifiers), /backgroundtask\.processing/);
};
