import { expoModule, ignored, phoneState, turboModule } from "../host/define";
import type { Device } from "../host/device";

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
