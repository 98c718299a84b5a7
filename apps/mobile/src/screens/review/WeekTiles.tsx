import { memo } from "react";

import type { DoneTask } from "@packages/core/queries/review/weekQuery";
import { dequal } from "dequal";
import { View } from "react-native";

import { MediaImage } from "../../components/common/MediaImage";
import { Tap } from "../../components/common/Tap";
import { Text } from "../../components/common/Text";
import { useTranslator } from "../../hooks/useTranslator";
import { openScreen } from "../../navigation/routes";
import { TitleTile } from "./TitleTile";
import type { WeekRow } from "./weekRows";

// Keyed by position, so that a recycled row reuses its tiles.
const tile = (task: DoneTask | undefined, column: number) => (
  <View key={column} className="flex-1">
    {task && (
      <Tap
        aria-label={task.title}
        onPress={() => openScreen("TaskDetail", { taskId: task.id })}
        className={`overflow-hidden rounded-md ${task.thumbnailPath ? "aspect-square" : ""}`}
      >
        {task.thumbnailPath ? (
          <MediaImage
            path={task.thumbnailPath}
            label={task.title}
            position="top"
            className="absolute inset-0"
          />
        ) : (
          <TitleTile title={task.title} />
        )}
      </Tap>
    )}
  </View>
);

export const WeekTiles = memo(function WeekTiles({
  row: { day, tasks },
  columns,
}: {
  row: WeekRow;
  columns: number;
}) {
  const { t, formats } = useTranslator();
  return (
    <View className={`flex-row gap-2 bg-card px-4 ${day ? "pt-3" : "pt-2"}`}>
      <View className="w-14">
        {day && (
          <>
            <Text role="heading" aria-level={2} weight="semibold" maxFontSizeMultiplier={1.4}>
              {formats.date(day.date, "weekdayShort")}
            </Text>
            <Text size="caption" tone="muted" maxFontSizeMultiplier={1.3}>
              {t("review.doneOnDay", { count: day.count })}
            </Text>
          </>
        )}
      </View>
      {Array.from({ length: tasks[0]?.thumbnailPath ? columns : 1 }, (_, column) =>
        tile(tasks[column], column),
      )}
    </View>
  );
}, dequal);
