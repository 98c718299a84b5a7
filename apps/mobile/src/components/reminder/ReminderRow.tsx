import { readAlertTimes } from "@packages/core/rows/reminder/reminderSettings";
import type { Due } from "@packages/domain/due/due";
import { nextAlertAt } from "@packages/domain/reminder/planAlerts";
import type { ReminderSet } from "@packages/domain/reminder/reminderSet";
import type { RemindedTask } from "@packages/domain/reminder/taskAlerts";
import type { Moment } from "@packages/domain/time/timeZone";
import { describeReminders } from "@packages/i18n/describeReminders";
import Bell from "lucide-react-native/icons/bell";
import BellOff from "lucide-react-native/icons/bell-off";
import BellRing from "lucide-react-native/icons/bell-ring";

import { useLiveQuery } from "../../hooks/useLiveQuery";
import { useTranslator } from "../../hooks/useTranslator";
import { openSheet } from "../../state/sheets";
import { Row } from "../common/Row";
import { DueSheet } from "../due/DueSheet";
import { ReminderSheet } from "./ReminderSheet";

type Props = {
  task: Omit<RemindedTask, "reminders">;
  /** Undefined until it has been read. */
  value: ReminderSet | undefined;
  now: Moment;
  onChange(change: { reminders: ReminderSet } | { due: Due }): unknown;
};

/** Reminders count from the due date, so without one a tap asks for that. */
export function ReminderRow({ task, value, now, onChange }: Props) {
  const translator = useTranslator();
  const { t, formats } = translator;
  const times = useLiveQuery(readAlertTimes);
  const { due } = task;
  const label = t("reminder.title");

  if (!due) {
    const pickDate = () =>
      openSheet(<DueSheet value={null} onPick={(picked) => onChange({ due: picked })} />);
    return <Row icon={Bell} label={label} value={t("reminder.needsDate")} onPress={pickDate} />;
  }
  if (!value || !times) return <Row icon={Bell} label={label} />;

  const allDayTime = due.time ? null : times.allDayTime;
  const areAllPast =
    value.offsets.length > 0 &&
    nextAlertAt({ ...task, reminders: value }, { now, ...times }) === null;
  const openEditor = () =>
    openSheet(
      <ReminderSheet
        title={label}
        subtitle={t("reminder.due", { when: formats.due(due, now.date, "long") })}
        value={value}
        onChange={(reminders) => onChange({ reminders })}
        allDayTime={allDayTime}
        task={task}
      />,
    );
  return (
    <Row
      icon={areAllPast ? BellOff : value.nagEveryMinutes ? BellRing : Bell}
      label={label}
      value={describeReminders(value, allDayTime, translator)}
      detail={areAllPast ? t("reminder.allPast") : undefined}
      onPress={openEditor}
    />
  );
}
