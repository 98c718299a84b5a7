import { turboModule } from "../../host/define";
import type { Device } from "../../host/device";
import { WINDOW } from "../../host/views";

const constants = (name: string, read: (phone: Device) => object) =>
  turboModule(name, (phone) => ({
    getConstants: () => read(phone),
    forceTouchAvailable: undefined,
  }));

const screen = { ...WINDOW, scale: 3, fontScale: 1 };

export default [
  constants("PlatformConstants", ({ platform }) =>
    platform === "ios"
      ? { osVersion: "26.0", systemName: "iOS", interfaceIdiom: "phone", isTesting: false }
      : { Version: 36, Release: "16", uiMode: "normal", isTesting: false },
  ),
  constants("SourceCode", ({ platform }) => ({
    scriptURL:
      platform === "ios"
        ? "file:///Shuttertick.app/main.jsbundle"
        : "assets://index.android.bundle",
  })),
  constants("DeviceInfo", () => ({ Dimensions: { window: screen, screen } })),
  constants("I18nManager", () => ({ isRTL: false, doLeftAndRightSwapInRTL: true })),
];
