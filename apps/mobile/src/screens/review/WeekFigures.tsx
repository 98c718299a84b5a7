import type { Week } from "@packages/core/queries/review/weekQuery";
import { View } from "react-native";

import { Text } from "../../components/common/Text";
import { useTranslator } from "../../hooks/useTranslator";

const BAR = { empty: 4, tallest: 52 };

/** The week's count, and a bar for each day. */
export function WeekFigures({ week: { count, proofCount, days } }: { week: Week }) {
  const { t, formats } = useTranslator();
  const most = Math.max(1, ...days.map((day) => day.count));
  return (
    <View className="flex-row items-end justify-between gap-3">
      <View accessible className="flex-1">
        <Text size="figure" weight="bold">
          {count}
        </Text>
        <Text size="detail" tone="muted" maxFontSizeMultiplier={1.3}>
          {t("review.done", { count })}
          {proofCount > 0 && ` ·\u00a0${t("review.withProof", { count: proofCount })}`}
        </Text>
      </View>
      <View aria-hidden className="min-h-18 flex-row items-end gap-1">
        {days.map((day) => (
          <View key={day.date} className="w-4 items-center gap-1">
            <View
              className={`w-4 rounded-xs ${day.count > 0 ? "bg-amber" : "bg-line"}`}
              style={{ height: BAR.empty + ((BAR.tallest - BAR.empty) * day.count) / most }}
            />
            <Text size="caption" tone="muted" maxFontSizeMultiplier={1.2}>
              {formats.date(day.date, "weekdayLetter")}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}
