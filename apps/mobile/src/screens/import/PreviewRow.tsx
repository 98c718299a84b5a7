import { memo } from "react";

import type { PreviewTask } from "@packages/core/queries/import/importPreview";
import type { WallDate } from "@packages/domain/time/wallTime";
import { describeExtras, describeImported } from "@packages/i18n/describeImport";
import { View } from "react-native";

import { Tap } from "../../components/common/Tap";
import { Text } from "../../components/common/Text";
import { TickBox } from "../../components/task/TickBox";
import { useTranslator } from "../../hooks/useTranslator";

type Props = {
  task: PreviewTask;
  index: number;
  today: WallDate;
  showsList: boolean;
  isChosen: boolean;
  onTick(index: number, isOn: boolean): void;
};

export const PreviewRow = memo(function PreviewRow({
  task,
  index,
  today,
  showsList,
  isChosen,
  onTick,
}: Props) {
  const translator = useTranslator();
  const extras = describeExtras(task, translator);
  const facts = [
    task.isKnown && translator.t("imports.isKnown"),
    showsList && task.list,
    describeImported(task, today, translator),
  ].filter(Boolean);

  return (
    <Tap
      role="checkbox"
      aria-checked={isChosen}
      onPress={() => onTick(index, !isChosen)}
      className="mb-2 flex-row items-center gap-3 rounded-lg bg-card px-3.5 py-3 shadow-soft"
    >
      <TickBox means="selected" isTicked={isChosen} />
      <View className="flex-1">
        <Text weight="medium" numberOfLines={2}>
          {task.title}
        </Text>
        {facts.length > 0 && (
          <Text size="detail" tone="muted">
            {facts.join(" · ")}
          </Text>
        )}
        {extras && (
          <Text size="detail" tone={extras.isWarning ? "accent" : "muted"} numberOfLines={3}>
            {extras.text}
          </Text>
        )}
      </View>
    </Tap>
  );
});
