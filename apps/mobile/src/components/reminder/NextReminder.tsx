import { readAlertTimes } from "@packages/core/rows/reminder/reminderSettings";
import { nextAlertAt } from "@packages/domain/reminder/planAlerts";
import type { RemindedTask } from "@packages/domain/reminder/taskAlerts";
import { momentAt } from "@packages/domain/time/timeZone";
import Bell from "lucide-react-native/icons/bell";
import BellOff from "lucide-react-native/icons/bell-off";

import { useLiveQuery } from "../../hooks/useLiveQuery";
import { useNow } from "../../hooks/useNow";
import { useTranslator } from "../../hooks/useTranslator";
import { ResultHint } from "../common/ResultHint";
import { ReminderBanner } from "./ReminderBanner";

export function NextReminder({ task }: { task: RemindedTask }) {
  const { t, formats } = useTranslator();
  const now = useNow();
  const times = useLiveQuery(readAlertTimes);
  if (!times) return <ResultHint icon={Bell} text="" />;

  const at = nextAlertAt(task, { now, ...times });
  if (at === null) {
    const reason = task.reminders.offsets.length > 0 ? "reminder.allPast" : "reminder.noneSet";
    return <ResultHint icon={BellOff} text={t(reason)} />;
  }
  const when = formats.due(momentAt(at, now.zone), now.date);
  return (
    <>
      <ResultHint icon={Bell} text={t("reminder.next", { when })} />
      <ReminderBanner className="" />
    </>
  );
}
