import type { TaskSummary } from "@packages/core/queries/task/taskSummary";
import type { LucideIcon } from "lucide-react-native";
import { View } from "react-native";

import { Icon } from "../../components/common/Icon";
import { Tap } from "../../components/common/Tap";
import { Text } from "../../components/common/Text";
import { useTranslator } from "../../hooks/useTranslator";
import { openScreen } from "../../navigation/routes";

/** Something on a day that is not there to be ticked. `note` says what it is. */
export function FaintRow({
  task,
  icon,
  note,
}: {
  task: TaskSummary;
  icon: LucideIcon;
  note: string;
}) {
  const { formats } = useTranslator();
  return (
    <Tap
      onPress={() => openScreen("TaskDetail", { taskId: task.id })}
      className="mb-2 flex-row items-center gap-3.5 rounded-lg border border-faint border-dashed px-4 py-2.5"
    >
      <Icon as={icon} tone="faint" />
      <View className="flex-1">
        <Text weight="medium" tone="muted" numberOfLines={2}>
          {task.title}
        </Text>
        <Text size="detail" tone="muted">
          {task.due?.time ? `${formats.time(task.due.time)} · ${note}` : note}
        </Text>
      </View>
    </Tap>
  );
}
