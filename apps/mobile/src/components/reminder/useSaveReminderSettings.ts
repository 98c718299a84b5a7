import {
  setDefaultReminders,
  setQuietHours,
} from "@packages/core/commands/reminder/setReminderSettings";
import { allDayTimeSetting, badgeSetting } from "@packages/core/rows/reminder/reminderSettings";
import { writeSetting } from "@packages/core/rows/settings/setting";
import type { Command } from "@packages/core/store/store";
import type { QuietHours } from "@packages/domain/reminder/quietHours";
import type { DueKind, ReminderSet } from "@packages/domain/reminder/reminderSet";
import type { WallTime } from "@packages/domain/time/wallTime";

import { useCore } from "../../hooks/useCore";
import { attempt } from "../../state/failures";

export function useSaveReminderSettings() {
  const { store } = useCore();
  const save = (command: Command<void>) => attempt(() => store.write(command));
  return {
    defaults: (next: ReminderSet, kind?: DueKind) =>
      save((tx) => setDefaultReminders(tx, next, kind)),
    allDayTime: (time: WallTime) => save((tx) => writeSetting(tx, allDayTimeSetting, time)),
    quietHours: (hours: QuietHours | null) => save((tx) => setQuietHours(tx, hours)),
    hasBadge: (isOn: boolean) => save((tx) => writeSetting(tx, badgeSetting, isOn)),
  };
}
