import assert from "node:assert/strict";
import { readFileSync } from "node:fs";

import type { GeneratedProjects, NativeCheck } from "../generatedProjects";

const MANIFEST = "android/src/main/AndroidManifest.xml";

const receiverIn = (manifest: string, name: string) =>
  new RegExp(`<receiver[^>]*\\.${name}".*?</receiver>`, "s").exec(manifest)?.[0] ?? "";
const actionsIn = (xml: string) => xml.match(/(?<=<action android:name=")[^"]+/g);

/** The library's receiver keeps its own events, and ours takes each of its restarts. */
function checkRestarts({ manifest, read }: GeneratedProjects): void {
  const library = readFileSync(`node_modules/expo-notifications/${MANIFEST}`, "utf8");
  const [ownEvent, ...restarts] = actionsIn(receiverIn(library, "NotificationsService")) ?? [];
  const replacement = receiverIn(manifest, "NotificationsService");
  const ours = receiverIn(read(`modules/exact-alarms/${MANIFEST}`), "RestartReceiver");
  assert.match(
    replacement,
    /tools:node="replace"/,
    "Android would drop reminders that fall due while the phone is off",
  );
  assert.deepEqual(actionsIn(replacement), [ownEvent]);
  assert.deepEqual(actionsIn(ours), restarts);
}

export const check: NativeCheck = (projects) => {
  projects.requirePermission("SCHEDULE_EXACT_ALARM");
  assert.match(
    projects.manifest,
    /default_notification_icon/,
    "Android lacks our notification icon",
  );
  checkRestarts(projects);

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
