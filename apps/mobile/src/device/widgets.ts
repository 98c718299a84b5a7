import type { Widgets } from "@packages/platform/widgets";
import { Platform } from "react-native";

import { appWidgets } from "../../modules/app-widgets";

export const createWidgets = (): Widgets => ({
  system: () => (Platform.OS === "ios" ? "ios" : "android"),
  publish: ({ phone, watch }) => appWidgets().publish(JSON.stringify(phone), JSON.stringify(watch)),
  inbox: () => appWidgets().inbox(),
  isLiveAllowed: async () => appWidgets().isLiveAllowed(),
  onAction(listener) {
    const subscription = appWidgets().addListener("onAction", listener);
    return () => subscription.remove();
  },
});
