import { isOutdated } from "@packages/domain/reminder/notificationTime";
import { type Occurrence, ifComing } from "@packages/domain/repeat/occurrences";
import { type Instant, MINUTE_MS } from "@packages/domain/time/wallTime";
import type { NotificationResponse } from "@packages/platform/notifier";

import { completeTask } from "../../commands/task/completeTask";
import { describeFailure } from "../../lib/refusal";
import { findOpenInstance } from "../../queries/repeat/findOpenInstance";
import { saveSnooze } from "../../rows/reminder/snoozeRows";
import type { Task } from "../../rows/task/taskTables";
import type { Tx } from "../../store/store";
import type { Core } from "../core";
import { showTaskNotification } from "./showTaskNotification";

const SNOOZE_MS = 10 * MINUTE_MS;

/** What is left for the screen to do or say. */
export type Outcome =
  | { kind: "nothing" }
  | { kind: "open"; taskId: string; occurrence?: Occurrence }
  | { kind: "needsProof" | "completed"; task: Task }
  | { kind: "snoozed"; task: Task; until: Instant };

async function carryOut(tx: Tx, response: NotificationResponse): Promise<Outcome> {
  const { notification, action, tappedAt } = response;
  if (!notification.body.target) return { kind: "nothing" };
  const { taskId, occurrence } = notification.body.target;
  const task = await findOpenInstance(tx.db, taskId, occurrence);
  if (action === "open")
    return { kind: "open", taskId: task?.id ?? taskId, occurrence: ifComing(task, occurrence) };
  if (!task) return { kind: "nothing" };
  if (action === "snooze") {
    if (isOutdated(notification, task.due, tx.now.zone)) return { kind: "nothing" };
    const until = tappedAt + SNOOZE_MS;
    await saveSnooze(tx, task, { occurrence, until });
    return { kind: "snoozed", task, until };
  }
  if (task.requireProof) return { kind: "needsProof", task };
  await completeTask(tx, task.id, { source: "notification", at: tappedAt, occurrence });
  return { kind: "completed", task };
}

/** Safe to call twice: Android can hand one tap to both the background task and the open app. */
export async function answerNotification(
  { store, ports }: Core,
  response: NotificationResponse,
): Promise<Outcome> {
  const outcome = await store.write((tx) => carryOut(tx, response));
  await ports.notifier.dismiss(response.notification.id);
  return outcome;
}

/**
 * In the background the app can't open the camera or show a toast, so it notifies again, saying
 * what stopped the action.
 */
export async function answerInBackground(core: Core, response: NotificationResponse) {
  try {
    const outcome = await answerNotification(core, response);
    if (outcome.kind === "needsProof")
      await showTaskNotification(core, outcome.task, (t) => t("proof.needed"));
  } catch (error) {
    const { target } = response.notification.body;
    const task =
      target &&
      (await core.store.read((db) => findOpenInstance(db, target.taskId, target.occurrence)));
    if (!task) throw error;
    await showTaskNotification(core, task, (t) => describeFailure(error, t));
  }
}
