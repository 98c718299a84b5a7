import type { ReminderSettings } from "@packages/core/rows/reminder/reminderSettings";
import { describeReminders } from "@packages/i18n/describeReminders";
import Bell from "lucide-react-native/icons/bell";
import BellDot from "lucide-react-native/icons/bell-dot";
import Clock from "lucide-react-native/icons/clock";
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
  allDayTime,
  quietHours,
  hasBadge,
}: ReminderSettings) {
  const translator = useTranslator();
  const { t } = translator;
  const save = useSaveReminderSettings();

  const editDefaults = () =>
    openSheet(
      <ReminderSheet
        title={t("reminder.default")}
        subtitle={t("reminder.defaultHint")}
        value={defaults}
        onChange={save.defaults}
      />,
    );

  return (
    <>
      <Row
        icon={Bell}
        label={t("reminder.default")}
        value={describeReminders(defaults, null, translator)}
        onPress={editDefaults}
      />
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
