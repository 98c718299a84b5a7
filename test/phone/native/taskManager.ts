import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";

import { NativeError } from "../host/bridge";
import { expoModule, phoneState } from "../host/define";
import type { Device } from "../host/device";
import { startBackgroundWork } from "./reactNative/appState";

/** The library that runs a task. */
type Consumer = "periodic" | "geofencing" | "notification";

const EVENT_NAME = "TaskManager.executeTask";
// TaskService.java allows this long.
const TIME_LIMIT_MS = 15_000;

const tasks = phoneState(() => ({
  registered: new Map<string, Consumer>(),
  running: new Map<string, (result: unknown) => void>(),
}));

export const registerTask = (phone: Device, name: string, consumer: Consumer): void =>
  void tasks(phone).registered.set(name, consumer);

/**
 * Starts the app if it must, and gives what the task returns. An app that is not on screen is ended
 * with its last task, so whatever a task doesn't wait for is lost, as it may be on a phone.
 */
export function startTask(phone: Device, consumer: Consumer, data: object | null) {
  const { registered, running } = tasks(phone);
  const taskName = [...registered.keys()].find((name) => registered.get(name) === consumer);
  assert(taskName, `The app has registered no ${consumer} task`);
  const app = phone.wake();
  const work = startBackgroundWork(phone, "expo-task-manager");
  const eventId = randomUUID();
  app.emit("ExpoTaskManager", EVENT_NAME, {
    data,
    error: null,
    executionInfo: { eventId, taskName },
  });

  return new Promise((resolve) =>
    running.set(eventId, (result) => {
      running.delete(eventId);
      work.finish();
      if (running.size === 0 && !phone.lifecycle.isForeground()) phone.kill();
      resolve(result);
    }),
  );
}

export const tasksFinished = (phone: Device): Promise<void> =>
  phone.until(() => assert(tasks(phone).running.size === 0, "A task never ended"), TIME_LIMIT_MS);

export default expoModule("ExpoTaskManager", (phone, app) => {
  const { registered, running } = tasks(phone);
  app.onStop(() => running.clear());
  return {
    EVENT_NAME,
    isTaskRegisteredAsync: async (name: string) => registered.has(name),
    async unregisterTaskAsync(name: string) {
      if (!registered.has(name)) throw new NativeError("E_TASK_NOT_FOUND", `No task ${name}`);
      if (registered.get(name) === "geofencing") await phone.geofences.watch([]);
      registered.delete(name);
    },
    notifyTaskFinishedAsync: async (_name: string, done: { eventId: string; result: unknown }) =>
      running.get(done.eventId)?.(done.result),
  };
});
