import type { OpenCore } from "@packages/core/openCore";
import { BackgroundTaskResult, registerTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";

const TASK = "refresh";
// The shortest interval that Android allows. Both systems may run the task less often.
const EVERY_MINUTES = 15;

/** The app's one periodic task: it runs every reconciler. */
export function registerRefreshWork(getCore: () => Promise<OpenCore>): void {
  defineTask(TASK, async () => {
    try {
      const { runner } = await getCore();
      await runner.reconcile().finally(runner.settle);
      return BackgroundTaskResult.Success;
    } catch (error) {
      console.error(error);
      return BackgroundTaskResult.Failed;
    }
  });
  registerTaskAsync(TASK, { minimumInterval: EVERY_MINUTES }).catch(console.error);
}
