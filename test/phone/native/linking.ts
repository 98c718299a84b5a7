import { mkdirSync, writeFileSync } from "node:fs";
import { join } from "node:path";

import { expoModule, ignored, phoneState, turboModule } from "../host/define";
import type { Device } from "../host/device";
import { lent, uriOf } from "./fileUris";

/** `opened` is what the app has handed to other apps. */
export const links = phoneState(() => ({ latest: null as string | null, opened: [] as string[] }));

export function sendLink(phone: Device, url: string): void {
  links(phone).latest = url;
  phone.app?.emitDeviceEvent("url", { url });
}

/** Opens the app through a link, as a widget or another app does. */
export function openLink(phone: Device, url: string): Promise<void> {
  sendLink(phone, url);
  return phone.open();
}

/** The link by which "Open with" hands over a file: a copy on iOS, and a loan on Android. */
export function linkToFile(phone: Device, name: string, content: string): string {
  const isIos = phone.platform === "ios";
  const folder = isIos ? join(phone.folders.documents, "Inbox") : phone.folders.outside;
  mkdirSync(folder, { recursive: true });
  writeFileSync(join(folder, name), content);
  const uri = uriOf(join(folder, name));
  return isIos ? uri : lent(uri);
}

const reactNativeLinking = (phone: Device) => ({
  getInitialURL: async () => links(phone).latest,
  openURL: async (url: string) => void links(phone).opened.push(url),
  openSettings: async () => void links(phone).opened.push("app-settings:"),
  ...ignored("addListener", "removeListeners"),
});

export default [
  expoModule("ExpoLinking", (phone) => ({
    getLinkingURL: () => links(phone).latest,
    clearInitialURL() {
      links(phone).latest = null;
    },
  })),
  turboModule("LinkingManager", reactNativeLinking),
  turboModule("IntentAndroid", reactNativeLinking),
];
