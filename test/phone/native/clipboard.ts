import { expoModule, nativeView, phoneState } from "../host/define";

export const clipboard = phoneState(() => ({ text: "" }));

export default [
  expoModule("ExpoClipboard", (phone) => ({
    isPasteButtonAvailable: phone.platform === "ios" || undefined,
    getStringAsync: async () => clipboard(phone).text,
    async setStringAsync(text: string) {
      clipboard(phone).text = text;
      return true;
    },
    ViewPrototypes: {},
  })),
  nativeView("ViewManagerAdapter_ExpoClipboard", {}),
];
