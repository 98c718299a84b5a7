import {
  type NotificationBody,
  packedNotificationSchema,
} from "@packages/domain/reminder/notificationBody";
import { parseJson } from "@packages/domain/text/parseJson";
import type { Instant } from "@packages/domain/time/wallTime";
import type { LocalNotification, NotificationResponse } from "@packages/platform/notifier";
import type * as Notifications from "expo-notifications";
import { Platform } from "react-native";

export const CHANNEL = "reminders";

type Action = NotificationResponse["action"];

/** Only Android hands a button's tap to a closed app. Elsewhere the app opens, so that it isn't lost. */
export const opensApp = (action: Action, needsProof: boolean): boolean =>
  Platform.OS !== "android" || action === "open" || (action === "done" && needsProof);

export const packContent = (
  at: Instant,
  body: NotificationBody,
): Notifications.NotificationContentInput => ({
  title: body.title,
  body: body.text,
  sound: true,
  interruptionLevel: body.target ? "timeSensitive" : "active",
  ...(body.target && { categoryIdentifier: body.needsProof ? "proof" : "task" }),
  // iOS hands no instant back with a trigger, so the time travels here. As one string, the
  // whole comes back from both systems exactly as it went in.
  data: { reminder: JSON.stringify({ at, body }) },
});

/** Null for a notification that something else posted, such as Today on the lock screen. */
export function unpackRequest({
  identifier,
  content,
}: Notifications.NotificationRequest): LocalNotification | null {
  // Android's background task gets the data still unparsed.
  const data = content.data ?? ("dataString" in content && JSON.parse(String(content.dataString)));
  if (typeof data?.reminder !== "string") return null;
  const packed = packedNotificationSchema.safeParse(parseJson(data.reminder)).data;
  return packed ? { id: identifier, ...packed } : null;
}

export function unpackResponse(raw: Notifications.NotificationResponse) {
  const notification = unpackRequest(raw.notification.request);
  if (!notification) return null;
  const button = raw.actionIdentifier;
  const action: Action = button === "done" || button === "snooze" ? button : "open";
  return {
    notification,
    action,
    tappedAt: Date.now(),
    opensApp: opensApp(action, notification.body.needsProof),
  };
}
