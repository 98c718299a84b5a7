import { useEffect, useEffectEvent } from "react";

import { readSuccessor } from "@packages/core/queries/repeat/successorQueries";
import { answerNotification } from "@packages/core/services/reminder/answerNotification";
import { momentAt } from "@packages/domain/time/timeZone";
import type { NotificationResponse } from "@packages/platform/notifier";

import { useCore } from "../../hooks/useCore";
import { useTranslator } from "../../hooks/useTranslator";
import { openScreen } from "../../navigation/routes";
import { attempt } from "../../state/failures";
import { showToast } from "../../state/toast";
import { useCompletion } from "../task/useCompletion";

/** Answers taps on notifications and their buttons, including the one that launched the app. */
export function useNotificationResponses(): void {
  const core = useCore();
  const { t, formats } = useTranslator();
  const { offerUndo } = useCompletion();

  const answer = useEffectEvent(async (response: NotificationResponse) => {
    const outcome = await answerNotification(core, response);
    if (outcome.kind === "nothing") return;
    if (outcome.kind === "open")
      return openScreen("TaskDetail", { taskId: outcome.taskId, occurrence: outcome.occurrence });

    const { id: taskId, title } = outcome.task;
    if (outcome.kind === "snoozed") {
      const time = formats.time(momentAt(outcome.until, core.ports.clock.timeZone()).time);
      return showToast({ message: t("reminder.snoozed", { time, title }) });
    }
    if (outcome.kind === "completed")
      return offerUndo(title, { taskId }, await core.store.read((db) => readSuccessor(db, taskId)));
    const occurrence = response.notification.body.target?.occurrence;
    openScreen("Proof", { taskId, source: "notification", occurrence });
  });

  useEffect(
    () => core.ports.notifier.onResponse((response) => attempt(() => answer(response))),
    [core],
  );
}
