import { notificationId } from "@packages/domain/reminder/notificationId";
import { occurrenceOf } from "@packages/domain/repeat/occurrences";
import type { Translate } from "@packages/i18n/translate";
import type { NotifierLabels } from "@packages/platform/notifier";

import { readTranslator } from "../../queries/settings/translator";
import type { Task } from "../../rows/task/taskTables";
import type { Core } from "../core";

export const notifierLabels = (t: Translate): NotifierLabels => ({
  channel: t("reminder.title"),
  done: t("task.done"),
  snooze: t("reminder.snooze"),
});

/** Shows a task's notification at once, with Done and Snooze. It stays until the task is dealt with. */
export async function showTaskNotification(
  { ports, store }: Core,
  task: Pick<Task, "id" | "title" | "due" | "requireProof">,
  describe: (t: Translate) => string,
) {
  const { t } = await store.read((db) => readTranslator(db, ports.region()));
  const target = { taskId: task.id, occurrence: task.due && occurrenceOf(task.due) };
  const at = ports.clock.now();
  await ports.notifier.setLabels(notifierLabels(t));
  return ports.notifier.schedule(notificationId(target, at), at, {
    title: task.title,
    text: describe(t),
    target,
    needsProof: task.requireProof,
  });
}
