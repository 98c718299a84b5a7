import type { ReminderSet } from "@packages/domain/reminder/reminderSet";
import type { RemindedTask } from "@packages/domain/reminder/taskAlerts";
import type { WallTime } from "@packages/domain/time/wallTime";
import { describeNag, describeOffset } from "@packages/i18n/describeReminders";
import { View } from "react-native";

import { useTranslator } from "../../hooks/useTranslator";
import { closeSheet } from "../../state/sheets";
import { Button } from "../common/Button";
import { Chip } from "../common/Chip";
import { Sheet } from "../common/Sheet";
import { ChoiceGroup } from "./ChoiceGroup";
import { NextReminder } from "./NextReminder";
import { useReminderEditor } from "./useReminderEditor";

type Props = {
  title: string;
  subtitle: string;
  value: ReminderSet;
  onChange(next: ReminderSet): unknown;
  /** Given for an all-day task. */
  allDayTime?: WallTime | null;
  /** With a task, the sheet says when it next reminds. */
  task?: Omit<RemindedTask, "reminders">;
};

export function ReminderSheet({
  title,
  subtitle,
  value,
  onChange,
  allDayTime = null,
  task,
}: Props) {
  const translator = useTranslator();
  const { t } = translator;
  const { set, offsetChoices, nagChoices, addOffset, toggleOffset, setNag } = useReminderEditor(
    value,
    allDayTime !== null,
    onChange,
  );

  return (
    <Sheet title={title} subtitle={subtitle}>
      <View>
        <ChoiceGroup
          role="group"
          label={t("reminder.remindMe")}
          custom={{ kind: "customOffset", onPick: addOffset }}
        >
          {offsetChoices.map((offset) => (
            <Chip
              key={offset}
              role="checkbox"
              label={describeOffset(offset, allDayTime, translator)}
              isChosen={set.offsets.includes(offset)}
              onPress={() => toggleOffset(offset)}
            />
          ))}
        </ChoiceGroup>
        <ChoiceGroup
          role="radiogroup"
          label={t("reminder.nag")}
          custom={{ kind: "customNag", onPick: setNag }}
        >
          {[null, ...nagChoices].map((minutes) => (
            <Chip
              key={minutes}
              label={minutes ? describeNag(minutes, translator) : t("reminder.off")}
              isChosen={set.nagEveryMinutes === minutes}
              onPress={() => setNag(minutes)}
            />
          ))}
        </ChoiceGroup>
      </View>
      {task && <NextReminder task={{ ...task, reminders: set }} />}
      <Button label={t("common.close")} onPress={closeSheet} />
    </Sheet>
  );
}
