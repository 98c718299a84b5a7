import { notificationId } from "@packages/domain/reminder/notificationId";
import { planAlerts } from "@packages/domain/reminder/planAlerts";
import { occurrenceOf } from "@packages/domain/repeat/occurrences";
import { giveWay, mapInTurns } from "@packages/domain/time/giveWay";
import { type Moment, momentAt } from "@packages/domain/time/timeZone";
import type { Translator } from "@packages/i18n/translator";
import type { LocalNotification } from "@packages/platform/notifier";

import { readAlertTimes } from "../../rows/reminder/reminderSettings";
import { readSystemAlerts } from "../../rows/sync/systemAlerts";
import type { Db } from "../../store/store";
import { readTasksToRemind } from "./remindedTasksQuery";

/** The planned notifications with their texts, each worded for the day on which it is shown. */
export async function readWantedNotifications(
  db: Db,
  now: Moment,
  { t, formats }: Translator,
): Promise<LocalNotification[]> {
  const [tasks, times, isGivenBySystem] = await Promise.all([
    readTasksToRemind(db, now.date),
    readAlertTimes(db),
    readSystemAlerts(db),
  ]);
  await giveWay();
  const plan = planAlerts(tasks, { now, ...times }, isGivenBySystem);

  const alerts = await mapInTurns(plan.alerts, ({ task, at, due, kind }) => {
    const target = { taskId: task.id, occurrence: due && occurrenceOf(due) };
    const when = due && formats.due(due, momentAt(at, now.zone).date);
    const text = when
      ? t(kind === "nag" ? "reminder.stillOpen" : "reminder.due", { when })
      : t("reminder.one");
    // A snooze lasts ten minutes wherever the phone is.
    const zone = kind === "snooze" ? undefined : now.zone;
    const body = { title: task.title, text, target, needsProof: task.requireProof, zone };
    return { id: notificationId(target, at), at, body };
  });
  const notice = { text: t("reminder.notice"), target: null, needsProof: false, zone: now.zone };
  const notices = plan.notices.map(({ about, at }) => ({
    id: `notice_${about}`,
    at,
    body: { ...notice, title: t(`reminder.noticeTitle.${about}`) },
  }));
  return [...alerts, ...notices];
}
