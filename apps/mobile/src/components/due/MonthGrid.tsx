import type { ReactNode } from "react";

import { monthWeeks } from "@packages/domain/time/monthWeeks";
import type { WallDate } from "@packages/domain/time/wallTime";
import { Pressable, View } from "react-native";

import { useTranslator } from "../../hooks/useTranslator";
import { oncePerDoubleTap } from "../common/doubleTap";
import { Text } from "../common/Text";

type Props = {
  /** Any day of the month to show. */
  month: WallDate;
  today: WallDate;
  selected: WallDate | null;
  /** The days before this one can't be chosen. */
  earliest?: WallDate;
  onSelect(date: WallDate): void;
  /** Drawn under a day's number, with words for it for a screen reader. */
  annotate?(date: WallDate): { view: ReactNode; label?: string };
};

/** The grid of both the date picker and the Calendar tab. */
export function MonthGrid({ month, today, selected, earliest = "", onSelect, annotate }: Props) {
  const { formats, region } = useTranslator();
  const weeks = monthWeeks(month, region.firstWeekday);

  const day = (date: WallDate, column: number) => {
    if (date.slice(0, 7) !== month.slice(0, 7)) return <View key={column} className="flex-1" />;
    const isSelected = date === selected;
    const note = annotate?.(date);
    const [disc, tone] = isSelected
      ? (["bg-ink", "inverse"] as const)
      : date === today
        ? (["bg-wash", "accent"] as const)
        : (["", "ink"] as const);
    return (
      <Pressable
        key={column}
        role="radio"
        aria-checked={isSelected}
        aria-label={[formats.date(date, "long"), note?.label].filter(Boolean).join(", ")}
        onPress={oncePerDoubleTap(() => onSelect(date))}
        disabled={date < earliest}
        className={`min-h-11 flex-1 items-center justify-center active:opacity-60 ${date < earliest ? "opacity-30" : ""}`}
      >
        <View
          className={`min-h-9 min-w-9 items-center justify-center overflow-hidden rounded-full ${disc}`}
        >
          <Text weight="medium" tone={tone} maxFontSizeMultiplier={1.5}>
            {Number(date.slice(8))}
          </Text>
        </View>
        {note?.view}
      </Pressable>
    );
  };

  // Keyed by position, so that turning a month reuses the cells.
  const week = (dates: WallDate[], row: number) => (
    <View key={row} className="flex-row">
      {dates.map(day)}
    </View>
  );

  return (
    <View role="radiogroup" aria-label={formats.date(month, "month")}>
      <View aria-hidden className="flex-row pb-1">
        {weeks[0]?.map((date) => (
          <Text
            key={date}
            size="detail"
            tone="muted"
            maxFontSizeMultiplier={1.5}
            className="flex-1 text-center"
          >
            {formats.date(date, "weekdayLetter")}
          </Text>
        ))}
      </View>
      {weeks.map(week)}
    </View>
  );
}
