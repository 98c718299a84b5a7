import assert from "node:assert/strict";

import type { LocalNotification } from "@packages/platform/notifier";

import { phoneState } from "../../host/define";
import type { Device } from "../../host/device";

export type Content = { title: string; body: string; categoryIdentifier?: string; data?: object };
export type Button = {
  identifier: string;
  buttonTitle: string;
  options?: { opensAppToForeground?: boolean };
};

/** `phone.notifier` keeps the times and fires. This is the rest of what the systems store. */
export const centre = phoneState(() => ({
  contents: new Map<string, Content>(),
  categories: new Map<string, Button[]>(),
  channels: new Map<string, { importance: number }>(),
}));

export const contentOf = (phone: Device, id: string): Content =>
  centre(phone).contents.get(id) ?? assert.fail(`The app never scheduled ${id}`);

/** NotificationSerializer.java hands the data over as text, and the iOS records as an object. */
export function serialized(phone: Device, { id, at }: LocalNotification) {
  const { data, ...rest } = contentOf(phone, id);
  const isIos = phone.platform === "ios";
  const content = isIos ? { ...rest, data } : { ...rest, dataString: JSON.stringify(data) };
  const trigger = isIos
    ? { type: "timeInterval", seconds: (at - phone.clock.now()) / 1000, repeats: false }
    : { type: "date", value: at, repeats: false };
  return { date: isIos ? at / 1000 : at, request: { identifier: id, content, trigger } };
}
