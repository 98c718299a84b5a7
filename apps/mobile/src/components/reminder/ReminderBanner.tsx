import { useSyncExternalStore } from "react";

import AlarmClockOff from "lucide-react-native/icons/alarm-clock-off";
import BellOff from "lucide-react-native/icons/bell-off";

import { useCore } from "../../hooks/useCore";
import { usePermission } from "../../hooks/usePermission";
import { useTranslator } from "../../hooks/useTranslator";
import { attempt } from "../../state/failures";
import { Banner } from "../common/Banner";
import { useHasReminders } from "./useHasReminders";

/** Says so when a system setting keeps reminders from coming, or from coming on time. */
export function ReminderBanner({ className = "mt-2" }: { className?: string }) {
  const { notifier, lifecycle } = useCore().ports;
  const { t } = useTranslator();
  const { state, openSettings } = usePermission("notifications");
  const isPunctual = useSyncExternalStore(lifecycle.onForegroundChange, notifier.isPunctual);
  const isDenied = state === "denied" || state === "unavailable";
  const isNeeded = useHasReminders(isDenied || (state === "granted" && !isPunctual));
  if (!isNeeded) return null;

  return (
    <Banner
      icon={isDenied ? BellOff : AlarmClockOff}
      message={t(isDenied ? "reminder.denied" : "reminder.inexact")}
      action={{
        label: t("common.openSettings"),
        onPress: isDenied ? openSettings : () => attempt(notifier.openPunctualitySettings),
      }}
      className={className}
    />
  );
}
