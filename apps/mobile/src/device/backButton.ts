import type { Unsubscribe } from "@packages/platform/subscription";
import { BackHandler, Platform } from "react-native";

/** Android's Back calls `listener`, and no longer leaves the screen. The newest listener gets it. */
export function takeOverBackButton(listener: () => void): Unsubscribe {
  if (Platform.OS !== "android") return () => {};
  const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
    listener();
    return true;
  });
  return () => subscription.remove();
}
