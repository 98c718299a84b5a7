import type { TaskSummary } from "@packages/core/queries/task/taskSummary";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import { View } from "react-native";

import { Card } from "../../components/common/Card";
import { IconButton } from "../../components/common/IconButton";
import { Tap } from "../../components/common/Tap";
import { Text } from "../../components/common/Text";
import { TaskTiles } from "../../components/task/TaskTiles";
import { TickBox } from "../../components/task/TickBox";
import { selectionHandlers, useRowSelection } from "../../hooks/useRowSelection";
import { useTranslator } from "../../hooks/useTranslator";
import { openScreen } from "../../navigation/routes";

type Props = { task: TaskSummary; daysLeft: number; onRestore(): void };

export function DeletedTaskRow({ task, daysLeft, onRestore }: Props) {
  const { t } = useTranslator();
  const selection = useRowSelection(task);
  const { isSelecting, isSelected } = selection;
  const { onLongPress, toggle } = selectionHandlers(task, selection);
  return (
    <Card className="mb-2 min-h-16 flex-row pr-1">
      {isSelecting && (
        <Tap
          role="checkbox"
          aria-checked={isSelected}
          aria-label={t("selection.named", { title: task.title })}
          onPress={toggle}
          className="items-end justify-center"
        >
          <TickBox means="selected" isTicked={isSelected} />
        </Tap>
      )}
      <Tap
        onPress={toggle ?? (() => openScreen("TaskDetail", { taskId: task.id }))}
        onLongPress={onLongPress}
        className="flex-1 flex-row items-center gap-2 py-2.5 pr-2 pl-4"
      >
        <View className="flex-1">
          <Text weight="medium" numberOfLines={2}>
            {task.title}
          </Text>
          <Text size="detail" tone="muted">
            {t("review.daysLeft", { count: daysLeft })}
          </Text>
        </View>
        <TaskTiles task={task} />
      </Tap>
      {!isSelecting && (
        <IconButton
          icon={RotateCcw}
          tone="accent"
          label={t("review.restore", { title: task.title })}
          onPress={onRestore}
        />
      )}
    </Card>
  );
}
