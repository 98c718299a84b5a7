import { setDefaultReminders } from "@packages/core/commands/reminder/setReminderSettings";
import {
  type ReminderSettings,
  allDayTimeSetting,
  badgeSetting,
} from "@packages/core/rows/reminder/reminderSettings";
import { writeSetting } from "@packages/core/rows/settings/setting";
import type { Command } from "@packages/core/store/store";
import { describeReminders } from "@packages/i18n/describeReminders";
import Bell from "lucide-react-native/icons/bell";
import BellDot from "lucide-react-native/icons/bell-dot";
import Clock from "lucide-react-native/icons/clock";
import { Platform } from "react-native";

import { useCore } from "../../hooks/useCore";
import { useTranslator } from "../../hooks/useTranslator";
import { attempt } from "../../state/failures";
import { openSheet } from "../../state/sheets";
import { Row } from "../common/Row";
import { SwitchRow } from "../common/SwitchRow";
import { QuietHoursRows } from "./QuietHoursRows";
import { ReminderSheet } from "./ReminderSheet";
import { TimeRow } from "./TimeRow";

export function ReminderSettingsRows({
  defaults,
  allDayTime,
  quietHours,
  hasBadge,
}: ReminderSettings) {
  const { store } = useCore();
  const translator = useTranslator();
  const { t } = translator;
  const save = (command: Command<void>) => attempt(() => store.write(command));

  const editDefaults = () =>
    openSheet(
      <ReminderSheet
        title={t("reminder.default")}
        subtitle={t("reminder.defaultHint")}
        value={defaults}
        onChange={(next) => save((tx) => setDefaultReminders(tx, next))}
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
        onPick={(time) => save((tx) => writeSetting(tx, allDayTimeSetting, time))}
      />
      <QuietHoursRows hours={quietHours} />
      {/* Android's launchers count notifications themselves. */}
      {Platform.OS !== "android" && (
        <SwitchRow
          icon={BellDot}
          label={t("reminder.badge")}
          detail={t("reminder.badgeHint")}
          isOn={hasBadge}
          onChange={(isOn) => save((tx) => writeSetting(tx, badgeSetting, isOn))}
        />
      )}
    </>
  );
}
