import assert from "node:assert/strict";

import { expoModule, phoneState } from "../../host/define";
import type { Device } from "../../host/device";
import { registerTask, startTask, tasksFinished } from "../taskManager";
import { type Button, centre, contentOf, serialized } from "./centre";

const PLAIN_TAP: Button = {
  identifier: "expo.modules.notifications.actions.DEFAULT",
  buttonTitle: "",
};

const responses = phoneState(() => ({ last: null as object | null }));

function buttonOn(phone: Device, id: string, title: string): Button {
  const buttons = centre(phone).categories.get(contentOf(phone, id).categoryIdentifier ?? "");
  const button = buttons?.find(({ buttonTitle }) => buttonTitle.startsWith(title));
  return button ?? assert.fail(`The notification has no button "${title}"`);
}

/** Hands a tap to the app, as ExpoHandlingDelegate.kt and EmitterModule.swift do. */
export async function respond(phone: Device, title: string, buttonTitle?: string) {
  const shown = (await phone.notifier.delivered()).findLast(({ body }) => body.title === title);
  assert(shown, `No notification "${title}" is showing`);
  const button = buttonTitle ? buttonOn(phone, shown.id, buttonTitle) : PLAIN_TAP;
  const response = { actionIdentifier: button.identifier, notification: serialized(phone, shown) };

  // On Android a button leaves the notification where it is.
  if (phone.platform === "ios" || !buttonTitle) await phone.notifier.dismiss(shown.id);
  else if (!phone.lifecycle.isForeground()) void startTask(phone, "notification", response);

  responses(phone).last = response;
  phone.app?.emit("ExpoNotificationsEmitter", "onDidReceiveNotificationResponse", response);
  return { opensApp: button.options?.opensAppToForeground ?? true };
}

/** Taps the newest notification with this title, or a button on it. */
export async function tapNotification(phone: Device, title: string, buttonTitle?: string) {
  const { opensApp } = await respond(phone, title, buttonTitle);
  if (opensApp || phone.lifecycle.isForeground()) await phone.open();
  await tasksFinished(phone);
}

export default [
  expoModule("ExpoNotificationsEmitter", (phone, app) => {
    const forget = () => {
      responses(phone).last = null;
    };
    app.onStop(forget);
    return {
      getLastNotificationResponse: () => responses(phone).last,
      clearLastNotificationResponse: forget,
    };
  }),
  expoModule("ExpoBackgroundNotificationTasksModule", (phone) => ({
    registerTaskAsync: async (name: string) => registerTask(phone, name, "notification"),
  })),
];
