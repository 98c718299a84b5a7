import type { NotificationBody } from "@packages/domain/reminder/notificationBody";
import type { Instant } from "@packages/domain/time/wallTime";
import type { Notifier, NotifierLabels } from "@packages/platform/notifier";
import { dequal } from "dequal";
import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import { exactAlarms } from "../../modules/exact-alarms";
import {
  CHANNEL,
  opensApp,
  packContent,
  unpackRequest,
  unpackResponse,
} from "./notificationContent";
import { isTooSoon, triggerFor } from "./notificationTrigger";

const isPunctual = () => Platform.OS !== "android" || exactAlarms().areAllowed();

async function register(labels: NotifierLabels): Promise<void> {
  if (Platform.OS === "android") {
    await Notifications.setNotificationChannelAsync(CHANNEL, {
      name: labels.channel,
      importance: Notifications.AndroidImportance.HIGH,
      enableVibrate: true,
    });
  }
  for (const category of ["task", "proof"]) {
    await Notifications.setNotificationCategoryAsync(
      category,
      (["done", "snooze"] as const).map((action) => ({
        identifier: action,
        buttonTitle: labels[action],
        options: { opensAppToForeground: opensApp(action, category === "proof") },
      })),
    );
  }
}

const post = (id: string, at: Instant, body: NotificationBody) =>
  Notifications.scheduleNotificationAsync({
    identifier: id,
    content: packContent(at, body),
    trigger: triggerFor(at, body.zone),
  });

export function createNotifier(): Notifier {
  let registered: NotifierLabels | undefined;
  let armedAsPunctual: boolean | undefined;

  return {
    async setLabels(labels) {
      if (!dequal(labels, registered)) await register(labels);
      registered = labels;
    },
    async schedule(id, at, body) {
      if (!(await Notifications.getPermissionsAsync()).granted) return "denied";
      // On Android, one that is shown at once leaves an earlier alarm with its id standing.
      if (isTooSoon(at)) await Notifications.cancelScheduledNotificationAsync(id);
      await post(id, at, body);
      return "scheduled";
    },
    cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
    async pending() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      const pending = requests.flatMap((request) => unpackRequest(request) ?? []);
      // On Android this list is the library's own. A force stop, or a change of the permission for
      // exact alarms, leaves it as it was while the alarms behind it are gone or inexact.
      if (Platform.OS === "android" && armedAsPunctual !== isPunctual()) {
        for (const { id, at, body } of pending) if (!isTooSoon(at)) await post(id, at, body);
        armedAsPunctual = isPunctual();
      }
      return pending;
    },
    async delivered() {
      const shown = await Notifications.getPresentedNotificationsAsync();
      return shown.flatMap(({ request }) => unpackRequest(request) ?? []);
    },
    dismiss: (id) => Notifications.dismissNotificationAsync(id),
    async setBadge(count) {
      // Android's launchers count notifications themselves, and there a badge of 0 removes them all.
      if (Platform.OS === "ios") await Notifications.setBadgeCountAsync(count);
    },
    onResponse(listener) {
      const hear = (raw: Notifications.NotificationResponse | null, isFromLaunch = false) => {
        Notifications.clearLastNotificationResponse();
        const response = raw && unpackResponse(raw);
        // A button that doesn't open the app was answered by the background task when it was tapped.
        if (response && (response.opensApp || !isFromLaunch)) listener(response);
      };
      const subscription = Notifications.addNotificationResponseReceivedListener(hear);
      hear(Notifications.getLastNotificationResponse(), true);
      return () => subscription.remove();
    },
    isPunctual,
    openPunctualitySettings: () => exactAlarms().openSettings(),
  };
}
