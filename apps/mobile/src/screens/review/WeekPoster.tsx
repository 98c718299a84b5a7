import type { Ref } from "react";

import type { DoneTask, Week } from "@packages/core/queries/review/weekQuery";
import { View } from "react-native";

import { Logo } from "../../components/common/Logo";
import { Text } from "../../components/common/Text";
import { useTranslator } from "../../hooks/useTranslator";
import { PosterTile } from "./PosterTile";
import { WeekFigures } from "./WeekFigures";
import { weekLabel } from "./weekLabel";

type Props = {
  ref: Ref<View>;
  week: Week;
  highlights: DoneTask[];
  onPhotoSettled(taskId: string): void;
};

/** The picture that is shared. */
export function WeekPoster({ ref, week, highlights, onPhotoSettled }: Props) {
  const { t, formats } = useTranslator();
  const moreCount = week.count - highlights.length;
  const dates = weekLabel(week.first, formats);
  const photosFirst = [...highlights].sort(
    (a, b) => Number(!a.thumbnailPath) - Number(!b.thumbnailPath),
  );
  return (
    <View
      ref={ref}
      collapsable={false}
      accessible
      role="img"
      aria-label={`${t("review.myWeek")}, ${dates}: ${highlights.map((task) => task.title).join(", ")}`}
      className="bg-amber p-2.5"
    >
      <View className="gap-3 rounded-lg bg-card p-4">
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
          <Text size="heading" weight="bold" maxFontSizeMultiplier={1}>
            {t("review.myWeek")}
          </Text>
          <Text size="detail" tone="muted" maxFontSizeMultiplier={1}>
            {dates}
          </Text>
        </View>
        <WeekFigures week={week} />
        <View className="-mx-1 flex-row flex-wrap">
          {photosFirst.map((task) => (
            <PosterTile key={task.id} task={task} onPhotoSettled={onPhotoSettled} />
          ))}
        </View>
        <View className="flex-row items-center gap-1.5">
          <Logo size={20} />
          <Text size="detail" weight="semibold" maxFontSizeMultiplier={1} className="flex-1">
            Shuttertick
          </Text>
          {moreCount > 0 && (
            <Text size="detail" tone="muted" maxFontSizeMultiplier={1}>
              {t("review.andMore", { count: moreCount })}
            </Text>
          )}
        </View>
      </View>
    </View>
  );
}
