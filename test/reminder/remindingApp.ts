import { createTask } from "@packages/core/commands/task/createTasks";
import { tasks } from "@packages/core/rows/task/taskTables";
import { dueFromText, dueToText } from "@packages/domain/due/due";
import type { TaskDraft, TaskStatus } from "@packages/domain/task/taskSchema";
import { momentAt } from "@packages/domain/time/timeZone";
import type { LocalNotification } from "@packages/platform/notifier";
import { eq } from "drizzle-orm";

import { instantOfText } from "../fakeClock";
import { type TestApp, launchTestApp } from "../testApp";
import type { TestPhoneOptions } from "../testPorts";

export const ZONES = [
  "Europe/Berlin",
  "America/New_York",
  "Pacific/Auckland",
  "Asia/Kolkata",
  "Australia/Lord_Howe",
];

export async function launchReminding(options?: TestPhoneOptions): Promise<TestApp> {
  const app = await launchTestApp(options);
  app.ports.permissions.set("notifications", "granted");
  return app;
}

/** Times here are wall times, such as "2027-01-07T09:30". */
export const addTask = (app: TestApp, title: string, due: string, more?: Partial<TaskDraft>) =>
  app.write((tx) => createTask(tx, { title, due: dueFromText(due), ...more }));

export const tasksThatAre = (app: TestApp, status: TaskStatus) =>
  app.read((db) => db.select().from(tasks).where(eq(tasks.status, status)).orderBy(tasks.due));

export const wallTimes = ({ ports }: TestApp, notifications: LocalNotification[]) =>
  notifications.map(({ at }) => dueToText(momentAt(at, ports.clock.timeZone())));

export async function pendingTimes(app: TestApp): Promise<string[]> {
  await app.runner.settle();
  return wallTimes(app, await app.ports.notifier.pending());
}

export async function waitUntil({ runner, ports: { clock } }: TestApp, wallTime: string) {
  await runner.settle();
  clock.advance(instantOfText(wallTime, clock.timeZone()) - clock.now());
}
