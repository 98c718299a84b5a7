import assert from "node:assert/strict";

import { expoModule } from "../host/define";
import type { Device } from "../host/device";
import { startBackgroundWork } from "./reactNative/appState";

const TIME_LIMIT_MS = 30_000;

/** HeadlessWorker.kt. iOS only starts the app, and is never told that the work is done. */
async function runWithNoScreen(phone: Device, task: string): Promise<void> {
  const work = startBackgroundWork(phone, task);
  if (phone.platform === "ios") await phone.wait(1000).then(work.finish);
  await phone.until(() => assert(!work.isRunning(), "The task never ended"), TIME_LIMIT_MS);
}

export async function tickOnWidget(phone: Device, title: string): Promise<void> {
  const row = phone.widgets.face()?.rows.find((each) => each.title === title);
  await phone.widgets.tick(row ?? assert.fail(`The widget doesn't show "${title}"`));
  await runWithNoScreen(phone, "glance-inbox");
}

/** Only Android tells a closed app: ClockReceiver.kt. */
export async function flyTo(phone: Device, zone: string): Promise<void> {
  phone.clock.setZone(zone);
  if (phone.platform === "android") await runWithNoScreen(phone, "clock-changed");
}

export default expoModule("AppWidgets", ({ widgets, permissions, platform }, app) => {
  widgets.onAction(() => app.emit("AppWidgets", "onAction"));
  return {
    publish: async (phone: string, watch: string) =>
      widgets.publish({ phone: JSON.parse(phone), watch: JSON.parse(watch) }),
    inbox: widgets.inbox,
    isLiveAllowed: () => platform === "ios" || permissions.stateOf("notifications") === "granted",
  };
});
