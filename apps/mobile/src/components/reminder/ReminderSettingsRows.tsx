import type { ReminderSettings } from "@packages/core/rows/reminder/reminderSettings";
import type { DueKind } from "@packages/domain/reminder/reminderSet";
import { describeReminders } from "@packages/i18n/describeReminders";
import type { LucideIcon } from "lucide-react-native";
import Bell from "lucide-react-native/icons/bell";
import BellDot from "lucide-react-native/icons/bell-dot";
import CalendarClock from "lucide-react-native/icons/calendar-clock";
import Clock from "lucide-react-native/icons/clock";
import Hourglass from "lucide-react-native/icons/hourglass";
import { Platform } from "react-native";

import { useTranslator } from "../../hooks/useTranslator";
import { openSheet } from "../../state/sheets";
import { Row } from "../common/Row";
import { SwitchRow } from "../common/SwitchRow";
import { QuietHoursRows } from "./QuietHoursRows";
import { ReminderSheet } from "./ReminderSheet";
import { TimeRow } from "./TimeRow";
import { useSaveReminderSettings } from "./useSaveReminderSettings";

export function ReminderSettingsRows({
  defaults,
  documentDefaults,
  allDayTime,
  quietHours,
  hasBadge,
}: ReminderSettings) {
  const translator = useTranslator();
  const { t } = translator;
  const save = useSaveReminderSettings();

  function defaultsRow(icon: LucideIcon, kind?: DueKind) {
    const name = kind ?? "default";
    const value = kind ? documentDefaults[kind] : defaults;
    const edit = () =>
      openSheet(
        <ReminderSheet
          title={t(`reminder.${name}`)}
          subtitle={t(`reminder.${name}Hint`)}
          value={value}
          onChange={(next) => save.defaults(next, kind)}
        />,
      );
    return (
      <Row
        icon={icon}
        label={t(`reminder.${name}`)}
        value={describeReminders(value, null, translator)}
        onPress={edit}
      />
    );
  }

  return (
    <>
      {defaultsRow(Bell)}
      {defaultsRow(Hourglass, "deadline")}
      {defaultsRow(CalendarClock, "appointment")}
      <TimeRow
        icon={Clock}
        label={t("reminder.allDayTime")}
        time={allDayTime}
        onPick={save.allDayTime}
      />
      <QuietHoursRows hours={quietHours} />
      {/* Android's launchers count notifications themselves. */}
      {Platform.OS !== "android" && (
        <SwitchRow
          icon={BellDot}
          label={t("reminder.badge")}
          detail={t("reminder.badgeHint")}
          isOn={hasBadge}
          onChange={save.hasBadge}
        />
      )}
    </>
  );
}
