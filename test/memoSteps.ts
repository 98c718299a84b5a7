import { createTask } from "@packages/core/commands/task/createTasks";
import { selectAttachments } from "@packages/core/rows/attachment/attachmentRows";
import { type RecordingTarget, startRecording } from "@packages/core/services/memo/startRecording";
import { vi } from "vitest";

import { type TestApp, launchTestApp } from "./testApp";

export async function launchWithTask() {
  const app = await launchTestApp();
  return { app, taskId: await app.write((tx) => createTask(tx, { title: "Fix shelf" })) };
}

export async function openMicrophone(app: TestApp, target: RecordingTarget) {
  const recording = startRecording(app, target);
  await vi.waitUntil(app.ports.recorder.isOpen, { interval: 1, timeout: 30_000 });
  return recording;
}

export const readMemos = (app: TestApp) => app.read(selectAttachments);
