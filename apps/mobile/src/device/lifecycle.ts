import type { Lifecycle } from "@packages/platform/lifecycle";
import { AppState } from "react-native";

export const createLifecycle = (): Lifecycle => ({
  isForeground: () => AppState.currentState === "active",
  onForegroundChange(listener) {
    const subscription = AppState.addEventListener("change", (state) =>
      listener(state === "active"),
    );
    return () => subscription.remove();
  },
});
