import type { OpenCore } from "@packages/core/openCore";
import { AppRegistry, Platform } from "react-native";

// ClockReceiver.kt starts it.
const TASK = "clock-changed";

/** Moves Android's alarms when the time zone or the clock changes. iOS moves its own. */
export function registerClockWork(getCore: () => Promise<OpenCore>): void {
  if (Platform.OS !== "android") return;
  async function replan(): Promise<void> {
    const { runner } = await getCore();
    await runner.reconcile(["alerts", "widgets"]).finally(runner.settle);
  }
  AppRegistry.registerHeadlessTask(TASK, () => () => replan().catch(console.error));
}
