import type { OpenCore } from "@packages/core/openCore";
import { AppRegistry, AppState, Platform } from "react-native";

import { appWidgets } from "../../modules/app-widgets";

// TickReceiver.kt starts it.
const TASK = "glance-inbox";

/** Applies a tick at once, also when no screen is open. */
export function registerWidgetWork(getCore: () => Promise<OpenCore>): void {
  async function applyInbox(): Promise<void> {
    try {
      const { runner } = await getCore();
      await runner.reconcile(["widgets"]).finally(runner.settle);
    } catch (error) {
      console.error(error);
    }
  }

  if (Platform.OS === "android") AppRegistry.registerHeadlessTask(TASK, () => applyInbox);
  // iOS launches the app for an action, which is then in the inbox before anything here listens.
  else if (AppState.currentState === "background") {
    appWidgets().addListener("onAction", applyInbox);
    void applyInbox();
  }
}
