import { allDayTimeSetting } from "@packages/core/rows/reminder/reminderSettings";
import type { Due } from "@packages/domain/due/due";
import type { ReminderSet } from "@packages/domain/reminder/reminderSet";
import type { RemindedTask } from "@packages/domain/reminder/taskAlerts";
import type { WallDate } from "@packages/domain/time/wallTime";
import { describeReminders } from "@packages/i18n/describeReminders";
import Bell from "lucide-react-native/icons/bell";
import BellRing from "lucide-react-native/icons/bell-ring";

import { useSetting } from "../../hooks/useSetting";
import { useTranslator } from "../../hooks/useTranslator";
import { openSheet } from "../../state/sheets";
import { Row } from "../common/Row";
import { DueSheet } from "../due/DueSheet";
import { ReminderSheet } from "./ReminderSheet";

type Props = {
  task: Omit<RemindedTask, "reminders">;
  /** Undefined until it has been read. */
  value: ReminderSet | undefined;
  today: WallDate;
  onChange(change: { reminders: ReminderSet } | { due: Due }): unknown;
};

/** Reminders count from the due date, so without one a tap asks for that. */
export function ReminderRow({ task, value, today, onChange }: Props) {
  const translator = useTranslator();
  const { t, formats } = translator;
  const [time] = useSetting(allDayTimeSetting);
  const { due } = task;
  const label = t("reminder.title");

  if (!due) {
    const pickDate = () =>
      openSheet(<DueSheet value={null} onPick={(picked) => onChange({ due: picked })} />);
    return <Row icon={Bell} label={label} value={t("reminder.needsDate")} onPress={pickDate} />;
  }
  if (!value || !time) return <Row icon={Bell} label={label} />;

  const allDayTime = due.time ? null : time;
  const openEditor = () =>
    openSheet(
      <ReminderSheet
        title={label}
        subtitle={t("reminder.due", { when: formats.due(due, today, "long") })}
        value={value}
        onChange={(reminders) => onChange({ reminders })}
        allDayTime={allDayTime}
        task={task}
      />,
    );
  return (
    <Row
      icon={value.nagEveryMinutes ? BellRing : Bell}
      label={label}
      value={describeReminders(value, allDayTime, translator)}
      onPress={openEditor}
    />
  );
}
