import type { OpenCore } from "@packages/core/openCore";
import { answerInBackground } from "@packages/core/services/reminder/answerNotification";
import {
  type NotificationTaskPayload,
  registerTaskAsync,
  setNotificationHandler,
} from "expo-notifications";
import { defineTask } from "expo-task-manager";
import { Platform } from "react-native";

import { unpackRequest, unpackResponse } from "../device/notificationContent";

const TASK = "notification-action";

export function registerNotificationWork(getCore: () => Promise<OpenCore>): void {
  // Without a handler, a notification that comes while the app is open is never shown.
  setNotificationHandler({
    async handleNotification({ request }) {
      const isReminder = unpackRequest(request) !== null;
      return {
        shouldShowList: true,
        shouldShowBanner: isReminder,
        shouldPlaySound: isReminder,
        shouldSetBadge: false,
      };
    },
  });

  if (Platform.OS !== "android") return;
  defineTask<NotificationTaskPayload>(TASK, async ({ data }) => {
    const response = "actionIdentifier" in data && unpackResponse(data);
    if (!response || response.opensApp) return;
    const core = await getCore();
    await answerInBackground(core, response);
    await core.runner.settle();
  });
  registerTaskAsync(TASK).catch(console.error);
}
