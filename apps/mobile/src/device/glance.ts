import type { Glance } from "@packages/platform/glance";
import { Platform } from "react-native";

import { glanceSurfaces } from "../../modules/glance-surfaces";

export const createGlance = (): Glance => ({
  system: () => (Platform.OS === "ios" ? "ios" : "android"),
  publish: ({ phone, watch }) =>
    glanceSurfaces().publish(JSON.stringify(phone), JSON.stringify(watch)),
  inbox: () => glanceSurfaces().inbox(),
  isLiveAllowed: async () => glanceSurfaces().isLiveAllowed(),
  onAction(listener) {
    const subscription = glanceSurfaces().addListener("onAction", listener);
    return () => subscription.remove();
  },
});
