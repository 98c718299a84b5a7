import assert from "node:assert/strict";

import { expoModule } from "../host/define";
import type { Device } from "../host/device";
import { registerTask, startTask, tasksFinished } from "./taskManager";

const STATUS_AVAILABLE = 2;
const RESULT_SUCCESS = 1;

/** The system gives the app some time in the background. */
export async function runPeriodicTask(phone: Device): Promise<void> {
  const result = startTask(phone, "periodic", null);
  await tasksFinished(phone);
  assert.equal(await result, RESULT_SUCCESS, "The periodic task failed");
}

export default expoModule("ExpoBackgroundTask", (phone) => ({
  getStatusAsync: async () => STATUS_AVAILABLE,
  registerTaskAsync: async (name: string) => registerTask(phone, name, "periodic"),
}));
