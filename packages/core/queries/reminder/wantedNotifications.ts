import { NOTICE_ID, notificationId } from "@packages/domain/reminder/notificationId";
import { planAlerts } from "@packages/domain/reminder/planAlerts";
import { occurrenceOf } from "@packages/domain/repeat/occurrences";
import { type Moment, momentAt } from "@packages/domain/time/timeZone";
import type { Translator } from "@packages/i18n/translator";
import type { LocalNotification } from "@packages/platform/notifier";

import { readAlertTimes } from "../../rows/reminder/reminderSettings";
import { withoutSystemAlerts } from "../../rows/sync/systemAlerts";
import type { Db } from "../../store/store";
import { readTasksToRemind } from "./remindedTasksQuery";

/** The plan in words. Each text is written for the day on which it is shown. */
export async function readWantedNotifications(
  db: Db,
  now: Moment,
  { t, formats }: Translator,
): Promise<LocalNotification[]> {
  const [tasks, times] = await Promise.all([readTasksToRemind(db, now.date), readAlertTimes(db)]);
  const { alerts, noticeAt } = planAlerts(tasks, { now, ...times });
  const own = await withoutSystemAlerts(db, alerts);

  const wanted: LocalNotification[] = own.map(({ task, at, due, isNag }) => {
    const target = { taskId: task.id, occurrence: due && occurrenceOf(due) };
    const when = due && formats.due(due, momentAt(at, now.zone).date);
    const text = when
      ? t(isNag ? "reminder.stillOpen" : "reminder.due", { when })
      : t("reminder.one");
    const body = { title: task.title, text, target, needsProof: task.requireProof, zone: now.zone };
    return { id: notificationId(target, at), at, body };
  });
  if (noticeAt === null) return wanted;
  const notice = { title: t("reminder.noticeTitle"), text: t("reminder.notice") };
  return [
    ...wanted,
    { id: NOTICE_ID, at: noticeAt, body: { ...notice, target: null, needsProof: false } },
  ];
}
