import assert from "node:assert/strict";

import { expoModule } from "../host/define";
import type { Device } from "../host/device";
import { startBackgroundWork } from "./reactNative/appState";

const TIME_LIMIT_MS = 30_000;

/** Ticks a row of the widget, which starts a closed app with no screen. */
export async function tickOnWidget(phone: Device, title: string): Promise<void> {
  const row = phone.widgets.face()?.rows.find((each) => each.title === title);
  await phone.widgets.tick(row ?? assert.fail(`The widget doesn't show "${title}"`));
  const work = startBackgroundWork(phone, "glance-inbox");
  // iOS is never told that the work is done.
  if (phone.platform === "ios") await phone.wait(1000).then(work.finish);
  await phone.until(() => assert(!work.isRunning(), "The task never ended"), TIME_LIMIT_MS);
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
