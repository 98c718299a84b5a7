import { useMemo } from "react";

import type { Week } from "@packages/core/queries/review/weekQuery";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Images from "lucide-react-native/icons/images";
import { View } from "react-native";
import { clamp } from "react-native-reanimated";
import { useSafeAreaFrame } from "react-native-safe-area-context";

import { Button } from "../../components/common/Button";
import { EmptyState } from "../../components/common/EmptyState";
import { IconButton } from "../../components/common/IconButton";
import { LongList } from "../../components/common/LongList";
import { Text } from "../../components/common/Text";
import { useTranslator } from "../../hooks/useTranslator";
import type { useWeek } from "./useWeek";
import { WeekFigures } from "./WeekFigures";
import { WeekTiles } from "./WeekTiles";
import { weekLabel } from "./weekLabel";
import { weekRows } from "./weekRows";

const WIDTH_PER_COLUMN = 120;
const MAX_COLUMNS = 6;

export function WeekReview({
  week,
  today,
  weeksBack,
  goBack,
  showMore,
}: ReturnType<typeof useWeek> & { week: Week }) {
  const { t, formats } = useTranslator();
  const columns = clamp(Math.floor(useSafeAreaFrame().width / WIDTH_PER_COLUMN), 2, MAX_COLUMNS);
  const rows = useMemo(() => weekRows(week, columns), [week, columns]);

  // The header, the rows and the footer together draw one card.
  return (
    <LongList
      subject={week.first}
      data={rows}
      keyExtractor={(row) => row.key}
      renderItem={({ item }) => <WeekTiles row={item} columns={columns} />}
      onEndReached={showMore}
      ListHeaderComponent={
        <View className="rounded-t-lg bg-card px-4 pt-1 pb-1">
          <View className="-mx-3 flex-row items-center">
            <IconButton
              icon={ChevronLeft}
              isRepeatable
              label={t("review.previousWeek")}
              onPress={() => goBack(weeksBack + 1)}
            />
            <Text
              weight="semibold"
              aria-live="polite"
              maxFontSizeMultiplier={1.5}
              className="flex-1 text-center"
            >
              {weekLabel(week.first, formats, today)}
            </Text>
            <IconButton
              icon={ChevronRight}
              isRepeatable
              label={t("review.nextWeek")}
              disabled={weeksBack === 0}
              onPress={() => goBack(weeksBack - 1)}
            />
          </View>
          <WeekFigures week={week} />
        </View>
      }
      ListEmptyComponent={
        <View className="bg-card">
          <EmptyState
            icon={Images}
            title={t(weeksBack === 0 ? "review.weekEmptyTitle" : "review.pastWeekEmptyTitle")}
            body={t("review.weekEmptyBody")}
          />
        </View>
      }
      ListFooterComponent={
        <>
          <View className="h-4 rounded-b-lg bg-card" />
          {weeksBack > 0 && (
            <Button variant="quiet" label={t("review.thisWeek")} onPress={() => goBack(0)} />
          )}
        </>
      }
    />
  );
}
