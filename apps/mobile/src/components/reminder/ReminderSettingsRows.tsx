import { describeReminders } from "@packages/core/reminder/describeReminders";
import {
  allDayTimeSetting,
  badgeSetting,
  readAlertTimes,
  readDefaultReminders,
  setDefaultReminders,
} from "@packages/core/reminder/reminderSettings";
import Bell from "lucide-react-native/icons/bell";
import BellDot from "lucide-react-native/icons/bell-dot";
import Clock from "lucide-react-native/icons/clock";
import { Platform } from "react-native";

import { useCore } from "../../hooks/useCore";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { useSetting } from "../../hooks/useSetting";
import { useWording } from "../../hooks/useWording";
import { Row } from "../common/Row";
import { SwitchRow } from "../common/SwitchRow";
import { openSheet } from "../common/sheets";
import { attempt } from "../common/toast";
import { QuietHoursRows } from "./QuietHoursRows";
import { ReminderSheet } from "./ReminderSheet";
import { TimeRow } from "./TimeRow";

export function ReminderSettingsRows() {
  const { store } = useCore();
  const wording = useWording();
  const { t } = wording;
  const defaults = useLiveQuery(readDefaultReminders);
  const times = useLiveQuery(readAlertTimes);
  const [allDayTime, setAllDayTime] = useSetting(allDayTimeSetting);
  const [hasBadge = false, setHasBadge] = useSetting(badgeSetting);
  if (!defaults || !times || !allDayTime) return null;

  const editDefaults = () =>
    openSheet(
      <ReminderSheet
        title={t("reminder.default")}
        subtitle={t("reminder.defaultHint")}
        value={defaults}
        onChange={(next) => attempt(() => store.write((tx) => setDefaultReminders(tx, next)))}
      />,
    );

  return (
    <>
      <Row
        icon={Bell}
        label={t("reminder.default")}
        value={describeReminders(defaults, null, wording)}
        onPress={editDefaults}
      />
      <TimeRow
        icon={Clock}
        label={t("reminder.allDayTime")}
        time={allDayTime}
        onPick={setAllDayTime}
      />
      <QuietHoursRows hours={times.quietHours} />
      {/* Android's launchers count notifications themselves. */}
      {Platform.OS !== "android" && (
        <SwitchRow
          icon={BellDot}
          label={t("reminder.badge")}
          detail={t("reminder.badgeHint")}
          isOn={hasBadge}
          onChange={setHasBadge}
        />
      )}
    </>
  );
}
