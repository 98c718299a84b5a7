import { chooseSync } from "@packages/core/commands/sync/chooseSync";
import { completeTask } from "@packages/core/commands/task/completeTask";
import { createTask } from "@packages/core/commands/task/createTasks";
import type { OpenCore } from "@packages/core/openCore";
import { requireTask } from "@packages/core/rows/task/taskRows";
import { dueFromText } from "@packages/domain/due/due";
import type { TaskDraft } from "@packages/domain/task/taskSchema";

import type { TestPorts } from "../testPorts";

export type App = OpenCore & { ports: TestPorts };

export const DAILY = { mode: "fixed", interval: 1, unit: "day" } as const;

export function present<Value>(value: Value | null | undefined): Value {
  if (!value) throw new Error("A step before this one had no effect");
  return value;
}

export const add = (app: App, title: string, due: string, more: Partial<TaskDraft>) =>
  app.store.write((tx) => createTask(tx, { title, due: dueFromText(due), ...more }));

/** Gives the next instance. */
export const tick = (app: App, id: string) =>
  app.store.write(async (tx) => {
    await completeTask(tx, id);
    return present((await requireTask(tx.db, id)).successorId);
  });

export async function switchSyncOn(app: App): Promise<void> {
  for (const [kind, id] of [
    ["calendar", "Personal"],
    ["reminders", "To do"],
  ] as const) {
    app.ports.permissions.set(kind, "granted");
    await app.store.write((tx) => chooseSync(tx, kind, { isOn: true, readIds: [id], writeId: id }));
  }
  await app.runner.settle();
}
