import { ignored, turboModule } from "../../host/define";

const EVENTS = ["addListener", "removeListeners"];

export default [
  turboModule("Appearance", (_phone, app) => {
    let colorScheme = "light";
    return {
      getColorScheme: () => colorScheme,
      setColorScheme(wanted: string) {
        colorScheme = wanted === "dark" ? "dark" : "light";
        app.emitDeviceEvent("appearanceChanged", { colorScheme });
      },
      ...ignored(...EVENTS),
    };
  }),
  turboModule("StatusBarManager", () => ({
    getConstants: () => ({ HEIGHT: 47, DEFAULT_BACKGROUND_COLOR: 0 }),
    ...ignored("setStyle", "setHidden", "setColor", "setTranslucent", ...EVENTS),
    setNetworkActivityIndicatorVisible() {},
  })),
  turboModule("KeyboardObserver", () => ignored(...EVENTS)),
  turboModule("SoundManager", () => ignored("playTouchSound")),
  turboModule("DeviceEventManager", (phone) => ({
    invokeDefaultBackPressHandler: () => phone.lifecycle.setForeground(false),
  })),
];
