import assert from "node:assert/strict";

import { instantOf, momentAt } from "@packages/domain/time/timeZone";
import type { LocalNotification, NotifierLabels } from "@packages/platform/notifier";

import { NativeError } from "../../host/bridge";
import { expoModule } from "../../host/define";
import { type Content, centre, serialized } from "./centre";

type Trigger = { channelId?: string } & (
  | { type: "channel" }
  | { type: "date"; timestamp: number }
  | ({ type: "calendar" } & Record<"year" | "month" | "day" | "hour" | "minute", number>)
);

/** Null is at once. */
function timeOf(trigger: Trigger | null, zone: string): number | null {
  if (!trigger || trigger.type === "channel") return null;
  if (trigger.type === "date") return trigger.timestamp;
  assert.equal(trigger.type, "calendar", "No other trigger has a fake");
  const { year, month, day, hour, minute } = trigger;
  return instantOf(momentAt(Date.UTC(year, month - 1, day, hour, minute), "UTC"), zone);
}

export default expoModule("ExpoNotificationScheduler", (phone) => {
  const { notifier, clock } = phone;
  const { contents, categories, channels } = centre(phone);
  const isIos = phone.platform === "ios";
  // The system itself needs no labels: here the channel and the category are checked instead.
  void notifier.setLabels({} as NotifierLabels);

  async function schedule(id: string, content: Content, trigger: Trigger | null) {
    const category = content.categoryIdentifier;
    assert(!category || categories.has(category), "This notification would lack its buttons");
    assert(isIos || channels.has(String(trigger?.channelId)), "This notification has no channel");

    const at = timeOf(trigger, clock.timeZone());
    const hasPassed = at !== null && at <= clock.now();
    if (isIos ? hasPassed && trigger?.type === "date" : trigger?.type === "calendar")
      throw new NativeError("ERR_NOTIFICATIONS_FAILED_TO_SCHEDULE");
    if (hasPassed) return notifier.cancel(id);

    const earlier = (await notifier.pending()).find((each) => each.id === id);
    const zone = trigger?.type === "calendar" ? clock.timeZone() : undefined;
    const shown = { title: content.title, text: content.body, zone } as LocalNotification["body"];
    contents.set(id, structuredClone(content));
    await notifier.schedule(id, at ?? clock.now(), shown);
    // ExpoSchedulingDelegate.kt: one that is shown at once leaves an alarm with its id standing.
    if (!isIos && at === null && earlier) await notifier.schedule(id, earlier.at, earlier.body);
  }

  return {
    scheduleNotificationAsync: (id: string, content: Content, trigger: Trigger | null) =>
      schedule(id, content, trigger).then(() => id),
    cancelScheduledNotificationAsync: notifier.cancel,
    getAllScheduledNotificationsAsync: async () =>
      (await notifier.pending()).map((each) => serialized(phone, each).request),
  };
});
